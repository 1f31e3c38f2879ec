// Prints all that a captain's phone stores in the middle of a race, as the fixture for today's storage format.
import { newRow, ONLY_ROW } from '@shared/ids';
import { MINUTE_MS } from '@/lib/time';
import { SESSION_KEY } from '@/services/cloud/connection';
import { createUpdateLink } from '@/sync/update';
import { connect, type LocalSupabase } from '../supabase/connect';
import { startSupabase } from '../supabase/lifecycle';
import { getPhoneContents } from '../testing/storedPhone';
import { succeed } from './cloudPhone';
import { createCloudTeam } from './cloudTeam';

const legs = [
  { endName: 'Café Müller', endLat: 45.33, endLon: -121.71, gainM: 40.5, profile: [900, 940, 910] },
  { typedTempC: 24, driveMin: 12, note: 'Park on the left', outOfForm: true },
  { paceSecPerKm: 390, name: 'Red loop', van1DriveMin: 45, closesAt: Date.UTC(2030, 0) },
  { skipped: true },
];

async function record(supabase: LocalSupabase) {
  const { captain, phones, clock, record } = await createCloudTeam(supabase, { people: 3, legs });
  const after = (minutes: number) => clock.now() + minutes * MINUTE_MS;
  for (const [person, phone] of phones.entries()) {
    await phone.save([record(1, after(41 - person))]);
    await phone.sync();
    if (person === 2) await succeed(phone.actions.deleteAccount());
  }
  await captain.sync();

  captain.network.setSignal(false);
  await captain.save([record(2, after(80), 'correction')]);
  const preferences = { maxKm: 20, avoidsClimbs: true, avoidsDescents: false, rideWithId: null };
  await captain.save([
    { table: 'members', id: newRow(), set: { van: 2, isPinned: true } },
    { table: 'contacts', id: newRow(), set: { phone: '555 0100', note: 'Vegetarian' } },
    { table: 'preferences', id: newRow(), set: preferences },
    {
      table: 'race',
      id: ONLY_ROW,
      set: { runningOrder: [newRow()], delayedStartAt: after(1), terrain: 'trail' },
    },
  ]);
  await createUpdateLink(captain.replica);
  await captain.stores.settings.getState().change({ units: 'imperial', appearance: 'dark', wakeLeadMin: 30 });
  await captain.account().noteTeam(captain.replica);
  const holds = getPhoneContents(captain);
  phones.forEach((phone) => phone.switchOff());

  const { storage, secrets } = captain.host;
  const session = JSON.parse(storage.data.get(SESSION_KEY) ?? '');
  storage.data.set(SESSION_KEY, JSON.stringify({ ...session, access_token: '-', refresh_token: '-' }));
  return { storage: Object.fromEntries(storage.data), keychain: Object.fromEntries(secrets), holds };
}

startSupabase().then(async ({ status, stop }) => {
  const supabase = connect(status);
  console.log(JSON.stringify(await record(supabase).finally(() => supabase.close().then(stop))));
});
