import { newRow, rowId } from '@shared/ids';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { deleteRecordPatch, moveRecordPatch, recordPatch } from '@/domain/handoffs';

const SERVER_TAP_AT = RACE_START + 1000;
const LOCAL_TAP_AT = RACE_START + 2000;

/** `phone` has lost `serverTap` from its log, so its next change reuses that sequence number. */
async function createRolledBackPhone() {
  const testTeam = createTestTeam({ people: 2, legs: 6 });
  const phoneBeforeRollback = await testTeam.phone(0);
  const phone = await testTeam.phone(0);
  const { change: serverTap } = await phoneBeforeRollback.save([testTeam.record(1, SERVER_TAP_AT)]);
  return { testTeam, phone, serverTap };
}

const listHandoffs = ({ team }) =>
  team.handoffs.filter(Boolean).map(({ exchangeNumber, at }) => [exchangeNumber, at]);

test('an undo applies to the reissued tap, not to the server’s tap with the same id', async () => {
  const { testTeam, phone, serverTap } = await createRolledBackPhone();
  const { change: localTap } = await phone.save([testTeam.record(2, LOCAL_TAP_AT)]);
  await phone.save([deleteRecordPatch(rowId(localTap))]);

  await phone.replica.receiveFromServer([serverTap.bytes]);
  expect(listHandoffs(phone)).toEqual([[1, SERVER_TAP_AT]]);
});

test('a peer that holds the server’s tap ignores the undo of the other tap', async () => {
  const { testTeam, phone, serverTap } = await createRolledBackPhone();
  const { change: localTap } = await phone.save([testTeam.record(2, LOCAL_TAP_AT)]);
  const { change: undo } = await phone.save([deleteRecordPatch(rowId(localTap))]);

  const peer = await testTeam.phone(1);
  await peer.replica.receiveFromPeer([serverTap.bytes, undo.bytes]);
  expect(listHandoffs(peer)).toEqual([[1, SERVER_TAP_AT]]);
});

test('a move applies to the reissued tap, not to the server’s tap with the same id', async () => {
  const { testTeam, phone, serverTap } = await createRolledBackPhone();
  const { change: localTap } = await phone.save([testTeam.record(3, LOCAL_TAP_AT)]);
  await phone.save([moveRecordPatch(phone.team, rowId(localTap), 2)]);

  await phone.replica.receiveFromServer([serverTap.bytes]);
  expect(listHandoffs(phone)).toEqual([
    [1, SERVER_TAP_AT],
    [2, LOCAL_TAP_AT],
  ]);
});

test('a reissued roster entry keeps the name and the leg that later changes gave it', async () => {
  const { testTeam, phone, serverTap } = await createRolledBackPhone();
  const { change: entry } = await phone.save([{ table: 'members', id: newRow(), set: { van: 2 } }]);
  await phone.save([{ table: 'names', id: rowId(entry), set: { name: 'Ada' } }]);
  await phone.save([{ table: 'legs', id: testTeam.legId(4), set: { runnerId: rowId(entry) } }]);

  await phone.replica.receiveFromServer([serverTap.bytes]);
  const { membersById, legs } = phone.team;
  expect(membersById.get(legs[3].runnerId)).toMatchObject({ name: 'Ada', van: 2 });
});

test('a later change that references no displaced row is not reissued', async () => {
  const { testTeam, phone, serverTap } = await createRolledBackPhone();
  await phone.save([testTeam.record(2, LOCAL_TAP_AT)]);
  await phone.save([testTeam.record(3, LOCAL_TAP_AT + 1000)]);

  await phone.replica.receiveFromServer([serverTap.bytes]);
  expect(phone.team.records.map(({ exchangeNumber }) => exchangeNumber)).toEqual([1, 2, 3]);
});

test('a repeated assignment does not override a later assignment of the same leg', async () => {
  const { testTeam, phone, serverTap } = await createRolledBackPhone();
  const assignLeg = (runnerId) => phone.save([{ table: 'legs', id: testTeam.legId(4), set: { runnerId } }]);
  const captainId = testTeam.credentials[0].memberId;
  const { change: entry } = await phone.save([{ table: 'members', id: newRow(), set: { van: 2 } }]);
  await assignLeg(rowId(entry));
  await assignLeg(captainId);

  await phone.replica.receiveFromServer([serverTap.bytes]);
  expect(phone.team.legs[3].runnerId).toBe(captainId);
});

test('a tap on a reissued leg moves to that leg, with its precondition', async () => {
  const { phone, serverTap } = await createRolledBackPhone();
  await phone.save([{ table: 'legs', id: newRow(), set: { position: 99 } }]);
  const { change: localTap } = await phone.save([recordPatch(phone.team, 7, LOCAL_TAP_AT, 'tap')]);

  await phone.replica.receiveFromServer([serverTap.bytes]);
  expect(phone.team.changes.at(-1).patches).toEqual([
    { table: 'handoffs', id: rowId(localTap), set: { legId: phone.team.legs[6].id, at: LOCAL_TAP_AT } },
  ]);
});
