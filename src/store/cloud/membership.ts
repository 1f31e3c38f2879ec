// Getting into a team, and out of it.
import { base64 } from '@scure/base';
import type { JoinActions, NewPhone, Registration } from '@shared/api';
import { getPublicKey, SECRET_KEY_BYTES } from '@shared/change';
import { isTapOrUndo } from '@shared/patches';
import { i18n } from '@/i18n';
import { hasErrorCode } from '@/sync/cloud/server';
import type { ClosedTeams } from './closedTeams';
import type { CloudContext } from './context';
import type { RemovalHandler } from './openTeam';

export type NewTeam = Omit<JoinActions['create']['request'], 'phone'>;

export function createMembership(context: CloudContext, closed: ClosedTeams) {
  const { host, account, getServer, tryAction } = context;
  /** The server recognises a repeat by its key, so a request keeps its key until it has succeeded. */
  const pendingKeys = new Map<string, Uint8Array>();
  const getRequestId = (name: string) => `${context.getUserId()} ${name}`;

  async function registerDevice(
    arrival: Parameters<ClosedTeams['enter']>[1],
    requestName: string,
    sendRequest: (phone: NewPhone) => Promise<Registration>,
  ): Promise<void> {
    const requestId = getRequestId(requestName);
    const secretKey = pendingKeys.get(requestId) ?? host.randomBytes(SECRET_KEY_BYTES);
    pendingKeys.set(requestId, secretKey);
    const registration = await sendRequest({
      publicKey: base64.encode(getPublicKey(secretKey)),
      platform: host.platform,
    });
    const serverKey = base64.decode(registration.serverKey);
    const teamSecret = base64.decode(registration.teamSecret);
    await closed.enter({ ...registration, serverKey, teamSecret, secretKey }, arrival);
    pendingKeys.delete(requestId);
  }

  async function openTeam(teamId: string): Promise<void> {
    if (await closed.open(teamId)) return;
    try {
      await registerDevice('returned', teamId, (phone) => getServer().runAction('admit', { teamId, phone }));
    } catch (error) {
      if (hasErrorCode(error, 'notMember')) await account.getState().dropTeam(teamId);
      throw error;
    }
  }

  const handleRemoval: RemovalHandler = async (replica, status) => {
    const { teamId } = replica.credentials;
    const wasOpen = context.isOpen(teamId);
    if (wasOpen) await context.team.getState().close();
    // A tap can be saved between the end of the round and the close. It is delivered first.
    if (replica.listUnsent().some(isTapOrUndo)) return openTeam(teamId);
    await closed.erase(teamId);
    if (status === 'removed')
      context.showNotice({ text: i18n.t('cloud.removed', { team: replica.team.name }), isProblem: true });
    else if (wasOpen) await openTeam(teamId);
  };

  return {
    handleRemoval,

    /** Call once the user has seen the team list, which shows whether an unanswered Create succeeded. */
    async discardPendingCreate(listRefresh: Promise<void>): Promise<void> {
      const requestId = getRequestId('create');
      const wasPending = pendingKeys.has(requestId);
      await listRefresh;
      if (wasPending) pendingKeys.delete(requestId);
    },

    actions: {
      /** From storage if possible. A new phone, or one that has lost its key, is registered first. */
      openTeam: (teamId: string) => tryAction(() => openTeam(teamId)),

      /** A retry replaces the team of an unanswered attempt, also if `team` was edited in between. */
      createTeam: (team: NewTeam) =>
        tryAction(async () => {
          await registerDevice('created', 'create', (phone) =>
            getServer().runAction('create', { ...team, phone }),
          );
          await account.getState().update({ displayName: team.displayName });
        }),

      joinTeam: (code: string, displayName: string) =>
        tryAction(async () => {
          await registerDevice('joined', `join ${code}`, (phone) =>
            getServer().runAction('join', { code, displayName, phone }),
          );
          await account.getState().update({ displayName });
        }),
    },
  };
}
