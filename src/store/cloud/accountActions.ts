// Signing in and out, the display name, and deleting the account.
import { i18n } from '@/i18n';
import type { Poller } from '@/sync/cloud/poller';
import { CloudError, hasErrorCode } from '@/sync/cloud/server';
import { noAccount } from './accountStore';
import type { ClosedTeams } from './closedTeams';
import type { CloudContext } from './context';
import type { OpenTeam } from './openTeam';

export function createAccountActions(
  context: CloudContext,
  open: OpenTeam,
  closed: ClosedTeams,
  accountSync: Poller,
) {
  const { status, team, getServer, tryAction } = context;
  const getAccount = context.account.getState;

  /** The identity is erased last, so that an interruption never leaves a team for whoever signs in next. */
  async function clearPhone(): Promise<void> {
    await context.host.cloud?.signOut();
    await closed.eraseAll();
    await getAccount().update(noAccount);
    context.notices.setState({ notices: [] });
    status.setState({ needsSignIn: false });
  }

  /** Delivers what it can. Resolves with the number of changes that remain unsent. */
  async function flushUnsent(): Promise<number> {
    if ((await closed.countUnsent()) === 0) return 0;
    await Promise.allSettled([open.current?.sync(), accountSync.run()]);
    return closed.countUnsent();
  }

  /** The sign-in was valid just before the deletion was requested, so if it has ended, the deletion ended it. */
  async function checkDeletion(): Promise<boolean> {
    try {
      await getServer().checkSignIn();
    } catch (error) {
      if (hasErrorCode(error, 'signedOut')) return true;
      throw new CloudError('deletionUnconfirmed', error);
    }
    await getAccount().update({ isDeletionUnconfirmed: false });
    return false;
  }

  async function requestDeletion(): Promise<void> {
    if (getAccount().isDeletionUnconfirmed && (await checkDeletion())) return;
    // Handoffs outlive the account.
    await flushUnsent();
    await getServer().checkSignIn();
    try {
      await getServer().deleteAccount();
    } catch (error) {
      await getAccount().update({ isDeletionUnconfirmed: true });
      if (!(await checkDeletion())) throw error;
    }
  }

  async function finishDeletion(): Promise<void> {
    await clearPhone();
    context.showNotice({ text: i18n.t('settings.deleteAccount.done') });
  }

  return {
    /** Finds out whether a deletion whose reply was lost has happened. */
    resumeDeletion: () =>
      tryAction(async () => {
        if (!getAccount().isDeletionUnconfirmed) return;
        if (await checkDeletion()) await finishDeletion();
        else context.showNotice({ text: i18n.t('settings.deleteAccount.notDone'), isProblem: true });
      }),

    actions: {
      /** By default, renewing a sign-in does not create an account in place of one that no longer exists. */
      sendCode: (email: string, mayCreateAccount = email !== getAccount().identity?.email) =>
        tryAction(async () => {
          await getServer().sendCode(email, mayCreateAccount);
          await getAccount().update({ pendingCode: { email, sentAt: context.host.clock.now() } });
        }),

      discardPendingCode: () => getAccount().update({ pendingCode: null }),

      /**
       * The same address keeps its teams and unsent changes, even under a new account id, which a restore can cause.
       * Any other finds nothing of the last account's.
       */
      signIn: (email: string, code: string) =>
        tryAction(async () => {
          const identity = await getServer().signIn(email, code);
          const previous = getAccount().identity;
          const isSamePerson = previous?.userId === identity.userId || previous?.email === identity.email;
          if (previous && !isSamePerson) await closed.eraseAll();
          await getAccount().update({
            ...(!isSamePerson && noAccount),
            identity,
            pendingCode: null,
            isDeletionUnconfirmed: false,
          });
          context.clearTransientErrors();
          open.current?.resume();
          accountSync.trigger();
        }),

      flushUnsent,

      /** Needs no signal. In the practice race it renames only the runner being played. */
      async rename(displayName: string): Promise<boolean> {
        const { replica, me, isPractice, save } = team.getState();
        if (replica && !(await save([{ table: 'names', id: me.id, set: { name: displayName } }])))
          return false;
        if (isPractice || !getAccount().identity) return true;
        await getAccount().update({ displayName, isNameUnsent: true });
        accountSync.trigger();
        return true;
      },

      signOut: () => tryAction(() => flushUnsent().then(clearPhone)),

      deleteAccount: () => tryAction(() => requestDeletion().then(finishDeletion)),
    },
  };
}
