// Many GPX files at once, matched to legs.
import { bounds, limits } from '@shared/limits';
import type { PickedFile } from '@/lib/files';
import { roundTo } from '@/lib/number';
import { metresBetween } from '../coordinates';
import type { ImportedLeg } from '../importLegs';
import { type GpxRefusal, type Pacing, readGpx } from './readGpx';
import type { Route } from './route';

export type LegRefusal =
  GpxRefusal | { cause: 'routeTooLong'; distanceKm: number } | { cause: 'noLength' | 'tooManyLegs' };

/** A file, or one track of a file that holds several legs. */
export interface Match {
  name: string;
  track?: number;
  outcome: Route | LegRefusal;
  /** Null leaves it out. A refused file keeps its leg, so that the files after it do not slip forward. */
  legNumber: number | null;
}

/** Further apart than this, two files are probably not one leg after the other. */
const JOIN_M = 1000;

const fitsLeg = ({ distanceKm }: Route) => distanceKm <= bounds.legKm.max;

export function asLeg(route: Route): Route | LegRefusal {
  if (route.distanceKm < bounds.legKm.min) return { cause: 'noLength' };
  return fitsLeg(route) ? route : { cause: 'routeTooLong', distanceKm: route.distanceKm };
}

/** Puts "leg 2" before "Leg-10". */
const sortKey = ({ name }: PickedFile) =>
  name
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(20, '0'))
    .replace(/\.gpx$|[\s_-]/g, '');

const legNamedIn = (name: string) => Number(/(?:leg|stage|etap[a-z]*)[\s_#-]*(\d+)/i.exec(name)?.[1]);

/** What a second download or a copy adds to a file's name. */
const COPY_MARK = /(?: ?\(\d+\)|(?: -)? copy)(?=\.gpx$)/i;

/** The legs that the names give, each a different one: by saying "leg 7", or by a number that is a leg of this course. */
function numbersInNames(names: readonly string[], legCount: number): number[] | undefined {
  const areLegs = (numbers: number[], last: number) =>
    new Set(numbers).size === names.length && numbers.every((number) => number >= 1 && number <= last);
  const named = names.map(legNamedIn);
  if (areLegs(named, limits.legs)) return named;
  const runs = names.map((name) => (name.match(/\d+/g) ?? []).map(Number));
  return [0, 1, 2, -1]
    .map((at) => runs.map((numbers) => numbers.at(at) ?? 0))
    .find((numbers) => areLegs(numbers, Math.max(legCount, names.length)));
}

/** "Leg 3 (1)" beside "Leg 3" is left out, so that the files after it do not slip back. */
function withLegNumbers(read: readonly Omit<Match, 'legNumber'>[], legCount: number): Match[] {
  const isCopy = (name: string) =>
    legNamedIn(name) > 0 &&
    COPY_MARK.test(name) &&
    read.some((other) => other.name === name.replace(COPY_MARK, ''));
  const kept = read.filter(({ name }) => !isCopy(name));
  const names = kept.map(({ name }) => name);
  const numbers = numbersInNames(names, legCount) ?? names.map((_, index) => index + 1);
  return read.map((match) => ({ ...match, legNumber: numbers[kept.indexOf(match)] ?? null }));
}

export async function readBatch(
  files: readonly PickedFile[],
  legCount: number,
  { pause, signal }: Pacing = {},
): Promise<Match[] | LegRefusal> {
  if (files.length > limits.legs) return { cause: 'tooManyLegs' };
  const ordered = [...files].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
  const read: Omit<Match, 'legNumber'>[] = [];
  for (const [index, file] of ordered.entries()) {
    const { name } = file;
    const gpx = await readGpx(file, {
      signal,
      pause: async (share) => pause?.((index + share) / files.length),
    });
    if (signal?.aborted) return { cause: 'cancelled' };
    if ('cause' in gpx) read.push({ name, outcome: gpx });
    else if (fitsLeg(gpx.whole) || gpx.tracks.length < 2) read.push({ name, outcome: asLeg(gpx.whole) });
    else gpx.tracks.forEach((route, at) => read.push({ name, track: at + 1, outcome: asLeg(route) }));
    if (read.length > limits.legs) return { cause: 'tooManyLegs' };
  }
  return withLegNumbers(read, legCount);
}

/** Gives one file another leg. The file that had that leg takes this one's. */
export function rematch(matches: readonly Match[], moved: Match, legNumber: number | null): Match[] {
  return matches.map((match) => {
    if (match === moved) return { ...match, legNumber };
    return legNumber !== null && match.legNumber === legNumber
      ? { ...match, legNumber: moved.legNumber }
      : match;
  });
}

export function matchedLegs(matches: readonly Match[]): ImportedLeg[] {
  return matches.flatMap(({ outcome, legNumber }) =>
    'cause' in outcome || legNumber === null
      ? []
      : {
          number: legNumber,
          distanceKm: roundTo(outcome.distanceKm, 3),
          ...outcome.hills,
          start: { point: outcome.start },
          end: { point: outcome.end },
        },
  );
}

/** How far a leg starts from the end of the one before, where that is too far to be the same exchange. */
export function gapBeforeKm(legs: readonly ImportedLeg[], legNumber: number): number | null {
  const from = legs.find(({ number }) => number === legNumber - 1)?.end.point;
  const to = legs.find(({ number }) => number === legNumber)?.start.point;
  const metres = from && to ? metresBetween(from, to) : 0;
  return metres > JOIN_M ? metres / 1000 : null;
}
