import { countSmsSegments, createStintText } from '@dev/testing/stintUpdate';
import { createTestTeam } from '@dev/testing/testTeam';
import { HOUR_MS } from '@/lib/time';
import { addNumbers, packRanges } from '@/sync/bluetooth/ranges';
import { createUpdateText, receiveUpdate } from '.';

test.each(['captain', 'runner'])(
  'six handoffs, a hold and the line fit three segments from a %s',
  async (senderRole) => {
    expect(countSmsSegments(await createStintText({ handoffCount: 6, senderRole }))).toBeLessThanOrEqual(3);
  },
);

test('the readable line says when the other van should expect the runner', async () => {
  expect(await createStintText({ handoffCount: 4, senderRole: 'captain' })).toMatch(
    /^Runner due at exchange 6: 10:\d\dam\. Van 2 leave by 10:\d\dam\. legwork:\/\/u\/[\w-]+$/,
  );
});

describe('a hold that Bluetooth has not brought to the lead of van 2', () => {
  /** Returns the hold's end on the lead's phone after the text. `confirmerIndexes` are members of van 2. */
  async function sendTextAfterConfirmations(confirmerIndexes) {
    const { clock, credentials, legId, record, phone } = createTestTeam({ people: 6, legs: 6 });
    const [sender, lead] = [await phone(0), await phone(3)];
    await clock.advance(HOUR_MS);
    await sender.save([{ table: 'legs', id: legId(3), set: { holdEndsAt: clock.now() + HOUR_MS } }]);
    const heldRanges = packRanges(addNumbers(new Map(), sender.replica.log.changes));
    const peers = confirmerIndexes.map((index) => ({ device: credentials[index].device, heldRanges }));
    sender.stores.bluetooth.setState(({ status }) => ({ status: { ...status, peers } }));
    await sender.save([record(1, clock.now())]);
    await receiveUpdate(lead.stores, (await createUpdateText(sender.stores)).text);
    return lead.team.legs[2].holdEndsAt;
  }

  test('is texted if one member of van 2 confirmed it, who may be out running', async () => {
    expect(await sendTextAfterConfirmations([4])).not.toBeNull();
  });

  test('is left out if two members of van 2 confirmed it', async () => {
    expect(await sendTextAfterConfirmations([4, 5])).toBeNull();
  });
});
