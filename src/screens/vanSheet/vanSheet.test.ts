import { atMinute, createEvenRace, deriveEvenRace } from '@dev/testing/evenRace';
import { deriveTeamAfter } from '@dev/testing/teamAfter';
import { createFormat } from '@/i18n/format';
import { buildVanSheet } from './vanSheet';
import { renderVanSheetHtml } from './vanSheetHtml';

const format = createFormat('metric', 'America/Los_Angeles');
const buildSheet = (team, scope) => buildVanSheet(team, scope, format, atMinute(-60));
const findRow = (team, scope, number) => buildSheet(team, scope).rows.find((row) => row.number === number);

test('a van’s sheet begins at the first exchange where it drops a runner', () => {
  const [row] = buildSheet(deriveEvenRace({ legs: { 6: { endName: 'Quarry' } } }), 2).rows;
  expect(row).toMatchObject({ exchange: { place: 'Quarry' }, leaveBy: 'Fri 09:20', expected: 'Fri 10:00' });
});

test('a restart is stated, and moves Leave by as it does on Race home', () => {
  const row = findRow(deriveEvenRace({ legs: { 7: { leftAt: atMinute(210) } } }), 2, 6);
  expect(row).toMatchObject({ leaveBy: 'Fri 09:10', alerts: ['Leg 7 restarts at 09:30.'] });
});

test('a hold is stated at the exchange where its runner waits', () => {
  const row = findRow(deriveEvenRace({ legs: { 3: { holdEndsAt: atMinute(120) } } }), 1, 2);
  expect(row.alerts).toEqual(['Leg 3 is held until 08:00.']);
});

test('a Leave by that precedes the previous arrival gives way to minutes from the handoff', () => {
  const team = deriveEvenRace();
  expect([2, 14].map((number) => findRow(team, 1, number))).toMatchObject([
    { leadsWithRelative: false },
    { leadsWithRelative: true, leaveWithin: 'within 16 min of the handoff' },
  ]);
});

test('a drive longer than the leg means leaving straight after the handoff', () => {
  expect(findRow(deriveEvenRace({ legs: { 2: { driveMin: 45 } } }), 1, 2).leaveWithin).toBe(
    'straight after the handoff',
  );
});

test('the drive round a skipped leg has its own row, and begins straight after the handoff', () => {
  expect(findRow(deriveEvenRace({ legs: { 3: { skipped: true, driveMin: 15 } } }), 1, 3)).toMatchObject({
    exchange: { runners: 'Leg 3 is skipped, so Runner 4 starts here' },
    drive: '15 min drive',
    leaveWithin: 'straight after the handoff',
    leadsWithRelative: true,
  });
});

test('a record in the future is not printed as an actual time', () => {
  expect(findRow(deriveEvenRace({ taps: { 1: 760 } }), 1, 1).actual).toBe('');
});

test('a rest is shown with its length and its estimated drive', () => {
  expect(findRow(deriveEvenRace(), 1, 12)).toMatchObject({
    breakBefore: 'No runner of this van is out until exchange 12: about 4 h',
    drive: '68 min drive (estimate)',
  });
});

test('the team’s sheet gives both vans’ Leave by where they meet', () => {
  expect(findRow(deriveEvenRace(), 'team', 12)).toMatchObject({
    leaveBy: 'Fri 13:01',
    alerts: ['Van 1: Leave by Fri 12:13 · 68 min drive (estimate)'],
  });
});

test('the page lists the phone numbers of both vans', () => {
  const { signer, credentials, derive } = createEvenRace();
  signer.sign([{ table: 'contacts', id: credentials[6].memberId, set: { phone: '555 0107', note: '' } }]);
  expect(renderVanSheetHtml(buildSheet(derive(), 1), '0')).toMatch(/Runner 7.*555 0107.*Van 2 · Van lead/);
});

test('no text that a user typed reaches the page as markup', () => {
  const text = '"></title><script>';
  const plan = {
    people: [{ name: text }],
    legs: [{ endName: text, note: text }],
    race: { name: text, startName: text },
  };
  const html = renderVanSheetHtml(buildSheet({ ...deriveTeamAfter(plan), name: text }, 'team'), '0');
  expect(html).not.toContain('<script>');
  expect(html).toContain('<h1>&quot;&gt;&lt;/title&gt;&lt;script&gt;</h1>');
});

test.each([
  [0, 0, '8.0 km'],
  [100, 0, '8.0 km · +100 m'],
  [0, 40, '8.0 km · −40 m'],
  [100, 40, '8.0 km · +100 −40 m'],
])('a leg with gainM %i and lossM %i reads "%s"', (gainM, lossM, expected) => {
  const { terrain } = findRow(deriveEvenRace({ legs: { 1: { gainM, lossM } } }), 1, 1);
  expect(terrain.replaceAll('\u00a0', ' ')).toBe(expected);
});
