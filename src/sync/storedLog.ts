import type { Change } from '@shared/change';
import type { Host } from '@/lib/ports';
import { ChangeLog, listUnsentChanges } from './changeLog';
import { createKeyring } from './credentials';
import { createLogStorage } from './logStorage';
import { listEffectiveChanges } from './merge/trust';

/** The unsent changes of a stored team, without opening it. The phone need not have the team's key. */
export async function loadUnsentChanges(host: Host, teamId: string): Promise<Change[]> {
  const credentials = await createKeyring(host).load(teamId);
  const { entries } = await createLogStorage(host, teamId).load();
  if (entries.every(({ confirmed }) => confirmed)) return [];
  const log = new ChangeLog();
  for (const { change, confirmed } of entries) log.put(change, confirmed);
  return listUnsentChanges(log, listEffectiveChanges(log.changes), credentials?.device);
}
