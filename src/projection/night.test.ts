import { deriveTeamAfter } from '@dev/testing/teamAfter';
import { createFormat } from '@/i18n/format';
import { isNightLeg, listNightSpans } from '.';

describe('night', () => {
  const { clock } = createFormat('metric', 'America/Los_Angeles');
  const at = (endLat, endLon) =>
    deriveTeamAfter({
      people: 2,
      legs: Array.from({ length: 40 }, (_, index) => (index === 3 ? { endLat, endLon } : {})),
    });

  test('is sunset to sunrise where any leg has coordinates', () => {
    // Portland, Oregon, at the end of August: the 06:00 start is still dark.
    const team = at(45.52, -122.68);
    expect(
      listNightSpans(team)
        .slice(1)
        .map(({ from, to }) => [clock(from), clock(to)]),
    ).toEqual([[expect.stringMatching(/^19:5[3-7]/), expect.stringMatching(/^06:2[4-9]/)]]);
    expect([1, 2, 21, 22, 38, 39].map((number) => isNightLeg(team, number))).toEqual([
      true,
      false,
      false,
      true,
      true,
      false,
    ]);
  });

  test('never falls under the midnight sun', () => {
    expect(listNightSpans(at(89, 0))).toEqual([]);
  });

  test('goes by the race’s clock where there are no coordinates', () => {
    const [{ from, to }, ...others] = listNightSpans(at(null, null));
    expect([clock(from), clock(to), others]).toEqual([expect.stringMatching(/18:59|19:00/), '06:00', []]);
  });
});
