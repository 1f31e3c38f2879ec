// Short lines about legs and the people who run them.
import { enUS } from 'date-fns/locale/en-US';
import type { Effort, Leg, Member, Team } from '@/domain/entities';
import { getLegRunner } from '@/domain/race';
import { sumLoad } from '@/domain/roster/assignments';
import { projectTeam } from '@/projection';
import type { SlotDetails } from '@/projection/runningOrder/slots';
import type { Goal, Suggestion } from '@/projection/runningOrder/suggest';
import { i18n } from '.';
import type { Format } from './format';
import { describeHeightChange, listHeightChanges } from './hills';

const MAX_NUMBERS = 6;

export const joinWithDots = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** "8, 20 and 32", or "1, 2, 3, 4, 5 and 31 more". */
export function formatLegNumbers(legs: readonly Leg[], format: Format): string {
  const numbers = legs.map(({ number }) => number);
  if (numbers.length <= MAX_NUMBERS) return format.list(numbers);
  const named = numbers.slice(0, MAX_NUMBERS - 1);
  return format.list([...named, i18n.t('roster.moreLegs', { count: numbers.length - named.length })]);
}

export const describeLegNumbers = (legs: readonly Leg[], format: Format): string =>
  legs.length === 0
    ? i18n.t('roster.noLegs')
    : i18n.t('roster.legs', { count: legs.length, numbers: formatLegNumbers(legs, format) });

/** "24.0 km · 310 m up · 95 m down", and nothing for no legs. */
export function describeTerrain(legs: readonly Leg[], format: Format): string {
  if (legs.length === 0) return '';
  const load = sumLoad(legs);
  return joinWithDots(
    format.distance(load.distanceKm || null),
    ...listHeightChanges(load).map((change) => describeHeightChange(change, format)),
  );
}

/** "at most 24.0 km", "a van with Ana". */
export function describeWish(
  team: Team,
  { preferences }: Member,
  kind: keyof Member['preferences'],
  format: Format,
): string {
  return i18n.t(`roster.wishes.summary.${kind}`, {
    distance: format.distance(preferences.maxKm),
    name: format.name(team.membersById.get(preferences.rideWithId ?? '')),
  });
}

/** "Would like at most 24.0 km and little climbing", and nothing for no wishes. */
export function describeWishes(team: Team, member: Member, format: Format): string {
  const wishes = (['maxKm', 'avoidsClimbs', 'avoidsDescents', 'rideWithId'] as const)
    .filter((kind) => member.preferences[kind] && (kind !== 'rideWithId' || team.race.vanCount === 2))
    .map((kind) => describeWish(team, member, kind, format));
  return wishes.length === 0 ? '' : i18n.t('roster.wishes.list', { wishes: format.list(wishes) });
}

/** "Fastest runner, 2nd hardest legs". */
export function describeSlotReason(
  { goal, ranks }: Suggestion,
  { isPinned, runner }: SlotDetails,
  index: number,
): string {
  if (isPinned) return i18n.t('roster.suggest.pinned');
  const { speed = 1, demand = 1 } = ranks[index] ?? {};
  const describeRank = (kind: 'speed' | Goal, count: number) =>
    i18n.t(`roster.suggest.rank.${kind}`, { count, ordinalRank: enUS.localize.ordinalNumber(count) });
  return `${runner.fitness ? describeRank('speed', speed) : i18n.t('roster.noEffort')}, ${describeRank(goal, demand)}`;
}

/** "Fri 06:00", and nothing while it cannot be projected. */
export function startText(team: Team, leg: Leg, format: Format): string {
  const startAt = projectTeam(team).legs[leg.number - 1]?.startAt;
  return startAt ? format.clock(startAt, { weekday: true }) : '';
}

export const describeOutStatus = ({ outFromLeg }: Member): string =>
  outFromLeg ? i18n.t('roster.outFrom', { number: outFromLeg }) : '';

export const describeRunner = (team: Team, leg: Leg, format: Format): string =>
  leg.runnerId ? format.name(getLegRunner(team, leg)) : i18n.t('roster.noRunner');

/** "10.0 km in 48:30 · 4:51/km". */
export const describeEffort = ({ distanceKm, durationSec }: Effort, format: Format): string =>
  joinWithDots(
    i18n.t('roster.effort', { distance: format.distance(distanceKm), time: format.duration(durationSec) }),
    format.pace(durationSec / distanceKm),
  );
