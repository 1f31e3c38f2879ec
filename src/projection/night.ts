// Which parts of the race fall between sunset and sunrise.
import type { Team } from '@/domain/entities';
import { MINUTE_MS } from '@/lib/time';
import { isDarkOnLeg } from './darkness';
import { cachePerTeam } from './perTeam';
import { projectTeam } from './projectTeam';
import type { Span } from './types';

type IsDark = (at: number) => boolean;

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

const nightOf = cachePerTeam((team) => {
  const spans: Span[] = [];
  const legNumbers = new Set<number>();
  let open: Span | null = null;
  for (const { number, startAt, arrivedAt, bestArrivalAt, skipped } of projectTeam(team).legs) {
    const isDark: IsDark = (at) => isDarkOnLeg(team, number, at);
    const endAt = arrivedAt ?? bestArrivalAt;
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
export const listNightSpans = (team: Team): readonly Span[] => nightOf(team).spans;

/** Whether any of the leg is run in the dark, by its actual or best times. */
export const isNightLeg = (team: Team, legNumber: number): boolean => nightOf(team).legNumbers.has(legNumber);
