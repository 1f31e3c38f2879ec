import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import fixtures from '@dev/testing/imports/expected.json';
import { createTestTeam } from '@dev/testing/testTeam';
import { effortProblem } from '../effort';
import { readRunnerList } from '.';

const TODAY = '2027-08-01';
const team = createTestTeam({ people: [{ name: 'Jo Lindqvist' }], legs: 0 }).derive();
const read = (text, units, distanceKm) => readRunnerList(text, team, TODAY, { units, distanceKm });
const brief = ({ name, effort, rejection }) =>
  effort ? [name, effort.distanceKm, effort.durationSec] : [name, ...(rejection ? [rejection] : [])];
const runners = (...list) => read(...list).runners.map(brief);

test.each([
  'Ana Silva 10k 48:30',
  'Ana Silva, 10 km, 48:30',
  'Ana Silva,10km,0:48:30',
  'Ana Silva\t10 KM\t48:30',
  'Ana\tSilva\t48:30\t10K\tlikes hills',
  'Ana Silva; 10,0 km; 48:30',
  'Ana Silva 10,0 km 48:30',
  '3. Ana Silva – 10k in 48:30',
  '3) Ana Silva: 48:30 (10k)',
  '3\tAna Silva\t10k\t48:30',
  '• Ana Silva ran a 10k in 48m30s',
  '- Ana  Silva - 10000m - 48\'30"',
  'Runner 3: Ana Silva 10k 48:30',
  'Ana Silva 10k 48:30 4:51/km',
  'Ana Silva 10k @ 4:51/km',
  'Ana Silva, ana@example.com, (503) 555-0142, 10k, 48:30',
  '| Ana Silva | 10 km | 48:30 |',
  '*Ana Silva* / 10k / 48:30',
  '3️⃣ Ana Silva: last 10k was 48:30',
  'Leg 3 - Ana Silva PR 10k 48:30',
  'Ana Silva (legs 3, 15, 27) 10k 48:30',
  'Runner 3\tAna Silva\tcaptain\t10k\t48:30',
  'Ana Silva 10k 48:30, likes hills, no nights',
  'Ana Silva\t10k\t48:30:00',
  'Name 10k time\nAna Silva 48:30',
  'Name:,Time:,Distance:\nAna Silva,48:30,10k',
  'Nom;Distance;Temps\nAna Silva;10 km;48:30',
  'Runner,Name,10k\n3,Ana Silva,48:30\n,Average,48:30',
  'Team member,Distance (m),Time (min)\nAna Silva,10000,48.5',
  'Ana Silva 10k 48 min 30',
  'Ana Silva 10k 48m30',
  'Ana Silva 10 km in 48 Minuten 30 Sekunden',
  'Ana Silva 10 km en 48 minutos y 30 segundos',
  'Ana Silva 10k between 48 and 49 minutes',
  '#\tName\tTime\n1\tAna Silva 10k 48:30',
  '```\nAna Silva, 10k, ４８：３０\n```',
  'Ana Silva 10k in 48 minutes and 30 seconds',
  'Ana Silva, 10k, 48 minutes, 30 seconds',
  'Ana Silva 10k 48-49 min',
  'Ana Silva 10k 48:00 to 49:00',
  'Ana Silva 10k 4.85 min/km',
  'Ana Silva 10k 4\'51"/km',
  'Jméno;Příjmení;Čas na 10 km\nAna;Silva;48:30',
  'Name,Zeit,Distance\nAna Silva,48:30,10k',
  '[03/01/2027, 14:22:10] Ana Silva: 10k 48:30',
  'Timestamp,What is your name?,Your 10K time\n1/3/2027 14:22:10,Ana Silva,48:30',
  'Last name,First name,Nickname,10k\nSilva,Ana,Speedy,48:30',
  'Name,Distance,Unit,Time\nAna Silva,10,km,48:30',
  'Night Owls\n\n10k times\nAna Silva 48:30',
  'Hi all, here is who we have:\nAna Silva 10k 48:30\nThanks!',
])('%j is Ana’s 10 km', (line) => expect(runners(line)).toEqual([['Ana Silva', 10, 2910]]));

