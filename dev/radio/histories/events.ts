// What can happen to a phone in a history: edits, promotions, text updates and failures.
import { deepEqual, equal } from 'node:assert/strict';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import { applyUpdate, createUpdateLink } from '@/sync/update';
import type { Seeded } from '../../testing/seeded';
import type { RadioPhone } from '../radioPhone';
import type { Scene } from '../scene';
import { createEdits, openIfEvicted, type PhoneEvent } from './edits';

export const PLACES = ['van 1', 'van 2', 'exchange'];
const CLOCK_ERRORS_MS = [0, 90_000, -5 * MINUTE_MS, 3 * HOUR_MS, -400 * DAY_MS, 400 * DAY_MS];

export function createEvents({ team, air, clock }: Scene, phones: readonly RadioPhone[], random: Seeded) {
  const { confirmed, runRandomEdit, promoteOwner } = createEdits(team, phones, random);
  const counts = {
    cutsMidMessage: 0,
    framesLost: 0,
    killsMidWrite: 0,
    evictions: 0,
    backgroundRelaunches: 0,
    promotions: 0,
    textUpdates: 0,
  };
  for (const { handset } of phones)
    handset.onRelaunch(() => handset.station.isLocked && counts.backgroundRelaunches++);

  /** Throws unless the update is rejected without effect, or gives the recipient every handoff that was sent. */
  async function sendTextUpdate(sender: RadioPhone): Promise<void> {
    const recipient = random.pick(phones.filter((phone) => phone !== sender));
    await Promise.all([sender, recipient].map(openIfEvicted));
    const unsubscribe = sender.replica.subscribe(({ source, added }) => {
      if (source === 'local')
        confirmed.push(...added.map((change) => ({ ...change, kind: 'summary' as const })));
    });
    const update = await createUpdateLink(sender.replica);
    unsubscribe();
    if (!update) return;

    const teamBefore = recipient.replica.team;
    const result = await applyUpdate(recipient.replica, update.link);
    if (result.status === 'rejected') {
      equal(result.errorCode, 'unknownRole');
      return equal(recipient.replica.team, teamBefore);
    }
    counts.textUpdates++;
    const receivedIds = recipient.replica.team.records.map(({ id }) => id);
    const missing = sender.replica.team.records.filter(({ id }) => !receivedIds.includes(id));
    if (update.omittedCount === 0) deepEqual(missing, []);
  }

  /** Drops one of the next few frames. A cut waits for a full frame, which is not the last of its message. */
  const createFrameFailure =
    (kind: 'cutsMidMessage' | 'framesLost'): PhoneEvent =>
    (phone) => {
      let skipCount = random.below(4);
      air.interfere(({ connection, bytes }) => {
        if ((kind === 'cutsMidMessage' && bytes.length < connection.getFrameBytes()) || skipCount-- !== 0)
          return [bytes];
        counts[kind]++;
        if (kind === 'cutsMidMessage') connection.cut();
        return [];
      });
      return runRandomEdit(phone);
    };

  async function killMidWrite(phone: RadioPhone): Promise<void> {
    phone.storage.writesLeft = random.below(3);
    if (random.below(2)) await runRandomEdit(phone);
    else phone.handset.moveTo(...PLACES);
    if (await clock.advanceUntil(() => phone.storage.writesLeft < 0, 5000)) counts.killsMidWrite++;
    phone.storage.writesLeft = Infinity;
    await phone.restart();
  }

  function evictApp({ handset }: RadioPhone): void {
    handset.setLocked(true);
    handset.evict();
    counts.evictions++;
  }

  const otherEvents: PhoneEvent[] = [
    ({ handset }) => handset.moveTo(random.pick(PLACES)),
    ({ handset }) => handset.moveTo(...PLACES.filter(() => random.below(2))),
    ({ handset }) => handset.setBluetooth(!handset.station.isOn),
    ({ handset }) => handset.setLocked(!handset.station.isLocked),
    ({ handset }) => handset.setClockError(random.pick(CLOCK_ERRORS_MS)),
    createFrameFailure('cutsMidMessage'),
    createFrameFailure('framesLost'),
    killMidWrite,
    evictApp,
    sendTextUpdate,
    async (phone) => (await promoteOwner(phone)) && counts.promotions++,
  ];

  return {
    confirmed,
    counts,
    runRandomEvent: (phone: RadioPhone) =>
      (random.below(5) < 2 ? runRandomEdit : random.pick(otherEvents))(phone),
  };
}
