import fc from 'fast-check';
import { newRow, rowId } from '@shared/ids';
import {
  buildDeleteRecordPatch,
  buildMoveRecordPatch,
  buildReopenPatches,
  findRivalTap,
} from '@/domain/handoffs';
import { getRaceStatus } from '@/domain/race';
import { buildUndoPatches } from '../revert';
import { seeded } from '@dev/testing/seeded';
import { bootPhone, createTestTeam, RACE_START } from '@dev/testing/testTeam';

const [CAPTAIN, RUNNER, LEAD, OTHER] = [0, 1, 2, 3];
const at = (seconds) => RACE_START + seconds * 1000;
const effort = { distanceKm: 5, durationSec: 1500, runDate: '2027-01-02' };

/** `as` signs with no check, as an altered app could. */
function setUp() {
  const fixture = createTestTeam({ people: 4, legs: 4 });
  const as = (person, ...patches) => fixture.signer.sign(patches, fixture.credentials[person]);
  const leg = (number, set) => ({ table: 'legs', id: fixture.legId(number), set });
  const idOf = (person) => fixture.credentials[person].memberId;
  const member = (person, set) => ({ table: 'members', id: idOf(person), set });
  const standings = () => fixture.derive().records.map(({ recordStatus }) => recordStatus);
  return { ...fixture, as, leg, idOf, member, standings };
}

describe('handoffs', () => {
  test('the earliest tap wins, and undoing it brings the duplicate back', () => {
    const { as, record, standings, derive } = setUp();
    as(RUNNER, record(3, at(40)));
    const first = as(OTHER, record(3, at(5)));
    expect(standings()).toEqual(['duplicate', 'winner']);
    expect(findRivalTap(derive(), 3)).toBeNull();
    as(OTHER, buildDeleteRecordPatch(rowId(first)));
    expect(standings()).toEqual(['winner', 'deleted']);
  });

  test('a tap over two minutes from the winner is offered as its rival', () => {
    const { as, record, derive } = setUp();
    as(RUNNER, record(1, at(10)));
    as(OTHER, record(1, at(131)));
    expect(findRivalTap(derive(), 1).at).toBe(at(131));
  });

  test('the latest correction beats a tap, a tap a time heard, and that an estimate', () => {
    const { as, record, derive } = setUp();
    const steps = [
      ['estimate', 1],
      ['heard', 2],
      ['tap', 3],
      ['heard', 2],
      ['correction', 4],
      ['tap', 0],
      ['correction', 5],
    ];
    const winners = steps.map(([kind, sec]) => as(LEAD, record(1, at(sec), kind)) && derive().handoffs[1].at);
    expect(winners).toEqual([1, 2, 3, 3, 4, 4, 5].map(at));
  });

  test('status follows from the records and the clock', () => {
    const { as, record, derive } = setUp();
    const status = () => getRaceStatus(derive(), at(-600));
    expect([status(), getRaceStatus(derive(), at(0))]).toEqual(['planning', 'live']);
    const stray = as(RUNNER, record(1, at(-700)));
    expect(status()).toBe('live');
    as(RUNNER, buildDeleteRecordPatch(rowId(stray)));
    as(RUNNER, record(4, at(50), 'estimate'));
    expect(status()).toBe('planning');
    as(RUNNER, record(4, at(100)));
    as(OTHER, record(4, at(101)));
    expect(status()).toBe('finished');
    as(CAPTAIN, ...buildReopenPatches(derive(), 0));
    expect(getRaceStatus(derive(), at(200))).toBe('live');
    as(RUNNER, record(4, at(300)));
    expect([status(), derive().handoffs[4].at]).toEqual(['finished', at(300)]);
  });
});

describe('legs', () => {
  test('edits to different fields both stand, and a deleted leg with a tap stays', () => {
    const { as, leg, record, derive } = setUp();
    as(CAPTAIN, leg(1, { gainM: 100 }), leg(2, { deleted: true }), leg(3, { deleted: true }));
    as(CAPTAIN, leg(1, { lossM: 50 }));
    as(RUNNER, record(2, at(1)));
    expect(derive().legs).toMatchObject([
      { gainM: 100, lossM: 50 },
      { position: 2 },
      { position: 4, number: 3 },
    ]);
  });

  test('two legs moved to one place get different numbers, and a handoff follows its leg', () => {
    const { as, leg, record, derive } = setUp();
    as(RUNNER, record(4, at(1)));
    as(CAPTAIN, leg(3, { position: 1.5 }));
    as(CAPTAIN, leg(4, { position: 1.5 }));
    expect(derive().legs.map(({ number }) => number)).toEqual([1, 2, 3, 4]);
    expect(derive().records[0].exchangeNumber).toBe(3);
  });

  test('a finished leg keeps the temperature it had', () => {
    const { as, leg, record, derive, signer } = setUp();
    const forecast = (forecastTempC) => signer.sign([1, 2].map((number) => leg(number, { forecastTempC })));
    forecast(25);
    as(RUNNER, record(1, at(2400)));
    forecast(10);
    expect(derive().legs.map(({ forecastTempC }) => forecastTempC)).toEqual([25, 10, null, null]);
  });
});

