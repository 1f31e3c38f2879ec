// `npm test`: lint, types and every suite. One whose program or data is missing is skipped by name, unless
// REQUIRE_ALL=1 makes that a failure.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { launchOptions } from '../web/chromium';
import { findProgram } from './programs';
import { getDataPath } from './referenceData';

const suites = [
  { name: 'lint', command: 'npm run -s lint' },
  { name: 'types', command: 'npm run -s types' },
  { name: 'unused code', command: 'knip' },
  { name: 'core', command: 'jest --selectProjects core' },
  { name: 'iOS and Android screens', command: 'jest --selectProjects ios android' },
  {
    name: 'cloud',
    command: 'jest --selectProjects cloud --runInBand',
    lacks: !findProgram('supabase') && 'the supabase command',
  },
  { name: 'browser', command: 'playwright test', lacks: !launchOptions.executablePath && 'Chromium' },
];

const mustRunAll = process.env.REQUIRE_ALL === '1';
const report: string[] = [];

function note(name: string, outcome: string, isFailure: boolean): void {
  if (isFailure) process.exitCode = 1;
  report.push(`${isFailure ? '✗' : ' '} ${name}: ${outcome}`);
}

for (const { name, command, lacks } of suites) {
  if (lacks) {
    note(name, `skipped, as it needs ${lacks}`, mustRunAll);
    continue;
  }
  console.log(`\n> ${name}`);
  const hasPassed = spawnSync(command, { shell: true, stdio: 'inherit' }).status === 0;
  note(name, hasPassed ? 'passed' : 'failed', !hasPassed);
}
if (!existsSync(getDataPath()))
  note('real courses and splits', 'skipped, as LEGWORK_DATA names no folder of them', mustRunAll);

console.log(`\n${report.join('\n')}`);
