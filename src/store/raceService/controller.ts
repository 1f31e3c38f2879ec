// Starts, updates and stops the race service as the race and the clock advance.
import { i18n } from '@/i18n';
import type { Unsubscribe } from '@/lib/ports';
import { SECOND_MS } from '@/lib/time';
import { getRaceHoursStartAt, getRacePeriod } from '@/raceDay';
import type { Services } from '@/services';
import type { Replica } from '@/sync/replica';
import type { ServiceNotification } from './notification';

const UPDATE_INTERVAL_MS = 30 * SECOND_MS;

export function controlRaceService(
  host: Pick<Services, 'raceService' | 'clock' | 'foreground' | 'diagnostics' | 'yieldToEventLoop'>,
  replica: Replica,
  getNotification: () => ServiceNotification,
): Unsubscribe {
  const { raceService, clock, foreground, diagnostics } = host;
  if (!raceService) return () => {};
  /** The arguments of the latest start, or null while the service is stopped. */
  let startedWith: string | null = null;
  let cancelTimer: Unsubscribe | null = null;
  let isClosed = false;

  const startService = (awakeFrom: number, isForced: boolean) => {
    const { title, text } = getNotification();
    const key = JSON.stringify([title, text, awakeFrom]);
    if (key === startedWith && !isForced) return;
    startedWith = key;
    diagnostics.logEvent('service.start', { awakeFrom });
    raceService.start(i18n.t('sync.service.channel'), title, text, awakeFrom).catch((error) => {
      diagnostics.logError('service.startFailed', error);
    });
  };

  const stopService = () => {
    if (startedWith === null) return;
    startedWith = null;
    diagnostics.logEvent('service.stop');
    raceService.stop().catch((error) => diagnostics.logError('service.stopFailed', error));
  };

  function updateService({ isForced = false } = {}): void {
    if (isClosed) return;
    cancelTimer?.();
    cancelTimer = clock.after(UPDATE_INTERVAL_MS, updateService);
    const period = getRacePeriod(replica.team, clock.now());
    if (period === 'none') return stopService();
    if (startedWith !== null || foreground.isForeground())
      startService(period === 'upcoming' ? getRaceHoursStartAt(replica.team) : 0, isForced);
  }

  /** The screen shows a tap, or a team that is opening, before the notification is computed. */
  const scheduleUpdate = () => void host.yieldToEventLoop().then(() => updateService());

  const subscriptions = [
    replica.subscribe(scheduleUpdate),
    // The system may have ended the service while the app was in the background.
    foreground.subscribe((isForeground) => updateService({ isForced: isForeground })),
  ];
  scheduleUpdate();

  return () => {
    isClosed = true;
    cancelTimer?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopService();
  };
}