describe('roles', () => {
  test("a runner's edits to the course, roster, others' fitness and others' taps have no effect", () => {
    const { as, leg, member, record, idOf, derive } = setUp();
    const tap = rowId(as(OTHER, record(1, at(5))));
    const before = derive();
    as(RUNNER, leg(1, { distanceKm: 1 }));
    as(RUNNER, leg(1, { paceSecPerKm: 400 }));
    as(RUNNER, member(RUNNER, { role: 'captain' }));
    as(RUNNER, { table: 'fitness', id: idOf(OTHER), set: effort });
    as(RUNNER, record(1, at(1), 'correction'));
    as(RUNNER, buildDeleteRecordPatch(tap));
    as(RUNNER, buildMoveRecordPatch(before, tap, 2));
    as(RUNNER, record(2, at(9)), leg(2, { skipped: true }));
    as(LEAD, buildDeleteRecordPatch(tap));
    as(CAPTAIN, { table: 'devices', id: '2', set: { revoked: true } });
    expect(derive()).toEqual(before);
  });

  test('a runner may set the pace of their own leg, and a van lead the fitness of anyone', () => {
    const { as, leg, idOf, derive } = setUp();
    as(RUNNER, leg(2, { paceSecPerKm: 400 }));
    as(LEAD, { table: 'fitness', id: idOf(RUNNER), set: effort });
    expect(derive().legs[1].paceSecPerKm).toBe(400);
    expect(derive().members[RUNNER].fitness).toMatchObject({ ...effort, updatedBy: idOf(LEAD) });
  });

  test('authority passes only along a chain from the first captain', () => {
    const { as, leg, member, derive } = setUp();
    as(OTHER, leg(1, { distanceKm: 3 }));
    as(RUNNER, member(OTHER, { role: 'captain' }));
    as(OTHER, member(RUNNER, { role: 'captain' }));
    expect(derive().legs[0].distanceKm).toBe(8);
    as(CAPTAIN, member(RUNNER, { role: 'captain' }));
    expect(derive().legs[0].distanceKm).toBe(3);
  });

  test("a claim brings an entry's legs and fitness, and undoing it gives them back", () => {
    const { as, leg, idOf, derive, signer } = setUp();
    const entry = rowId(
      as(CAPTAIN, { table: 'members', id: newRow(), set: { van: 2 } }, leg(1, { runnerId: newRow() })),
    );
    as(CAPTAIN, { table: 'fitness', id: entry, set: effort });
    signer.sign([{ table: 'members', id: entry, set: { claimedBy: idOf(RUNNER) } }]);
    expect(derive().members).toHaveLength(4);
    expect(derive().legs[0].runnerId).toBe(idOf(RUNNER));
    expect(derive().members[RUNNER]).toMatchObject({ role: 'runner', fitness: effort });
    signer.sign([{ table: 'members', id: entry, set: { claimedBy: null } }]);
    expect(derive().legs[0].runnerId).toBe(entry);
    expect(derive().members[RUNNER].fitness.distanceKm).toBe(10);
  });
});

describe('properties', () => {
  const withoutLog = ({ changes, records, ...team }) => team;

  function randomPatch({ leg, member, record, derive, idOf }, random) {
    const number = 1 + random.below(4);
    const { records } = derive();
    return random.pick([
      leg(number, { distanceKm: 1 + random.below(20), runnerId: idOf(random.below(4)) }),
      leg(number, { position: random.below(5) }),
      leg(number, { deleted: true }),
      leg(number, { skipped: true, leftAt: at(random.below(999)) }),
      member(1 + random.below(3), { role: random.pick(['runner', 'vanLead', 'captain']), van: 2 }),
      record(number, at(random.below(5)), random.pick(['tap', 'tap', 'estimate', 'correction'])),
      records.length > 0 ? buildDeleteRecordPatch(random.pick(records).id) : record(0, at(1)),
    ]);
  }

  test('any order of the same changes gives the same state, before and after a restart', async () => {
    const property = fc.asyncProperty(fc.nat(), async (seed) => {
      const fixture = setUp();
      const random = seeded(seed);
      const phones = [await fixture.phone(RUNNER), await fixture.phone(OTHER)];
      const changes = Array.from({ length: 20 }, () =>
        fixture.as(random.below(4), randomPatch(fixture, random)),
      );
      for (const phone of phones) {
        for (const { bytes } of random.shuffled([...changes, ...changes]))
          await phone.replica.receiveFromServer([bytes]);
        expect(phone.team).toEqual(fixture.derive());
        expect((await bootPhone(phone.host)).team).toEqual(fixture.derive());
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });

  test('undo restores exactly', () => {
    const property = fc.property(fc.nat(), (seed) => {
      const fixture = setUp();
      const random = seeded(seed);
      fixture.as(RUNNER, fixture.record(1, at(3)));
      const before = fixture.derive();
      const change = fixture.as(CAPTAIN, randomPatch(fixture, random));
      const patches = buildUndoPatches(fixture.derive(), [change]);
      if (patches.length > 0) fixture.as(CAPTAIN, ...patches);
      expect(withoutLog(fixture.derive())).toEqual(withoutLog(before));
    });
    fc.assert(property, { seed: 2, numRuns: 60 });
  });
});
