// Reads races of leg times, one JSON object a line, and feeds them to the app's engine.
import { readFileSync } from 'node:fs';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';
import { blankRace } from '@/domain/blanks';
import { HOUR_MS, SECOND_MS } from '@/lib/time';
import { isNightHour } from '@/projection/darkness';
import type { RecentEffort } from '@/projection/legTime';
import type { RaceInput } from '@/projection/types';

/** A file has no times of day. Trail relays, where darkness counts, start their teams around this hour. */
const ASSUMED_START_HOUR = 13;

const id = z.union([z.string(), z.number()], 'Expected a name or a number').transform(String);
const amount = z.number().min(0).max(1e9).nullish();

const raceSchema = z.object({
  race: z.string().nullish(),
  terrain: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['road', 'trail']))
    .nullish(),
  runners: z.array(z.object({ id, effortKm: amount, effortSec: amount })),
  legs: z
    .array(
      z.object({
        number: z.int(),
        runner: id.nullish(),
        km: amount,
        gainM: amount,
        lossM: amount,
        tempC: z.number().nullish(),
        actualSec: amount,
      }),
    )
    .refine(
      (legs) => new Set(legs.map(({ number }) => number)).size === legs.length,
      'Two legs share a number',
    )
    .transform((legs) => legs.sort((a, b) => a.number - b.number)),
});

export type SplitRace = z.infer<typeof raceSchema>;

function readLine(line: string, number: number): SplitRace | { error: string } {
  try {
    return raceSchema.parse(JSON.parse(line));
  } catch (error) {
    const issue = error instanceof z.ZodError && error.issues[0];
    if (!issue) return { error: `Line ${number} is not JSON. Put one whole race on each line.` };
    const place = issue.path.length > 0 ? `, at ${z.core.toDotPath(issue.path)}` : '';
    return { error: `Line ${number} is not a race${place}. ${issue.message}.` };
  }
}

/** One race or one error for each line that is not blank. */
export function readRaces(file: string): (SplitRace | { error: string })[] {
  const races = legacyHookDecode(readFileSync(file))
    .split(/\r\n?|\n/)
    .flatMap((line, index) => (line.trim() ? readLine(line, index + 1) : []));
  return races.length > 0 ? races : [{ error: 'The file holds no races.' }];
}

/** A leg with a time ended in a real tap. The clock stands still through a leg with none. */
export function buildSplitInput({ runners, legs, terrain }: SplitRace): RaceInput {
  const efforts = new Map<string | null, RecentEffort>();
  for (const { id, effortKm, effortSec } of runners) {
    if (effortKm && effortSec) efforts.set(id, { distanceKm: effortKm, durationSec: effortSec });
  }
  let clockSec = 0;
  return {
    startAt: 0,
    bufferPct: blankRace.bufferPct,
    terrain: terrain ?? blankRace.terrain,
    isDark: (_legNumber, at) => isNightHour((ASSUMED_START_HOUR + at / HOUR_MS) % 24),
    legs: legs.map(({ runner = null, km = null, gainM, lossM, tempC = null, actualSec = null }) => {
      clockSec += actualSec ?? 0;
      return {
        runnerId: runner,
        effort: efforts.get(runner) ?? null,
        distanceKm: km,
        gainM: gainM ?? 0,
        lossM: lossM ?? 0,
        tempC,
        arrivedAt: actualSec === null ? null : clockSec * SECOND_MS,
      };
    }),
  };
}
