// Keeps this phone's alarms in step with the open team's projection, the user's settings and the system's.
import { hex } from '@scure/base';
import { createStore } from 'zustand/vanilla';
import { i18n } from '@/i18n';
import { formatAlarmText } from '@/i18n/alarmText';
import type { Unsubscribe } from '@/lib/ports';
import { createQueue } from '@/lib/queue';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { planAlarms } from '@/raceDay/alarms';
import type { Services } from '@/services';
import type { AlarmObstacle } from '@/services/alarms';
import type { CoreStores } from '../coreStores';
import { createUserFormat } from '../settingsStore';
import { createScheduler, type PlannedAlarm, type ScheduledAlarm, TEST_ALARM_ID } from './scheduler';

const TEST_DELAY_SEC = 5;
/** Practice alarms are set only this far ahead, so that even a killed app leaves none behind for the night. */
const PRACTICE_HORIZON_MS = 10 * MINUTE_MS;
const RETRY_DELAY_MS = MINUTE_MS;

interface AlarmState {
  isAvailable: boolean;
  /** In descending order of severity. Null until the system has answered. */
  obstacles: readonly AlarmObstacle[] | null;
  /** The alarms that the system confirmed at the last update, soonest first. Null before the first update. */
  scheduled: readonly ScheduledAlarm[] | null;
  /** Brings up the system's prompt if it has yet to ask. */
  turnOn(): Promise<void>;
  turnOff(): Promise<void>;
  /** For someone going to sleep with no wake-up set, because alarms are off or it has rung once already. */
  wakeMe(): Promise<void>;
  ringTest(): Promise<void>;
  /** Asks for permission, or opens the page of the system's settings that helps. */
  removeObstacle(obstacle: AlarmObstacle): Promise<void>;
}

export const canRing = (obstacles: AlarmState['obstacles']): boolean =>
  !!obstacles && !obstacles.includes('unasked') && !obstacles.includes('blocked');

export function createAlarmStore(services: Services, { team, clockSkews, settings, notices }: CoreStores) {
  const { alarms, clock, diagnostics, foreground, yieldToEventLoop } = services;
  const scheduler = alarms && createScheduler(alarms, services);
  const { show } = notices.getState();
  const showFailure = () => show({ text: i18n.t('alarms.failed'), isProblem: true });
  const enqueue = createQueue();
  let isQueued = false;
  let wasComplete = true;
  let lastOwner: string | null = null;
  let cancelTimer: Unsubscribe | null = null;

  const store = createStore<AlarmState>()((_, get) => ({
    isAvailable: alarms !== null,
    obstacles: null,
    scheduled: null,
    async turnOn() {
      await settings.getState().change({ notifications: true });
      await register();
    },
    turnOff: () => settings.getState().change({ notifications: false }),
    async wakeMe() {
      await get().turnOn();
      const owner = getOwner();
      if (!owner) return get().removeObstacle('blocked');
      await enqueue(async () => scheduler?.resetRungAlarms(buildPlan(owner)));
      refresh();
    },
    async ringTest() {
      if (!(await register())) return show({ text: i18n.t('alarms.obstacle.blocked.text') });
      await alarms?.notifier
        .schedule(TEST_ALARM_ID, clock.now() + TEST_DELAY_SEC * SECOND_MS, i18n.t('alarms.ring.test'))
        .then(() => show({ text: i18n.t('alarms.test.set', { seconds: TEST_DELAY_SEC }) }), reportError);
    },
    async removeObstacle(obstacle) {
      if (obstacle === 'unasked') return void (await register());
      await alarms?.openSettings(obstacle).catch((error: unknown) => {
        diagnostics.logError('alarms.openSettingsFailed', error, { obstacle });
        show({ text: i18n.t('sync.noSettings') });
      });
      await enqueue(readObstacles);
      refresh();
    },
  }));

  function reportError(error: unknown): void {
    diagnostics.logError('alarms.requestFailed', error);
    showFailure();
  }

  async function readObstacles(): Promise<void> {
    const previous = store.getState().obstacles;
    const obstacles = await alarms?.findObstacles().catch((error: unknown) => {
      diagnostics.logError('alarms.findObstaclesFailed', error);
      // Scheduling is attempted even if the permissions cannot be read.
      return previous ?? [];
    });
    scheduler?.invalidateSubmitted();
    if (obstacles?.join() === previous?.join()) return;
    diagnostics.logEvent('alarms.obstaclesChanged', { obstacles: obstacles?.join('-') || 'none' });
    store.setState({ obstacles });
  }

  async function register(): Promise<boolean> {
    await alarms?.notifier.register().catch(reportError);
    await enqueue(readObstacles);
    refresh();
    return canRing(store.getState().obstacles);
  }

  /** Tells one team's alarms from another's, and from those of an earlier practice. Null while none should be set. */
  function getOwner(): string | null {
    const { replica, isPractice } = team.getState();
    const isOn = settings.getState().notifications && canRing(store.getState().obstacles);
    if (!replica || !isOn || (isPractice && !foreground.isForeground())) return null;
    return `${hex.encode(replica.credentials.serverKey.slice(0, 4))}.${replica.credentials.device}`;
  }

  function buildPlan(owner: string): PlannedAlarm[] {
    const { team: open, me, isPractice } = team.getState();
    const { wakeLeadMin } = settings.getState();
    const format = createUserFormat(settings.getState(), open.race.timeZone);
    const horizon = isPractice ? clock.now() + PRACTICE_HORIZON_MS : Infinity;
    const prefix = isPractice ? i18n.t('alarms.practice') : '';
    return planAlarms(clockSkews.getState().attachTo(open), me, wakeLeadMin, clock.now())
      .filter(({ at }) => at === null || at <= horizon)
      .map((alarm) => ({
        ...alarm,
        id: `${alarm.id}/${owner}`,
        at: alarm.at && Math.floor(alarm.at),
        getText: () => prefix + formatAlarmText(alarm, open, format),
      }));
  }

  async function update(): Promise<void> {
    // The tap that caused this is shown first.
    await yieldToEventLoop();
    isQueued = false;
    const owner = getOwner();
    const isInitial = owner !== lastOwner;
    lastOwner = owner;
    cancelTimer?.();
    const result = await scheduler
      ?.applyPlan(owner ? buildPlan(owner) : [], isInitial)
      .catch((error: unknown) => diagnostics.logError('alarms.updateFailed', error));
    const { scheduled = [], isComplete = false } = result ?? {};
    store.setState({ scheduled });
    if (wasComplete && !isComplete) showFailure();
    wasComplete = isComplete;
    if (!isComplete) cancelTimer = clock.after(RETRY_DELAY_MS, refresh);
    else if (owner && team.getState().isPractice) cancelTimer = clock.after(PRACTICE_HORIZON_MS / 2, refresh);
  }

  function refresh(): void {
    if (isQueued || !alarms) return;
    isQueued = true;
    void enqueue(update);
  }

  if (alarms) {
    team.subscribe(refresh);
    clockSkews.subscribe(refresh);
    settings.subscribe(refresh);
    foreground.subscribe((isForeground) => {
      if (isForeground) void enqueue(readObstacles);
      refresh();
    });
    void enqueue(readObstacles);
    refresh();
  }
  return store;
}
