import { rowId } from '@shared/ids';
import { logEntries } from '@/domain/raceLog';
import { buildUndoPatches, isRevertible } from '@/sync/revert';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { describeAuthor, describeChange } from './describeChange';
import { createFormat } from './format';

const format = createFormat('metric', 'America/Los_Angeles');

function setUp() {
  const world = createTestTeam({ people: [{ name: 'Ana' }, { name: 'Ben', platform: 'android' }], legs: 6 });
  const leg = (number, set) => ({ table: 'legs', id: world.legId(number), set });
  const write = (...patches) => world.signer.sign(patches, world.credentials[0]);
  const words = (...patches) => describeChange(write(...patches), world.derive(), format);
  return { ...world, leg, write, words, ben: world.credentials[1].memberId };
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
