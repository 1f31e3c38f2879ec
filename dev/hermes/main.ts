// The entry that runs on Hermes. `runOnHermes` defines `request` before it.
import './prelude';
import { type WorkloadInput, workloads } from './workloads';

declare const request: string;

const { name, input }: { name: keyof typeof workloads; input: WorkloadInput } = JSON.parse(request);

workloads[name](input).then(
  (result) => console.log(`result ${JSON.stringify(result)}`),
  (error: Error) => console.log(error.stack, (error.cause as Error | undefined)?.stack),
);
