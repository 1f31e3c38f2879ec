import { rowId } from '@shared/ids';
import { logEntries } from '@/domain/raceLog';
import { buildUndoPatches, isRevertible } from '@/sync/revert';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { describeAuthor, describeChange } from './describeChange';
import { createFormat } from './format';

const format = createFormat('metric', 'America/Los_Angeles');

function setUp() {
  const fixture = createTestTeam({
    people: [{ name: 'Ana' }, { name: 'Ben', platform: 'android' }],
    legs: 6,
  });
  const leg = (number, set) => ({ table: 'legs', id: fixture.legId(number), set });
  const write = (...patches) => fixture.signer.sign(patches, fixture.credentials[0]);
  const words = (...patches) => describeChange(write(...patches), fixture.derive(), format);
  return { ...fixture, leg, write, words, ben: fixture.credentials[1].memberId };
}

test('edits read as sentences', () => {
  const { leg, words, ben, record, write } = setUp();
  expect(words(leg(3, { distanceKm: 9, gainM: 10, lossM: 5 }))).toBe(
    'Changed the distance and hills of leg 3',
  );
  expect(words(leg(3, { runnerId: ben }), leg(4, { runnerId: null }))).toBe(
    'Gave leg 3 to Ben. Left leg 4 with no runner',
  );
  expect(words(...[1, 2, 3, 4].map((number) => leg(number, { typedTempC: 20 })))).toBe(
    'Changed the temperature of 4 legs',
  );
  expect(words(leg(2, { leftAt: RACE_START }))).toBe('Set leg 2 off at Fri 06:00');
  expect(words(leg(2, { leftAt: null, holdEndsAt: RACE_START }))).toBe('Held leg 2 until Fri 06:00');
  expect(words({ table: 'members', id: ben, set: { role: 'captain', van: 1 } })).toBe(
    'Made Ben a captain. Put Ben in van 1',
  );
  const tap = rowId(write(record(2, RACE_START)));
  expect(words({ table: 'handoffs', id: tap, set: { deleted: true } })).toBe('Deleted a time at exchange 2');
});

describe('a stated fact is described with its value', () => {
  const { leg, words: describePatches, ben, credentials } = setUp();
  const ana = credentials[0].memberId;
  const race = (set) => ({ table: 'race', id: '', set });

  test.each([
    ['Put the start back to Fri 08:00', race({ delayedStartAt: RACE_START + 7_200_000 })],
    ['Went back to the planned start time', race({ delayedStartAt: null })],
    ['Changed the race’s start', race({ startAt: RACE_START, delayedStartAt: null })],
    [
      'Set the running order to Ben and Ana. Planned for no vans and 2 legs a turn',
      race({ runningOrder: [ben, ana], legsPerTurn: 2, vanCount: 0 }),
    ],
    ['Set van 2’s drive to exchange 3 at 75 min', leg(3, { van2DriveMin: 75 })],
    ['Noted that van 1 is already at the start', race({ van1DriveMin: 0 })],
    ['Set exchange 4 to close at Fri 06:00', leg(4, { closesAt: RACE_START })],
    ['Removed the hold or restart from leg 2', leg(2, { holdEndsAt: null })],
    ['Skipped leg 5. Set the next runner off at Fri 06:00', leg(5, { skipped: true, resumesAt: RACE_START })],
    [
      'Gave leg 1 to Ben. Credited Ana with the first 3.0 km of leg 1',
      leg(1, { runnerId: ben, firstRunnerId: ana, firstRunnerKm: 3 }),
    ],
    ['Made Ben a driver', { table: 'members', id: ben, set: { isDriver: true } }],
    ['Pinned Ana in the running order', { table: 'members', id: ana, set: { isPinned: true } }],
  ])('%s', (expected, patch) => expect(describePatches(patch)).toBe(expected));
});

test('every entry has words, and someone who has left is a former member', () => {
  const { derive, write, ben } = setUp();
  expect(describeAuthor(2, derive(), format)).toBe('Ben · Android, device 2');
  write({ table: 'members', id: ben, set: { deleted: true } });
  expect(describeAuthor(2, derive(), format)).toBe('former member · Android, device 2');
  for (const { change } of logEntries(derive()))
    expect(describeChange(change, derive(), format)).toMatch(/^[^{}]+$/);
});

test('reverting an old edit leaves alone what was changed since', () => {
  const { leg, write, derive } = setUp();
  const edit = write(leg(1, { distanceKm: 9, gainM: 50 }));
  write(leg(1, { gainM: 70 }));
  expect([isRevertible(edit), isRevertible(write(leg(6, { deleted: true })))]).toEqual([true, false]);
  write(...buildUndoPatches(derive(), [edit]));
  expect(derive().legs[0]).toMatchObject({ distanceKm: 8, gainM: 70 });
});

test('a deletion whose precondition fails is not described as a deletion', () => {
  const { record, write, words } = setUp();
  const recordId = rowId(write(record(2, RACE_START)));
  const deletion = { table: 'handoffs', id: recordId, set: { at: RACE_START + 1, deleted: true } };
  expect(words(deletion)).toBe('Made an edit that had no effect');
});
