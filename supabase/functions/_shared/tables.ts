// What a change can say. The order of the tables, of their fields and of each `oneOf` is part of the format.
// Append a new table or field at the end, and never remove one.
import {
  binary,
  day,
  decimal,
  dottedId,
  type Field,
  flag,
  instant,
  int32List,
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
const role = oneOf('runner', 'vanLead', 'captain');
const note = text(limits.noteChars);
/** One van's own drive to an exchange, from where it rests. Null until someone states it. */
const vanDriveMin = orNull(decimal(bounds.driveMin));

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
      /** Exchange 0. Every other exchange is stored on the leg that ends there. */
      startName: place,
      startLat: latitude,
      startLon: longitude,
      startNote: note,
      van1DriveMin: vanDriveMin,
      van2DriveMin: vanDriveMin,
      /** Replaces the team's start time. An edit of the start time clears it, so the later of the two wins. */
      delayedStartAt: orNull(instant),
      terrain: oneOf('road', 'trail'),
      /** Member ids. It is one value, so that concurrent edits never put two runners in one slot. */
      runningOrder: listOf(row, limits.members),
      legsPerTurn: decimal(bounds.legsPerTurn),
      vanCount: oneOf(0, 1, 2),
    },
  },
  members: {
    id: row,
    fields: {
      role,
      van: oneOf(1, 2),
      deleted: flag,
      /** False for a roster entry that the captain added by name. */
      hasAccount: flag,
      /** On a roster entry: the member who turned out to be this runner. */
      claimedBy: orNull(row),
      /** Hurt or ill, and not to be given this leg or any later one. */
      outFromLeg: orNull(decimal({ min: 1, max: limits.legs })),
      isDriver: flag,
      /** A suggested order keeps this runner in their slot. */
      isPinned: flag,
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
      deleted: flag,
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
      exchangeName: place,
      startLat: latitude,
      startLon: longitude,
      runnerId: orNull(row),
      /** The drive to the exchange where the leg ends. */
      driveMin: decimal(bounds.driveMin),
      /** About the exchange where the leg ends. */
      note,
      /** Heights in metres at even steps along the leg. */
      profile: orNull(int32List(bounds.heightM, limits.profilePoints)),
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
      /** The exchange where the leg ends. It moves, and is deleted, with the leg. */
      endName: place,
      endLat: latitude,
      endLon: longitude,
      closesAt: orNull(instant),
      van1DriveMin: vanDriveMin,
      van2DriveMin: vanDriveMin,
      /** A logical timestamp. Records of this leg's end that were created before it no longer count. */
      reopenedAt: orNull(instant),
      /** On a leg shared by two runners: who started it and how far they ran. `runnerId` finishes it. */
      firstRunnerId: orNull(row),
      firstRunnerKm: orNull(decimal(bounds.legKm, 3)),
      /** The leg's own name, such as a trail loop's. */
      name,
      /** On a skipped leg: when the next runner sets off. It replaces the leg's hold or restart while the skip lasts. */
      resumesAt: orNull(instant),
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
      reopened: flag,
      /** On an estimate: the record that caused it. It counts only while that one counts at a later exchange. */
      sourceId: orNull(row),
    },
  },
  /** Keyed by device number. */
  devices: {
    id: dottedId(1),
    fields: { memberId: row, publicKey, platform: oneOf('ios', 'android', 'web'), revoked: flag },
  },
  /** Tombstones, keyed by the id of the change that each deletes. */
  voids: {
    id: dottedId(2),
    fields: {
      reason: oneOf('erased', 'role', 'removed', 'invalid', 'limit', 'lastCaptain'),
      /** The deleted change's logical timestamp, which distinguishes it from another with the same id. */
      stamp: decimal(bounds.instant),
    },
  },
  /** Keyed by member. */
  contacts: { id: row, fields: { phone: text(limits.phoneChars), note } },
  /** Keyed by member: what a runner asks of the running order. */
  preferences: {
    id: row,
    fields: {
      maxKm: orNull(decimal(bounds.maxKm, 3)),
      avoidsClimbs: flag,
      avoidsDescents: flag,
      rideWithId: orNull(row),
    },
  },
  /**
   * Unsigned copies of other changes, which the author passes on under one signature and on the authority of `role`.
   * It writes no row, and is always alone in its change.
   */
  summaries: { id: dottedId(0), fields: { role, changes: binary } },
};

export type Table = keyof typeof tables;

/** A patch to one of these is a change of its own, so that it can be erased. */
export const personalTables: readonly Table[] = ['names', 'fitness', 'contacts', 'preferences'];

/** Only format 1 changes write these. It stored an exchange's place on the leg that starts there. */
const retiredFields: Partial<Record<Table, readonly string[]>> = {
  race: ['finishName', 'finishLat', 'finishLon'],
  legs: ['exchangeName', 'startLat', 'startLon'],
  handoffs: ['reopened'],
};

export const isRetiredField = (table: Table, field: string): boolean =>
  retiredFields[table]?.includes(field) ?? false;

type Fields<T extends Table> = (typeof tables)[T]['fields'];

export type Row<T extends Table> = {
  [F in keyof Fields<T>]: Fields<T>[F] extends Field<infer V> ? V : never;
};

export type Patch<T extends Table = Table> = { [K in T]: { table: K; id: string; set: Partial<Row<K>> } }[T];

export type Role = Row<'members'>['role'];
export type Van = Row<'members'>['van'];
export type HandoffKind = Row<'handoffs'>['kind'];
export type DevicePlatform = Row<'devices'>['platform'];
export type TombstoneReason = Row<'voids'>['reason'];
