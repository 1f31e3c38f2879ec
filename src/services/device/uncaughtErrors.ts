import { type Diagnostics, getThrowSite } from '@/lib/diagnostics';

interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

/** `saveLog` completes before React Native's own handler runs, because that ends the process on a fatal error. */
export function logUncaughtErrors(diagnostics: Diagnostics, saveLog: () => Promise<void>): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    diagnostics.logError('app.uncaughtError', error, { isFatal, ...getThrowSite(error) });
    void saveLog().then(() => defaultHandler(error, isFatal));
  });

  // React Native installs its own tracker in development builds only.
  if (__DEV__) return;
  const hermes: HermesRuntime | null | undefined = Reflect.get(globalThis, 'HermesInternal');
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, error) => diagnostics.logError('app.unhandledRejection', error, getThrowSite(error)),
  });
}
