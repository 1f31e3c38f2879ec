import { type Diagnostics, getThrowSite } from '@/lib/diagnostics';

export function logUncaughtErrors(diagnostics: Diagnostics): void {
  addEventListener('error', ({ error }) =>
    diagnostics.logError('app.uncaughtError', error, getThrowSite(error)),
  );
  addEventListener('unhandledrejection', ({ reason }) =>
    diagnostics.logError('app.unhandledRejection', reason, getThrowSite(reason)),
  );
}
