// Sentences about the likely arrivals: what they have learned, and how they compare with the plan.
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import type { PlanOffset } from '@/projection/plan';
import type { Projection, Trend } from '@/projection/types';

const { t } = i18n;

/** Below this `Trend.weight`, `paceRatio` describes outliers that the likely arrivals mostly ignore. */
const MIN_TREND_WEIGHT = 0.5;

const toPercentChange = (ratio: number) => Math.round((ratio - 1) * 100);

function describePace({ paceRatio, legCount, weight }: Trend): string {
  if (paceRatio === null) return t('pace.trend.untested');
  if (weight < MIN_TREND_WEIGHT) return t('pace.trend.outliers', { count: legCount });
  const percent = toPercentChange(paceRatio);
  const direction = percent === 0 ? 'level' : percent < 0 ? 'faster' : 'slower';
  return t(`pace.trend.${direction}`, {
    percent: Math.abs(percent),
    legs: t('pace.trend.legs', { count: legCount }),
  });
}

export function describeTrend(trend: Trend): string {
  const percent = toPercentChange(trend.fatigueRatio);
  return `${describePace(trend)} ${percent > 0 ? t('pace.trend.tiring', { percent }) : t('pace.trend.fresh')}`;
}

export function describeFinish({ finish }: Projection, format: Format): string {
  const { actualArrivalAt = null, bestArrivalAt, likely, formUse } = finish ?? {};
  if (formUse === 'mistimed') return t('pace.finishFlagged');
  const time = format.clock(actualArrivalAt ?? bestArrivalAt, { weekday: true });
  if (actualArrivalAt !== null) return t('pace.finished', { time });
  const projected = t('pace.projectedFinish', { time });
  if (!likely) return projected;
  const isAnotherDay = format.weekday(likely.at) !== format.weekday(bestArrivalAt);
  const range = format.range(likely.from, likely.to, { bare: true });
  return `${projected}\n${t('pace.likelyFinish', { time: format.clock(likely.at, { weekday: isAnotherDay }), range })}`;
}

export function describePlanOffset(offset: PlanOffset | null, format: Format): string {
  if (!offset) return t('pace.plan.unknown');
  const direction = Math.abs(offset.sec) < 30 ? 'level' : offset.sec < 0 ? 'ahead' : 'behind';
  return t(`pace.plan.${offset.isActual ? 'actual' : 'likely'}.${direction}`, {
    span: format.span(offset.sec),
  });
}