test.each([
  ['Chloé half marathon 1:52:10', ['Chloé', 21.098, 6730]],
  ['Chloé half 1:52', ['Chloé', 21.098, 6720]],
  ['Chloé, 21,1 km, 1h52', ['Chloé', 21.1, 6720]],
  ['Miles O’Neil 3.1 miles 25 min', ['Miles O’Neil', 4.989, 1500]],
  ['Runner 1,10 km,50:00', ['Runner 1', 10, 3000]],
  ['Runner 12 10k 50:00', ['Runner 12', 10, 3000]],
  ['Kim van Dijk 5k 24:00', ['Kim van Dijk', 5, 1440]],
  ['<b>Ben</b> 🏃, 5k, 24:00', ['<b>Ben</b> 🏃', 5, 1440]],
  ['=Eve, 5k, 24:00', ['=Eve', 5, 1440]],
  ['李娜 5k 24:00', ['李娜', 5, 1440]],
  ['Dev (team driver)', ['Dev']],
  ['Runner 1 10k pace 5:00/km', ['Runner 1', 10, 3000]],
  ['3 May Chen 10k 50:00', ['May Chen', 10, 3000]],
  ['Fi 2 miles 12 min/mile', ['Fi', 3.219, 1440]],
  ['Fi 10k at 9-minute miles', ['Fi', 10, 3355]],
  ['Fi 10k 5:10 min/km', ['Fi', 10, 3100]],
  ['1: 李娜', ['李娜']],
])('"%s" is read', (line, runner) => expect(runners(line)).toEqual([runner]));

test.each([
  ['Dev 2 km 4:00', 'tooFast'],
  ['Dev 5k 1:30:00', 'tooSlow'],
  ['Dev 100 km 10:00:00', 'distance'],
  ['Dev 48:30', 'distanceKm'],
  ['Dev 8:30/mi', 'distanceKm'],
  ['Dev 10k', 'noTime'],
  ['Dev 10k 48:75', 'noTime'],
  ['Dev 5k 23:00 10k 48:00', 'several'],
  ['Dev 3 1/2 miles 30:00', 'unclear'],
  ['Dev 10k 30-55 min', 'unclear'],
  ['Dev 10k 50:00-52', 'unclear'],
  ['Dev 10k 8:30', 'bareValues'],
  ['Dev half 3:05', 'bareValues'],
  ['Dev 10k 48:00 2027-09-01', 'future'],
  ['Dev 10k 48:00 3/4/2027', 'date'],
  ['Dev 10k 48:00 (2019)', 'date'],
])('the effort in "%s" is rejected as %s, and the runner is kept', (line, rejection) =>
  expect(read(`\n${line}`).runners).toMatchObject([{ row: 2, name: 'Dev', effort: null, rejection }]),
);

test.each(['Ana, 6.2, 50:00', 'Ana 6.2 50:00', 'Ana 6.2m 50:00', 'Name,Distance,Time\nAna,6.2,50:00'])(
  'the unit in "%s" is asked for, not guessed',
  (text) => {
    expect(read(text)).toMatchObject({ questions: ['units'], runners: [{ rejection: 'units' }] });
    expect(runners(text, 'imperial')).toEqual([['Ana', 9.978, 3000]]);
    expect(runners(text, 'metric')).toEqual([['Ana', 6.2, 3000]]);
  },
);

test('one answer gives a distance to every row that has none', () => {
  const text = 'Ana 8:30/mi\nBen 50:00\nCy 5k 24:00';
  expect(read(text).questions).toEqual(['distanceKm']);
  expect(runners(text, undefined, 10)).toEqual([
    ['Ana', 10, 3169],
    ['Ben', 10, 3000],
    ['Cy', 5, 1440],
  ]);
});

