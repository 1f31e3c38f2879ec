// Runs the app's own readers and engine on files, and prints one line of JSON for each result.
import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import type { InspectorModule } from './inspector';

const kinds = ['projection', 'gpx', 'table', 'course', 'runners', 'phone'];
const usage = `Usage: npm run -s inspect -- ${kinds.join('|')} FILE… [--units metric|imperial] [--sheet NAME]`;

function print(result: object): void {
  if ('error' in result) process.exitCode = 1;
  console.log(JSON.stringify(result));
}

const isFile = (path: string) => statSync(path, { throwIfNoEntry: false })?.isDirectory() === false;

const printMissingFile = (path: string) => print({ error: `There is no file at ${path}.` });

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { units: { type: 'string' }, sheet: { type: 'string' } },
  });
  const [kind = '', ...files] = positionals;
  const { units, sheet } = values;
  if (!kinds.includes(kind) || files.length === 0) return print({ error: usage });
  if (units !== undefined && units !== 'metric' && units !== 'imperial') return print({ error: usage });
  const inspector: InspectorModule = await import(`./${kind}.ts`);
  if ('inspectAll' in inspector) {
    const missingFile = files.find((file) => !isFile(file));
    if (missingFile) return printMissingFile(missingFile);
    return print(await inspector.inspectAll(files, { units, sheet }));
  }
  for (const file of files) {
    if (isFile(file)) (await inspector.inspect(file, { units, sheet })).forEach(print);
    else printMissingFile(file);
  }
}

main().catch((error: Error) => print({ error: error.message }));
