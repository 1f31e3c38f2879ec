// Which parts of the race fall between sunset and sunrise.
import { getPosition } from 'suncalc';
import type { Team } from '@/domain/entities';
import { MINUTE_MS, toWallTime } from '@/lib/time';
import { listExchanges } from '@/domain/exchange';
import { perTeam } from './perTeam';
import { projectTeam } from './projectTeam';
import type { Span } from './types';

/** The sun's apparent altitude, in degrees, as its top edge meets the horizon. */
const SUNSET_ALTITUDE = -0.3;
/** For a course with no coordinates at all. */
const NIGHT_HOURS = { from: 19, to: 6 };

type IsDark = (at: number) => boolean;

const darkBySun = (lat: number | null, lon: number | null): IsDark | null =>
  lat === null || lon === null
    ? null
    : (at) => getPosition(new Date(at), lat, lon).altitude < SUNSET_ALTITUDE;

const darkByClock =
  (zone: string): IsDark =>
  (at) => {
    const hour = toWallTime(at, zone).secondOfDay / 3600;
    return hour >= NIGHT_HOURS.from || hour < NIGHT_HOURS.to;
  };

/** A leg is short enough to hold one sunset or sunrise at most. */
function darkPartOf({ from, to }: Span, isDark: IsDark): Span | null {
  const startsDark = isDark(from);
  if (startsDark === isDark(to)) return startsDark ? { from, to } : null;
  let [before, past] = [from, to];
  while (past - before > MINUTE_MS) {
    const middle = (before + past) / 2;
    if (isDark(middle) === startsDark) before = middle;
    else past = middle;
  }
  return startsDark ? { from, to: past } : { from: before, to };
}

const nightOf = perTeam((team) => {
  const places = listExchanges(team).map(({ lat, lon }) => darkBySun(lat, lon));
  let isDark = places.find(Boolean) ?? darkByClock(team.race.timeZone);
  const spans: Span[] = [];
  const legNumbers = new Set<number>();
  let open: Span | null = null;
  for (const { number, startAt, actualArrivalAt, bestArrivalAt, skipped } of projectTeam(team).legs) {
    isDark = places[number - 1] ?? isDark;
    const endAt = actualArrivalAt ?? bestArrivalAt;
    if (skipped || endAt === null) continue;
    const dark = darkPartOf({ from: Math.min(startAt ?? endAt, endAt), to: endAt }, isDark);
    if (dark) {
      legNumbers.add(number);
      if (open) open.to = Math.max(open.to, dark.to);
      else spans.push((open = dark));
    }
    if (!isDark(endAt)) open = null;
  }
  return { spans, legNumbers };
});

/** The nights between the start and the last arrival that can be projected. */
export const nightSpans = (team: Team): readonly Span[] => nightOf(team).spans;

/** Whether any of the leg is run in the dark, by its actual or best times. */
export const isNightLeg = (team: Team, legNumber: number): boolean => nightOf(team).legNumbers.has(legNumber);
