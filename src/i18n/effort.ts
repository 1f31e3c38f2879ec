import { bounds } from '@shared/limits';
import type { EffortProblem } from '@/domain/effort';
import { i18n } from '.';
import type { Format } from './format';

const { effortKm, effortPaceSecPerKm } = bounds;

export const effortProblemText = (problem: EffortProblem, format: Format): string =>
  i18n.t(`fitness.problem.${problem}`, {
    shortest: format.distance(effortKm.min, { places: format.units === 'metric' ? 0 : 3 }),
    longest: format.distance(effortKm.max, { places: 0 }),
    fastest: format.pace(effortPaceSecPerKm.min),
    slowest: format.pace(effortPaceSecPerKm.max),
  });
