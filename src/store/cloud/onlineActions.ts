// What only the server can do for the open team. False means that it failed and the user has been told.
import type { JoinAction, JoinActions } from '@shared/api';
import { i18n } from '@/i18n';
import { getErrorText } from '@/i18n/errorText';
import { hasErrorCode } from '@/sync/cloud/server';
import type { ClosedTeams } from './closedTeams';
import type { CloudContext } from './context';
import type { OpenTeam } from './openTeam';

export function createOnlineActions(
  { team, getServer, tryAction, showNotice }: CloudContext,
  open: OpenTeam,
  closed: ClosedTeams,
) {
  async function runOrShowError(action: () => Promise<unknown>): Promise<boolean> {
    const errorCode = await tryAction(action);
    const isProblem = errorCode !== 'offline' && errorCode !== 'serverFault';
    if (errorCode) showNotice({ text: getErrorText(errorCode), isProblem });
    return !errorCode;
  }

  /** The server judges by its own tables, so unsent changes go first. A pull then brings the result. */
  const runTeamAction = <A extends JoinAction>(
    action: A,
    buildRequest: (teamId: string) => JoinActions[A]['request'],
  ) =>
    runOrShowError(async () => {
      const { teamId, sync } = open.requireCurrent();
      await sync();
      await getServer().runAction(action, buildRequest(teamId));
      // The action has succeeded. If this pull fails, the poller repeats it.
      await tryAction(sync);
    });

  return {
    /** Polling is faster while someone is using the app. */
    recordTouch: () => open.current?.recordTouch(),

    syncNow: () =>
      runOrShowError(() => {
        const { showBusy, sync } = open.requireCurrent();
        showBusy();
        return sync();
      }),

    claim: (entryId: string) => runTeamAction('claim', (teamId) => ({ teamId, entryId })),

    link: (entryId: string, memberId: string) =>
      runTeamAction('claim', (teamId) => ({ teamId, entryId, memberId })),

    unclaim: (entryId: string) => runTeamAction('unclaim', (teamId) => ({ teamId, entryId })),

    replaceInviteCode() {
      const oldCode = team.getState().team.inviteCode;
      return runTeamAction('replaceCode', (teamId) => ({ teamId, oldCode }));
    },

    leaveTeam: () =>
      runOrShowError(async () => {
        const { teamId, sync } = open.requireCurrent();
        const { name } = team.getState().team;
        try {
          await sync();
          await getServer().runAction('leave', { teamId });
        } catch (error) {
          // The server has no membership to end.
          if (!hasErrorCode(error, 'notMember', 'teamDeleted', 'teamMissing')) throw error;
        }
        await closed.erase(teamId);
        showNotice({ text: i18n.t('cloud.left', { team: name }) });
      }),
  };
}
