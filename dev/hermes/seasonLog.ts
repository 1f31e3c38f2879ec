// A phone at the end of a season: a course that was imported and reassigned many times, and most of a race.
import { base64 } from '@scure/base';
import type { Patch } from '@/domain/entities';
import { MINUTE_MS } from '@/lib/time';
import { seeded } from '../testing/seeded';
import { createTestTeam } from '../testing/testTeam';
import type { WorkloadInput } from './workloads';

const CHANGE_COUNT = 350;
const PATCH_COUNT = 2800;
const LEG_COUNT = 36;
const RECORDED_LEG_COUNT = 18;
const MISSED_HANDOFF_COUNT = 16;
/** One whole-course edit in this many is an import with profiles. The others reassign runners or set temperatures. */
const IMPORT_INTERVAL = 24;

/** `scale` multiplies the number of changes and of patches. */
export async function createSeasonInput(scale = 1): Promise<WorkloadInput> {
  const random = seeded('season');
  const fixture = createTestTeam({ legs: LEG_COUNT });
  const { signer, credentials, clock } = fixture;
  const { legs } = fixture.derive();

  function createLegValues(editIndex: number): Patch<'legs'>['set'] {
    if (editIndex % IMPORT_INTERVAL === 0)
      return {
        distanceKm: 5 + random.below(7000) / 1000,
        gainM: random.below(250),
        lossM: random.below(250),
        endName: `Crossroads ${random.below(100)}`,
        endLat: 45 + random.fraction(),
        endLon: -122 - random.fraction(),
        profile: Array.from({ length: 64 }, () => 200 + random.below(300)),
      };
    return editIndex % 2 ? { runnerId: random.pick(credentials).memberId } : { typedTempC: random.below(30) };
  }

  const signLegEdits = (editedLegs: typeof legs, editIndex: number) =>
    signer.sign(
      editedLegs.map(({ id }) => ({ table: 'legs', id, set: createLegValues(editIndex) })),
      credentials[0],
    );

  async function signHandoff(exchangeNumber: number) {
    await clock.advance((35 + random.fraction() * 20) * MINUTE_MS);
    return signer.sign([fixture.record(exchangeNumber, clock.now())], random.pick(credentials));
  }

  const courseEditCount = Math.round(((PATCH_COUNT - CHANGE_COUNT) * scale) / (LEG_COUNT - 1)) - 1;
  for (let editIndex = 0; editIndex < courseEditCount; editIndex++) signLegEdits(legs, editIndex);
  while (signer.changes.length < CHANGE_COUNT * scale - RECORDED_LEG_COUNT)
    signLegEdits([random.pick(legs)], 1);
  for (let number = 1; number <= RECORDED_LEG_COUNT; number++) await signHandoff(number);

  const { storage, secrets } = (await fixture.phone(0)).host;
  const missedChanges = [];
  for (let number = 1; number <= MISSED_HANDOFF_COUNT; number++) {
    await clock.advance(40 * MINUTE_MS);
    const patches = [fixture.record(RECORDED_LEG_COUNT + number, clock.now())];
    missedChanges.push(base64.encode(signer.sign(patches, credentials[1]).bytes));
  }
  const phone = { storage: Object.fromEntries(storage.data), keychain: Object.fromEntries(secrets) };
  return { phone, now: Math.round(clock.now()), missedChanges };
}
