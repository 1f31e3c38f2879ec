// The teams that are on this phone but not open. Their unsent changes are still delivered, and erasures reach them.
import { base64 } from '@scure/base';
import { MAX_CHANGES_PER_PUSH } from '@shared/api';
import { isTapOrUndo } from '@shared/patches';
import { i18n } from '@/i18n';
import { HOUR_MS } from '@/lib/time';
import { createReconciler, type MembershipStatus } from '@/sync/cloud/reconciler';
import { hasErrorCode, isConnectionError, isTeamGoneError } from '@/sync/cloud/server';
import { createKeyring, type Credentials } from '@/sync/credentials';
import { openReplica, type Replica } from '@/sync/replica';
import { loadUnsentChanges } from '@/sync/storedLog';
import { PRACTICE_TEAM_ID } from '../teamStore';
import type { CloudContext } from './context';
import type { RemovalHandler } from './openTeam';
import { announceRejections } from './rejections';

/** How many times in a row a first download may fail without having stored anything. */
const MAX_STALLED_ATTEMPTS = 3;

export type ClosedTeams = ReturnType<typeof createClosedTeams>;

type RunRound = () => Promise<MembershipStatus>;

async function downloadTeam(runRound: RunRound, { log }: Replica): Promise<MembershipStatus> {
  for (let stalledCount = 0; ;) {
    const storedCount = log.changes.length;
    try {
      return await runRound();
    } catch (error) {
      stalledCount = log.changes.length > storedCount ? 0 : stalledCount + 1;
      if (!isConnectionError(error) || stalledCount === MAX_STALLED_ATTEMPTS) throw error;
    }
  }
}

