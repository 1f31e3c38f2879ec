import { into, deriveTeamAfter } from '@dev/testing/teamAfter';
import { createFormat } from '@/i18n/format';
import { getRacePosition } from '@/raceDay';
import { buildEffortRequestText, buildPlanText, buildPositionText, buildRunnerText } from './shareTexts';

const format = createFormat('metric', 'America/Los_Angeles', '12h');
const people = ['Ana', 'Ben', 'Cy', 'Di'].map((name) => ({ name }));
/** Each leg takes 50 minutes. */
const legs = ['Mill', 'Quarry', 'Pier', 'Beach'].map((endName) => ({ endName, distanceKm: 10 }));

function createContext(atSec, records = [], plan = {}) {
  const team = deriveTeamAfter({ people, legs, race: { startName: 'Lodge' }, ...plan }, records);
  return { team, now: into(atSec), format };
}

const describePosition = (context, van = 1) =>
  buildPositionText(context, getRacePosition(context.team, van, context.now));

test('the plan lists each van’s runners, and its departure after each rest', () => {
  expect(buildPlanText(createContext(-86_400)).split('\n')).toEqual([
    'Night Owls · Test Relay',
    '',
    'Start: 6:00am on Fri 27 Aug 2027 · Lodge',
    'Finish: about Fri 9:20am, after 40.0 km · Beach',
    '',
    'Van 1',
    'Ana: leg 1 (10.0 km) · off about Fri 6:00am',
    'Ben: leg 2 (10.0 km) · off about Fri 6:50am',
    'Leave by Fri 8:30am for Finish (Beach) · 34 min drive (estimate)',
    '',
    'Van 2',
    'Cy: leg 3 (10.0 km) · off about Fri 7:40am',
    'Di: leg 4 (10.0 km) · off about Fri 8:30am',
    expect.stringMatching(/^Leave by Fri 7:12am for Exchange 2 \(Quarry\) · 20 min drive/),
    '',
    'Times are Los Angeles time.',
  ]);
});

test('a runner’s text says where and when the leg starts, and from whom', () => {
  const context = createContext(-86_400);
  expect(buildRunnerText(context, context.team.members[1])).toContain(
    [
      'From Exchange 1 (Mill) to Exchange 2 (Quarry).',
      'Starts about Fri 6:50am. Be ready by Fri 6:46am.',
      'You take over from Ana',
    ].join('\n'),
  );
});

test('the position names the runner who is out', () => {
  expect(describePosition(createContext(3600, [[1, 3000]]))).toContain(
    'As of Fri 7:00am, Ben is running leg 2 of 4.',
  );
});

test('a position from old records says that it is an estimate', () => {
  expect(describePosition(createContext(5400), 2)).toContain(
    'Ben is probably running leg 2 of 4.\nOur last news is from Fri 6:00am.',
  );
});

test('a held runner is not described as running', () => {
  const heldLegs = legs.with(1, { ...legs[1], holdEndsAt: into(7200) });
  expect(describePosition(createContext(3600, [[1, 3000]], { legs: heldLegs }))).toContain(
    'Ben is waiting to start leg 2 of 4 at 8:00am.',
  );
});

test.each([
  ['assigned', legs],
  ['unassigned', [{ runner: null }]],
])('with %s legs, the request for efforts names those who have none', (_, planLegs) => {
  const plan = {
    people: [people[0], { name: 'Ben', effort: null }, { name: 'Cy', effort: null }],
    legs: planLegs,
  };
  expect(buildEffortRequestText(createContext(-86_400, [], plan))).toContain('\nBen and Cy: we need');
});
