import { deriveTeamAfter } from '@dev/testing/teamAfter';
import { buildOutline, buildProfile } from './courseShape';

const createTeam = (legs, race) => deriveTeamAfter({ people: 1, legs, race });
const toClosePoints = (points) => points.map((point) => point.map((value) => expect.closeTo(value)));

describe('the outline', () => {
  test('has north up, and narrows longitude by the latitude', () => {
    const team = createTeam([{ endLat: 61, endLon: 12 }], { startLat: 60, startLon: 10 });
    expect(buildOutline(team)).toEqual(
      toClosePoints([
        [0, 0],
        [1, -1],
      ]),
    );
  });

  test('interpolates an exchange with no coordinates by distance', () => {
    const team = createTeam([{ distanceKm: 5 }, { distanceKm: 15, endLat: 0, endLon: 14 }], {
      startLat: 0,
      startLon: 10,
    });
    expect(buildOutline(team)).toEqual(
      toClosePoints([
        [0, 0],
        [1, 0],
        [4, 0],
      ]),
    );
  });

  test('is null where every exchange is at one place', () => {
    expect(
      buildOutline(createTeam([{ endLat: 45.001, endLon: 7 }], { startLat: 45, startLon: 7 })),
    ).toBeNull();
  });

  test('is null with no coordinates', () => {
    expect(buildOutline(createTeam(3))).toBeNull();
  });
});

describe('the profile', () => {
  test('sketches a leg with no heights as its gain and then its loss', () => {
    expect(buildProfile(createTeam([{ gainM: 30, lossM: 90 }]).legs)).toEqual([
      [
        [0, 0],
        [2, 30],
        [8, -60],
      ],
    ]);
  });

  test('joins sketched legs to a measured one on both sides', () => {
    const [before, measured, after] = buildProfile(
      createTeam([{ gainM: 100 }, { profile: [500, 540] }, {}]).legs,
    );
    expect([before.at(-1), after[0]]).toEqual(measured);
  });
});
