// Keeps the status true for one open team, and remembers its last sync across restarts.
import { z } from 'zod';
import { storedValue } from '@/lib/storedValue';
import { MINUTE_MS } from '@/lib/time';
import { teamPrefix } from '@/sync/logStorage';
import type { Replica } from '@/sync/replica';
import type { CloudContext } from './context';
import { type CloudStatus, idleStatus } from './statusStore';

export function createStatusKeeper({ host: { storage, clock }, status }: CloudContext, replica: Replica) {
  const stored = storedValue(storage, `${teamPrefix(replica.credentials.teamId)}syncedAt`, z.number());
  const openedAt = clock.now();
  let storedMinute = 0;
  let isStopped = false;
  const set = (changes: Partial<CloudStatus>) => isStopped || status.setState(changes);
  const goOffline = () => set({ isOnline: false, offlineSince: status.getState().lastSyncAt ?? openedAt });
  const countPending = () => set({ unsentCount: replica.listUnsent().length });

  goOffline();
  countPending();
  const unsubscribe = replica.subscribe(countPending);
  void stored
    .read()
    .then((at) => at && !status.getState().lastSyncAt && set({ lastSyncAt: at, offlineSince: at }));

  return {
    showBusy: () => void set({ isSyncing: true }),

    succeeded(): void {
      if (isStopped) return;
      const now = clock.now();
      set({ isOnline: true, offlineSince: null, lastSyncAt: now, isSyncing: false, needsSignIn: false });
      // The badge shows minutes, so one write a minute is enough.
      const minute = Math.floor(now / MINUTE_MS);
      if (minute !== storedMinute) stored.write(now).catch(() => {});
      storedMinute = minute;
    },

    failed(): void {
      goOffline();
      set({ isSyncing: false });
    },

    /** A phone that slept had no failure to tell it that its last sync is no longer recent. */
    woke(): void {
      const { isOnline, lastSyncAt } = status.getState();
      if (!isOnline || clock.now() - (lastSyncAt ?? 0) < MINUTE_MS) return;
      goOffline();
      set({ isSyncing: true });
    },

    stop(): void {
      unsubscribe();
      set({ ...idleStatus, needsSignIn: status.getState().needsSignIn });
      isStopped = true;
    },
  };
}
