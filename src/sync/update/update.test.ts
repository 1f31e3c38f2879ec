import fc from 'fast-check';
import { newRow, ONLY_ROW, rowId } from '@shared/ids';
import { seeded } from '@dev/testing/seeded';
import { bootPhone, createTestTeam } from '@dev/testing/testTeam';
import { buildReopenPatches, buildDeleteRecordPatch, buildMoveRecordPatch } from '@/domain/handoffs';
import { MINUTE_MS } from '@/lib/time';
import { listVanStops } from '@/raceDay';
import { encodeCopies, isCopy } from '../merge/summaries';
import { applyUpdate, createUpdateLink } from '.';
import { encodeLink } from './link';

const CAPTAIN = 0;
const RUNNER = 1;
const OTHER_VAN_LEAD = 2;
const OTHER_VAN_RUNNER = 3;
const LEG_COUNT = 8;

async function createVans(seed = 1) {
  const fixture = createTestTeam({ seed, people: 4, legs: LEG_COUNT });
  const { clock, legId, record } = fixture;
  const [captain, runner, receiver] = await Promise.all(
    [CAPTAIN, RUNNER, OTHER_VAN_LEAD].map((index) => fixture.phone(index)),
  );

  /** Saves on one of van 1's two phones, which are in Bluetooth range of each other. */
  async function saveInVan(phone, ...patches) {
    await clock.advance(MINUTE_MS);
    const { change } = await phone.save(patches);
    if (change) await (phone === captain ? runner : captain).replica.receiveFromPeer([change.bytes]);
    return change;
  }

  async function tapExchange(number, phone = runner) {
    await clock.advance(39 * MINUTE_MS);
    return saveInVan(phone, record(number, clock.now()));
  }

  const editLeg = (number, set) => ({ table: 'legs', id: legId(number), set });
  const holdLeg = (number) => editLeg(number, { holdEndsAt: clock.now() + 90 * MINUTE_MS });
  const createLink = async (phone) => (await createUpdateLink(phone.replica)).link;
  const sendUpdate = async (phone) => applyUpdate(receiver.replica, await createLink(phone));
  return {
    fixture,
    captain,
    runner,
    receiver,
    saveInVan,
    tapExchange,
    editLeg,
    holdLeg,
    createLink,
    sendUpdate,
  };
}

const getRaceState = ({ race, members, legs, records }) => ({ race, members, legs, records });