describe('with 10 km and metric units as the answers', () => {
  const readWith = (text, answers) =>
    readRunnerList(text, team, TODAY, { units: 'metric', distanceKm: 10, ...answers });

  test.each([
    '5:30',
    '05:30',
    '5:30:00',
    '5:30:00 AM',
    '0:05:30',
    '12:05:30 AM',
    '5.5',
    '5,5 min/km',
    '5-6',
    '5:15 – 5:45',
    '~5:30',
    '5\'30"',
  ])('%j in a column of paces is 5:30', (cell) =>
    expect(readWith(`Name\tPace\nAna\t${cell}`).runners.map(brief)).toEqual([['Ana', 10, 3300]]),
  );

  test.each([
    [undefined, ['Ana', 'bareValues']],
    ['paces', ['Ana', 10, 3900]],
    ['times', ['Ana', 'tooFast']],
    ['neither', ['Ana']],
  ])('bare values answered as %s give %j, and leave a clear time alone', (bareValues, expected) =>
    expect(readWith('Ana 6:30\nBen 50:00', { bareValues }).runners.map(brief)).toEqual([
      expected,
      ['Ben', 10, 3000],
    ]),
  );

  test.each([
    [undefined, ['Ana', 'decimals']],
    ['seconds', ['Ana', 10, 3300]],
    ['fraction', ['Ana', 10, 3180]],
  ])('a pace of 5.30 with decimals answered as %s gives %j', (decimals, expected) =>
    expect(readWith('Name,Pace\nAna,5.30', { decimals }).runners.map(brief)).toEqual([expected]),
  );

  test.each(['Nimi\tVauhti', 'Имя\tТемп', '名前\tペース'])('the headings %j are not a runner', (headings) =>
    expect(readWith(`${headings}\nAna\t6:30`, { bareValues: 'paces' }).runners.map(brief)).toEqual([
      ['Ana', 10, 3900],
    ]),
  );

  test.each(['Name,Leg pace\nAna,6:00', 'Name;Tempo (km/h)\nAna;10', 'Ana\t6\nBen\t5.5'])(
    '%j gives a pace of 6:00',
    (text) => expect(brief(readWith(text, { bareValues: 'paces' }).runners[0])).toEqual(['Ana', 10, 3600]),
  );

  test('a first runner with no time yet is not taken for headings', () =>
    expect(readWith('Ana\tTBD\nBen\t50:00').runners.map(brief)).toEqual([['Ana'], ['Ben', 10, 3000]]));

  test.each(Object.entries(fixtures).filter(([, fixture]) => fixture.runners))(
    '%s gives its runners',
    (name, expected) =>
      expect(readWith(readFileSync(`dev/testing/imports/${name}`, 'utf8')).runners).toMatchObject(
        expected.runners,
      ),
  );
});

test.each([
  'Ana Silva, (503) 555-0142, 10k, 48:30, no nights',
  'Ana Silva 10k in 48:30 (503) 555-0142 - no nights',
  'Name,Emergency phone,Mobile,Address,10k,Notes\nAna Silva,503 555 0199,(503) 555-0142,Mill Lane,48:30,no nights',
  'Nimi;Puhelin;10 km;Muuta\nAna Silva;(503) 555-0142;48:30;no nights',
])('%j keeps its phone number and note', (text) =>
  expect(read(text).runners).toMatchObject([
    { name: 'Ana Silva', phone: '(503) 555-0142', note: 'no nights', effort: { durationSec: 2910 } },
  ]),
);

test.each([
  'Ana Driver\nBen (driver)\nDriver: Cy',
  'Ana Driver\nDrivers:\nBen\nCy',
  'Drivers: Ben and Cy\nAna Driver',
  'Ana Driver,Runner\nBen,Driver\nCy,Van driver',
  'Name,Role\nAna Driver,Runner\nBen,Driver\nCy,Van 2 driver',
  'Name,Driver?\nAna Driver,no\nBen,yes\nCy,x',
])('%j has the drivers Ben and Cy', (text) => {
  const people = read(text).runners.map(({ name, isDriver }) => [name, isDriver]);
  expect(Object.fromEntries(people)).toEqual({ 'Ana Driver': false, Ben: true, Cy: true });
});

