import { passOn } from '@dev/cloud/peers';
import { createTestTeam } from '@dev/testing/testTeam';
import { buildMemberEditPatches, buildRosterPatches } from '@/domain/roster/edits';
import { buildRotationPatches, getRotation, toSlot } from '@/domain/roster/rotation';
import { buildUndoPatches } from '../revert';

/** Two captains, whose phones exchange changes only in `sync`. Each edit is later than the one before it. */
async function createFixture() {
  const people = ['Jo', 'Sam'].map((name) => ({ name, role: 'captain', van: 1 }));
  const fixture = createTestTeam({ people, legs: Array(4).fill({ runner: null }) });
  const phones = [await fixture.phone(0), await fixture.phone(1)];

  const [jo, sam] = phones.map((phone) => {
    const findMember = (name) => phone.team.members.find((member) => member.name === name);
    async function save(patches) {
      await fixture.clock.advance(1000);
      return (await phone.save(patches)).change;
    }
    const toPerson = (name) => ({ name, member: findMember(name) });
    const toRotation = (names) => ({ ...getRotation(phone.team), slots: names.map(findMember).map(toSlot) });
    return {
      paste: (...names) => save(buildRosterPatches(phone.team, names.map(toPerson))),
      applyOrder: (...names) => save(buildRotationPatches(phone.team, toRotation(names))),
      setDriver: (name) => save(buildMemberEditPatches(phone.team, findMember(name), { isDriver: true })),
      undo: (change) => save(buildUndoPatches(phone.team, [change])),
    };
  });

  /** Resolves with the names in the running order. */
  async function sync() {
    await passOn(phones[0], phones[1]);
    await passOn(phones[1], phones[0]);
    const [{ team }, other] = phones;
    expect(other.team.race).toEqual(team.race);
    return team.race.runningOrder.map((id) => team.membersById.get(id).name);
  }
  return { jo, sam, sync };
}

describe('runners whom an offline captain added stay in the order', () => {
  test('when the other pastes a list', async () => {
    const { jo, sam, sync } = await createFixture();
    await jo.paste('Ana', 'Jo');
    await sam.paste('Ben', 'Cy');
    expect(await sync()).toEqual(['Ben', 'Cy', 'Ana', 'Jo']);
  });

  test('when the other pastes only people who have joined', async () => {
    const { jo, sam, sync } = await createFixture();
    await jo.paste('Jo');
    await sam.paste('Sam');
    expect(await sync()).toEqual(['Sam', 'Jo']);
  });

  test('when the other undoes a paste', async () => {
    const { jo, sam, sync } = await createFixture();
    await jo.paste('Ana', 'Jo');
    await sam.undo(await sam.paste('Ben', 'Sam'));
    expect(await sync()).toEqual(['Ana', 'Jo']);
  });

  test('when the other makes someone a driver', async () => {
    const { jo, sam, sync } = await createFixture();
    await jo.paste('Ana', 'Pat');
    await sync();
    await jo.paste('Ben');
    await sam.setDriver('Pat');
    expect(await sync()).toEqual(['Ana', 'Ben']);
  });

  test('when both make the same person a driver', async () => {
    const { jo, sam, sync } = await createFixture();
    await jo.paste('Ana', 'Pat');
    await sync();
    await jo.setDriver('Pat');
    await jo.paste('Ben');
    await sam.setDriver('Pat');
    expect(await sync()).toEqual(['Ana', 'Ben']);
  });

  test('when they were added by applying an order', async () => {
    const { jo, sam, sync } = await createFixture();
    await jo.applyOrder('Jo');
    await sam.paste('Ben');
    expect(await sync()).toEqual(['Jo', 'Ben']);
  });
});

describe('an applied order keeps its sequence and omissions when a captain who has not received it', () => {
  async function createAppliedFixture() {
    const fixture = await createFixture();
    await fixture.jo.paste('Ana', 'Ben', 'Cy', 'Pat');
    await fixture.sync();
    await fixture.jo.applyOrder('Cy', 'Ana');
    return fixture;
  }

  test('adds a runner', async () => {
    const { sam, sync } = await createAppliedFixture();
    await sam.paste('Di');
    expect(await sync()).toEqual(['Cy', 'Ana', 'Di']);
  });

  test('makes someone a driver', async () => {
    const { sam, sync } = await createAppliedFixture();
    await sam.setDriver('Pat');
    expect(await sync()).toEqual(['Cy', 'Ana']);
  });

  test('adds someone who has joined, and undoes that', async () => {
    const { sam, sync } = await createAppliedFixture();
    await sam.undo(await sam.paste('Sam'));
    expect(await sync()).toEqual(['Cy', 'Ana']);
  });
});

test('undoing an applied order restores the earlier one, also if the other captain had added a runner offline', async () => {
  const { jo, sam, sync } = await createFixture();
  await jo.paste('Ana', 'Ben');
  await sync();
  await sam.paste('Cy');
  await jo.undo(await jo.applyOrder('Ben', 'Ana'));
  expect((await sync()).slice(0, 2)).toEqual(['Ana', 'Ben']);
});

describe('after two offline lists have merged', () => {
  async function createMergedFixture() {
    const fixture = await createFixture();
    await fixture.jo.paste('Ana');
    await fixture.sam.paste('Ben');
    await fixture.sync();
    return fixture;
  }

  test('an applied order removes whom it omits, also after a further paste', async () => {
    const { sam, sync } = await createMergedFixture();
    await sam.applyOrder();
    await sam.paste('Cy');
    expect(await sync()).toEqual(['Cy']);
  });

  test('a list of everyone sets the order', async () => {
    const { sam, sync } = await createMergedFixture();
    await sam.paste('Ana', 'Cy', 'Ben');
    expect(await sync()).toEqual(['Ana', 'Cy', 'Ben']);
  });

  test('undoing the other captain’s applied order restores the merged one', async () => {
    const { jo, sam, sync } = await createMergedFixture();
    const change = await sam.applyOrder('Sam', 'Ben');
    await sync();
    await jo.undo(change);
    expect(await sync()).toEqual(['Ben', 'Ana']);
  });
});
