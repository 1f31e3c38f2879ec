// Keeps a scan running at the pace that is wanted, within what phones allow.
import type { Unsubscribe } from '@/lib/ports';
import type { Central, ScanFault, ScanPace } from './radio';

/** A gentle scan on iOS reports each phone once, and Android lets a long scan go quiet. A new one mends both. */
const RENEW_MS = 30_000;
const RETRY_MS = 10_000;
/** Android ignores a sixth start in 30 seconds, and says nothing. One is left over for the next team opened. */
const STARTS = { most: 4, withinMs: 31_000 };

export function createScanner(
  central: Central,
  service: string,
  { elapsed, uptime }: Record<'elapsed' | 'uptime', () => number>,
  onSighting: (address: string) => void,
) {
  let running: { pace: ScanPace; startedAt: number; stop: Unsubscribe } | null = null;
  let fault: ScanFault | null = null;
  let faultAt = 0;
  let starts: number[] = [];
  let isRenewalWanted = false;

  function stop(): void {
    running?.stop();
    running = null;
  }

  function isDue(pace: ScanPace, now: number): boolean {
    if (!running || isRenewalWanted) return true;
    // Easing off waits for the next renewal, so that a link which comes and goes does not use up the starts.
    return (
      (pace === 'hard' && running.pace !== pace) || now - running.startedAt >= (fault ? RETRY_MS : RENEW_MS)
    );
  }

  function onFault(cause: ScanFault): void {
    fault = cause;
    faultAt = elapsed();
  }

  return {
    pace: (): ScanPace | 'off' => running?.pace ?? 'off',
    fault: (): ScanFault | null => fault,
    /** Has every phone in range reported afresh, as soon as a start is allowed. */
    renew: (): void => void (isRenewalWanted = true),

    tick(pace: ScanPace | 'off'): void {
      const now = elapsed();
      if (pace === 'off') {
        fault = null;
        return stop();
      }
      // A fault stands until a later scan has run without one, so that the warning does not flicker on each retry.
      if (running && running.startedAt > faultAt && now - running.startedAt >= 1000) fault = null;
      if (!isDue(pace, now)) return;
      starts = starts.filter((at) => uptime() - at < STARTS.withinMs);
      if (starts.length >= STARTS.most) return;
      stop();
      starts.push(uptime());
      isRenewalWanted = false;
      running = { pace, startedAt: now, stop: central.scan(service, pace, { onSighting, onFault }) };
    },
  };
}
