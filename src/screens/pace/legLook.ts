// How a leg's runner and result are worded and coloured, wherever a projection is shown.
import type { Leg, Member } from '@/domain/entities';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { listHeightChanges } from '@/i18n/hills';
import { joinWithDots } from '@/i18n/roster';
import { type Tone, getVanTone } from '@/theme/colors';

export const getRunnerName = (runner: Member | null, format: Format): string =>
  runner ? format.name(runner) : i18n.t('pace.noRunner');

export const getRunnerTone = (runner: Member | null): Tone => (runner ? getVanTone(runner.van) : 'faint');

export const getVarianceTone = (sec: number): Tone =>
  Math.round(sec) === 0 ? 'secondary' : sec > 0 ? 'warning' : 'success';

export const describeVariance = (sec: number, format: Format): string =>
  i18n.t(`results.against.${Math.round(sec) === 0 ? 'level' : sec > 0 ? 'slower' : 'faster'}`, {
    time: format.elapsed(Math.round(Math.abs(sec))),
  });

const HEIGHT_SIGNS = { gain: '+', loss: '−' };

/** "8.0 km · +100 −40 m". */
export function describeTerrain(leg: Leg, format: Format): string {
  const heights = listHeightChanges(leg).map(
    ({ direction, heightM }, index, changes) =>
      HEIGHT_SIGNS[direction] + format.height(heightM, { bare: index < changes.length - 1 }),
  );
  return joinWithDots(format.distance(leg.distanceKm), heights.join(' '));
}