export function createClosedTeams(context: CloudContext) {
  const { host, account, team } = context;
  const keyring = createKeyring(host);
  const cancelRoundByTeam = new Map<string, () => Promise<void>>();
  const syncedAtByTeam = new Map<string, number>();
  const lockedTeamIds = new Set<string>();
  /** These are synced again only once the server lists them, or after a restart. */
  const goneTeamIds = new Set<string>();
  const findCard = (teamId: string) => account.getState().teams?.find((card) => card.teamId === teamId);
  const listStoredTeamIds = async () => (await keyring.teamIds()).filter((id) => id !== PRACTICE_TEAM_ID);

  /** Reading a log takes time from the race that is open, so a team with nothing to send waits an hour. */
  function isSyncDue(teamId: string): boolean {
    const ageMs = Math.abs(host.clock.now() - (syncedAtByTeam.get(teamId) ?? 0));
    return findCard(teamId)?.unsentCount !== 0 || ageMs >= HOUR_MS;
  }

  /** Opens a replica for the duration of `runRounds`. */
  async function reconcile(
    credentials: Credentials,
    runRounds: (runRound: RunRound, replica: Replica) => Promise<MembershipStatus>,
  ): Promise<[Replica, MembershipStatus]> {
    const server = context.getServer();
    const opening = openReplica(credentials, host).then(
      (replica) => [replica, createReconciler(replica, server, host, context.getUserId)] as const,
    );
    async function cancelRound(): Promise<void> {
      if (cancelRoundByTeam.get(credentials.teamId) === cancelRound)
        cancelRoundByTeam.delete(credentials.teamId);
      const [replica, reconciler] = await opening;
      reconciler.stop();
      await replica.close();
    }
    cancelRoundByTeam.set(credentials.teamId, cancelRound);
    try {
      const [replica, reconciler] = await opening;
      announceRejections(context, replica);
      return [replica, await runRounds(reconciler.run, replica)];
    } finally {
      await cancelRound();
    }
  }

  /** Two replicas of a team must never write at once. The user never waits for the network, so a round is cancelled. */
  async function withTeamLock<T>(teamId: string, action: () => Promise<T>): Promise<T> {
    lockedTeamIds.add(teamId);
    try {
      await cancelRoundByTeam.get(teamId)?.();
      return await action();
    } finally {
      lockedTeamIds.delete(teamId);
    }
  }

  async function erase(teamId: string): Promise<void> {
    await withTeamLock(teamId, () => team.getState().forget(teamId));
    await account.getState().dropTeam(teamId);
  }

  /**
   * For a team that the server does not list. Its log cannot be opened without the key, and is erased once the server
   * confirms the removal and has its taps. If the team is gone, it leaves the list, and the log stays until sign-out.
   */
  async function syncKeylessTeam(teamId: string): Promise<void> {
    const card = findCard(teamId);
    const showNotice = (key: 'cloud.removed' | 'cloud.gone') =>
      card && context.showNotice({ text: i18n.t(key, { team: card.teamName }), isProblem: true });
    const taps = (await loadUnsentChanges(host, teamId)).filter(isTapOrUndo);
    const changes = taps.slice(0, MAX_CHANGES_PER_PUSH).map(({ bytes }) => base64.encode(bytes));
    try {
      const { isMember, verdicts } = await context.getServer().push({ teamId, changes });
      const appliedCount = verdicts.filter(({ verdict }) => verdict === 'applied').length;
      if (isMember || appliedCount < taps.length) return;
      await erase(teamId);
      showNotice('cloud.removed');
    } catch (error) {
      if (!isTeamGoneError(error)) throw error;
      goneTeamIds.add(teamId);
      const canErase = hasErrorCode(error, 'teamDeleted') && taps.length === 0;
      await (canErase ? erase(teamId) : account.getState().dropTeam(teamId));
      showNotice('cloud.gone');
    }
  }

  async function syncTeam(teamId: string, isListed: boolean, handleRemoval: RemovalHandler): Promise<void> {
    const credentials = await keyring.load(teamId);
    if (context.isOpen(teamId) || lockedTeamIds.has(teamId)) return;
    if (!credentials) return isListed ? undefined : syncKeylessTeam(teamId);
    const [replica, status] = await reconcile(credentials, (runRound) => runRound());
    syncedAtByTeam.set(teamId, host.clock.now());
    await (status === 'member' ? account.getState().noteTeam(replica) : handleRemoval(replica, status));
  }

  return {
    erase,
    listStoredTeamIds,

    async eraseAll(): Promise<void> {
      for (const teamId of await keyring.teamIds()) await erase(teamId);
    },

    /** False if this phone is not registered with the team. */
    open: (teamId: string) => withTeamLock(teamId, () => team.getState().open(teamId)),

    /** Downloads a team that this phone was just registered with, and opens it. An interrupted download resumes. */
    enter: (credentials: Credentials, arrival: 'created' | 'joined' | 'returned') =>
      withTeamLock(credentials.teamId, async () => {
        await reconcile(credentials, downloadTeam);
        await team.getState().enter(credentials, [], arrival);
      }),

    /** `listedIds` are the account's teams on the server. One team's failure does not skip the others. */
    async syncAll(listedIds: ReadonlySet<string>, handleRemoval: RemovalHandler): Promise<void> {
      const errors: unknown[] = [];
      for (const teamId of await listStoredTeamIds()) {
        const isListed = listedIds.has(teamId);
        if (isListed) goneTeamIds.delete(teamId);
        if (isListed ? !isSyncDue(teamId) : goneTeamIds.has(teamId)) continue;
        await syncTeam(teamId, isListed, handleRemoval).catch((error: unknown) => {
          if (isTeamGoneError(error)) goneTeamIds.add(teamId);
          else errors.push(error);
        });
      }
      if (errors.length > 0) throw errors[0];
    },

    /** In every real team on the phone: open, closed, or without its key. */
    async countUnsent(): Promise<number> {
      const teamIds = await listStoredTeamIds();
      return (await Promise.all(teamIds.map((teamId) => loadUnsentChanges(host, teamId)))).flat().length;
    },
  };
}
