import { bounds } from '@shared/limits';
import type { EffortProblem } from '@/domain/effort';
import { fromMetric, toMetric } from '@/lib/units';
import { i18n } from '.';
import type { Format } from './format';

const { effortKm, effortPaceSecPerKm } = bounds;

/** Rounded toward what is allowed, so that a pace which the message names is never refused. */
const paceBound = (secPerKm: number, round: (sec: number) => number, format: Format) =>
  format.pace(toMetric('pace', round(fromMetric('pace', secPerKm, format.units)), format.units));

export const describeEffortError = (problem: EffortProblem, format: Format): string =>
  i18n.t(`fitness.problem.${problem}`, {
    shortest: format.distance(effortKm.min, { places: format.units === 'metric' ? 0 : 3 }),
    longest: format.distance(effortKm.max, { places: 0 }),
    fastest: paceBound(effortPaceSecPerKm.min, Math.ceil, format),
    slowest: paceBound(effortPaceSecPerKm.max, Math.floor, format),
  });
