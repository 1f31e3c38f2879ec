// Runs seeded histories on worker threads: npm run -s histories -- [FIRST_SEED LAST_SEED [THREAD_COUNT]]
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { percentile } from '../../bench/figure';
import { runHistory } from './history';

type HistoryResult = Awaited<ReturnType<typeof runHistory>>;

/** Returns the results of the histories that pass, and prints the errors of the rest. */
async function runHistories(seeds: number[]): Promise<HistoryResult[]> {
  const passed: HistoryResult[] = [];
  for (const seed of seeds) {
    try {
      passed.push(await runHistory(seed));
    } catch (error) {
      console.error(`Seed ${seed} failed. ${error}`);
    }
  }
  return passed;
}

async function runInWorker(seeds: number[]): Promise<HistoryResult[]> {
  const resourceLimits = { maxYoungGenerationSizeMb: 192 };
  const [passed] = await once(new Worker(__filename, { workerData: seeds, resourceLimits }), 'message');
  return passed;
}

async function main(): Promise<void> {
  const [first = 1, last = 10_000, threadCount = availableParallelism()] = process.argv.slice(2).map(Number);
  const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  const shards = Array.from({ length: threadCount }, (_, index) =>
    seeds.filter((seed) => seed % threadCount === index),
  );
  const passed = (await Promise.all(shards.map(runInWorker))).flat();

  const totals: Record<string, number> = {};
  for (const [key, count] of passed.flatMap(({ counts }) => Object.entries(counts)))
    totals[key] = (totals[key] ?? 0) + count;
  const settleTimes = passed.map(({ settleSec }) => settleSec);
  console.log(
    JSON.stringify({
      histories: seeds.length,
      passed: passed.length,
      ofSevenOrMorePhones: passed.filter(({ size }) => size >= 7).length,
      ...totals,
      settleP95Sec: percentile(settleTimes, 0.95),
      settleWorstSec: percentile(settleTimes, 1),
    }),
  );
  if (passed.length < seeds.length) process.exitCode = 1;
}

if (isMainThread) void main();
else void runHistories(workerData).then((passed) => parentPort?.postMessage(passed));
