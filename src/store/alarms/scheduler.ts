// Keeps the system's scheduled alarms equal to a changing plan. The system rings while the app is not running and
// reports nothing, so a stored ledger of the scheduled times determines which alarms have rung.
import { z } from 'zod';
import { MAX_PENDING_NOTIFICATIONS, WAKE_CHAIN_LENGTH } from '@/config/alarms';
import type { Host } from '@/lib/ports';
import { createStoredValue } from '@/lib/storedValue';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import { type Alarm, mustWakeSleeper } from '@/raceDay/alarms';
import type { AlarmDelivery, AlarmService } from '@/services/alarms';
import { STORAGE_ROOT } from '@/sync/logStorage';

/** The only alarm that is scheduled outside the plan. */
export const TEST_ALARM_ID = 'wake/test';

const LEDGER_KEY = `${STORAGE_ROOT}alarms`;
/** Leaves room for one more chain: the test alarm's, or the remainder of one that is ringing. */
const NOTIFICATION_BUDGET = MAX_PENDING_NOTIFICATIONS - WAKE_CHAIN_LENGTH;
/** Longer than a tap's undo period, so that an undone tap wakes nobody. */
const OVERDUE_DELAY_MS = 10 * SECOND_MS;
/** Longer than the wake-up sound, which the next alarm would interrupt. */
const OVERDUE_SPACING_MS = 30 * SECOND_MS;
const MAX_OVERDUE_MS = 2 * HOUR_MS;
/** An alarm that moves this much later after ringing, as when a wrong date is corrected, is scheduled again. */
const FALSE_ALARM_MS = 90 * MINUTE_MS;

export type PlannedAlarm = Alarm & { getText(): string };

type TimedAlarm = PlannedAlarm & { at: number };

/** An alarm that the system has confirmed. */
export type ScheduledAlarm = TimedAlarm & { delivery: AlarmDelivery };

/** The scheduled time by alarm id. An alarm whose time has passed has rung. It holds no text, and so no name. */
type Ledger = Map<string, number>;

/** The longest prefix of `alarms` that fits the budget even if every wake-up is delivered as a chain. */
function limitToBudget(alarms: readonly TimedAlarm[]): TimedAlarm[] {
  let notificationCount = 0;
  return alarms.filter(({ id }) => {
    notificationCount += mustWakeSleeper(id) ? WAKE_CHAIN_LENGTH : 1;
    return notificationCount <= NOTIFICATION_BUDGET;
  });
}

/** The times of the pending wake-ups whose ids are no longer in `plan`, soonest first. */
const listDisplacedWakeTimes = (plan: readonly PlannedAlarm[], ledger: Ledger, now: number): number[] =>
  [...ledger]
    .filter(([id, at]) => id.startsWith('wake/') && at > now && !plan.some((alarm) => alarm.id === id))
    .map(([, at]) => at)
    .sort((a, b) => a - b);

