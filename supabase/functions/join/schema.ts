// What the join function accepts. Whatever goes on into a change is checked by the change format's own fields, so
// the server never drafts something that it could not sign.
import { z } from 'zod';
import { type JoinRequest, tidyInviteCode } from '../_shared/api.ts';
import type { Field } from '../_shared/fields.ts';
import { limits } from '../_shared/limits.ts';
import { hasVisibleText } from '../_shared/names.ts';
import { type DevicePlatform, type Row, tables } from '../_shared/tables.ts';

const anyOrigin = { device: 0, seq: 1, createdAt: 0 };

/** Gives the value as phones will read it, rounding included. */
const storable = <T>(type: z.ZodType<T>, field: Field<T>) =>
  type.transform((value, context) => {
    try {
      return field.unpack(field.pack(value, anyOrigin), anyOrigin);
    } catch {
      context.addIssue('A change cannot hold this value');
      return z.NEVER;
    }
  });

const raceFields = tables.race.fields;
const words = z.string().trim().min(1);
const displayName = storable(words.refine(hasVisibleText), tables.names.fields.name);
const teamId = z.guid();
const memberId = z.string().regex(/^\d{1,10}\.\d{1,10}\.\d{1,10}$/);

/** Anything that no team could have is one more wrong code. */
const code = storable(z.string().transform(tidyInviteCode), tables.team.fields.inviteCode).catch('');

const phone = z.object({
  /** 32 bytes. The last character carries only four bits. */
  publicKey: z.string().regex(/^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/),
  platform: storable(z.custom<DevicePlatform>(), tables.devices.fields.platform),
});

const race = z.object({
  name: storable(z.string().trim(), raceFields.name),
  startAt: storable(z.number(), raceFields.startAt),
  teamStartAt: storable(z.number().nullable(), raceFields.teamStartAt),
  timeZone: storable(z.string(), raceFields.timeZone),
  bufferPct: storable(z.number(), raceFields.bufferPct),
  terrain: storable(z.custom<Row<'race'>['terrain']>(), raceFields.terrain).optional(),
  vanCount: storable(z.custom<Row<'race'>['vanCount']>(), raceFields.vanCount).optional(),
});

export const joinSchema: z.ZodType<JoinRequest> = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('create'),
    teamName: storable(words, tables.team.fields.name),
    race,
    legCount: z.int().min(0).max(limits.legs),
    displayName,
    phone,
  }),
  z.object({ action: z.literal('join'), code, displayName, phone }),
  z.object({ action: z.literal('admit'), teamId, phone }),
  z.object({ action: z.literal('claim'), teamId, entryId: memberId, memberId: memberId.optional() }),
  z.object({ action: z.literal('unclaim'), teamId, entryId: memberId }),
  z.object({ action: z.literal('replaceCode'), teamId, oldCode: code }),
  z.object({ action: z.literal('leave'), teamId }),
  z.object({ action: z.literal('rename'), displayName }),
]);
