import { readTableText } from '@dev/testing/readTableText';
import { createTestTeam } from '@dev/testing/testTeam';
import { buildImportPatches } from '../importLegs';

const legs = ['Mill', 'Ferry', 'Sea'].map((endName) => ({ endName, distanceKm: 8, driveMin: 20, note: '' }));
const fixture = createTestTeam({ people: 1, legs });

test.each([
  ['drives by leg', 'Leg,Drive\n1,35\n3,0:25', [{ driveMin: 35 }, {}, { driveMin: 25 }]],
  [
    'a drive for every leg',
    'Drive (min)\n35\n15\n25',
    [{ driveMin: 35 }, { driveMin: 15 }, { driveMin: 25 }],
  ],
  [
    'drives with their own distances',
    'Wechsel;Fahrstrecke km;Fahrzeit\n1;12;35\n3;14;25',
    [{ driveMin: 35 }, {}, { driveMin: 25 }],
  ],
  ['notes by exchange number', 'Exchange,Notes\n0,Be early\n2,Gravel', [{}, { note: 'Gravel' }, {}]],
  [
    'notes by exchange label',
    'Exchange,Notes\nEx 2,Gravel\nFinish,Sand',
    [{}, { note: 'Gravel' }, { note: 'Sand' }],
  ],
  ['notes by place', 'Location,Parking\nFERRY,Gravel\nMill,Left', [{ note: 'Left' }, { note: 'Gravel' }, {}]],
  ['leg names', 'Leg,Leg name\n1,Green loop\n2,Red loop', [{ name: 'Green loop' }, { name: 'Red loop' }, {}]],
])('a table of %s updates the course and removes no leg', async (_, text, changes) => {
  const phone = await createTestTeam({ people: 1, legs }).phone(0);
  await phone.save(
    buildImportPatches(phone.team, readTableText(text, {}, phone.team).legs, { removesLeftOver: true }),
  );
  expect(phone.team.legs).toMatchObject(legs.map((leg, index) => ({ ...leg, ...changes[index] })));
});

test.each([
  ['unknownExchange', 'Leg,Drive\n1,35\n4,25'],
  ['unknownExchange', 'Exchange,Note\nMill,Left\nBarn,Gravel'],
  ['repeatedNumber', 'Leg,Drive\n1,35\n1,25'],
  ['noLegNumbers', 'Drive,Note\n35,Left\n25,Gravel'],
])('an update is rejected as %s for %j', (cause, text) =>
  expect(readTableText(text, {}, fixture.derive()).rejection).toMatchObject({ cause }),
);

test('takes a lone column of minutes for drives once the user confirms', () => {
  const read = (answers) => readTableText('Leg,Minutes\n1,15\n2,25', answers, fixture.derive()).legs;
  expect(read({})).toEqual([]);
  expect(read({ columns: 'confirmed' })).toMatchObject([{ driveMin: 15 }, { driveMin: 25 }]);
});

test('never takes typed minutes for distances', () =>
  expect(readTableText('Leg 1: 15 min\nLeg 2: 25 min', { distanceUnit: 'km' }).legs).toEqual([]));

test('an update needs a course', () =>
  expect(readTableText('Leg,Drive\n1,35').rejection).toEqual({ cause: 'noCourse' }));
