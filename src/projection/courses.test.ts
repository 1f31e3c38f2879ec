import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { getDataPath } from '@dev/testing/referenceData';
import { deriveTeamAfter } from '@dev/testing/teamAfter';
import { testWithData } from '@dev/testing/testWithData';
import { projectTeam } from '.';

testWithData.each(['hood-to-coast-2023', 'hood-to-coast-2026', 'ragnar-reachthebeach', 'vltava-run-2019'])(
  'every leg of %s matches the formula worked separately',
  (course) => {
    const text = readFileSync(getDataPath('courses', course, 'legs.csv'), 'utf8');
    const rows = Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
    const legs = rows.map(({ km, gainM, lossM }, index) => ({
      distanceKm: km,
      gainM: gainM ?? 0,
      lossM: lossM ?? 0,
      typedTempC: index,
    }));
    const expected = legs.map(
      ({ distanceKm, gainM, lossM, typedTempC }) =>
        (3000 * (distanceKm / 10) ** 1.06 + (6 * gainM) / 10 - (2 * lossM) / 10) *
        (1 + 0.004 * Math.max(0, typedTempC - 15)),
    );

    const projection = projectTeam(deriveTeamAfter({ legs }));
    expect(projection.legs).toHaveLength(36);
    expect(projection.legs.map(({ bestSec }) => bestSec)).toEqual(
      expected.map((sec) => expect.closeTo(sec, 6)),
    );
    expect((projection.finish.bestArrivalAt - projection.startAt) / 1000).toBeCloseTo(
      expected.reduce((sum, sec) => sum + sec),
    );
  },
);
