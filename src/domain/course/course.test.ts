// Edits, moves and imports, each saved through a phone's real stores.
import { into, createTestTeamAfter } from '@dev/testing/teamAfter';
import { deriveTeam } from '@/sync/merge';
import { getExchange, listExchanges, toEndFields } from '../exchange';
import { buildLegPatches, getLegValues, buildPlacePatch } from './edits';
import { buildImportPatches, getImportedPlace } from './importLegs';
import { buildDeleteLegPatches, buildMoveLegPatches } from './order';
import { getCourseTotals } from './totals';

const plan = {
  people: 4,
  race: { startName: 'Park' },
  legs: ['Mill', 'Ferry', 'Inn', 'Sea'].map((endName, at) => ({
    endName,
    distanceKm: at + 1,
    gainM: 50,
  })),
};

const captain = (records, changes) => createTestTeamAfter({ ...plan, ...changes }, records).phone(0);
const lengths = ({ team }) => team.legs.map((leg) => leg.distanceKm);
const places = ({ team }) => team.handoffs.map((_, number) => getExchange(team, number).name);
const move = (phone, from, to) => phone.save(buildMoveLegPatches(phone.team, phone.team.legs[from - 1], to));
const imported = (number, distanceKm, more) => ({ number, distanceKm, start: {}, end: {}, ...more });

async function undo({ stores, save }) {
  stores.notices.getState().notices.at(-1).action.run();
  await save([]);
}

describe('the leg form', () => {
  test('the place where a leg ends is where the next one starts', async () => {
    const phone = await captain();
    await phone.save(
      buildLegPatches(phone.team, phone.team.legs[0], { endName: 'Barn', endPoint: '45.5 N, 121 W' }),
    );
    await phone.save(buildLegPatches(phone.team, phone.team.legs[3], { endName: 'Pier' }));
    expect(places(phone)).toEqual(['Park', 'Barn', 'Ferry', 'Inn', 'Pier']);
    expect(getLegValues(phone.team, phone.team.legs[1])).toMatchObject({
      startPoint: '45.5, -121',
      gainM: 50,
    });
  });

  test('stores cleared coordinates as none, never as 0, 0', async () => {
    const phone = await captain([], { race: { startLat: 45, startLon: -121 } });
    await phone.save([buildPlacePatch(phone.team, 0, { point: '' })]);
    expect(phone.team.race).toMatchObject({ startLat: null, startLon: null });
  });

  test('starts a new leg where the course ended, and deleting it puts the finish back', async () => {
    const phone = await captain();
    await phone.save(buildLegPatches(phone.team, undefined, { distanceKm: 5 }));
    expect(phone.team.legs[4]).toMatchObject({ number: 5, gainM: 0, driveMin: 20 });
    expect(places(phone).slice(4)).toEqual(['Sea', '']);
    await phone.save(buildDeleteLegPatches(phone.team, phone.team.legs[4]));
    expect(places(phone)).toEqual(['Park', 'Mill', 'Ferry', 'Inn', 'Sea']);
  });
});

describe('the order', () => {
  test('a leg moves with its runner, however often the same gap is halved', async () => {
    const phone = await captain();
    const { runnerId } = phone.team.legs[3];
    await move(phone, 4, 1);
    expect(lengths(phone)).toEqual([4, 1, 2, 3]);
    expect(phone.team.legs[0].runnerId).toBe(runnerId);
    for (let turn = 0; turn < 25; turn++) {
      await move(phone, 3, 2);
      expect(lengths(phone)).toEqual(turn % 2 ? [4, 1, 2, 3] : [4, 2, 1, 3]);
    }
  });

  test('is locked up to the last recorded leg', async () => {
    const phone = await captain([[2, 900]]);
    expect(buildMoveLegPatches(phone.team, phone.team.legs[0], 4)).toEqual([]);
    expect(buildDeleteLegPatches(phone.team, phone.team.legs[1])).toEqual([]);
    await move(phone, 4, 1);
    expect(lengths(phone)).toEqual([1, 2, 4, 3]);
    expect(phone.team.handoffs[2].at).toBe(into(900));
  });

  test('two offline moves to one place give the same order on both phones', async () => {
    const fixture = createTestTeamAfter({ ...plan, people: [{}, { role: 'captain' }] });
    const [one, other] = [await fixture.phone(0), await fixture.phone(1)];
    const moves = [(await move(one, 3, 2)).change, (await move(other, 4, 2)).change];
    for (const changes of [moves, [...moves].reverse()])
      expect(lengths({ team: deriveTeam([...fixture.signer.changes, ...changes]) })).toEqual([1, 3, 4, 2]);
  });

  test('a deleted leg comes back in its place', async () => {
    const phone = await captain();
    const { legs } = phone.team;
    await phone.save(buildDeleteLegPatches(phone.team, legs[1]), 'Deleted');
    expect(lengths(phone)).toEqual([1, 3, 4]);
    await undo(phone);
    expect(phone.team.legs).toEqual(legs);
  });
});

