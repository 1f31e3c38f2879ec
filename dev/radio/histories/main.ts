// Runs many seeded histories: tsx dev/radio/histories/main.ts FIRST_SEED LAST_SEED
import { percentile } from '../../bench/figure';
import { runHistory } from './history';

async function main(): Promise<void> {
  const [first = 1, last = 10_000] = process.argv.slice(2).map(Number);
  const passed: Awaited<ReturnType<typeof runHistory>>[] = [];
  for (let seed = first; seed <= last; seed++) {
    try {
      passed.push(await runHistory(seed));
    } catch (error) {
      console.error(`Seed ${seed} failed. ${error}`);
      process.exitCode = 1;
    }
  }
  const total = (key: keyof (typeof passed)[number]) =>
    passed.reduce((sum, history) => sum + history[key], 0);
  const settling = passed.map(({ settleSec }) => settleSec);
  console.log(
    JSON.stringify({
      histories: last - first + 1,
      passed: passed.length,
      ofSevenOrMorePhones: passed.filter(({ size }) => size >= 7).length,
      changes: total('changes'),
      cutsMidMessage: total('cutsMidMessage'),
      framesLost: total('framesLost'),
      killsMidWrite: total('killsMidWrite'),
      settleP95Sec: percentile(settling, 0.95),
      settleWorstSec: percentile(settling, 1),
    }),
  );
}

void main();
