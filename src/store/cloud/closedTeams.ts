// The teams that are on this phone but not open. Their unsent changes are still delivered, and erasures reach them.
import { HOUR_MS } from '@/lib/time';
import { type Belonging, createReconciler } from '@/sync/cloud/reconciler';
import { createKeyring, type Credentials } from '@/sync/credentials';
import { createLogStorage } from '@/sync/logStorage';
import { openReplica, type Replica } from '@/sync/replica';
import { PRACTICE_TEAM_ID } from '../teamStore';
import type { CloudContext } from './context';
import type { OnOusted } from './openTeam';
import { announceRefusals } from './refusals';

export type ClosedTeams = ReturnType<typeof createClosedTeams>;

export function createClosedTeams(context: CloudContext) {
  const { host, account, team } = context;
  const keyring = createKeyring(host);
  /** How to cut short each round that is under way. */
  const rounds = new Map<string, () => Promise<void>>();
  const syncedAt = new Map<string, number>();
  const reserved = new Set<string>();
  const realTeamIds = async () => (await keyring.teamIds()).filter((id) => id !== PRACTICE_TEAM_ID);

  /** Reading a log takes time from the race that is open, so a team with nothing to send waits an hour. */
  function isDue(teamId: string): boolean {
    const card = account.getState().teams?.find((other) => other.teamId === teamId);
    return card?.unsentCount !== 0 || Math.abs(host.clock.now() - (syncedAt.get(teamId) ?? 0)) >= HOUR_MS;
  }

  async function reconcile(credentials: Credentials, isInDoubt = false): Promise<[Replica, Belonging]> {
    const server = context.server();
    const opening = openReplica(credentials, host).then(
      (replica) => [replica, createReconciler(replica, server, host)] as const,
    );
    async function end(): Promise<void> {
      if (rounds.get(credentials.teamId) === end) rounds.delete(credentials.teamId);
      const [replica, reconciler] = await opening;
      reconciler.stop();
      await replica.close();
    }
    rounds.set(credentials.teamId, end);
    try {
      const [replica, reconciler] = await opening;
      announceRefusals(context, replica);
      return [replica, await reconciler.run(isInDoubt)];
    } finally {
      await end();
    }
  }

  /** Two replicas of a team must never write at once, and the user never waits for the network: the round gives way. */
  async function reserve<T>(teamId: string, work: () => Promise<T>): Promise<T> {
    reserved.add(teamId);
    try {
      await rounds.get(teamId)?.();
      return await work();
    } finally {
      reserved.delete(teamId);
    }
  }

  async function clear(teamId: string): Promise<void> {
    await reserve(teamId, () => team.getState().forget(teamId));
    await account.getState().dropTeam(teamId);
  }

  async function sync(teamId: string, isListed: boolean, onOusted: OnOusted): Promise<void> {
    const credentials = await keyring.load(teamId);
    if (context.isOpen(teamId) || reserved.has(teamId)) return;
    // With no key, and no membership to get one by, nothing could ever sync this copy or erase from it.
    if (!credentials) return isListed ? undefined : clear(teamId);
    const [replica, belonging] = await reconcile(credentials, !isListed);
    syncedAt.set(teamId, host.clock.now());
    await (belonging === 'member' ? account.getState().noteTeam(replica) : onOusted(replica, belonging));
  }

  return {
    clear,

    async clearAll(): Promise<void> {
      for (const teamId of await keyring.teamIds()) await clear(teamId);
    },

    /** False where this phone has yet to be admitted. */
    open: (teamId: string) => reserve(teamId, () => team.getState().open(teamId)),

    /** Downloads a team that this phone was just admitted to, and opens it. A download that is cut resumes. */
    enter: (credentials: Credentials, arrival: 'created' | 'joined' | 'returned') =>
      reserve(credentials.teamId, async () => {
        await reconcile(credentials);
        await team.getState().enter(credentials, [], arrival);
      }),

    /** One team's failure does not hold up the others. */
    async syncAll(isListed: (teamId: string) => boolean, onOusted: OnOusted): Promise<void> {
      const failures: unknown[] = [];
      for (const teamId of (await realTeamIds()).filter(isDue))
        await sync(teamId, isListed(teamId), onOusted).catch((error: unknown) => failures.push(error));
      if (failures.length > 0) throw failures[0];
    },

    /** In every real team on the phone: open, closed, or left without its key by a restore from backup. */
    async countUnsent(): Promise<number> {
      const logs = await Promise.all((await realTeamIds()).map((id) => createLogStorage(host, id).load()));
      return logs.flatMap(({ entries }) => entries).filter(({ confirmed }) => !confirmed).length;
    },
  };
}
