// The legs in running order, and the status of every handoff record along them.
import type { Row } from '@shared/tables';
import { resolveRecordStatuses } from '@shared/winner';
import type { Handoff, Leg, Team } from '@/domain/entities';
import { addTo } from '@/lib/collections';
import { resolveMember, resolveRunner } from './roster';
import type { Authored, Rows } from './rows';

type RecordRow = Authored<Row<'handoffs'>>;
type Weather = Partial<Pick<Leg, 'typedTempC' | 'forecastTempC' | 'forecastFetchedAt'>>;

/** Format 1 flagged each reopened record. Later formats store the reopening on the leg. */
export function isReopened(rows: Rows, { legId, reopened, logicalTimestamp }: RecordRow): boolean {
  const reopenedAt = legId === null ? null : rows.legs.get(legId)?.reopenedAt;
  return reopened || logicalTimestamp < (reopenedAt ?? 0);
}

const isLiveRealRecord = (rows: Rows, record: RecordRow): boolean =>
  record.kind !== 'estimate' && !record.deleted && !isReopened(rows, record);

/** By leg id, the logical timestamp at which each finished leg was first recorded. The start's key is null. */
export function getFinishTimestamps(rows: Rows): Map<string | null, number> {
  const timestamps = new Map<string | null, number>();
  for (const record of rows.handoffs.values())
    if (!timestamps.has(record.legId) && isLiveRealRecord(rows, record))
      timestamps.set(record.legId, record.logicalTimestamp);
  return timestamps;
}

/** One phone may delete a leg while another records it. The record wins. */
export function getOrderedLegRows(rows: Rows): [id: string, row: Row<'legs'>][] {
  const finishTimestamps = getFinishTimestamps(rows);
  return [...rows.legs]
    .filter(([id, { deleted }]) => !deleted || finishTimestamps.has(id))
    .sort(([aId, a], [bId, b]) => a.position - b.position || (aId < bId ? -1 : 1));
}

/** A finished leg keeps the temperature it had. */
function getWeatherByLeg(rows: Rows): Map<string, Weather> {
  const finishTimestamps = getFinishTimestamps(rows);
  const weather = new Map<string, Weather>();
  for (const { logicalTimestamp, patch } of rows.temperatures) {
    if (logicalTimestamp < (finishTimestamps.get(patch.id) ?? Infinity))
      weather.set(patch.id, Object.assign(weather.get(patch.id) ?? {}, patch.set));
  }
  return weather;
}

/** By leg index, the logical timestamp of the first real record at or beyond the leg's end. */
function getPassedTimestamps(rows: Rows, legIds: readonly string[]): number[] {
  const finishTimestamps = getFinishTimestamps(rows);
  let earliest = Infinity;
  return [...legIds]
    .reverse()
    .map((id) => (earliest = Math.min(earliest, finishTimestamps.get(id) ?? Infinity)))
    .reverse();
}

function deriveLegs(rows: Rows): Leg[] {
  const weather = getWeatherByLeg(rows);
  const legRows = getOrderedLegRows(rows);
  const passedTimestamps = getPassedTimestamps(
    rows,
    legRows.map(([id]) => id),
  );
  return legRows.map(([id, { deleted, exchangeName, startLat, startLon, ...row }], index) => {
    const { typedTempC = null, forecastTempC = null, forecastFetchedAt = null } = weather.get(id) ?? {};
    // The id comes first: V8 gives a literal that opens with a spread a shape of its own, which slows every reader.
    return {
      id,
      number: index + 1,
      ...row,
      runnerId: resolveRunner(rows, row.runnerId, passedTimestamps[index]),
      firstRunnerId: resolveMember(rows, row.firstRunnerId, passedTimestamps[index]),
      typedTempC,
      forecastTempC,
      forecastFetchedAt,
    };
  });
}

/** The records of each exchange, by exchange number. */
function deriveRecords(rows: Rows, legs: readonly Leg[]): Handoff[][] {
  const legIds = [null, ...legs.map(({ id }) => id)];

  /** An estimate fills a gap before its source record, and expires if that record is withdrawn or moved before it. */
  function isExpiredEstimate({ kind, legId, sourceId }: RecordRow): boolean {
    if (kind !== 'estimate' || sourceId === null) return false;
    const source = rows.handoffs.get(sourceId);
    if (!source || !isLiveRealRecord(rows, source)) return true;
    return legIds.indexOf(source.legId) < legIds.indexOf(legId);
  }

  const candidatesByLeg = new Map<string | null, (RecordRow & { id: string })[]>();
  for (const [id, row] of rows.handoffs) {
    const deleted = row.deleted || isExpiredEstimate(row);
    addTo(candidatesByLeg, row.legId, { id, ...row, deleted, reopened: isReopened(rows, row) });
  }
  return legIds.map((legId, exchangeNumber) =>
    resolveRecordStatuses(candidatesByLeg.get(legId) ?? []).map(
      ({ id, at, kind, recordStatus, device, createdAt }) => ({
        id,
        legId,
        exchangeNumber,
        at,
        kind,
        recordStatus,
        device,
        createdAt,
      }),
    ),
  );
}

export function deriveCourse(rows: Rows): Pick<Team, 'legs' | 'handoffs' | 'records' | 'orphanedRecords'> {
  const legs = deriveLegs(rows);
  const recordsByExchange = deriveRecords(rows, legs);
  const handoffs = recordsByExchange.map(
    (records) => records.find(({ recordStatus }) => recordStatus === 'winner') ?? null,
  );
  const orphanedRecords = [...rows.handoffs]
    .filter(([, row]) => row.legId !== null && !rows.legs.has(row.legId) && isLiveRealRecord(rows, row))
    .map(([id, { at }]) => ({ id, at }));
  return { legs, handoffs, records: recordsByExchange.flat(), orphanedRecords };
}
