import { z } from 'zod';
import { effortProblem } from '@/domain/effort';
import { i18n } from '@/i18n';
import { describeEffortError } from '@/i18n/effort';
import type { Format } from '@/i18n/format';

const fieldOf = { distance: 'distanceKm', tooFast: 'durationSec', tooSlow: 'durationSec', future: 'runDate' };

export const createEffortSchema = (latestDay: string, format: Format) =>
  z
    .object({
      distanceKm: z.number(i18n.t('fitness.problem.noDistance')),
      durationSec: z.number(i18n.t('fitness.problem.noTime')),
      runDate: z.iso.date(),
    })
    .superRefine((effort, context) => {
      const problem = effortProblem(effort, latestDay);
      if (problem)
        context.addIssue({
          code: 'custom',
          path: [fieldOf[problem]],
          message: describeEffortError(problem, format),
        });
    });
