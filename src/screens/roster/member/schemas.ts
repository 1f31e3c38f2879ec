// The rules of the member and wishes forms.
import { z } from 'zod';
import { bounds, limits } from '@shared/limits';
import { hasVisibleText, removeInvisibleCharacters } from '@shared/names';
import type { Member, Team } from '@/domain/entities';
import { isLastCaptain } from '@/domain/roster/members';
import { isNameTaken } from '@/domain/roster/names';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';

export const ROLES = ['runner', 'vanLead', 'captain'] as const;

/** Empty, or at least five digits with the usual separators. */
const PHONE_NUMBER = /^$|^\(?\+?(?:[\s()./\u2010-\u2015-]*\d){5,}$/;

export const createMemberSchema = (team: Team, member: Member | undefined) =>
  z.object({
    name: z
      .string()
      .trim()
      .refine((name) => name === member?.name || hasVisibleText(name), i18n.t('roster.member.nameMissing'))
      .refine((name) => name === member?.name || name.length <= limits.nameChars)
      .refine((name) => !isNameTaken(team, name, member?.id), i18n.t('roster.member.nameTaken')),
    isDriver: z.boolean(),
    van: z.literal([1, 2]),
    role: z
      .enum(ROLES)
      .refine(
        (role) => role === 'captain' || !member || !isLastCaptain(team, member),
        i18n.t('roster.member.lastCaptain'),
      ),
    // A number copied from a phone's contacts comes wrapped in direction marks.
    phone: z
      .string()
      .overwrite(removeInvisibleCharacters)
      .trim()
      .max(limits.phoneChars)
      .refine(
        (phone) => phone === member?.contact.phone || PHONE_NUMBER.test(phone),
        i18n.t('roster.member.phoneInvalid'),
      ),
    note: z.string().trim().max(limits.noteChars),
  });

export function createWishesSchema(format: Format) {
  const { min, max } = bounds.maxKm;
  const message = i18n.t('roster.wishes.maxKmInvalid', {
    min: format.distance(min),
    max: format.distance(max, { places: 0 }),
  });
  return z.object({
    maxKm: z.number(message).min(min).max(max).nullable(),
    avoidsClimbs: z.boolean(),
    avoidsDescents: z.boolean(),
    rideWithId: z.string().nullable(),
  });
}
