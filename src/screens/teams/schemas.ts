// The rules of the forms that name a person, a team and a race. The bounds are those that the server holds too.
import { z } from 'zod';
import { INVITE_CODE_LENGTH, tidyInviteCode } from '@shared/api';
import { bounds, limits } from '@shared/limits';
import { hasVisibleText } from '@shared/names';
import { i18n } from '@/i18n';
import { DAY_MS } from '@/lib/time';

const name = z
  .string()
  .trim()
  .max(limits.nameChars, i18n.t('teams.name.tooLong', limits))
  .refine(hasVisibleText, i18n.t('forms.required'));

export const displayNameSchema = z.object({ displayName: name });

const CODE = `[A-Z0-9]{${INVITE_CODE_LENGTH}}`;

/** Messaging apps copy a whole message, so the invitation may be pasted with its code near the end. */
const codeIn = (typed: string) =>
  typed.match(new RegExp(`\\b${CODE}\\b`, 'g'))?.at(-1) ?? tidyInviteCode(typed);

export const joinSchema = displayNameSchema.extend({
  code: z
    .string()
    .overwrite(codeIn)
    .regex(new RegExp(`^${CODE}$`), i18n.t('teams.joining.codeInvalid')),
});

export interface SetupRules {
  asksName: boolean;
  /** The last leg that may not be dropped. Null if the form does not ask for `legCount`. */
  lastFilledLeg: number | null;
}

export const setupSchema = ({ asksName, lastFilledLeg }: SetupRules) =>
  z
    .object({
      displayName: asksName ? name : z.string(),
      teamName: name,
      name,
      timeZone: z.string(),
      startAt: z.number().min(bounds.instant.min).max(bounds.instant.max),
      teamStartAt: z.number().max(bounds.instant.max).nullable(),
      terrain: z.enum(['road', 'trail']),
      vanCount: z.literal([0, 1, 2]),
      legCount:
        lastFilledLeg === null
          ? z.number()
          : z
              .int(i18n.t('teams.setup.legCountInvalid', limits))
              .min(1)
              .max(limits.legs)
              .min(lastFilledLeg, i18n.t('teams.setup.legCountTooFew', { number: lastFilledLeg })),
      bufferPct: z
        .number(i18n.t('teams.setup.bufferInvalid', bounds.bufferPct))
        .min(bounds.bufferPct.min)
        .max(bounds.bufferPct.max),
    })
    .refine(({ startAt, teamStartAt }) => teamStartAt === null || teamStartAt >= startAt, {
      path: ['teamStartAt'],
      error: i18n.t('teams.setup.beforeRace'),
    })
    // A race that is moved to an earlier day must not leave the team's start behind unnoticed.
    .refine(({ startAt, teamStartAt }) => teamStartAt === null || teamStartAt < startAt + DAY_MS, {
      path: ['teamStartAt'],
      error: i18n.t('teams.setup.longAfterRace'),
    });

export type SetupValues = z.output<ReturnType<typeof setupSchema>>;