test('a correction replaces a row’s values, and outlasts an edit of another row', () => {
  const effort = { distanceKm: 5, durationSec: 1500, runDate: TODAY };
  const corrections = new Map([[read('Dve 5k').runners[0].key, { name: 'Dev', effort }]]);
  const [, corrected] = readRunnerList('Ana\nDve 5k', team, TODAY, {}, corrections).runners;
  expect(corrected).toMatchObject({ name: 'Dev', effort, rejection: null });
});

test('a namesake on the roster is not matched if the user says so', () => {
  const [runner] = readRunnerList('Jo', team, TODAY, {}, new Map([['jo', { isNewPerson: true }]])).runners;
  expect(runner).toMatchObject({ member: null, namesake: { name: 'Jo Lindqvist' } });
});

test('a column of roles makes neither headings nor more people', () => {
  expect(runners('Ana,Silva,Captain\nBen,Okafor,Runner\nCy,Young,Runner')).toEqual([
    ['Ana Silva'],
    ['Ben Okafor'],
    ['Cy Young'],
  ]);
});

test('a spreadsheet is read by its headings, whatever else it holds', () => {
  const list = read(
    [
      'Night Owls 2027',
      '',
      '#\tFirst name\tLast name\tVan\tPhone\tTime\tDistance (mi)\tDate run',
      '1\tAna\tSilva\t1\t555 0142\t25:00\t3.1\t6/13/2027',
      '2\tBen\tOkafor\tVan 2\t\t48:00\t10k\t3/4/2027',
      '3\tCy\t\t2\t\t\t\t',
    ].join('\n'),
  );
  expect(list).toMatchObject({
    questions: [],
    leftOut: [{ row: 1, cause: 'title' }],
    runners: [
      { row: 4, name: 'Ana Silva', van: 1, effort: { distanceKm: 4.989, runDate: '2027-06-13' } },
      { row: 5, name: 'Ben Okafor', van: 2, effort: { distanceKm: 10, runDate: '2027-03-04' } },
      { row: 6, name: 'Cy', effort: null, rejection: null },
    ],
  });
});

test('a heading may give the distance, and a pace its own unit', () => {
  expect(runners('Runner,10K time\nAna,50:00\nBen,')).toEqual([['Ana', 10, 3000], ['Ben']]);
  expect(runners('Name,10K pace (min/mi)\nAna,8:00')).toEqual([['Ana', 10, 2983]]);
  expect(runners('Name,10K pace\nAna,8:00')).toEqual([['Ana', 'units']]);
});

test.each([
  '2027-06-05',
  '5 June 2027',
  'Jun 5, 2027',
  '05.06.2027',
  '5-Jun-27',
  '5th of June 2027',
  'June 5',
  '05.06.27',
  '2027-06-05T00:00:00',
])('%s is a date', (date) =>
  expect(read(`Ana, 10k, 50:00, ${date}`).runners[0].effort.runDate).toBe('2027-06-05'),
);

test.each([
  ["Oct '25", '2025-10-01'],
  ['2026-Oct-03', '2026-10-03'],
  ['Mar-24', 'date'],
  ['2-3 weeks ago', 'date'],
])('%j in a column of dates gives %s', (cell, outcome) => {
  const [{ effort, rejection }] = read(`Name,10k,Date\nAna,50:00,${cell}\nBen,50:00,13/6/2027`).runners;
  expect(rejection ?? effort.runDate).toBe(outcome);
});

