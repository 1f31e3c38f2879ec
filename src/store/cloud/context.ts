// What the parts of the cloud stores share.
import { getErrorText } from '@/i18n/errorText';
import type { Services } from '@/services';
import { CloudError, type CloudErrorCode, type Server } from '@/sync/cloud/server';
import { SaveError } from '@/sync/drafting';
import type { CoreStores } from '../coreStores';
import { createAccountStore } from './accountStore';
import { createStatusStore } from './statusStore';

export type CloudContext = Awaited<ReturnType<typeof createCloudContext>>;

/** The errors that a successful sync shows to be over. */
const transientErrorCodes: CloudErrorCode[] = [
  'offline',
  'timeout',
  'intercepted',
  'projectPaused',
  'projectRestricted',
  'keyRejected',
  'signedOut',
  'deletionUnconfirmed',
  'storage',
  'teamDeleted',
  'teamMissing',
];

function getErrorCode(error: unknown): CloudErrorCode {
  if (error instanceof CloudError) return error.errorCode;
  if (error instanceof SaveError && error.errorCode === 'closed') return 'cancelled';
  return error instanceof SaveError && error.errorCode === 'storage' ? 'storage' : 'unexpected';
}

export async function createCloudContext(host: Services, { team, settings, notices }: CoreStores) {
  const status = createStatusStore();
  const account = await createAccountStore(host);
  const { show: showNotice, dismissByText } = notices.getState();

  /** Logs `error` under `event`, and records an ended sign-in in the status. */
  function reportError(event: string, error: unknown): CloudErrorCode {
    const errorCode = getErrorCode(error);
    host.diagnostics.logError(`cloud.${event}`, error);
    if (errorCode === 'signedOut' && account.getState().identity) status.setState({ needsSignIn: true });
    return errorCode;
  }

  return {
    host,
    team,
    settings,
    notices,
    status,
    account,
    reportError,
    showNotice,

    /** Resolves with null if `action` succeeds. */
    tryAction: (action: () => Promise<unknown>): Promise<CloudErrorCode | null> =>
      Promise.resolve()
        .then(action)
        .then(
          () => null,
          (error: unknown) => reportError('actionFailed', error),
        ),

    /** Call when the server has answered a signed-in request. */
    clearTransientErrors(): void {
      status.setState({ needsSignIn: false });
      for (const errorCode of transientErrorCodes) dismissByText(getErrorText(errorCode));
    },

    isOpen: (teamId: string) => team.getState().replica?.credentials.teamId === teamId,
    getUserId: () => account.getState().identity?.userId ?? '',
    getServer(): Server {
      if (!host.cloud) throw new CloudError('noServer');
      return host.cloud;
    },
  };
}
