// The account and the cloud sync. Building them reads storage, and never waits on a network.
import { SECOND_MS } from '@/lib/time';
import type { Services } from '@/services';
import type { CoreStores } from '../coreStores';
import { createAccountActions } from './accountActions';
import { createAccountSync } from './accountSync';
import { createClosedTeams } from './closedTeams';
import { createCloudContext } from './context';
import { createMembership } from './membership';
import { createOnlineActions } from './onlineActions';
import { followOpenTeam } from './openTeam';

/** The last team opens and syncs before the account does. */
const ACCOUNT_SYNC_DELAY_MS = 5 * SECOND_MS;

export async function createCloudStores(services: Services, core: CoreStores) {
  const context = await createCloudContext(services, core);
  const closed = createClosedTeams(context);
  const membership = createMembership(context, closed);
  const open = followOpenTeam(context, membership.handleRemoval);
  const accountSync = createAccountSync(context, open, closed, membership.handleRemoval);
  const account = createAccountActions(context, open, closed, accountSync);

  function syncAccount(): void {
    void account.resumeDeletion().then(accountSync.trigger);
  }

  function resumeSync(): void {
    open.current?.resume();
    syncAccount();
  }

  /** Call when the team list is shown. */
  function refreshTeams(): void {
    if (!context.account.getState().teams) context.account.setState({ listErrorCode: null });
    void context.tryAction(() => membership.discardPendingCreate(accountSync.run()));
  }

  if (services.cloud) {
    services.cloud.onNetworkChange(resumeSync);
    services.foreground.subscribe((isForeground) => isForeground && resumeSync());
    services.clock.after(ACCOUNT_SYNC_DELAY_MS, syncAccount);
    context.status.subscribe(({ needsSignIn }, previous) => {
      if (needsSignIn && !previous.needsSignIn) void account.resumeDeletion();
    });
  }

  return {
    account: context.account,
    accountActions: {
      hasServer: services.cloud !== null,
      refreshTeams,
      countUnsent: closed.countUnsent,
      ...membership.actions,
      ...account.actions,
    },
    cloudStatus: context.status,
    online: createOnlineActions(context, open, closed),
  };
}
