// Keeps a scan running in the requested mode, within each platform's limits.
import type { Host, Unsubscribe } from '@/lib/ports';
import type { Central, ScanError, ScanMode } from './radio';

/** A balanced scan on iOS reports each phone once, and Android stops reporting during a long scan. */
const RESTART_MS = 30_000;
const RETRY_MS = 10_000;
/** An error is cleared once a later scan has run this long, so that the warning does not flicker on each retry. */
const ERROR_CLEAR_MS = 1000;
/** Android rejects a sixth start in 30 seconds. One is reserved for the next team opened. */
const ANDROID_START_LIMIT = { count: 4, windowMs: 31_000 };

interface ScannerOptions {
  central: Central;
  service: string;
  host: Pick<Host, 'platform' | 'clock' | 'diagnostics'>;
  getElapsedMs(): number;
  onDiscovered(address: string): void;
}

export function createScanner({ central, service, host, getElapsedMs, onDiscovered }: ScannerOptions) {
  let scan: { mode: ScanMode; startedAt: number; stop: Unsubscribe } | null = null;
  let failure: { error: ScanError; at: number } | null = null;
  let startUptimes: number[] = [];
  let isRestartRequested = false;

  function isStartDue(mode: ScanMode, now: number): boolean {
    if (!scan || isRestartRequested) return true;
    // A change to `balanced` waits for the next restart, so that an unstable link does not exhaust the start limit.
    if (mode === 'lowLatency' && scan.mode !== mode) return true;
    return now - scan.startedAt >= (failure ? RETRY_MS : RESTART_MS);
  }

  function reserveStart(): boolean {
    if (host.platform !== 'android') return true;
    const uptime = host.clock.uptime();
    startUptimes = startUptimes.filter((startedAt) => uptime - startedAt < ANDROID_START_LIMIT.windowMs);
    if (startUptimes.length >= ANDROID_START_LIMIT.count) return false;
    startUptimes.push(uptime);
    return true;
  }

  function onError(error: ScanError): void {
    if (error !== failure?.error) host.diagnostics.logEvent('radio.scanFailed', { error });
    failure = { error, at: getElapsedMs() };
  }

  return {
    getMode: (): ScanMode | 'off' => scan?.mode ?? 'off',
    getError: (): ScanError | null => failure?.error ?? null,
    /** A restart reports every phone in range again. */
    requestRestart: (): void => void (isRestartRequested = true),

    stop(): void {
      scan?.stop();
      scan = null;
      failure = null;
    },

    tick(mode: ScanMode): void {
      const now = getElapsedMs();
      if (scan && failure && scan.startedAt > failure.at && now - scan.startedAt >= ERROR_CLEAR_MS)
        failure = null;
      if (!isStartDue(mode, now) || !reserveStart()) return;
      scan?.stop();
      isRestartRequested = false;
      scan = { mode, startedAt: now, stop: central.scan(service, mode, { onDiscovered, onError }) };
    },
  };
}
