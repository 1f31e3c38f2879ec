import { getRaceStatus } from '@/domain/race';
import { projectTeam } from '@/projection';
import { checkRecordTime } from '@/raceDay/recordChecks';
import { getRecorderTarget } from '@/raceDay/recorderTarget';
import { readSplits } from '@dev/backtest/splits';
import { getDataPath } from '@dev/testing/referenceData';
import { bootPhone, createTestTeam } from '@dev/testing/testTeam';
import { testWithData } from '@dev/testing/testWithData';

testWithData("a real team's race, tapped leg by leg with restarts on the way, loses nothing", async () => {
  const [{ runners, legs }] = readSplits(getDataPath('splits/overnight-road.jsonl'));
  const {
    clock,
    record,
    phone: issuePhone,
  } = createTestTeam({
    people: runners.map(({ effortKm, effortSec }) => ({
      van: 1,
      effort: { distanceKm: effortKm, durationSec: effortSec },
    })),
    legs: legs.map(({ km, gainM, lossM, runner }) => ({
      distanceKm: km,
      gainM,
      lossM,
      runner: runners.findIndex(({ id }) => id === runner),
    })),
  });
  let phone = await issuePhone(1);
  const openedOn = [];
  for (const { number, actualSec } of legs) {
    await clock.advance(actualSec * 1000);
    openedOn.push(getRecorderTarget(phone.team, 1, clock.now()));
    expect(checkRecordTime(phone.team, number, clock.now())).toBeNull();
    await phone.save([record(number, clock.now())]);
    if (number % 5 !== 3) continue;
    const before = projectTeam(phone.team);
    phone = await bootPhone(phone.host);
    expect(projectTeam(phone.team)).toEqual(before);
  }
  expect(openedOn).toEqual(legs.map(({ number }) => number));
  expect(projectTeam(phone.team).legs.map(({ actualSec }) => actualSec)).toEqual(
    legs.map(({ actualSec }) => actualSec),
  );
  expect(getRaceStatus(phone.team, clock.now())).toBe('finished');
});