describe('an update', () => {
  test('is found in a forwarded message, and reports the changes that it added', async () => {
    const { runner, receiver, tapExchange, createLink } = await createVans();
    const taps = [await tapExchange(1), await tapExchange(2)];
    const result = await applyUpdate(receiver.replica, `Fwd: "Soon. ${await createLink(runner)}". Wake up!`);
    expect(result.newChanges.map(({ id }) => id)).toEqual(taps.map(({ id }) => id));
  });

  test('adds nothing the second time', async () => {
    const { runner, tapExchange, sendUpdate } = await createVans();
    await tapExchange(1);
    await sendUpdate(runner);
    expect(await sendUpdate(runner)).toMatchObject({ status: 'applied', newChanges: [] });
  });

  test('omits the changes that the recipient is known to hold', async () => {
    const { runner, receiver, tapExchange } = await createVans();
    const [known] = [await tapExchange(1), await tapExchange(2)];
    const { link } = await createUpdateLink(runner.replica, ({ id }) => id === known.id);
    await applyUpdate(receiver.replica, link);
    expect(receiver.team.records).toMatchObject([{ exchangeNumber: 2 }]);
  });

  test('carries the deletion of a tap that was already texted', async () => {
    const { runner, receiver, saveInVan, tapExchange, sendUpdate } = await createVans();
    const tap = await tapExchange(1);
    await sendUpdate(runner);
    await saveInVan(runner, buildDeleteRecordPatch(rowId(tap)));
    await sendUpdate(runner);
    expect(receiver.team.handoffs[1]).toBeNull();
  });

  test('from a lead who was promoted offline carries the promotion', async () => {
    const { captain, runner, receiver, saveInVan, tapExchange, holdLeg, sendUpdate } = await createVans();
    await saveInVan(captain, {
      table: 'members',
      id: runner.replica.credentials.memberId,
      set: { role: 'vanLead' },
    });
    await tapExchange(1);
    const hold = await saveInVan(runner, holdLeg(2));
    await sendUpdate(runner);
    expect(receiver.team.legs[1]).toMatchObject(hold.patches[0].set);
  });

  test('keeps the handoffs and reports the omission when a large edit does not fit', async () => {
    const { captain, runner, receiver, saveInVan, tapExchange, editLeg } = await createVans();
    const random = seeded(1);
    const createProfile = () => Array.from({ length: 64 }, () => random.below(4000));
    await tapExchange(1);
    await saveInVan(
      captain,
      ...captain.team.legs.map(({ number }) => editLeg(number, { profile: createProfile() })),
    );
    const { link, omittedCount } = await createUpdateLink(runner.replica);
    await applyUpdate(receiver.replica, link);
    expect([omittedCount, receiver.team.records.length]).toEqual([1, 1]);
  });

  test('carries the registration of a lead who signed up on the morning of the race', async () => {
    const { fixture, runner, receiver, tapExchange, holdLeg, sendUpdate } = await createVans();
    const { signer } = fixture;
    const lead = signer.addMember({ name: 'Late', role: 'vanLead', van: 1, platform: 'ios' });
    await runner.replica.receiveFromServer(signer.changes.map(({ bytes }) => bytes));
    await tapExchange(1);
    const hold = signer.sign([holdLeg(2)], lead);
    await runner.replica.receiveFromPeer([hold.bytes]);
    await sendUpdate(runner);
    expect(receiver.team.legs[1]).toMatchObject(hold.patches[0].set);
  });

  test('carries the claim of a runner who claimed a roster entry on the morning of the race', async () => {
    const { fixture, runner, receiver, saveInVan, editLeg, sendUpdate } = await createVans();
    const { signer, credentials } = fixture;
    const entry = signer.sign(
      [{ table: 'members', id: newRow(), set: { van: 1 } }, editLeg(3, { runnerId: newRow() })],
      credentials[CAPTAIN],
    );
    const set = { claimedBy: credentials[RUNNER].memberId };
    const claim = signer.sign([{ table: 'members', id: rowId(entry), set }]);
    await receiver.replica.receiveFromServer([entry.bytes]);
    await runner.replica.receiveFromServer([entry.bytes, claim.bytes]);
    await saveInVan(runner, editLeg(3, { paceSecPerKm: 500 }));
    await sendUpdate(runner);
    expect(receiver.team.legs[2].paceSecPerKm).toBe(500);
  });

  describe('with more taps than fit', () => {
    async function createLongRace() {
      const vans = await createVans();
      const { fixture, captain, runner, saveInVan, holdLeg } = vans;
      const { clock, signer, credentials, record } = fixture;
      await saveInVan(captain, {
        table: 'members',
        id: credentials[RUNNER].memberId,
        set: { role: 'vanLead' },
      });
      const hold = await saveInVan(runner, holdLeg(LEG_COUNT));
      const random = seeded(1);
      const taps = [];
      for (let index = 0; index < 110; index++) {
        await clock.advance(random.below(MINUTE_MS));
        const tap = record(1 + Math.floor(index / 20), clock.now() - random.below(5000));
        taps.push(signer.sign([tap], credentials[OTHER_VAN_RUNNER]));
      }
      await runner.replica.receiveFromServer(taps.map(({ bytes }) => bytes));
      const { link, omittedCount } = await createUpdateLink(runner.replica);
      expect(omittedCount).toBeGreaterThan(0);
      await applyUpdate(vans.receiver.replica, link);
      return {
        team: vans.receiver.team,
        hold,
        latestTap: taps.at(-1),
        senderId: credentials[RUNNER].memberId,
      };
    }

    let race;
    beforeAll(async () => void (race = await createLongRace()));

    test('keeps the latest tap', () => {
      expect(race.team.records.map(({ id }) => id)).toContain(rowId(race.latestTap));
    });

    test('keeps a hold that is older than the taps', () => {
      expect(race.team.legs.at(-1)).toMatchObject(race.hold.patches[0].set);
    });

    test('keeps the promotion of its sender', () => {
      expect(race.team.membersById.get(race.senderId).role).toBe('vanLead');
    });
  });

  test('that is created twice adds one summary to the log', async () => {
    const { runner, tapExchange, createLink } = await createVans();
    for (const number of [1, 2]) await tapExchange(number);
    const changeCount = runner.replica.log.changes.length;
    await createLink(runner);
    await createLink(runner);
    expect(runner.replica.log.changes).toHaveLength(changeCount + 1);
  });
});

