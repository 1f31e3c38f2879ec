import { newRow, rowId } from '@shared/ids';
import { bootPhone, createTestTeam, RACE_START } from '@dev/testing/testTeam';

const listHandoffs = ({ team }) =>
  team.handoffs.filter(Boolean).map(({ exchangeNumber, at }) => [exchangeNumber, at - RACE_START]);

const deleteRecord = (change) => [{ table: 'handoffs', id: rowId(change), set: { deleted: true } }];

describe('a phone whose log has lost its last change', () => {
  async function createFixture() {
    const fixture = createTestTeam({ people: 2, legs: 6 });
    const { host, save } = await fixture.phone(0);
    const { change: lostTap } = await save([fixture.record(1, RACE_START + 1000)]);
    const { data } = host.storage;
    data.delete([...data.keys()].find((key) => key.endsWith(`/log/${lostTap.id}`)));
    return { ...fixture, lostTap, phone: await bootPhone(host) };
  }

  test('does not reuse its sequence number', async () => {
    const { phone, lostTap } = await createFixture();
    const { change } = await phone.save([{ table: 'legs', id: newRow(), set: { position: 7 } }]);
    expect(change.seq).toBe(lostTap.seq + 1);
  });

  test('undoes a new tap without deleting the lost one', async () => {
    const { phone, lostTap, record } = await createFixture();
    const { change: newTap } = await phone.save([record(2, RACE_START + 2000)]);
    await phone.save(deleteRecord(newTap));
    await phone.replica.receiveFromPeer([lostTap.bytes]);
    expect(listHandoffs(phone)).toEqual([[1, 1000]]);
  });
});

test.each([
  ['fails', () => Promise.reject(new Error('The keychain is unavailable'))],
  ['never settles', () => new Promise(() => {})],
])('a tap is stored although the keychain write %s', async (_, writeToKeychain) => {
  const fixture = createTestTeam({ people: 2, legs: 6 });
  const phone = await fixture.phone(0);
  phone.host.vault.set = writeToKeychain;
  await phone.save([fixture.record(1, RACE_START)]);
  expect(listHandoffs(await bootPhone(phone.host))).toEqual([[1, 0]]);
});

test('a team opens although its reserved sequence number cannot be read', async () => {
  const { host } = await createTestTeam({ people: 2, legs: 6 }).phone(0);
  const { get } = host.vault;
  host.vault.get = (key) =>
    key.includes('sequence') ? Promise.reject(new Error('Cannot decrypt')) : get(key);
  expect((await bootPhone(host)).team.legs).toHaveLength(6);
});

describe('a copy of a phone, keychain included', () => {
  async function createFixture() {
    const fixture = createTestTeam({ people: 2, legs: 6 });
    const [original, copy] = [await fixture.phone(0), await fixture.phone(0)];
    const { change: serverTap } = await original.save([fixture.record(1, RACE_START + 1000)]);
    const { change: localTap } = await copy.save([fixture.record(2, RACE_START + 2000)]);
    return { ...fixture, copy, serverTap, localTap };
  }

  test('keeps a tap whose id the server holds for another change', async () => {
    const { copy, serverTap } = await createFixture();
    await copy.replica.receiveFromServer([serverTap.bytes]);
    expect(listHandoffs(copy)).toEqual([
      [1, 1000],
      [2, 2000],
    ]);
  });

  test('keeps a tap whose id the server has tombstoned for another change', async () => {
    const { copy, localTap, signer } = await createFixture();
    const tombstones = signer.sign([
      { table: 'voids', id: localTap.id, set: { reason: 'role', stamp: localTap.logicalTimestamp - 1 } },
      { table: 'voids', id: `${localTap.device}.${localTap.seq + 1}`, set: { reason: 'role', stamp: 1 } },
    ]);
    await copy.replica.receiveFromPeer([tombstones.bytes]);
    expect(listHandoffs(copy)).toEqual([[2, 2000]]);
  });
});
