// What only the server can do for the open team. False means that it failed and the user has been told.
import { i18n } from '@/i18n';
import { getErrorText } from '@/i18n/errorText';
import { hasErrorCode } from '@/sync/cloud/server';
import type { ClosedTeams } from './closedTeams';
import type { CloudContext } from './context';
import type { OpenTeam } from './openTeam';

export function createOnlineActions(
  { team, server, attempt, tell }: CloudContext,
  open: OpenTeam,
  closed: ClosedTeams,
) {
  async function orTell(work: () => Promise<unknown>): Promise<boolean> {
    const errorCode = await attempt(work);
    if (errorCode) tell({ text: getErrorText(errorCode), isProblem: errorCode !== 'offline' });
    return !errorCode;
  }

  /** The server judges by its own tables, so the queue goes first. What it did comes back by a pull. */
  const betweenSyncs = (work: (teamId: string) => Promise<unknown>) =>
    orTell(async () => {
      const { teamId, sync } = open.required();
      await sync();
      await work(teamId);
      await sync();
    });

  return {
    syncNow: () =>
      orTell(() => {
        open.required().showBusy();
        return open.required().sync();
      }),

    claim: (entryId: string) => betweenSyncs((teamId) => server().ask('claim', { teamId, entryId })),

    link: (entryId: string, memberId: string) =>
      betweenSyncs((teamId) => server().ask('claim', { teamId, entryId, memberId })),

    unclaim: (entryId: string) => betweenSyncs((teamId) => server().ask('unclaim', { teamId, entryId })),

    replaceInviteCode() {
      const oldCode = team.getState().team.inviteCode;
      return betweenSyncs((teamId) => server().ask('replaceCode', { teamId, oldCode }));
    },

    leaveTeam: () =>
      orTell(async () => {
        const { teamId, sync } = open.required();
        const { name } = team.getState().team;
        await sync();
        await server()
          .ask('leave', { teamId })
          .catch((error: unknown) => hasErrorCode(error, 'notMember') || Promise.reject(error));
        await closed.clear(teamId);
        tell({ text: i18n.t('cloud.left', { team: name }) });
      }),
  };
}
