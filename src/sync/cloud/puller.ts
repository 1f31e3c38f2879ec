// Makes this phone's confirmed changes equal to the server's log. Normally that is a download from the stored position.
// If the checksums still differ, the server was restored or the phone has lost entries. The whole log is then
// downloaded again, and each confirmed change that is not in it becomes unsent.
import { base64 } from '@scure/base';
import { z } from 'zod';
import { type LogHead, MAX_PAGE_SIZE } from '@shared/api';
import { getChecksum } from '@shared/change';
import type { Host } from '@/lib/ports';
import { createStoredValue } from '@/lib/storedValue';
import { getTeamPrefix } from '../logStorage';
import type { Replica } from '../replica';
import type { Server } from './server';

/** The page size doubles with each full page and is halved by a failure, so that a slow link makes progress. */
const INITIAL_PAGE_SIZE = 64;
/** The head can move during a download. A limit keeps a busy team from delaying this phone's next push. */
const MAX_HEAD_READS = 3;

const cursorSchema = z.object({ position: z.number() });

export function createPuller(
  replica: Replica,
  server: Pick<Server, 'getLogHead' | 'pull'>,
  { storage, diagnostics }: Pick<Host, 'storage' | 'diagnostics'>,
) {
  const { log, credentials } = replica;
  const cursor = createStoredValue(
    { storage, diagnostics },
    `${getTeamPrefix(credentials.teamId)}cursor`,
    cursorSchema,
  );
  const listConfirmed = () => log.changes.filter(({ id }) => !log.unconfirmed.has(id));
  let position = 0;
  const cursorLoaded = cursor.read().then((stored) => void (position = stored?.position ?? 0));
  let pageSize = INITIAL_PAGE_SIZE;
  /** During a full download: the confirmed changes that no page has held so far. */
  let unseenIds: Set<string> | null = null;
  /** The pair of checksums that started the last full download. The same pair does not start another. */
  let lastMismatch = '';

  async function savePosition(newPosition: number): Promise<void> {
    if (newPosition === position) return;
    position = newPosition;
    await cursor.write({ position }).catch((error) => diagnostics.logError('cloud.cursorUnsaved', error));
  }

  async function downloadPage(head: LogHead): Promise<void> {
    const limit = pageSize;
    pageSize = Math.ceil(limit / 2);
    const page = await server.pull(credentials.teamId, position, limit);
    pageSize = page.length < limit ? limit : Math.min(limit * 2, MAX_PAGE_SIZE);
    const changes = await replica.receiveFromServer(
      page.map(({ bytes }) => base64.decode(bytes)),
      page.map(({ acceptanceToken }) => acceptanceToken),
    );
    for (const { id } of changes) unseenIds?.delete(id);
    await savePosition(page.at(-1)?.position ?? head.position);
  }

  async function downloadTo(head: LogHead): Promise<void> {
    while (position < head.position) await downloadPage(head);
    if (!unseenIds) return;
    diagnostics.logEvent('cloud.logCompared', { missingCount: unseenIds.size });
    await replica.markUnconfirmed([...unseenIds]);
    unseenIds = null;
  }

  /** Resolves with false if the server shows this account no such team. A call that fails is resumed by the next. */
  return async function pull(): Promise<boolean> {
    await cursorLoaded;
    for (let readCount = 0; readCount < MAX_HEAD_READS; readCount++) {
      // Taken before the request, because a server change that is newer than the head can arrive by Bluetooth.
      const localChecksum = getChecksum(listConfirmed());
      const head = await server.getLogHead(credentials.teamId);
      if (!head) return false;
      if (head.checksum === localChecksum) {
        unseenIds = null;
        lastMismatch = '';
        await savePosition(head.position);
        break;
      }
      if (!unseenIds && head.position <= position) {
        const mismatch = `${head.checksum} ${localChecksum}`;
        if (mismatch === lastMismatch) break;
        lastMismatch = mismatch;
        unseenIds = new Set(listConfirmed().map(({ id }) => id));
        position = 0;
      }
      await downloadTo(head);
      if (head.checksum === getChecksum(listConfirmed())) break;
    }
    return true;
  };
}
