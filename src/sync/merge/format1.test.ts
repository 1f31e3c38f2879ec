import { atMinute, createEvenRace } from '@dev/testing/evenRace';
import { buildClearPatches, listAdjustments } from '@/domain/incidents/adjustments';
import { projectTeam } from '@/projection';
import { previewTeam } from '../preview';
import { deriveTeam } from '.';

/** An even race whose changes are all format 1. Each of `legEdits` is a leg number and the fields of one change. */
function deriveFormat1Race(race, legEdits = []) {
  const { signer, credentials, legId } = createEvenRace(race);
  for (const [number, set] of legEdits)
    signer.sign([{ table: 'legs', id: legId(number), set }], credentials[0]);
  return deriveTeam(signer.changes.map((change) => ({ ...change, format: 1 })));
}

const removeSkip = (team, number) =>
  previewTeam(team, buildClearPatches(team.legs[number - 1], 'skipped'), atMinute(0));

describe.each(['holdEndsAt', 'leftAt'])('%s on the first leg that is run', (field) => {
  test('becomes a delayed start', () => {
    const team = deriveFormat1Race({ legs: { 1: { [field]: atMinute(60) } } });
    expect([team.race.delayedStartAt, listAdjustments(team)]).toEqual([atMinute(60), []]);
  });

  test('still delays the leg after a recorded start', () => {
    const team = deriveFormat1Race({ legs: { 1: { [field]: atMinute(60) } }, taps: { 0: 1 } });
    const { startAt, legs } = projectTeam(team);
    expect([startAt, legs[0].bestArrivalAt]).toEqual([atMinute(1), atMinute(100)]);
  });

  test('still delays the leg after a skip with a start time', () => {
    const legs = { 1: { skipped: true, leftAt: atMinute(10) }, 2: { [field]: atMinute(60) } };
    expect(projectTeam(deriveFormat1Race({ legs })).legs[1].bestArrivalAt).toBe(atMinute(100));
  });
});

describe('a skip with a start time', () => {
  const team = deriveFormat1Race({}, [[3, { skipped: true, leftAt: atMinute(95), holdEndsAt: null }]]);

  test('starts the next leg at that time', () => {
    expect(projectTeam(team).legs[3].startAt).toBe(atMinute(95));
  });

  test('leaves no restart when it is removed', () => {
    expect(listAdjustments(removeSkip(team, 3))).toEqual([]);
  });
});

test('a restart that preceded a skip remains when the skip is removed', () => {
  const team = deriveFormat1Race({ legs: { 3: { leftAt: atMinute(70) } } }, [[3, { skipped: true }]]);
  expect(removeSkip(team, 3).legs[2].leftAt).toBe(atMinute(70));
});
