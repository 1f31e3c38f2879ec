// The made-up race on which byte counts are compared, as rows and as the signed changes that Legwork would make.
import { readFileSync } from 'node:fs';
import type { Change } from '@shared/change';
import { newRow, ONLY_ROW, rowId } from '@shared/ids';
import type { Patch, Role, Row, Van } from '@shared/tables';
import { DAY_MS } from '@/lib/time';
import type { Credentials } from '@/sync/credentials';
import { createLocalSigner } from '@/sync/localSigner';
import { getDataPath } from '../testing/referenceData';
import { seeded } from '../testing/seeded';

interface FixtureRows {
  teams: Row<'team'> & { createdAt: string };
  races: Pick<Row<'race'>, 'name' | 'timeZone' | 'bufferPct'> & { startAt: string };
  users: { displayName: string; createdAt: string };
  memberships: { userId: string; role: Role; van: Van };
  fitness: Row<'fitness'> & { updatedAt: string };
  legs: Pick<Row<'legs'>, 'distanceKm' | 'gainM' | 'lossM' | 'exchangeName' | 'driveMin' | 'forecastTempC'> &
    Record<'number' | 'startLat' | 'startLon', number> &
    Record<'runnerId' | 'forecastFetchedAt', string>;
  handoffs: { exchangeNumber: number; recordedAt: string };
}

export type FixtureOp = [author: number, table: keyof FixtureRows, row: { id: string }];

export const readFixture = (): FixtureOp[] =>
  JSON.parse(readFileSync(getDataPath('wire-fixture.json'), 'utf8')).ops;

/** A tap is signed a moment after its time is read. */
const SIGNING_DELAY_MS = 3;

/** With `laps`, the course and its handoffs are repeated, further north and on later days. */
export function signFixture(laps = 1) {
  const ops = readFixture();
  const rowsOf = <T extends keyof FixtureRows>(wanted: T) =>
    ops.flatMap(([author, table, row]) =>
      table === wanted ? [{ ...(row as FixtureRows[T] & typeof row), author }] : [],
    );
  const everyLap = <T>(rows: T[]) =>
    Array.from({ length: laps }, (_, lap) => rows.map((row) => ({ ...row, lap }))).flat();

  let now = 0;
  const signer = createLocalSigner('wire', seeded('wire').bytes, () => now);
  const credentials: Credentials[] = [];
  const memberOfUser = new Map<string, string>();

  for (const { name, inviteCode, createdAt } of rowsOf('teams')) {
    now = Date.parse(createdAt);
    signer.sign([{ table: 'team', id: ONLY_ROW, set: { name, inviteCode } }]);
  }
  for (const { id, displayName: name, createdAt, author } of rowsOf('users')) {
    const { role = 'runner', van = 1 } = rowsOf('memberships').find(({ userId }) => userId === id) ?? {};
    now = Date.parse(createdAt);
    credentials[author] = signer.addMember({ name, role, van, platform: author % 2 ? 'android' : 'ios' });
    memberOfUser.set(id, credentials[author].memberId);
  }
  for (const { distanceKm, durationSec, runDate, updatedAt, author } of rowsOf('fitness')) {
    now = Date.parse(updatedAt);
    const id = credentials[author]?.memberId ?? '';
    signer.sign([{ table: 'fitness', id, set: { distanceKm, durationSec, runDate } }], credentials[author]);
  }
  for (const { name, timeZone, bufferPct, startAt, author } of rowsOf('races')) {
    const set = { name, timeZone, bufferPct, startAt: Date.parse(startAt) };
    signer.sign([{ table: 'race', id: ONLY_ROW, set }], credentials[author]);
  }

  const legs = everyLap(rowsOf('legs'));
  const course = signer.sign(
    legs.map(({ distanceKm, gainM, lossM, exchangeName, driveMin, ...leg }, index): Patch => {
      const place = {
        endName: exchangeName,
        endLat: leg.startLat + leg.lap * 1.234567,
        endLon: leg.startLon + leg.lap * 0.345678,
      };
      const runnerId = memberOfUser.get(leg.runnerId);
      return {
        table: 'legs',
        id: newRow(index),
        set: { position: index + 1, distanceKm, gainM, lossM, driveMin, runnerId, ...place },
      };
    }),
    credentials[0],
  );
  now = Date.parse(legs[0]?.forecastFetchedAt ?? '');
  signer.sign(
    legs.map(({ forecastTempC, forecastFetchedAt }, index) => ({
      table: 'legs',
      id: rowId(course, index),
      set: { forecastTempC, forecastFetchedAt: Date.parse(forecastFetchedAt) },
    })),
  );

  const handoffs = everyLap(rowsOf('handoffs')).map(({ recordedAt, author, lap }, index): Change => {
    const at = Date.parse(recordedAt) + lap * 2 * DAY_MS;
    now = at + SIGNING_DELAY_MS;
    const set = { legId: rowId(course, index), at, kind: 'tap' } as const;
    return signer.sign([{ table: 'handoffs', id: newRow(), set }], credentials[author]);
  });

  return { credentials, changes: signer.changes, handoffs };
}
