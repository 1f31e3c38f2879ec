// Puts a leg's projection into steps, each with its figure and a sentence.
import type { Step } from '@/components/pace/TimeSteps';
import { getLegTempC } from '@/domain/race';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { roundTo } from '@/lib/number';
import { type Breakdown, CLIMB_SEC_PER_M, type Form, HEAT_FROM_C, type RecentEffort } from '@/projection';
import type { ScheduledLeg } from '@/raceDay/schedule';
import type { Tone } from '@/theme';
import { getVarianceTone } from './legLook';

const { t } = i18n;

const icons = {
  effort: 'timer-outline',
  setPace: 'speedometer-slow',
  distance: 'map-marker-distance',
  hills: 'image-filter-hdr',
  heat: 'thermometer',
  form: 'heart-pulse',
  buffer: 'shield-check-outline',
} as const;

/** The largest adjustment fills its bar, unless it is under this share of the leg's time. */
const MIN_FULL_LEAN = 0.03;

const percentOff = (factor: number) => roundTo(Math.abs(factor - 1) * 100, 1);

const step = (key: keyof typeof icons, tone: Tone, figure: string, text: string): Step => ({
  key,
  icon: icons[key],
  title: t(`pace.why.step.${key}`),
  tone,
  figure,
  text,
});

function formText({ factor, meanRatio, legsCounted }: Form): string {
  if (legsCounted === 0) return t('pace.why.form.fresh');
  if (percentOff(meanRatio) === 0) return t('pace.why.form.level');
  const text = t(`pace.why.form.${meanRatio > 1 ? 'slower' : 'faster'}`, { percent: percentOff(meanRatio) });
  return factor === meanRatio
    ? text
    : `${text} ${t('pace.why.form.capped', { percent: percentOff(factor) })}`;
}

function adjustments({ leg, times }: ScheduledLeg, parts: Breakdown, format: Format) {
  const tempC = getLegTempC(leg);
  const climbSec = leg.gainM * CLIMB_SEC_PER_M;
  const length = Math.round(parts.distanceSec) === 0 ? 'same' : parts.distanceSec > 0 ? 'longer' : 'shorter';
  const hills = t(`pace.why.hills.${leg.gainM + leg.lossM > 0 ? 'some' : 'flat'}`, {
    gain: format.height(leg.gainM),
    loss: format.height(leg.lossM),
    cost: format.duration(climbSec),
    refund: format.duration(climbSec - parts.hillsSec),
  });
  const heat = t(`pace.why.heat.${tempC === null ? 'unknown' : parts.heatFactor > 1 ? 'warm' : 'cool'}`, {
    temperature: format.temperature(tempC),
    threshold: format.temperature(HEAT_FROM_C),
    percent: percentOff(parts.heatFactor),
  });
  return [
    ['distance', parts.distanceSec, t(`pace.why.distance.${length}`)],
    ['hills', parts.hillsSec, hills],
    ['heat', parts.heatSec, heat],
    ['form', parts.formSec, formText(times.form)],
  ] as const;
}

function formulaSteps(row: ScheduledLeg, effort: RecentEffort, parts: Breakdown, format: Format): Step[] {
  const effortText = t(row.leg.firstRunnerKm ? 'pace.why.sharedEffort' : 'pace.why.effort', {
    firstDistance: format.distance(row.leg.firstRunnerKm),
    effort: format.distance(effort.distanceKm),
    time: format.duration(effort.durationSec),
    pace: format.pace(effort.durationSec / effort.distanceKm),
    distance: format.distance(row.leg.distanceKm),
  });
  const moves = adjustments(row, parts, format);
  const fullLeanSec = Math.max(parts.effortSec * MIN_FULL_LEAN, ...moves.map(([, sec]) => Math.abs(sec)));
  let totalSec = parts.effortSec;
  return [
    step('effort', 'primary', format.duration(totalSec), effortText),
    ...moves.map(([key, sec, text]) => {
      // The step between the rounded totals, so that the figures shown add up.
      const shownSec = Math.round(totalSec + sec) - Math.round(totalSec);
      totalSec += sec;
      return {
        ...step(key, getVarianceTone(shownSec), format.variance(shownSec), text),
        lean: shownSec / fullLeanSec,
      };
    }),
  ];
}

/** Empty for a leg that has no projection. */
export function explainLeg(row: ScheduledLeg, bufferPct: number, format: Format): Step[] {
  const { bestSec, earlySec, breakdown } = row.times;
  const effort = row.runner?.fitness;
  if (bestSec === null || earlySec === null) return [];

  const total = (key: 'best' | 'early', sec: number, tone: Tone): Step => ({
    key,
    tone,
    title: t(`pace.chart.${key}`),
    text: t(`pace.why.${key}`),
    figure: format.duration(sec),
  });
  const bufferSec = Math.round(earlySec) - Math.round(bestSec);
  const setPaceText = t('pace.why.setPace', { pace: format.pace(row.leg.paceSecPerKm) });
  return [
    ...(breakdown && effort
      ? formulaSteps(row, effort, breakdown, format)
      : [step('setPace', 'primary', format.duration(bestSec), setPaceText)]),
    total('best', bestSec, 'primary'),
    step('buffer', 'info', format.variance(bufferSec), t('pace.why.buffer', { percent: bufferPct })),
    total('early', earlySec, 'info'),
  ];
}
