import { createFakeAlarms } from '@dev/alarms/fakeNotifier';
import { createFreshHost } from '@dev/cloud/cloudPhone';
import { createCloudTeam } from '@dev/cloud/cloudTeam';
import { createAir } from '@dev/radio/air';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { createVirtualClock } from '@dev/testing/virtualClock';
import { MINUTE_MS } from '@/lib/time';

describeWithSupabase('a locked Android phone with Bluetooth off', () => {
  test('pulls an early handoff from the server, and moves its alarm and its Leave by', async () => {
    const clock = createVirtualClock(Date.now() - 60 * MINUTE_MS);
    const handset = createAir({ clock, seed: 1 }).addHandset({ platform: 'android' });
    const alarms = createFakeAlarms(clock);
    const hostFor = (person) => ({
      ...createFreshHost(clock),
      ...(person === 1 && { ...handset.host, alarms }),
    });
    const { captain, phones, memberIds, legId, record } = await createCloudTeam(supabase, { clock, hostFor });
    await captain.save([
      { table: 'members', id: memberIds[1], set: { van: 2 } },
      ...[2, 4].map((number) => ({ table: 'legs', id: legId(number), set: { runnerId: memberIds[0] } })),
    ]);
    for (const phone of phones) await phone.sync();
    async function advanceMinutes(minutes) {
      for (let step = 0; step < minutes * 4; step++) {
        await clock.advance(MINUTE_MS / 4);
        await Promise.all(phones.map(({ network }) => network.quiet()));
      }
    }
    captain.host.setForeground(false);
    handset.setBluetooth(false);
    handset.setLocked(true);
    await advanceMinutes(34);
    const [alarmBefore] = alarms.pending();
    const notificationBefore = handset.host.raceService.getNotification();

    await captain.save([record(1, clock.now())]);
    await advanceMinutes(2);

    expect(alarms.pending()[0].at).toBeLessThan(alarmBefore.at - 10 * MINUTE_MS);
    expect(handset.host.raceService.getNotification().title).not.toBe(notificationBefore.title);
    phones.forEach((phone) => phone.switchOff());
  });
});