export function createScheduler(
  { notifier, listScheduled }: AlarmService,
  { storage, clock, diagnostics, foreground }: Host,
) {
  const storedLedger = createStoredValue(
    { storage, diagnostics },
    LEDGER_KEY,
    z.array(z.tuple([z.string(), z.number()])),
  );
  const loadedLedger = storedLedger.read().then((entries): Ledger => new Map(entries));
  let savedJson = '';
  /** What `notifier` accepted since the app started. A force-stop clears alarms, so each start submits all again. */
  const submitted = new Map<string, { at: number; text: string }>();
  /** Alarms that stay in the ledger because they have rung, and have been cancelled since the app started. */
  const cancelledIds = new Set<string>();
  /** Overdue alarms that were not scheduled. They count again if their time moves back into the future. */
  let skippedIds = new Set<string>();

  /** Omits alarms that have rung. Of those that moved into the past, the first of each kind rings shortly. */
  function selectPending(plan: readonly PlannedAlarm[], ledger: Ledger, now: number, isInitial: boolean) {
    const overdueKinds = new Set<string>();
    const previouslySkippedIds = skippedIds;
    skippedIds = new Set();
    // On an initial plan, the ledger may hold the alarms of another team.
    const displacedWakeTimes = isInitial ? [] : listDisplacedWakeTimes(plan, ledger, now);
    return plan.flatMap((alarm): TimedAlarm | [] => {
      const ledgerAt = ledger.get(alarm.id);
      // An untimed wake-up has a new id if its stop has moved to another exchange.
      const at = alarm.at ?? ledgerAt ?? displacedWakeTimes.shift();
      if (at === undefined) return [];
      if (ledgerAt !== undefined && ledgerAt <= now && at <= Math.max(now, ledgerAt + FALSE_ALARM_MS))
        return [];
      if (at > now) return { ...alarm, at };
      const wasAlreadyOverdue = previouslySkippedIds.has(alarm.id) || (isInitial && ledgerAt === undefined);
      if (wasAlreadyOverdue || now - at > MAX_OVERDUE_MS || overdueKinds.has(alarm.kind)) {
        skippedIds.add(alarm.id);
        return [];
      }
      const ringAt = now + OVERDUE_DELAY_MS + overdueKinds.size * OVERDUE_SPACING_MS;
      overdueKinds.add(alarm.kind);
      // One that is about to ring keeps its time, or a stream of changes would postpone it indefinitely.
      return { ...alarm, at: ledgerAt !== undefined && ledgerAt <= ringAt + MINUTE_MS ? ledgerAt : ringAt };
    });
  }

  /** A full disk must not stop an alarm: the ledger then lasts only until the next start. */
  async function saveLedger(ledger: Ledger): Promise<void> {
    const json = JSON.stringify([...ledger]);
    if (json === savedJson) return;
    try {
      await (ledger.size > 0 ? storedLedger.write([...ledger]) : storedLedger.erase());
      savedJson = json;
    } catch (error) {
      diagnostics.logError('alarms.ledgerWriteFailed', error);
    }
  }

  /** Resolves to false if `notifier` rejects the alarm. */
  async function submitAlarm({ id, kind, at, getText }: TimedAlarm, ledger: Ledger): Promise<boolean> {
    const previous = submitted.get(id);
    const text = getText();
    if (previous?.at === at && previous.text === text) return true;
    try {
      await notifier.schedule(id, at, text);
      submitted.set(id, { at, text });
      if (kind === 'wake') diagnostics.logEvent('alarms.wakeUpScheduled', { at });
      return true;
    } catch (error) {
      diagnostics.logError('alarms.scheduleFailed', error, { kind, at });
      if (previous) ledger.set(id, previous.at);
      else ledger.delete(id);
      return false;
    }
  }

  /** The ledger lacks an alarm if its write failed before a restart, so the system's own list is checked too. */
  async function cancelOrphans(systemIds: readonly string[], plan: readonly PlannedAlarm[]): Promise<void> {
    for (const id of systemIds) {
      const isOrphan = id !== TEST_ALARM_ID && !plan.some((alarm) => alarm.id === id);
      if (isOrphan) await notifier.cancel(id);
    }
  }

  return {
    /**
     * `plan` is in ascending order of time, and calls must not overlap. `isInitial` means that the user has just
     * opened the team or turned alarms on, and so can see what is overdue.
     */
    async applyPlan(plan: readonly PlannedAlarm[], isInitial: boolean) {
      const ledger = await loadedLedger;
      const now = clock.now();
      const pending = limitToBudget(selectPending(plan, ledger, now, isInitial));
      for (const [id, at] of ledger) {
        const isListed = (at > now ? pending : plan).some((alarm) => alarm.id === id);
        if (isListed) continue;
        // One whose time has passed may still be ringing, or delayed by Android.
        if (!cancelledIds.has(id)) await notifier.cancel(id);
        submitted.delete(id);
        if (at > now || at < now - DAY_MS) ledger.delete(id);
        else cancelledIds.add(id);
      }
      for (const { id, at } of pending) {
        ledger.set(id, at);
        cancelledIds.delete(id);
      }
      await saveLedger(ledger);
      const wasAccepted = await Promise.all(pending.map((alarm) => submitAlarm(alarm, ledger)));
      await saveLedger(ledger);

      const deliveries = await listScheduled();
      // A background launch, before the phone's first unlock, may have been unable to read the team.
      if (foreground.isForeground()) await cancelOrphans([...deliveries.keys()], plan);

      const scheduled: ScheduledAlarm[] = [];
      let isComplete = true;
      for (const [index, alarm] of pending.entries()) {
        const delivery = deliveries.get(alarm.id);
        if (delivery && wasAccepted[index]) scheduled.push({ ...alarm, delivery });
        else if (alarm.at > clock.now()) {
          if (!delivery) submitted.delete(alarm.id);
          isComplete = false;
        }
      }
      return { scheduled, isComplete };
    },

    /** Lets alarms that have rung ring again, where their time has since moved into the future. */
    async resetRungAlarms(plan: readonly PlannedAlarm[]): Promise<void> {
      const ledger = await loadedLedger;
      const now = clock.now();
      for (const { id, at } of plan)
        if (at !== null && at > now && (ledger.get(id) ?? at) <= now) ledger.delete(id);
    },

    /** Makes the next `applyPlan` submit every alarm: the system may have dropped some, or granted a permission. */
    invalidateSubmitted: (): void => submitted.clear(),
  };
}