describe('an import', () => {
  test('fills the legs that are there, and leaves alone what it has no value for', async () => {
    const phone = await captain([[1, 300]]);
    const [first] = phone.team.legs;
    const legs = [imported(1, 9, { end: { name: 'Barn' } })];
    await phone.save(buildImportPatches(phone.team, legs));
    expect(phone.team.legs[0]).toEqual({ ...first, distanceKm: 9, endName: 'Barn' });
    expect(phone.team.handoffs[1].at).toBe(into(300));
    expect(places(phone)).toEqual(['Park', 'Barn', 'Ferry', 'Inn', 'Sea']);
    expect(buildImportPatches(phone.team, legs)).toEqual([]);
  });

  test('removes the legs left over when asked to, unless one has been run', async () => {
    const legs = [imported(1, 9), imported(2, 8)];
    const [planning, racing] = [await captain(), await captain([[3, 900]])];
    for (const phone of [planning, racing])
      await phone.save(buildImportPatches(phone.team, legs, { removesLeftOver: true }));
    expect(lengths(planning)).toEqual([9, 8]);
    expect(lengths(racing)).toEqual([9, 8, 3, 4]);
  });

  test('drops the profile of a leg that has become another route', async () => {
    const phone = await captain([], { legs: [{ profile: [1, 2] }, { profile: [3, 4] }] });
    await phone.save(buildImportPatches(phone.team, [imported(1, 8.2), imported(2, 12)]));
    expect(phone.team.legs.map((leg) => leg.profile)).toEqual([[1, 2], null]);
  });

  describe('at an exchange that has values', () => {
    const mill = { name: 'Mill', lat: 45, lon: -121, note: 'Gravel', driveMin: 35, closesAt: into(9000) };
    const blank = { name: '', lat: null, lon: null, note: '', driveMin: 20, closesAt: null };
    const [near, far] = [45.0005, 45.1].map((lat) => ({ lat, lon: -121 }));

    async function importEnds(ends, options) {
      const phone = await captain([], { legs: [toEndFields(mill)] });
      const legs = ends.map((end, index) => imported(index + 1, 8, { end }));
      await phone.save(buildImportPatches(phone.team, legs, options));
      return listExchanges(phone.team).slice(1);
    }

    test.each([
      ['another name', { name: 'Barn' }, { ...blank, name: 'Barn' }],
      ['distant coordinates', { point: far }, { ...blank, ...far }],
    ])('clears them for %s', async (_, end, expected) =>
      expect(await importEnds([end])).toMatchObject([expected]),
    );

    test.each([
      [
        'another name at the same spot',
        { name: 'Old Mill', point: near },
        { ...mill, ...near, name: 'Old Mill' },
      ],
      ['a bare label', { name: 'Exchange 1' }, mill],
    ])('keeps them for %s', async (_, end, expected) =>
      expect(await importEnds([end])).toMatchObject([expected]),
    );

    test('keeps them if the user says that the place is the same', async () =>
      expect(await importEnds([{ name: 'Barn' }], { keepsExchangeValues: true })).toMatchObject([
        { ...mill, name: 'Barn' },
      ]));

    test('moves them with a place that gets another number', async () =>
      expect(await importEnds([{ name: 'Barn' }, { name: 'Mill' }])).toMatchObject([
        { ...blank, name: 'Barn' },
        mill,
      ]));
  });

  test('never gives one place’s name the coordinates of another', () => {
    const legs = [
      imported(1, 8, { end: { name: 'Mill', point: { lat: 45, lon: -121 } } }),
      imported(2, 8, { start: { name: 'Barn' } }),
    ];
    expect(getImportedPlace(legs, 1)).toEqual({ name: 'Barn' });
  });

  test('is undone as a whole', async () => {
    const phone = await captain();
    const { legs, race } = phone.team;
    await phone.save(
      buildImportPatches(phone.team, [imported(4, 9), imported(6, 7, { end: { name: 'Pier' } })]),
      'Imported',
    );
    expect(lengths(phone)).toEqual([1, 2, 3, 9, null, 7]);
    await undo(phone);
    expect(phone.team).toMatchObject({ legs, race });
  });
});

test('the totals leave out drafts and skipped legs', () => {
  const legs = [
    { distanceKm: 5, gainM: 10, lossM: 4 },
    { distanceKm: null },
    { distanceKm: 9, gainM: 70, skipped: true },
  ];
  expect(getCourseTotals(legs)).toEqual({ distanceKm: 5, gainM: 10, lossM: 4 });
});
