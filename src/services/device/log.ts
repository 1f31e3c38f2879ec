// The app's diagnostics log, for device code that runs outside the stores.
import { createDiagnostics } from '@/lib/diagnostics';
import { clock } from './clock';

export const diagnostics = createDiagnostics(clock);

/** A rejection handler that logs the error as `event` and returns `fallback`. */
export const logAndReturn =
  <const T>(event: string, fallback: T) =>
  (error: unknown): T => {
    diagnostics.logError(event, error);
    return fallback;
  };
