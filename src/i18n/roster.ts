// Short lines about legs and the people who run them.
import type { Effort, Leg, Member, Team } from '@/domain/entities';
import { runnerOf } from '@/domain/race';
import { totalGainM, totalKm } from '@/domain/roster/assignments';
import { projectTeam } from '@/projection';
import { i18n } from '.';
import type { Format } from './format';

const MOST_NUMBERS = 6;

export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** "8, 20 and 32", or "1, 2, 3, 4, 5 and 31 more". */
export function legNumbersText(legs: readonly Leg[], format: Format): string {
  const numbers = legs.map(({ number }) => number);
  if (numbers.length <= MOST_NUMBERS) return format.list(numbers);
  const named = numbers.slice(0, MOST_NUMBERS - 1);
  return format.list([...named, i18n.t('roster.moreLegs', { count: numbers.length - named.length })]);
}

export const legsText = (legs: readonly Leg[], format: Format): string =>
  legs.length === 0
    ? i18n.t('roster.noLegs')
    : i18n.t('roster.legs', { count: legs.length, numbers: legNumbersText(legs, format) });

/** "24.0 km · 310 m up", and nothing for no legs. */
export const terrainText = (legs: readonly Leg[], format: Format): string =>
  legs.length === 0
    ? ''
    : dotted(
        format.distance(totalKm(legs) || null),
        i18n.t('roster.climb', { height: format.height(totalGainM(legs)) }),
      );

/** "Fri 06:00", and nothing while it cannot be projected. */
export function startText(team: Team, leg: Leg, format: Format): string {
  const startAt = projectTeam(team).legs[leg.number - 1]?.startAt;
  return startAt ? format.clock(startAt, { weekday: true }) : '';
}

export const outText = ({ outFromLeg }: Member): string =>
  outFromLeg ? i18n.t('roster.outFrom', { number: outFromLeg }) : '';

export const runnerText = (team: Team, leg: Leg, format: Format): string =>
  leg.runnerId ? format.name(runnerOf(team, leg)) : i18n.t('roster.noRunner');

/** "10.0 km in 48:30 · 4:51/km". */
export const effortText = ({ distanceKm, durationSec }: Effort, format: Format): string =>
  dotted(
    i18n.t('roster.effort', { distance: format.distance(distanceKm), time: format.duration(durationSec) }),
    format.pace(durationSec / distanceKm),
  );
