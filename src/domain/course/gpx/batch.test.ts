import { readdirSync, readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { gpxOf, legTrack, pickedFile } from '@dev/testing/gpxFiles';
import { dataPath } from '@dev/testing/referenceData';
import { createTestTeam } from '@dev/testing/testTeam';
import { testWithData } from '@dev/testing/testWithData';
import { importPatches } from '../importLegs';
import { gapBeforeKm, matchedLegs, readBatch, rematch } from './batch';

const file = (name, km = 1, fromKm = 0) => pickedFile(gpxOf(legTrack(km, fromKm)), name);
const lengths = (matches) => matchedLegs(matches).map(({ number, distanceKm }) => `${number}: ${distanceKm}`);

test.each([
  [{ 'leg 2.gpx': 2, 'Leg-10.gpx': 10 }],
  [{ 'htc2027_07.gpx': 7 }],
  [{ 'van1-leg13.gpx': 13, 'van2-leg19.gpx': 19 }],
  [{ 'route99.gpx': 1, 'route100.gpx': 2, 'Route101.gpx': 3 }],
  [{ 'Leg 3.gpx': 3, 'Leg 3 (1).gpx': null, 'Leg 4.gpx': 4 }],
  [{ 'route.gpx': 1, 'route (1).gpx': 2 }],
  [{ 'a.gpx': 1, 'B.gpx': 2, 'c.gpx': 3 }],
])('matches files to legs as %j', async (expected) => {
  const matches = await readBatch(
    Object.keys(expected)
      .reverse()
      .map((name) => file(name)),
    36,
  );
  expect(matches.map(({ name, legNumber }) => [name, legNumber])).toEqual(Object.entries(expected));
});

test('a missing file leaves its leg empty, even in a course that has no legs yet', async () => {
  const matches = await readBatch([file('leg 1.gpx', 3), file('leg 3.gpx', 5)], 0);
  expect(lengths(matches)).toEqual(['1: 3', '3: 5']);
});

test('a refused file keeps its leg, so that the others do not slip', async () => {
  const files = [
    file('a.gpx', 3),
    pickedFile('Not found', 'b.gpx'),
    file('c.gpx', 31),
    file('d.gpx', 0),
    file('e.gpx', 5),
  ];
  const matches = await readBatch(files, 5);
  expect(lengths(matches)).toEqual(['1: 3', '5: 5']);
  expect(matches.flatMap(({ outcome }) => outcome.cause ?? [])).toEqual([
    'notGpx',
    'routeTooLong',
    'noLength',
  ]);
});

test('a whole course in one file gives a leg for each track', async () => {
  const course = pickedFile(gpxOf(legTrack(12) + legTrack(9, 12) + legTrack(14, 25)));
  const matches = await readBatch([course], 0);
  expect(lengths(matches)).toEqual(['1: 12', '2: 9', '3: 14']);
  expect([1, 2, 3].map((number) => gapBeforeKm(matchedLegs(matches), number))).toEqual([
    null,
    null,
    expect.closeTo(4),
  ]);
});

test('a file can trade legs with another, or be left out', async () => {
  const matches = await readBatch([file('a.gpx', 3), file('b.gpx', 4)], 2);
  expect(lengths(rematch(matches, matches[0], 2))).toEqual(['2: 3', '1: 4']);
  expect(lengths(rematch(matches, matches[0], null))).toEqual(['2: 4']);
});

test('too many files are refused unread, and cancelling leaves the rest unread', async () => {
  const unread = { name: 'z.gpx', sizeBytes: 1, read: jest.fn() };
  expect(await readBatch(Array(401).fill(unread), 36)).toEqual({ cause: 'tooManyLegs' });
  const signal = { aborted: false };
  const pause = async () => void (signal.aborted = true);
  expect(await readBatch([file('a.gpx'), unread], 36, { pause, signal })).toEqual({ cause: 'cancelled' });
  expect(unread.read).not.toHaveBeenCalled();
});

testWithData('Reach the Beach’s 36 files go in as one change, close to the published figures', async () => {
  const path = (...parts) => dataPath('courses/ragnar-reachthebeach', ...parts);
  const files = readdirSync(path('gpx')).map((name) => pickedFile(readFileSync(path('gpx', name)), name));
  const phone = await createTestTeam().phone(0);
  await phone.save(importPatches(phone.team, matchedLegs(await readBatch(files.reverse(), 36))));

  const published = Papa.parse(readFileSync(path('legs.csv'), 'utf8'), {
    header: true,
    dynamicTyping: true,
  }).data;
  const close = phone.team.legs.filter(({ distanceKm, gainM }, index) => {
    const leg = published[index];
    return (
      Math.abs(distanceKm - leg.km) <= Math.max(0.15, leg.km * 0.02) &&
      Math.abs(gainM - leg.gainM) <= Math.max(25, leg.gainM * 0.3)
    );
  });
  expect(close.length).toBeGreaterThanOrEqual(34);
  expect(phone.team.legs.filter((leg) => leg.profile && leg.endLat && leg.runnerId)).toHaveLength(36);
});
