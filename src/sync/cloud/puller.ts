// Reads the server's log from where this phone left off.
import { base64 } from '@scure/base';
import { z } from 'zod';
import { PULL_PAGE_SIZE } from '@shared/api';
import type { KeyValueStore } from '@/lib/ports';
import { storedValue } from '@/lib/storedValue';
import { teamPrefix } from '../logStorage';
import type { Replica } from '../replica';
import type { Server } from './server';

/** After a failure, pages start this small and double, so that one bar of signal still makes progress. */
const SMALLEST_PAGE = 20;

/** `heldCount` is how many changes the phone held at that position. A log with fewer has lost some. */
const cursorShape = z.object({ position: z.number(), heldCount: z.number() });

export const isRevoked = ({ team, credentials }: Replica): boolean =>
  team.devices.get(credentials.device)?.revoked === true;

export function createPuller(replica: Replica, server: Pick<Server, 'pull'>, storage: KeyValueStore) {
  const { teamId } = replica.credentials;
  const cursor = storedValue(storage, `${teamPrefix(teamId)}cursor`, cursorShape);
  const heldCount = () => replica.log.changes.length + replica.log.tombstones.size;
  const heldAtStart = heldCount();
  let position: number | null = null;
  let pageSize = PULL_PAGE_SIZE;

  async function startingPosition(): Promise<number> {
    const stored = await cursor.read();
    return stored && stored.heldCount <= heldAtStart && replica.countDamaged() === 0 ? stored.position : 0;
  }

  return async function pull(): Promise<void> {
    let after = (position ??= await startingPosition());
    for (let isLast = false; !isLast;) {
      const limit = pageSize;
      pageSize = SMALLEST_PAGE;
      const page = await server.pull(teamId, after, limit);
      pageSize = Math.min(limit * 2, PULL_PAGE_SIZE);
      const last = page.at(-1);
      if (!last) return;
      await replica.receiveFromServer(page.map(({ bytes }) => base64.decode(bytes)));
      after = last.position;
      isLast = page.length < limit;
      // A revoked phone is shown its revocation and nothing before it. It will need the rest if it is restored.
      if (isRevoked(replica)) continue;
      await cursor.write({ position: after, heldCount: heldCount() });
      position = after;
    }
  };
}
