// One round with the server for one team: push, pull, and learn whether this phone still belongs.
import { isTapOrUndo } from '@shared/patches';
import type { Host } from '@/lib/ports';
import { MINUTE_MS } from '@/lib/time';
import type { Replica } from '../replica';
import { createPuller, isRevoked } from './puller';
import { createPusher } from './pusher';
import { CloudError, hasErrorCode, type Server } from './server';

/** `revoked` is a member's phone whose key is of no more use, because they left and joined again. */
export type Belonging = 'member' | 'removed' | 'revoked';

/** How long a former member's phone keeps the team for the sake of a tap that the server has put off. */
const LAST_TAPS_PATIENCE_MS = 5 * MINUTE_MS;

export function createReconciler(
  replica: Replica,
  server: Pick<Server, 'push' | 'pull'>,
  { storage, clock }: Pick<Host, 'storage' | 'clock'>,
) {
  const { teamId, device } = replica.credentials;
  let isStopped = false;
  /** A late reply must not write to a team that has since been cleared from the phone. */
  const unlessStopped = <T>(reply: T) => (isStopped ? Promise.reject(new CloudError('offline')) : reply);
  const line: typeof server = {
    push: (request) => server.push(request).then(unlessStopped),
    pull: (...page) => server.pull(...page).then(unlessStopped),
  };
  const push = createPusher(replica, line, clock);
  const pull = createPuller(replica, line, storage);
  const isMember = async () => (await line.push({ teamId, changes: [] })).isMember;
  const holdsOwnTap = () =>
    replica.listUnsent().some((change) => change.device === device && isTapOrUndo(change));
  let tapHeldSince: number | null = null;

  async function round(isInDoubt: boolean): Promise<Belonging> {
    // A push that keeps failing must not also keep the news from this phone.
    const pushFault = await push().then(
      () => null,
      (error: unknown) => (hasErrorCode(error, 'offline') ? Promise.reject(error) : error),
    );
    if (!isRevoked(replica) || !holdsOwnTap()) tapHeldSince = null;
    await pull();
    if (pushFault) throw pushFault;
    if (!isRevoked(replica)) {
      // A deleted team has no log to say so. Only a push is answered `notMember`.
      if (isInDoubt) await isMember();
      return 'member';
    }
    const isBack = await isMember();
    if (isBack) await pull();
    if (!isRevoked(replica)) return 'member';
    if (holdsOwnTap()) {
      tapHeldSince ??= clock.now();
      if (clock.now() - tapHeldSince < LAST_TAPS_PATIENCE_MS) return 'member';
    }
    return isBack ? 'revoked' : 'removed';
  }

  return {
    /** Never run two at once. Pass `isInDoubt` for a team that is missing from the account's list. */
    run: (isInDoubt = false): Promise<Belonging> =>
      round(isInDoubt).catch((error: unknown) =>
        hasErrorCode(error, 'notMember') ? 'removed' : Promise.reject(error),
      ),
    stop: (): void => void (isStopped = true),
  };
}
