// Keeps the app running in a pocket while the race is live.
import { raceStatus } from '@/domain/race';
import { i18n } from '@/i18n';
import type { Host, Stop } from '@/lib/ports';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import type { BluetoothService } from '@/services/bluetooth';
import type { Replica } from '@/sync/replica';

/** Android refuses to start the service from a pocket, so a look at the app shortly before the start counts. */
const HEAD_START_MS = HOUR_MS;

export function keepRunningWhileLive(
  bluetooth: BluetoothService,
  { clock, foreground }: Pick<Host, 'clock' | 'foreground'>,
  replica: Replica,
): Stop {
  let isRunning = false;
  let stopTimer: Stop | null = null;

  function setRunning(wanted: boolean): void {
    if (wanted === isRunning) return;
    isRunning = wanted;
    const notice = wanted ? i18n.t('sync.service', { returnObjects: true }) : null;
    bluetooth.keepRunning(notice).catch(() => (isRunning = false));
  }

  function review(): void {
    const status = raceStatus(replica.team, clock.now() + HEAD_START_MS);
    if (status !== 'live' || foreground.isInFront()) setRunning(status === 'live');
    stopTimer?.();
    stopTimer = status === 'planning' ? clock.after(5 * MINUTE_MS, review) : null;
  }

  const stops = [
    replica.subscribe(review),
    foreground.subscribe((isInFront) => {
      // The system may have ended the service meanwhile, and starting it twice is harmless.
      if (isInFront) isRunning = false;
      review();
    }),
  ];
  review();

  return () => {
    stops.forEach((stop) => stop());
    stopTimer?.();
    setRunning(false);
  };
}
