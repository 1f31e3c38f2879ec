// Puts a leg's projection into steps, each with its figure and a sentence.
import type { Step } from '@/components/pace/Waterfall';
import { legTempC } from '@/domain/race';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { roundTo } from '@/lib/number';
import { type Breakdown, CLIMB_SEC_PER_M, type Form, HEAT_FROM_C, type ScheduledLeg } from '@/projection';
import { varianceTone } from './legLook';

const { t } = i18n;

const icons = {
  effort: 'timer-outline',
  setPace: 'speedometer-slow',
  distance: 'map-marker-distance',
  hills: 'image-filter-hdr',
  heat: 'thermometer',
  form: 'heart-pulse',
  best: 'bullseye-arrow',
  buffer: 'shield-check-outline',
  early: 'van-passenger',
} as const;

const percentOff = (factor: number) => roundTo(Math.abs(factor - 1) * 100, 1);

function formText({ factor, meanRatio, legsCounted }: Form): string {
  if (legsCounted === 0) return t('pace.why.form.fresh');
  if (percentOff(meanRatio) === 0) return t('pace.why.form.level');
  const text = t(`pace.why.form.${meanRatio > 1 ? 'slower' : 'faster'}`, { percent: percentOff(meanRatio) });
  return factor === meanRatio
    ? text
    : `${text} ${t('pace.why.form.capped', { percent: percentOff(factor) })}`;
}

function adjustments({ leg, times }: ScheduledLeg, parts: Breakdown, format: Format) {
  const tempC = legTempC(leg);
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

/** Empty for a leg that has no projection. */
export function explainLeg(row: ScheduledLeg, bufferPct: number, format: Format): Step[] {
  const { bestSec, earlySec, breakdown } = row.times;
  const effort = row.runner?.fitness;
  if (bestSec === null || earlySec === null) return [];

  let totalSec = breakdown?.effortSec ?? bestSec;
  const standing = (key: keyof typeof icons, text: string): Step => ({
    key,
    icon: icons[key],
    tone: 'primary',
    title: t(`pace.why.step.${key}`),
    text,
    figure: format.duration(totalSec),
    fromSec: totalSec,
    toSec: totalSec,
    isTotal: key === 'best' || key === 'early',
  });
  function moving(key: keyof typeof icons, sec: number, text: string): Step {
    const before = standing(key, text);
    totalSec += sec;
    // The step between the rounded totals, so that the figures shown add up.
    const shownSec = Math.round(totalSec) - Math.round(before.fromSec);
    const tone = key === 'buffer' ? 'info' : varianceTone(shownSec);
    return { ...before, toSec: totalSec, figure: format.variance(shownSec), tone };
  }

  const upToBest =
    breakdown && effort
      ? [
          standing(
            'effort',
            t('pace.why.effort', {
              effort: format.distance(effort.distanceKm),
              time: format.duration(effort.durationSec),
              pace: format.pace(effort.durationSec / effort.distanceKm),
              distance: format.distance(row.leg.distanceKm),
            }),
          ),
          ...adjustments(row, breakdown, format).map(([key, sec, text]) => moving(key, sec, text)),
        ]
      : [standing('setPace', t('pace.why.setPace', { pace: format.pace(row.leg.paceSecPerKm) }))];
  return [
    ...upToBest,
    standing('best', t('pace.why.best')),
    moving('buffer', earlySec - bestSec, t('pace.why.buffer', { percent: bufferPct })),
    standing('early', t('pace.why.early')),
  ];
}
