// The check that the server's tables say what its log says, when the log is folded by the app's own code.
import assert from 'node:assert/strict';
import { base64 } from '@scure/base';
import type { Row as SqlRow, Sql } from 'postgres';
import { resolveRecordStatuses } from '@shared/winner';
import type { Team } from '@/domain/entities';
import { getExchange, listExchanges } from '@/domain/exchange';
import { ChangeLog } from '@/sync/changeLog';
import { deriveTeam } from '@/sync/merge';
import { isReopened } from '@/sync/merge/course';
import { foldRows, type Rows } from '@/sync/merge/rows';
import { putRows } from './barePhone';

type Expected = [id: string | number, row: object][];

const columnOf = (field: string) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** The rows of `rows.legs` and `rows.race`, with each exchange's place on both of the rows that meet there. */
function getExpectedCourse(team: Team, rows: Rows): { race: object; legs: Expected } {
  const exchanges = listExchanges(team);
  const [start, finish] = [getExchange(team, 0), getExchange(team, team.legs.length)];
  const race = {
    ...rows.race,
    // Only phones merge running orders.
    runningOrder: rows.runningOrderWrites.at(-1)?.runningOrder ?? [],
    ...{ startName: start.name, startLat: start.lat, startLon: start.lon },
    ...{ finishName: finish.name, finishLat: finish.lat, finishLon: finish.lon },
  };
  const legs: Expected = [...rows.legs].map(([id, row]) => {
    const { exchangeName, startLat, startLon, endName, endLat, endLon, ...otherFields } = row;
    const end = exchanges.find(({ incoming }) => incoming?.id === id);
    if (!end) return [id, otherFields];
    const { name, lat, lon } = getExchange(team, end.number - 1);
    const places = { exchangeName: name, startLat: lat, startLon: lon };
    return [id, { ...otherFields, ...places, endName: end.name, endLat: end.lat, endLon: end.lon }];
  });
  return { race, legs };
}

/** Each table's key column and rows, with fields named as in the app. */
function expectedTables(teamId: string, team: Team): Record<string, [key: string, rows: Expected]> {
  const rows = foldRows(team.changes);
  const memberOf = (device: number) => rows.devices.get(device)?.memberId ?? null;
  const records = [...rows.handoffs].map(([id, row]) => ({ ...row, id, reopened: isReopened(rows, row) }));
  const judged = [...new Set(records.map(({ legId }) => legId))].flatMap((legId) =>
    resolveRecordStatuses(records.filter((record) => record.legId === legId)),
  );
  const getPersonalRows = (table: 'fitness' | 'contacts' | 'preferences'): Expected =>
    [...rows[table]]
      .filter(([id]) => rows.members.has(id))
      .map(([id, { device, createdAt, logicalTimestamp, ...row }]) => [
        id,
        table === 'fitness' ? { ...row, updatedBy: memberOf(device), updatedAt: createdAt } : row,
      ]);
  const course = getExpectedCourse(team, rows);
  return {
    teams: ['id', [[teamId, rows.team]]],
    races: ['team_id', [[teamId, course.race]]],
    memberships: [
      'id',
      [...rows.members].map(([id, row]) => [id, { name: '', ...row, ...rows.names.get(id) }]),
    ],
    fitness: ['member_id', getPersonalRows('fitness')],
    contacts: ['member_id', getPersonalRows('contacts')],
    preferences: ['member_id', getPersonalRows('preferences')],
    legs: ['id', course.legs],
    handoffs: [
      'id',
      judged.map(({ id, at, recordStatus, createdAt, logicalTimestamp, ...row }) => [
        id,
        {
          ...row,
          reopened: rows.handoffs.get(id)?.reopened,
          recordedAt: at,
          recordedBy: memberOf(row.device),
          duplicate: recordStatus === 'duplicate',
        },
      ]),
    ],
    devices: [
      'number',
      [...rows.devices].map(([number, row]) => [number, { ...row, publicKey: base64.encode(row.publicKey) }]),
    ],
  };
}

/** The driver gives instants and days as dates, and decimals as text. */
function readLike(expected: object, stored: SqlRow): object {
  const fields = Object.entries(expected).map(([field, like]) => {
    const value = stored[columnOf(field)];
    if (field === 'runDate') return [field, value.toJSON().slice(0, 10)];
    return [field, typeof like === 'number' && value !== null ? Number(value) : value];
  });
  return Object.fromEntries(fields);
}

/** Throws at the first difference. Resolves with the team that the log gives, to compare with a phone's. */
export async function assertTablesMatchLog(sql: Sql, teamId: string): Promise<Team> {
  const log = new ChangeLog();
  putRows(
    log,
    await sql<{ bytes: string }[]>`
      select bytes from changes where team_id = ${teamId} and bytes is not null order by position`,
  );
  const team = deriveTeam(log.changes);
  assert.equal(
    team.changes.length,
    log.changes.length,
    'The server applied a change that phones give no effect',
  );

  const tombstoned =
    await sql`select device, seq, void_reason from changes where team_id = ${teamId} and bytes is null`;
  assert.deepEqual(
    new Map(tombstoned.map((row) => [`${row.device}.${row.seq}`, row.void_reason])),
    log.tombstones,
  );

  for (const [table, [key, rows]] of Object.entries(expectedTables(teamId, team))) {
    const expected = new Map(rows);
    const stored =
      await sql`select * from ${sql(table)} where ${sql(table === 'teams' ? 'id' : 'team_id')} = ${teamId}`;
    const actual = new Map(stored.map((row) => [row[key], readLike(expected.get(row[key]) ?? {}, row)]));
    assert.deepEqual({ [table]: actual }, { [table]: expected });
  }
  return team;
}
