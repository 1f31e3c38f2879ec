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

/** The last team opens and syncs before the account's other business begins. */
const SETTLE_MS = 5 * SECOND_MS;

export async function createCloudStores(services: Services, core: CoreStores) {
  const context = await createCloudContext(services, core);
  const closed = createClosedTeams(context);
  const { onOusted, actions: membership } = createMembership(context, closed);
  const open = followOpenTeam(context, onOusted);
  const accountSync = createAccountSync(context, open, closed, onOusted);

  function wake(): void {
    open.current?.wake();
    accountSync.nudge();
  }
  if (services.cloud) {
    services.cloud.onNetworkChange(wake);
    services.foreground.subscribe((isForeground) => isForeground && wake());
    services.clock.after(SETTLE_MS, accountSync.nudge);
  }

  return {
    account: context.account,
    accountActions: {
      hasServer: services.cloud !== null,
      ...membership,
      ...createAccountActions(context, open, closed, accountSync),
    },
    cloudStatus: context.status,
    online: createOnlineActions(context, open, closed),
  };
}