describe('nothing changes', () => {
  test('for any prefix of a link, or any one character replaced', async () => {
    const { captain, runner, receiver, saveInVan, tapExchange, holdLeg, createLink } = await createVans();
    for (const number of [1, 2]) await tapExchange(number);
    await saveInVan(captain, holdLeg(3));
    const link = await createLink(runner);
    const { team } = receiver;
    for (let index = 0; index < link.length; index++) {
      const replaced = link.slice(0, index) + (link[index] === 'A' ? 'B' : 'A') + link.slice(index + 1);
      for (const text of [link.slice(0, index), replaced])
        expect((await applyUpdate(receiver.replica, text)).errorCode).toMatch(/^(damaged|noLink)$/);
    }
    expect(receiver.team).toBe(team);
  });

  test('for the link of another team', async () => {
    const [ours, theirs] = [await createVans(1), await createVans(2)];
    await theirs.tapExchange(1);
    const result = await applyUpdate(ours.receiver.replica, await theirs.createLink(theirs.runner));
    expect(result).toEqual({ status: 'rejected', errorCode: 'otherTeam' });
  });

  test('if the update needs a promotion that it does not carry', async () => {
    const { captain, runner, receiver, saveInVan, tapExchange, holdLeg } = await createVans();
    const { memberId } = runner.replica.credentials;
    const promotion = await saveInVan(captain, { table: 'members', id: memberId, set: { role: 'vanLead' } });
    await tapExchange(1);
    await saveInVan(runner, holdLeg(2));
    const { link } = await createUpdateLink(runner.replica, ({ id }) => id === promotion.id);
    expect(await applyUpdate(receiver.replica, link)).toEqual({
      status: 'rejected',
      errorCode: 'unknownRole',
    });
    expect(receiver.team.records).toEqual([]);
  });

  test('if the copies in a summary cannot be read', async () => {
    const { runner, receiver, saveInVan } = await createVans();
    const set = { role: 'runner', changes: Uint8Array.of(1, 2, 3) };
    const summary = await saveInVan(runner, { table: 'summaries', id: ONLY_ROW, set });
    const link = encodeLink([summary.bytes], runner.replica.credentials);
    expect(await applyUpdate(receiver.replica, link)).toEqual({ status: 'rejected', errorCode: 'damaged' });
  });

  test('if the phone holds a change of the update that still has no effect', async () => {
    const { captain, runner, receiver, saveInVan, holdLeg } = await createVans();
    const { credentials } = runner.replica;
    await saveInVan(captain, { table: 'members', id: credentials.memberId, set: { role: 'vanLead' } });
    const { bytes } = await saveInVan(runner, holdLeg(2));
    await receiver.replica.receiveFromPeer([bytes]);
    const result = await applyUpdate(receiver.replica, encodeLink([bytes], credentials));
    expect(result).toEqual({ status: 'rejected', errorCode: 'unknownRole' });
  });

  test('if storage is full', async () => {
    const { runner, receiver, tapExchange, sendUpdate } = await createVans();
    await tapExchange(1);
    receiver.host.storage.writesLeft = 0;
    await expect(sendUpdate(runner)).rejects.toMatchObject({ errorCode: 'storage' });
    expect((await bootPhone(receiver.host)).team.records).toEqual([]);
  });
});

