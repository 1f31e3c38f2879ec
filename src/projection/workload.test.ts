import { createTestTeam } from '@dev/testing/testTeam';
import { getWorkload } from './workload';

test('a teammate’s missing effort does not hide a runner’s night leg', () => {
  const team = createTestTeam({ people: [{ effort: null }, ...Array(11).fill({})] }).derive();
  expect(getWorkload(team, team.members[2].id).nightLegCount).toBe(1);
});
