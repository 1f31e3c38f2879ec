// Runs the app's own readers and engine on files, and prints one line of JSON for each result.
import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import type { Inspector } from './inspector';

const kinds = ['projection', 'gpx', 'table'];
const usage = `Usage: npm run -s inspect -- ${kinds.join('|')} FILE… [--units metric|imperial]`;

function print(result: object): void {
  if ('error' in result) process.exitCode = 1;
  console.log(JSON.stringify(result));
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { units: { type: 'string' } },
  });
  const [kind = '', ...files] = positionals;
  const { units } = values;
  if (!kinds.includes(kind) || files.length === 0) return print({ error: usage });
  if (units !== undefined && units !== 'metric' && units !== 'imperial') return print({ error: usage });
  const { inspect }: { inspect: Inspector } = await import(`./${kind}.ts`);
  for (const file of files) {
    if (statSync(file, { throwIfNoEntry: false })?.isDirectory() ?? true)
      print({ error: `There is no file at ${file}.` });
    else (await inspect(file, { units })).forEach(print);
  }
}

main().catch((error: Error) => print({ error: error.message }));
