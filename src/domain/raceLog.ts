// The change log as people read it: one entry for each handoff record, and one for each other action.
import type { Change } from '@shared/change';
import { isCreatedBy } from '@shared/ids';
import type { Handoff, Team } from './entities';

export interface LogEntry {
  id: string;
  change: Change;
  /** Null for an edit. */
  record: Handoff | null;
}

/** Newest first. */
export function logEntries({ changes, records }: Team): LogEntry[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return changes
    .filter(({ patches }) => patches[0]?.table !== 'summaries')
    .flatMap((change): LogEntry[] => {
      const made = change.patches.flatMap(
        ({ table, id }) => (table === 'handoffs' && isCreatedBy(id, change) && recordsById.get(id)) || [],
      );
      const entries = made.map((record) => ({ id: record.id, change, record }));
      return made.length < change.patches.length
        ? [...entries, { id: change.id, change, record: null }]
        : entries;
    })
    .reverse();
}