test('vans come from headings, and names may share a line', () => {
  const vans = (text) => read(text).runners.map(({ name, van }) => `${name} ${van}`);
  expect(vans('Our team:\nVan 1:\nAna\nBen\n\nVAN 2\nCy')).toEqual(['Ana 1', 'Ben 1', 'Cy 2']);
  expect(vans('Van 2: Ana, Ben and Cy')).toEqual(['Ana 2', 'Ben 2', 'Cy 2']);
  for (const text of [
    'Van 1: Ana, Ben\nVan 2: Cy, Dee',
    'Van 1\tVan 2\nAna\tCy\nBen\tDee',
    'Van one (Sam driving)\nAna\nBen\nVan B - early shift\nCy\nDee',
    'Van1\nName,10k\nAna,50:00\nBen,\nVan2\nName,10k\nCy,\nDee,50:00',
    'Ana\t1\nBen\t1\nCy\t2\nDee\t2',
  ])
    expect(vans(text)).toEqual(['Ana 1', 'Ben 1', 'Cy 2', 'Dee 2']);
});

test('a name on the roster is matched, unless it could be someone else’s', () => {
  const matches = (text) => read(text).runners.map(({ member }) => member !== null);
  expect(matches('JO LINDQVÍST\nJo')).toEqual([true, false]);
  expect(matches('Jo\nAna')).toEqual([true, false]);
  expect(matches('Jo Park')).toEqual([false]);
});

test('rows that name nobody new are left out, with the cause', () => {
  expect(read(`Ana\nana\n10k 50:00\n${'x'.repeat(81)}`).leftOut).toEqual([
    { row: 2, cause: 'repeated' },
    { row: 3, cause: 'noName' },
    { row: 4, cause: 'longName' },
  ]);
});

test('a list past a limit is rejected whole', () => {
  const names = (count) => Array.from({ length: count }, (_, index) => `Person ${index}`).join('\n');
  expect([59, 60, 2000, 20_000].map((count) => read(names(count)).errorCode)).toEqual([
    null,
    'tooMany',
    'tooMany',
    'tooLong',
  ]);
});

test('no text gives an effort that the form would reject', () => {
  const pieces = 'Ana|Name|Time|Pace|van 2|10k|5|3,1|mi|half|50:00|1:45|2027-02-30|@|"|,|;|\t| |\n'.split(
    '|',
  );
  const text = fc.array(fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: 'binary' })), {
    size: 'medium',
  });
  fc.assert(
    fc.property(text, (parts) => {
      for (const { name, effort } of read(parts.join(' '), 'metric').runners) {
        expect(name.trim()).not.toBe('');
        expect(effort && effortProblem(effort, TODAY)).toBeNull();
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['Halve marathon', 'Halbmarathon', 'Media maratón', 'Półmaraton', 'Mezza maratona'])(
  'a column headed %s holds half marathons',
  (heading) => expect(runners(`Name;${heading}\nIda;2:12:10`)).toEqual([['Ida', 21.098, 7930]]),
);

test.each([
  ['its unit in words', 'Name,Minutes per mile\nIda,9', 3355],
  ['its unit after a slash', 'Name,Time / mile\nIda,9:00', 3355],
  ['a spreadsheet’s afternoon time', 'Name,Pace (min/mi)\nIda,1:00:00 PM', 4847],
])('reads a pace with %s', (_, text, durationSec) =>
  expect(runners(text, 'metric', 10)).toEqual([['Ida', 10, durationSec]]),
);

test.each(['Distance / km', 'Distance (mi/km)', 'Miles/km'])('reads distances under "%s"', (heading) =>
  expect(runners(`Name,${heading},Time\nIda,8 km,44:10`, 'metric', 10)).toEqual([['Ida', 8, 2650]]),
);

test('an age beside a bare pace is not its distance', () => {
  const answers = { bareValues: 'paces', units: 'metric', distanceKm: 10 };
  const list = readRunnerList('Nimi,Ikä,Vauhti\nAino,34,5:30\nEero,41,6:05', team, TODAY, answers);
  expect(list.runners.map(({ effort }) => effort.distanceKm)).toEqual([10, 10]);
});
