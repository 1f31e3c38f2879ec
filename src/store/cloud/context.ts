// What the parts of the cloud stores share.
import type { Services } from '@/services';
import { CloudError, type CloudErrorCode, type Server } from '@/sync/cloud/server';
import type { CoreStores } from '../coreStores';
import type { Notice } from '../noticeStore';
import { createAccountStore } from './accountStore';
import { createStatusStore } from './statusStore';

export type CloudContext = Awaited<ReturnType<typeof createCloudContext>>;

export async function createCloudContext(host: Services, { team, settings, notices }: CoreStores) {
  const status = createStatusStore();

  /** The server's failures all come as CloudErrors, which leaves the phone's own storage. */
  function getErrorCode(error: unknown): CloudErrorCode {
    const errorCode = error instanceof CloudError ? error.errorCode : 'storage';
    if (errorCode === 'signedOut') status.setState({ needsSignIn: true });
    return errorCode;
  }

  return {
    host,
    team,
    settings,
    notices,
    status,
    account: await createAccountStore(host.storage),
    getErrorCode,
    /** Null means that it worked. */
    attempt: (work: () => Promise<unknown>): Promise<CloudErrorCode | null> =>
      Promise.resolve()
        .then(work)
        .then(() => null, getErrorCode),
    tell: (notice: Omit<Notice, 'id'>) => notices.getState().show(notice),
    isOpen: (teamId: string) => team.getState().replica?.credentials.teamId === teamId,
    server(): Server {
      if (!host.cloud) throw new CloudError('noServer');
      return host.cloud;
    },
  };
}
