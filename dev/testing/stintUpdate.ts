// The text that van 1 sends after a stint with no signal, on a plan that was made a week earlier.
import { ONLY_ROW } from '@shared/ids';
import { DAY_MS, MINUTE_MS } from '@/lib/time';
import { createUpdateText } from '@/store/updates';
import { seeded } from './seeded';
import { createTestTeam, RACE_START } from './testTeam';

/** The subset of the GSM 7-bit alphabet that an update may use. */
const GSM_TEXT = /^[\w .:/-]*$/;

export function countSmsSegments(text: string): number {
  const [singleLength, partLength] = GSM_TEXT.test(text) ? [160, 153] : [70, 67];
  return text.length <= singleLength ? 1 : Math.ceil(text.length / partLength);
}

/** Each handoff is tapped on a random phone of the van, and the captain then holds the next leg. */
export async function createStintText(options: { handoffCount: number; senderRole: 'captain' | 'runner' }) {
  const { handoffCount, senderRole } = options;
  const random = seeded('stint');
  const fixture = createTestTeam({ race: { startAt: RACE_START - 7 * DAY_MS } });
  const { signer, credentials, clock } = fixture;
  signer.sign([{ table: 'race', id: ONLY_ROW, set: { startAt: RACE_START } }], credentials[0]);
  const sender = await fixture.phone(senderRole === 'captain' ? 0 : 1, { getSystemClockFormat: () => '12h' });
  const planLength = signer.changes.length;

  await clock.advance(7 * DAY_MS);
  for (let number = 1; number <= handoffCount; number++) {
    await clock.advance(35 * MINUTE_MS + random.below(10 * MINUTE_MS));
    signer.sign([fixture.record(number, clock.now())], credentials[random.below(6)]);
  }
  await clock.advance(random.below(MINUTE_MS));
  const set = { holdEndsAt: clock.now() + 45 * MINUTE_MS, leftAt: null };
  signer.sign([{ table: 'legs', id: fixture.legId(handoffCount + 1) ?? '', set }], credentials[0]);
  await sender.replica.receiveFromPeer(signer.changes.slice(planLength).map(({ bytes }) => bytes));

  const update = await createUpdateText(sender.stores);
  if (!update || update.omittedCount > 0)
    throw new Error(`The update is incomplete: ${JSON.stringify(update)}`);
  return update.text;
}
