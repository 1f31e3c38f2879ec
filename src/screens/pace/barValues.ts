// What a leg's bar shows for each group of table columns, as numbers and as text.
import type { Bar } from '@/components/pace/LegBars';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { joinWithDots } from '@/i18n/roster';
import { fromMetric, type Units } from '@/lib/units';
import type { ScheduledLeg } from '@/raceDay/schedule';
import type { Group } from './columns';
import { getRunnerTone, describeTerrain } from './legLook';

export function buildBar({ leg, runner, times, isNight }: ScheduledLeg, group: Group, units: Units): Bar {
  const bar = { number: leg.number, tone: getRunnerTone(runner), isNight };
  if (group === 'terrain') {
    const climb = leg.skipped ? null : fromMetric('height', leg.gainM, units);
    return { ...bar, solid: climb, pale: climb, dot: null };
  }
  const per = group === 'paces' ? fromMetric('distance', leg.distanceKm ?? 0, units) : 1;
  const minutes = (sec: number | null) => (sec === null || per === 0 ? null : sec / 60 / per);
  return {
    ...bar,
    solid: minutes(times.earlySec),
    pale: minutes(times.bestSec),
    dot: minutes(times.actualSec),
  };
}

export function describeBar({ leg, times }: ScheduledLeg, group: Group, format: Format): string {
  if (leg.skipped || group === 'terrain') return describeTerrain(leg, format);
  const names = times.actualSec === null ? (['early', 'best'] as const) : (['best', 'actual'] as const);
  return joinWithDots(
    ...names.map((name) => {
      const value =
        group === 'paces' ? format.pace(times[`${name}PaceSecPerKm`]) : format.duration(times[`${name}Sec`]);
      return `${i18n.t(`pace.chart.${name}`)}\u00a0${value}`;
    }),
  );
}
