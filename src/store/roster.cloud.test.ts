import { createCloudTeam } from '@dev/cloud/cloudTeam';
import { assertTablesMatchLog } from '@dev/supabase/tablesMatchLog';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { blankPreferences } from '@/domain/blanks';
import { getLegRunner } from '@/domain/race';
import { buildRotationPatches, getRotation } from '@/domain/roster/rotation';
import { createFormat } from '@/i18n/format';
import { addRunners } from './addRunners';

const format = createFormat('metric', 'UTC');
const getLegRunnerNames = ({ team }) =>
  team.legs.map((leg) => leg.runnerId && format.name(getLegRunner(team, leg)));

/** Runner 2 claims the entry "Ana", and only then does the captain fill the rotation and record leg 1. */
async function createClaimedTeam() {
  const fixture = await createCloudTeam(supabase, { legs: Array(4).fill({ runnerId: null }) });
  const [captain, joiner] = fixture.phones;
  await addRunners(
    captain.stores,
    [{ name: 'Ana', phone: '555 0100' }, { name: 'Ben' }].map((row) => ({ note: '', ...row })),
    '',
  );
  await captain.sync();
  await joiner.stores.online.claim(captain.team.members[2].id);
  await captain.sync();
  const rotation = getRotation(captain.team);
  const slots = rotation.slots.map((slot) => ({ ...slot, van: 2, isPinned: true }));
  await captain.save(buildRotationPatches(captain.team, { ...rotation, slots }));
  await captain.save([fixture.record(1, fixture.clock.now())]);
  await captain.sync();
  await joiner.sync();
  return { ...fixture, joiner, joinerId: fixture.memberIds[1] };
}

describeWithSupabase('a claim made before the rotation', () => {
  test('lets the runner edit their own wishes, phone number and leg', async () => {
    const { captain, joiner, joinerId, memberIds, legId, teamId } = await createClaimedTeam();
    const preferences = { ...blankPreferences, maxKm: 20, rideWithId: memberIds[0] };
    const contact = { phone: '555 0199', note: '' };
    await joiner.save([
      { table: 'preferences', id: joinerId, set: preferences },
      { table: 'contacts', id: joinerId, set: contact },
      { table: 'legs', id: legId(3), set: { paceSecPerKm: 400 } },
    ]);
    await joiner.sync();
    await captain.sync();
    expect(captain.team.membersById.get(joinerId)).toMatchObject({ preferences, contact });
    expect(captain.team.legs[2].paceSecPerKm).toBe(400);
    await assertTablesMatchLog(supabase.sql, teamId);
  });

  test('returns the entry as it was typed when the runner is removed', async () => {
    const { captain, joiner, joinerId } = await createClaimedTeam();
    await joiner.save([{ table: 'contacts', id: joinerId, set: { phone: '555 0199', note: '' } }]);
    await joiner.sync();
    await captain.save([{ table: 'members', id: joinerId, set: { deleted: true } }]);
    await captain.sync();
    expect(getLegRunnerNames(captain)).toEqual(['Ana', 'Ben', 'Ana', 'Ben']);
    expect(captain.team.members[1]).toMatchObject({ van: 2, fitness: null, contact: { phone: '555 0100' } });
  });

  test('leaves the finished leg with a former member when the account is deleted', async () => {
    const { captain, joiner } = await createClaimedTeam();
    await joiner.actions.deleteAccount();
    await captain.sync();
    expect(getLegRunnerNames(captain)).toEqual([expect.stringMatching(/former member/i), 'Ben', null, 'Ben']);
  });
});
