// Marks the taps that lost to an earlier one, by the rule that phones use. The mark is derived and never logged.
import { call, type Pushed } from '../_server/database.ts';
import { resolveRecordStatuses } from '../_shared/winner.ts';

export async function markDuplicates(team: string, { contested, pushNumber }: Pushed): Promise<void> {
  const flipped = contested
    .flatMap(resolveRecordStatuses)
    .filter(({ recordStatus, duplicate }) => duplicate !== (recordStatus === 'duplicate'));
  if (flipped.length === 0) return;
  const marks = Object.fromEntries(flipped.map(({ id, duplicate }) => [id, !duplicate]));
  await call('mark_duplicates', { team, push_number: pushNumber, marks });
}
