// Signing in and out, the display name, and deleting the account.
import type { Routine } from '@/sync/cloud/routine';
import { hasErrorCode } from '@/sync/cloud/server';
import { noAccount } from './accountStore';
import type { ClosedTeams } from './closedTeams';
import type { CloudContext } from './context';
import type { OpenTeam } from './openTeam';

export function createAccountActions(
  context: CloudContext,
  open: OpenTeam,
  closed: ClosedTeams,
  accountSync: Routine,
) {
  const { status, team, server, attempt } = context;
  const account = context.account.getState;
  /** The account whose deletion was asked for with no answer. */
  let doomedUserId: string | undefined;

  /** The identity goes last, so that a kill half way never leaves a team for whoever signs in next. */
  async function clearPhone(): Promise<void> {
    await context.host.cloud?.signOut();
    await closed.clearAll();
    await account().update(noAccount);
    context.notices.setState({ notices: [] });
    status.setState({ needsSignIn: false });
  }

  return {
    sendCode: (email: string) => attempt(() => server().sendCode(email)),

    /** The same account carries on with its queue. Any other finds nothing of the last one's. */
    signIn: (email: string, code: string) =>
      attempt(async () => {
        const identity = await server().signIn(email, code);
        const previous = account().identity;
        if (previous && previous.userId !== identity.userId) await closed.clearAll();
        await account().update(
          previous?.userId === identity.userId ? { identity } : { ...noAccount, identity },
        );
        status.setState({ needsSignIn: false });
        open.current?.wake();
        accountSync.nudge();
      }),

    refreshTeams(): void {
      if (!account().teams) context.account.setState({ listErrorCode: null });
      accountSync.nudge();
    },

    countUnsent: closed.countUnsent,

    /** Needs no signal. In the practice race it renames only the runner being played. */
    async rename(displayName: string): Promise<boolean> {
      const { replica, me, isPractice, save } = team.getState();
      if (replica && !(await save([{ table: 'names', id: me.id, set: { name: displayName } }]))) return false;
      if (isPractice || !account().identity) return true;
      await account().update({ displayName, isNameUnsent: true });
      accountSync.nudge();
      return true;
    },

    signOut: () => attempt(clearPhone),

    deleteAccount: () =>
      attempt(async () => {
        const userId = account().identity?.userId;
        // Handoffs outlive the account, so deliver what can be delivered. Nothing here may block the deletion.
        await Promise.allSettled([open.current?.sync(), accountSync.run()]);
        try {
          await server().checkSignIn();
          doomedUserId = userId;
          await server().deleteAccount();
        } catch (error) {
          // The sign-in worked just before the request that went unanswered, so it was the deletion that ended it.
          if (!hasErrorCode(error, 'signedOut') || !userId || doomedUserId !== userId) throw error;
        }
        await clearPhone();
      }),
  };
}
