// One round with the server for one team: push, pull, and learn whether this phone is still a member's.
import type { PushRequest } from '@shared/api';
import { base64 } from '@scure/base';
import { isTapOrUndo } from '@shared/patches';
import type { Host } from '@/lib/ports';
import type { Replica } from '../replica';
import { createMembershipProof } from './membershipProof';
import { createPuller } from './puller';
import { createPusher } from './pusher';
import { CloudError, hasErrorCode, type Server } from './server';

/**
 * `removed` and `revoked` both mean that the team may be erased from the phone. `revoked` is a member whose phone needs
 * a new key, because they left and joined again.
 */
export type MembershipStatus = 'member' | 'removed' | 'revoked';

type TeamServer = Pick<Server, 'push' | 'getLogHead' | 'pull'>;

export function createReconciler(
  replica: Replica,
  server: TeamServer,
  host: Pick<Host, 'storage' | 'clock' | 'diagnostics'>,
  getUserId: () => string,
) {
  const { teamId, device } = replica.credentials;
  let isStopped = false;
  /** A late reply must not write to a team that has since been erased from the phone. */
  const rejectIfStopped = <T>(reply: T) => (isStopped ? Promise.reject(new CloudError('cancelled')) : reply);
  const pushWithProof = (request: PushRequest) =>
    server.push({ ...request, proof: createMembershipProof(replica, getUserId()) }).then(rejectIfStopped);
  const teamServer: TeamServer = {
    push: (request) =>
      server
        .push(request)
        .then(rejectIfStopped, (error: unknown) =>
          hasErrorCode(error, 'teamMissing') ? pushWithProof(request) : Promise.reject(error),
        ),
    getLogHead: (...args) => server.getLogHead(...args).then(rejectIfStopped),
    pull: (...args) => server.pull(...args).then(rejectIfStopped),
  };
  const { pushTaps, pushAll } = createPusher(replica, teamServer, host.clock);
  const pull = createPuller(replica, teamServer, host);

  let isLogRequeued = false;

  /**
   * A phone that cannot read the server's log cannot tell what a restore has removed from it, and may hold the only
   * copy. So all its changes become unsent, which also has them delivered before the team is erased.
   */
  async function requeueLog(): Promise<void> {
    if (isLogRequeued) return;
    const { changes, unconfirmed } = replica.log;
    await replica.markUnconfirmed(changes.map(({ id }) => id).filter((id) => !unconfirmed.has(id)));
    isLogRequeued = true;
  }

  /** Resolves with whether the account is a member. A team that is not shown was either left, or lost in a restore. */
  async function pullOrRecover(): Promise<boolean> {
    if (await pull()) {
      isLogRequeued = false;
      return true;
    }
    const { isMember, revocation } = await pushWithProof({ teamId, changes: [] }).catch(
      async (error: unknown) => {
        if (hasErrorCode(error, 'teamMissing', 'notMember')) await requeueLog();
        throw error;
      },
    );
    host.diagnostics.logEvent('cloud.membershipChecked', { isMember, isRevoked: !!revocation });
    if (!isMember) await requeueLog();
    if (revocation) await replica.receiveFromServer([base64.decode(revocation)]);
    return isMember && pull();
  }

  /**
   * Taps go first, since they depend on nothing. Edits go after the pull, so that a restored server gets them in order
   * with the changes that it has lost. An error in the server or in storage may affect one step only, so the others still run.
   */
  async function exchangeChanges(): Promise<boolean> {
    const errors: unknown[] = [];
    const runStep = (step: () => Promise<boolean>) =>
      step().catch((error: unknown) => {
        if (error instanceof CloudError && !hasErrorCode(error, 'serverFault', 'badRequest')) throw error;
        errors.push(error);
        return false;
      });
    await runStep(pushTaps);
    const canPush = errors.length === 0;
    let isMember = await runStep(pullOrRecover);
    if (canPush && (await runStep(pushAll))) isMember = await runStep(pullOrRecover);
    if (errors.length > 0) throw errors[0];
    return isMember;
  }

  function getMembershipStatus(isMember: boolean): MembershipStatus {
    const isRevoked = replica.team.devices.get(device)?.revoked;
    const unsent = replica.listUnsent();
    if (isMember) return isRevoked && unsent.length === 0 ? 'revoked' : 'member';
    // Only a signed revocation erases a team, and only once every tap is delivered.
    if (isRevoked && !unsent.some(isTapOrUndo)) return 'removed';
    throw new CloudError('notMember');
  }

  return {
    /** Never run two at once. */
    run: (): Promise<MembershipStatus> =>
      exchangeChanges().then(getMembershipStatus, (error: unknown) =>
        hasErrorCode(error, 'teamDeleted') && replica.listUnsent().length === 0
          ? 'removed'
          : Promise.reject(error),
      ),
    stop: (): void => void (isStopped = true),
  };
}
