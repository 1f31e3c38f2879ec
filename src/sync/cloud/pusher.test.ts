// The queue's own rules, against scripted verdicts. The real server is met in the *.cloud.test.ts files.
import { base64 } from '@scure/base';
import { readChange } from '@shared/change';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { createPusher } from './pusher';

async function createFixture(getVerdict) {
  const fixture = createTestTeam({ people: 2 });
  const phone = await fixture.phone(0);
  const batches = [];
  async function push({ changes }) {
    batches.push(changes.map((text) => readChange(base64.decode(text))));
    return { isMember: true, verdicts: batches.at(-1).map((change) => getVerdict(change, fixture)) };
  }
  return {
    ...fixture,
    phone,
    batches,
    push: createPusher(phone.replica, { push }, fixture.clock).pushAll,
    edit: (set, legs = 1) =>
      phone.save(phone.team.legs.slice(0, legs).map(({ id }) => ({ table: 'legs', id, set }))),
  };
}

test('batches keep logical timestamp order, hold at most 50 changes, and a large change travels alone', async () => {
  const { phone, batches, push, edit } = await createFixture(() => ({ verdict: 'applied' }));
  for (let gainM = 0; gainM < 60; gainM++) await edit({ gainM });
  await edit({ note: 'é'.repeat(500) }, 36);
  await edit({ gainM: 1 });
  const queue = phone.replica.listUnsent();
  await push();
  expect(batches.map(({ length }) => length)).toEqual([50, 10, 1, 1]);
  expect(batches.flat()).toEqual(queue);
  expect(phone.replica.listUnsent()).toEqual([]);
});

test.each(['notYet', 'discarded', 'refused'])(
  'a change answered %s neither blocks, spins nor rolls back',
  async (verdict) => {
    const { phone, clock, record, batches, push, edit } = await createFixture(({ patches }) => ({
      verdict: patches[0].set.gainM === 99 ? verdict : 'applied',
    }));
    await edit({ gainM: 99 });
    for (let second = 0; second < 600; second++) await push().then(() => clock.advance(1000));
    expect(batches).toHaveLength(14);

    await phone.save([record(1, RACE_START)]);
    await push();
    await edit({ lossM: 5 });
    await push();
    const tables = (batch) => batch.map(({ patches }) => patches[0].table);
    expect(batches.slice(14).map(tables)).toEqual([['handoffs'], ['legs', 'legs']]);
    expect(phone.replica.listUnsent()).toHaveLength(1);
    expect(phone.team.legs[0].gainM).toBe(99);
  },
);

test('a promotion that is deferred leads each later batch, so that edits made under it are not refused', async () => {
  const { phone, credentials, batches, push, edit } = await createFixture(({ patches }) => ({
    verdict: patches[0].set.role ? 'notYet' : 'applied',
  }));
  const { change } = await phone.save([
    { table: 'members', id: credentials[1].memberId, set: { role: 'captain' } },
  ]);
  for (let gainM = 0; gainM < 100; gainM++) await edit({ gainM });
  await push();
  expect(batches.map((batch) => [batch[0].id, batch.length])).toEqual(
    [50, 50, 3].map((length) => [change.id, length]),
  );
});

test('a tap whose number the server has given to another change is signed again and sent', async () => {
  const { phone, record, signer, credentials, push } = await createFixture(({ id }) =>
    id === held.id ? { verdict: 'displaced', held: base64.encode(held.bytes) } : { verdict: 'applied' },
  );
  const held = signer.sign([record(1, RACE_START + 1000)], credentials[0]);
  await phone.save([record(2, RACE_START + 2000)]);
  await push();
  await push();
  expect(phone.team.records.map(({ at }) => at - RACE_START)).toEqual([1000, 2000]);
  expect(phone.replica.listUnsent()).toEqual([]);
});
