// What the parts of the cloud stores share.
import type { Services } from '@/services';
import { CloudError, type Fault, type Server } from '@/sync/cloud/server';
import type { CoreStores } from '../coreStores';
import type { Notice } from '../noticeStore';
import { createAccountStore } from './accountStore';
import { createStatusStore } from './statusStore';

export type CloudContext = Awaited<ReturnType<typeof createCloudContext>>;

export async function createCloudContext(host: Services, { team, settings, notices }: CoreStores) {
  const status = createStatusStore();

  /** The server's failures all come as CloudErrors, which leaves the phone's own storage. */
  function faultOf(error: unknown): Fault {
    const fault = error instanceof CloudError ? error.fault : 'storage';
    if (fault === 'signedOut') status.setState({ needsSignIn: true });
    return fault;
  }

  return {
    host,
    team,
    settings,
    notices,
    status,
    account: await createAccountStore(host.storage),
    faultOf,
    /** Null means that it worked. */
    attempt: (work: () => Promise<unknown>): Promise<Fault | null> =>
      Promise.resolve()
        .then(work)
        .then(() => null, faultOf),
    tell: (notice: Omit<Notice, 'id'>) => notices.getState().show(notice),
    isOpen: (teamId: string) => team.getState().replica?.credentials.teamId === teamId,
    server(): Server {
      if (!host.cloud) throw new CloudError('noServer');
      return host.cloud;
    },
  };
}
