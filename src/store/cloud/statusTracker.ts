// Keeps the cloud status current for one open team, and stores the time of its last sync.
import { z } from 'zod';
import { createStoredValue } from '@/lib/storedValue';
import { MINUTE_MS } from '@/lib/time';
import type { CloudErrorCode } from '@/sync/cloud/server';
import { getTeamPrefix } from '@/sync/logStorage';
import type { Replica } from '@/sync/replica';
import type { CloudContext } from './context';
import { type CloudStatus, idleStatus } from './statusStore';

/** Longer than any poll interval in the foreground. */
const MAX_SYNC_AGE_MS = 1.5 * MINUTE_MS;

export type StatusTracker = ReturnType<typeof createStatusTracker>;

export function createStatusTracker({ host, status, clearTransientErrors }: CloudContext, replica: Replica) {
  const { storage, clock, diagnostics } = host;
  const stored = createStoredValue(
    { storage, diagnostics },
    `${getTeamPrefix(replica.credentials.teamId)}syncedAt`,
    z.number(),
  );
  const openedAt = clock.now();
  let storedMinute = 0;
  let isStopped = false;
  const setStatus = (changes: Partial<CloudStatus>) => isStopped || status.setState(changes);
  const setOffline = (changes?: Partial<CloudStatus>) =>
    setStatus({ isOnline: false, offlineSince: status.getState().lastSyncAt ?? openedAt, ...changes });
  const updateUnsentCount = () => setStatus({ unsentCount: replica.listUnsent().length });

  setOffline();
  updateUnsentCount();
  const unsubscribe = replica.subscribe(updateUnsentCount);
  void stored
    .read()
    .then((at) => at && !status.getState().lastSyncAt && setStatus({ lastSyncAt: at, offlineSince: at }));

  return {
    showBusy: () => void setStatus({ isSyncing: true }),

    recordSuccess(): void {
      if (isStopped) return;
      const now = clock.now();
      const { isOnline, unsentCount } = status.getState();
      if (!isOnline) diagnostics.logEvent('cloud.online', { unsentCount });
      setStatus({ isOnline: true, offlineSince: null, lastSyncAt: now, isSyncing: false, errorCode: null });
      clearTransientErrors();
      // The badge shows minutes, so one write a minute is enough.
      const minute = Math.floor(now / MINUTE_MS);
      if (minute !== storedMinute)
        stored.write(now).catch((error) => diagnostics.logError('cloud.syncTimeUnsaved', error));
      storedMinute = minute;
    },

    recordFailure: (errorCode: CloudErrorCode) => void setOffline({ isSyncing: false, errorCode }),

    /** A phone that was suspended has had no failure to show that its last sync is old. */
    expireLastSync(): void {
      const { isOnline, lastSyncAt } = status.getState();
      if (isOnline && clock.now() - (lastSyncAt ?? 0) >= MAX_SYNC_AGE_MS) setOffline({ isSyncing: true });
    },

    stop(): void {
      unsubscribe();
      setStatus({ ...idleStatus, needsSignIn: status.getState().needsSignIn });
      isStopped = true;
    },
  };
}
