// Keeps this phone's alarms in step with the open team's projection, the user's settings and the system's.
import { hex } from '@scure/base';
import { createStore } from 'zustand/vanilla';
import { i18n } from '@/i18n';
import type { Unsubscribe } from '@/lib/ports';
import { createQueue } from '@/lib/queue';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { planAlarms } from '@/projection/alarms';
import type { Services } from '@/services';
import type { AlarmObstacle } from '@/services/alarms';
import type { CoreStores } from '../coreStores';
import { createUserFormat } from '../settingsStore';
import { createScheduler, type PlannedAlarm, type SetAlarm } from './scheduler';
import { alarmText } from './wording';

const TEST_ID = 'wake/test';
const TEST_DELAY_SEC = 5;
/** Practice alarms are set only this far ahead, so that even a killed app leaves none behind for the night. */
const PRACTICE_HORIZON_MS = 10 * MINUTE_MS;

interface AlarmState {
  isAvailable: boolean;
  /** The gravest first. Null until the system has answered. */
  obstacles: readonly AlarmObstacle[] | null;
  /** What the system holds, soonest first, as of the last change. Null until alarms have first been set. */
  set: readonly SetAlarm[] | null;
  /** Brings up the system's prompt if it has yet to ask. */
  turnOn(): Promise<void>;
  turnOff(): Promise<void>;
  /** For someone going to sleep with no wake-up set, because alarms are off or it has rung once already. */
  wakeMe(): Promise<void>;
  ringTest(): Promise<void>;
  /** Asks for permission, or opens the page of the system's settings that helps. */
  remove(obstacle: AlarmObstacle): Promise<void>;
}

export const canRing = (obstacles: AlarmState['obstacles']): boolean =>
  !!obstacles && !obstacles.includes('unasked') && !obstacles.includes('blocked');

export function createAlarmStore(services: Services, { team, settings, notices }: CoreStores) {
  const { alarms, clock, foreground, yieldToEventLoop } = services;
  const scheduler = alarms && createScheduler(alarms.notifier, services);
  const { show } = notices.getState();
  const complain = () => show({ text: i18n.t('alarms.failed'), isProblem: true });
  const inTurn = createQueue();
  let isQueued = false;
  let wereAllSet = true;
  let lastOwner: string | null = null;
  let stopTimer: Unsubscribe | null = null;

  const store = createStore<AlarmState>()((_, get) => ({
    isAvailable: alarms !== null,
    obstacles: null,
    set: null,
    async turnOn() {
      await settings.getState().change({ notifications: true });
      await register();
    },
    turnOff: () => settings.getState().change({ notifications: false }),
    async wakeMe() {
      await get().turnOn();
      const owner = currentOwner();
      if (!owner) return get().remove('blocked');
      await inTurn(async () => scheduler?.oweAgain(planFor(owner)));
      refresh();
    },
    async ringTest() {
      if (!(await register())) return show({ text: i18n.t('alarms.obstacle.blocked.text') });
      await alarms?.notifier
        .schedule(TEST_ID, clock.now() + TEST_DELAY_SEC * SECOND_MS, i18n.t('alarms.ring.test'))
        .then(() => show({ text: i18n.t('alarms.test.set', { seconds: TEST_DELAY_SEC }) }), complain);
    },
    async remove(obstacle) {
      if (obstacle === 'unasked') await register();
      else await alarms?.openSettings(obstacle).catch(() => show({ text: i18n.t('sync.noSettings') }));
    },
  }));

  async function askSystem(): Promise<void> {
    const before = store.getState().obstacles;
    // If the system will not say, the alarms are tried anyway.
    const obstacles = await alarms?.findObstacles().catch(() => before ?? []);
    scheduler?.giveAgain();
    if (obstacles?.join() !== before?.join()) store.setState({ obstacles });
  }

  async function register(): Promise<boolean> {
    await alarms?.notifier.register().catch(complain);
    await inTurn(askSystem);
    refresh();
    return canRing(store.getState().obstacles);
  }

  /** Tells one team's alarms from another's, and from those of an earlier practice. Null while none should be set. */
  function currentOwner(): string | null {
    const { replica, isPractice } = team.getState();
    const isOn = settings.getState().notifications && canRing(store.getState().obstacles);
    if (!replica || !isOn || (isPractice && !foreground.isForeground())) return null;
    return `${hex.encode(replica.credentials.serverKey.slice(0, 4))}.${replica.credentials.device}`;
  }

  function planFor(owner: string): PlannedAlarm[] {
    const { team: open, me, isPractice } = team.getState();
    const { wakeLeadMin } = settings.getState();
    const format = createUserFormat(settings.getState(), open.race.timeZone);
    const horizon = isPractice ? clock.now() + PRACTICE_HORIZON_MS : Infinity;
    const prefix = isPractice ? i18n.t('alarms.practice') : '';
    return planAlarms(open, me, wakeLeadMin, clock.now())
      .filter(({ at }) => at === null || at <= horizon)
      .map((alarm) => ({
        ...alarm,
        id: `${alarm.id}/${owner}`,
        at: alarm.at && Math.floor(alarm.at),
        word: () => prefix + alarmText(alarm, open, format),
      }));
  }

  async function update(): Promise<void> {
    // The tap that caused this is shown first.
    await yieldToEventLoop();
    isQueued = false;
    const owner = currentOwner();
    const isFresh = owner !== lastOwner;
    lastOwner = owner;
    stopTimer?.();
    stopTimer = owner && team.getState().isPractice ? clock.after(PRACTICE_HORIZON_MS / 2, refresh) : null;
    const outcome = await scheduler?.follow(owner ? planFor(owner) : [], isFresh).catch(() => null);
    const { set = [], areAllSet = false } = outcome ?? {};
    store.setState({ set });
    if (wereAllSet && !areAllSet) complain();
    wereAllSet = areAllSet;
  }

  function refresh(): void {
    if (isQueued || !alarms) return;
    isQueued = true;
    void inTurn(update);
  }

  if (alarms) {
    team.subscribe(refresh);
    settings.subscribe(refresh);
    foreground.subscribe((isForeground) => {
      if (isForeground) void inTurn(askSystem);
      refresh();
    });
    void inTurn(askSystem);
    // Should no team reopen, as after a kill while signing out, this clears what was left.
    stopTimer = clock.after(5 * SECOND_MS, refresh);
  }
  return store;
}