describe('a copy in a summary', () => {
  async function receiveTwoCopies() {
    const vans = await createVans();
    const originals = [await vans.tapExchange(1), await vans.saveInVan(vans.captain, vans.holdLeg(2))];
    await vans.sendUpdate(vans.captain);
    expect(vans.receiver.team.changes.filter(isCopy)).toHaveLength(2);
    return { ...vans, originals };
  }

  test('is superseded by its original, with no duplicate', async () => {
    const { captain, receiver, originals } = await receiveTwoCopies();
    await receiver.replica.receiveFromPeer(originals.map(({ bytes }) => bytes));
    expect(receiver.team).toEqual(captain.team);
  });

  test('is cancelled by the tombstone of its original', async () => {
    const { fixture, receiver, originals } = await receiveTwoCopies();
    const set = { reason: 'role', stamp: originals[1].logicalTimestamp };
    await receiver.replica.receiveFromServer([
      fixture.signer.sign([{ table: 'voids', id: originals[1].id, set }]).bytes,
    ]);
    expect(receiver.team.legs[1].holdEndsAt).toBeNull();
  });

  test('is passed on by a runner who could not have written it', async () => {
    const { fixture, captain, receiver, createLink } = await receiveTwoCopies();
    const [vanMate, third] = [await fixture.phone(OTHER_VAN_RUNNER), await fixture.phone(RUNNER)];
    await vanMate.replica.receiveFromPeer(receiver.replica.listUnsent().map(({ bytes }) => bytes));
    await applyUpdate(third.replica, await createLink(vanMate));
    expect(getRaceState(third.team)).toEqual(getRaceState(captain.team));
  });

  test('has no effect if the role of the summary does not allow it', async () => {
    const { captain, runner, receiver, saveInVan, holdLeg } = await createVans();
    const changes = encodeCopies([await saveInVan(captain, holdLeg(2))]);
    const summary = await saveInVan(runner, {
      table: 'summaries',
      id: ONLY_ROW,
      set: { role: 'runner', changes },
    });
    await receiver.replica.receiveFromPeer([summary.bytes]);
    expect(receiver.team.legs[1].holdEndsAt).toBeNull();
  });

  test('that has no effect does not block the updates of a runner who holds it', async () => {
    const { fixture, captain, runner, receiver, tapExchange, holdLeg, editLeg, sendUpdate } =
      await createVans();
    const { signer, credentials } = fixture;
    const copies = [holdLeg(2), editLeg(3, { skipped: true })].map((patch) =>
      signer.sign([patch], credentials[CAPTAIN]),
    );
    const set = { role: 'vanLead', changes: encodeCopies(copies) };
    const summary = signer.sign([{ table: 'summaries', id: ONLY_ROW, set }], captain.replica.credentials);
    await runner.replica.receiveFromPeer([summary.bytes]);
    await tapExchange(1);
    await sendUpdate(runner);
    expect(receiver.team.records).toHaveLength(1);
  });

  test('cannot be saved under a role that the sender lacks', async () => {
    const { runner } = await createVans();
    const set = { role: 'vanLead', changes: encodeCopies([]) };
    expect(await runner.save([{ table: 'summaries', id: ONLY_ROW, set }])).toBe(false);
  });
});

test('after any incidents, the latest update alone gives the other van the sender’s Leave by', async () => {
  const property = fc.asyncProperty(fc.nat(), async (seed) => {
    const vans = await createVans();
    const { fixture, captain, runner, receiver, saveInVan, tapExchange, editLeg, holdLeg } = vans;
    const { clock } = fixture;
    const random = seeded(seed);
    const pickLeg = () => 1 + random.below(LEG_COUNT);
    const pickRecordId = () => random.pick(captain.team.records).id;
    const pickMemberId = () => random.pick(captain.team.members).id;
    const effort = { distanceKm: 10, durationSec: 3500, runDate: '2027-01-01' };
    const incidents = [
      () => [holdLeg(pickLeg())],
      () => [editLeg(pickLeg(), { leftAt: clock.now() })],
      () => [editLeg(pickLeg(), { skipped: random.below(3) > 0 })],
      () => [editLeg(pickLeg(), { runnerId: pickMemberId() })],
      () => [editLeg(pickLeg(), { paceSecPerKm: 500, van2DriveMin: 45 })],
      () => [fixture.record(pickLeg(), clock.now(), 'correction')],
      () => [buildDeleteRecordPatch(pickRecordId())],
      () => [buildMoveRecordPatch(captain.team, pickRecordId(), pickLeg())],
      () => buildReopenPatches(captain.team, clock.now()),
      () => [{ table: 'race', id: ONLY_ROW, set: { delayedStartAt: clock.now() } }],
      () => [{ table: 'fitness', id: pickMemberId(), set: effort }],
    ];
    for (let number = 1; number <= 4; number++) {
      await tapExchange(number, random.pick([captain, runner]));
      await saveInVan(captain, ...random.pick(incidents)());
      // The other van receives only some of the earlier updates.
      if (random.below(3) === 0) await vans.sendUpdate(runner);
    }
    const sender = random.pick([captain, runner]);
    await vans.sendUpdate(sender);

    const listLeaveByTimes = ({ team }) =>
      listVanStops(team, 2).map((stop) => [stop.exchange.number, stop.leaveByAt]);
    expect(listLeaveByTimes(receiver)).toEqual(listLeaveByTimes(sender));
    expect(getRaceState(receiver.team)).toEqual(getRaceState(sender.team));
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});
