// What a change can say. The order of the tables, of their fields and of each `oneOf` is part of format 1.
import {
  day,
  decimal,
  dottedId,
  type Field,
  flag,
  instant,
  listOf,
  oneOf,
  orNull,
  publicKey,
  row,
  text,
  textThat,
} from './fields.ts';
import { bounds, limits } from './limits.ts';

const name = text(limits.nameChars);
const place = text(limits.placeChars);
const latitude = orNull(decimal(bounds.latitude, 6));
const longitude = orNull(decimal(bounds.longitude, 6));
const climb = decimal(bounds.climbM, 1);
const temperature = orNull(decimal(bounds.tempC, 1));

export const tables = {
  team: {
    id: dottedId(0),
    fields: { name, inviteCode: textThat((code) => /^[A-Z0-9]{6}$/.test(code)) },
  },
  race: {
    id: dottedId(0),
    fields: {
      name,
      startAt: instant,
      /** Null where the team starts with the race. */
      teamStartAt: orNull(instant),
      timeZone: textThat((zone) => /^[A-Za-z][\w/+-]{0,63}$/.test(zone)),
      bufferPct: decimal(bounds.bufferPct, 1),
      finishName: place,
      finishLat: latitude,
      finishLon: longitude,
    },
  },
  members: {
    id: row,
    fields: {
      role: oneOf('runner', 'vanLead', 'captain'),
      van: oneOf(1, 2),
      deleted: flag,
      /** False for a roster entry that the captain added by name. */
      hasAccount: flag,
      /** On a roster entry: the member who turned out to be this runner. */
      claimedBy: orNull(row),
      /** Hurt or ill, and not to be given this leg or any later one. */
      outFromLeg: orNull(decimal({ min: 1, max: limits.legs })),
    },
  },
  /** Keyed by member. */
  names: { id: row, fields: { name } },
  /** Keyed by member. */
  fitness: {
    id: row,
    fields: {
      distanceKm: decimal(bounds.effortKm, 3),
      durationSec: decimal({ min: 1, max: bounds.effortKm.max * bounds.effortPaceSecPerKm.max }),
      runDate: day,
    },
  },
  legs: {
    id: row,
    fields: {
      /** Legs are numbered by sorting on this, then on id, so no two ever share a number. */
      position: decimal({ min: -1e6, max: 1e6 }, 3),
      distanceKm: orNull(decimal(bounds.legKm, 3)),
      gainM: climb,
      lossM: climb,
      /** Where the leg starts. */
      exchangeName: place,
      startLat: latitude,
      startLon: longitude,
      runnerId: orNull(row),
      /** The drive to the exchange where the leg ends. */
      driveMin: decimal(bounds.driveMin),
      /** About the exchange where the leg ends. */
      note: text(limits.noteChars),
      /** Heights in metres at even steps along the leg. */
      profile: orNull(listOf(decimal(bounds.heightM), limits.profilePoints)),
      typedTempC: temperature,
      forecastTempC: temperature,
      forecastFetchedAt: orNull(instant),
      /** Replaces the formula for this leg. */
      paceSecPerKm: orNull(decimal(bounds.legPaceSecPerKm, 1)),
      outOfForm: flag,
      /** Restart: the leg starts at this time, even if the incoming runner has not arrived. */
      leftAt: orNull(instant),
      skipped: flag,
      deleted: flag,
      /** Hold: the leg starts at the later of this time and the incoming runner's arrival. */
      holdEndsAt: orNull(instant),
    },
  },
  handoffs: {
    id: row,
    fields: {
      /** The leg that ended here, or null for the start. */
      legId: orNull(row),
      at: instant,
      /** `heard` is a time passed on by phone or radio. */
      kind: oneOf('tap', 'estimate', 'correction', 'heard'),
      deleted: flag,
      /** Set on each finish record when the captain reopens the race. */
      reopened: flag,
    },
  },
  /** Keyed by device number. */
  devices: {
    id: dottedId(1),
    fields: { memberId: row, publicKey, platform: oneOf('ios', 'android', 'web'), revoked: flag },
  },
  /** Keyed by the id of the change that is voided. */
  voids: {
    id: dottedId(2),
    fields: {
      reason: oneOf('erased', 'role', 'removed', 'invalid', 'limit', 'lastCaptain'),
      /** The voided change's own, which tells it from another that was given the same number. */
      stamp: decimal(bounds.instant),
    },
  },
};

export type Table = keyof typeof tables;
type Fields<T extends Table> = (typeof tables)[T]['fields'];

export type Row<T extends Table> = {
  [F in keyof Fields<T>]: Fields<T>[F] extends Field<infer V> ? V : never;
};

export type Patch<T extends Table = Table> = { [K in T]: { table: K; id: string; set: Partial<Row<K>> } }[T];

export type Role = Row<'members'>['role'];
export type Van = Row<'members'>['van'];
export type HandoffKind = Row<'handoffs'>['kind'];
export type DevicePlatform = Row<'devices'>['platform'];
export type VoidReason = Row<'voids'>['reason'];
