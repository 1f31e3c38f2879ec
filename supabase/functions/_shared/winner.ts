// Every handoff record is kept. Which one counts for an exchange is derived here, for phones and server alike.
import type { HandoffKind, Row } from './tables.ts';

export interface Candidate extends Omit<Row<'handoffs'>, 'legId' | 'sourceId'> {
  id: string;
  /** The logical timestamp of the change that created the record. */
  logicalTimestamp: number;
}

/** `duplicate` is a tap that lost to an earlier tap; `replaced` is any other record that lost. */
export type RecordStatus = 'winner' | 'duplicate' | 'replaced' | 'deleted' | 'reopened';

const precedence: Record<HandoffKind, number> = { correction: 0, tap: 1, heard: 2, estimate: 3 };

/** Of taps the earliest time is best. Of anything typed or worked out, the one entered last is. */
const bestFirst = (a: Candidate, b: Candidate): number =>
  precedence[a.kind] - precedence[b.kind] ||
  (a.kind === 'tap' ? a.at - b.at : b.logicalTimestamp - a.logicalTimestamp) ||
  (a.id < b.id ? -1 : 1);

/** Gives each record of one exchange its status. At most one is the winner. */
export function resolveRecordStatuses<T extends Candidate>(
  records: readonly T[],
): (T & { recordStatus: RecordStatus })[] {
  const live = records.filter(({ deleted, reopened }) => !deleted && !reopened).sort(bestFirst);
  const firstTap = live.find(({ kind }) => kind === 'tap');
  const getStatus = (record: T): RecordStatus => {
    if (record.deleted) return 'deleted';
    if (record.reopened) return 'reopened';
    if (record === live[0]) return 'winner';
    return record.kind === 'tap' && record !== firstTap ? 'duplicate' : 'replaced';
  };
  return records.map((record) => ({ ...record, recordStatus: getStatus(record) }));
}
