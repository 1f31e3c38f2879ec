// Getting into a team, and out of it.
import { base64 } from '@scure/base';
import type { Registration, JoinActions, NewPhone } from '@shared/api';
import { publicKeyOf, SECRET_KEY_BYTES } from '@shared/change';
import { i18n } from '@/i18n';
import { hasErrorCode } from '@/sync/cloud/server';
import type { ClosedTeams } from './closedTeams';
import type { CloudContext } from './context';
import type { OnOusted } from './openTeam';

export type NewTeam = Omit<JoinActions['create']['request'], 'phone'>;

export function createMembership(context: CloudContext, closed: ClosedTeams) {
  const { host, account, server, attempt } = context;
  /** The server knows a repeat by its key, so the same request keeps the same key until it has succeeded. */
  const keysInUse = new Map<string, Uint8Array>();

  async function getAdmitted(
    arrival: Parameters<ClosedTeams['enter']>[1],
    request: object,
    ask: (phone: NewPhone) => Promise<Registration>,
  ): Promise<void> {
    const name = JSON.stringify([account.getState().identity?.userId, request]);
    const secretKey = keysInUse.get(name) ?? host.randomBytes(SECRET_KEY_BYTES);
    keysInUse.set(name, secretKey);
    const admission = await ask({
      publicKey: base64.encode(publicKeyOf(secretKey)),
      platform: host.platform,
    });
    const serverKey = base64.decode(admission.serverKey);
    const teamSecret = base64.decode(admission.teamSecret);
    await closed.enter({ ...admission, serverKey, teamSecret, secretKey }, arrival);
    keysInUse.delete(name);
  }

  async function open(teamId: string): Promise<void> {
    if (await closed.open(teamId)) return;
    try {
      await getAdmitted('returned', { teamId }, (phone) => server().ask('admit', { teamId, phone }));
    } catch (error) {
      if (hasErrorCode(error, 'notMember')) await closed.clear(teamId);
      throw error;
    }
  }

  const onOusted: OnOusted = async ({ team, credentials: { teamId } }, belonging) => {
    const wasOpen = context.isOpen(teamId);
    await closed.clear(teamId);
    if (belonging === 'removed')
      context.tell({ text: i18n.t('cloud.removed', { team: team.name }), isProblem: true });
    else if (wasOpen) await open(teamId);
  };

  return {
    onOusted,
    actions: {
      /** From storage if it can be. A new phone, or one that has lost its key, is admitted first. */
      openTeam: (teamId: string) => attempt(() => open(teamId)),

      createTeam: (team: NewTeam) =>
        attempt(async () => {
          await getAdmitted('created', team, (phone) => server().ask('create', { ...team, phone }));
          await account.getState().update({ displayName: team.displayName });
        }),

      joinTeam: (code: string, displayName: string) =>
        attempt(async () => {
          await getAdmitted('joined', { code }, (phone) =>
            server().ask('join', { code, displayName, phone }),
          );
          await account.getState().update({ displayName });
        }),
    },
  };
}
