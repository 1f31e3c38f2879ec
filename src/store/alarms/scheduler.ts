// Keeps the system's scheduled alarms equal to a plan that keeps moving. The system rings while the app is not
// running and tells no one, so a stored ledger of the times it was given is how a rung alarm is known.
import { z } from 'zod';
import type { Host } from '@/lib/ports';
import { storedValue } from '@/lib/storedValue';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { Alarm } from '@/projection/alarms';
import type { PushNotifier } from '@/services/alarms';
import { STORAGE_ROOT } from '@/sync/logStorage';

const LEDGER_KEY = `${STORAGE_ROOT}alarms`;
/** iOS keeps only 64. Later alarms are added as earlier ones ring. */
const MOST_SCHEDULED = 60;
/** Longer than a tap's undo, so that a slip of the thumb wakes no one. */
const OVERDUE_DELAY_MS = 10 * SECOND_MS;
/** Longer than the wake-up sound, which the next alarm would cut short. */
const OVERDUE_SPACING_MS = 30 * SECOND_MS;
const TOO_LATE_MS = 2 * HOUR_MS;
/** An alarm that has moved this far since it rang went off by mistake, as for a wrong date, and is still owed. */
const FALSE_ALARM_MS = 90 * MINUTE_MS;

export interface PlannedAlarm extends Alarm {
  word(): string;
}

export type SetAlarm = PlannedAlarm & { at: number };

/** The time that each alarm was set for. One that has passed has rung. It holds no text, and so no name. */
type Ledger = Map<string, number>;

export function createScheduler(notifier: PushNotifier, { storage, clock }: Pick<Host, 'storage' | 'clock'>) {
  const stored = storedValue(storage, LEDGER_KEY, z.array(z.tuple([z.string(), z.number()])));
  const loading = stored.read().then((entries): Ledger => new Map(entries));
  let saved = '';
  /** What the system was given since the app started. A force-stop clears alarms, so each start gives all again. */
  const given = new Map<string, { at: number; text: string }>();
  /** Overdue alarms that were not worth ringing. They count again if their time moves back into the future. */
  let passedOver = new Set<string>();

  /** Of the alarms that have jumped into the past, the first of each kind rings shortly. */
  function stillToRing(plan: readonly PlannedAlarm[], ledger: Ledger, now: number, isFresh: boolean) {
    const overdueKinds = new Set<string>();
    const passedOverBefore = passedOver;
    passedOver = new Set();
    return plan.flatMap((alarm): SetAlarm | [] => {
      const setFor = ledger.get(alarm.id);
      const at = alarm.at ?? setFor;
      if (at === undefined) return [];
      if (setFor !== undefined && setFor <= now && at <= Math.max(now, setFor + FALSE_ALARM_MS)) return [];
      if (at > now) return { ...alarm, at };
      const isOldNews = passedOverBefore.has(alarm.id) || (isFresh && setFor === undefined);
      if (isOldNews || now - at > TOO_LATE_MS || overdueKinds.has(alarm.kind)) {
        passedOver.add(alarm.id);
        return [];
      }
      const soon = now + OVERDUE_DELAY_MS + overdueKinds.size * OVERDUE_SPACING_MS;
      overdueKinds.add(alarm.kind);
      // One that is about to ring is left alone, or a stream of news would keep putting it off.
      return { ...alarm, at: setFor !== undefined && setFor <= soon + MINUTE_MS ? setFor : soon };
    });
  }

  /** A full disk must not stop an alarm: the ledger then lasts only until the next start. */
  async function save(ledger: Ledger): Promise<void> {
    const text = JSON.stringify([...ledger]);
    if (text === saved) return;
    saved = text;
    await (ledger.size > 0 ? stored.write([...ledger]) : stored.erase()).catch(() => (saved = ''));
  }

  async function give({ id, at, word }: SetAlarm, ledger: Ledger): Promise<boolean> {
    const before = given.get(id);
    const text = word();
    if (before?.at === at && before.text === text) return true;
    try {
      await notifier.schedule(id, at, text);
      given.set(id, { at, text });
      return true;
    } catch {
      if (before) ledger.set(id, before.at);
      else ledger.delete(id);
      return false;
    }
  }

  return {
    /**
     * Takes a plan, soonest first, one call at a time. `isFresh` means that the user has just opened the team or
     * turned alarms on, and so can see what is overdue.
     */
    async follow(plan: readonly PlannedAlarm[], isFresh: boolean) {
      const ledger = await loading;
      const now = clock.now();
      const wanted = stillToRing(plan, ledger, now, isFresh).slice(0, MOST_SCHEDULED);
      for (const [id, at] of ledger) {
        const isListed = (at > now ? wanted : plan).some((alarm) => alarm.id === id);
        if (isListed) continue;
        // Android may be running late with one whose time has passed.
        if (given.delete(id) || at > now) await notifier.cancel(id);
        if (at > now || at < now - DAY_MS) ledger.delete(id);
      }
      // The ledger is written first, so that a kill never leaves an alarm that nothing would cancel.
      for (const { id, at } of wanted) ledger.set(id, at);
      await save(ledger);
      const results = await Promise.all(wanted.map((alarm) => give(alarm, ledger)));
      await save(ledger);
      return { set: wanted.filter((_, index) => results[index]), areAllSet: results.every(Boolean) };
    },

    /** Forgets that alarms have rung, where their time has since moved back into the future. */
    async oweAgain(plan: readonly PlannedAlarm[]): Promise<void> {
      const ledger = await loading;
      const now = clock.now();
      for (const { id, at } of plan)
        if (at !== null && at > now && (ledger.get(id) ?? at) <= now) ledger.delete(id);
    },

    /** Has every alarm given again: the system may have dropped some, or begun to allow exact times. */
    giveAgain: (): void => given.clear(),
  };
}
