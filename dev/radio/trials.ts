// The timed scenarios behind the radio targets.
import { memoize } from '@/lib/memoize';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import { seeded } from '../testing/seeded';
import { createTestTeam } from '../testing/testTeam';
import { isAdvertising } from './medium';
import { ADVERT_INTERVAL_MS, MIN_MTU, MTUS, type Platform, PLATFORMS } from './model';
import type { RadioPhone } from './radioPhone';
import { areAllSynced, createScene, type Scene } from './scene';

/** Returns virtual seconds, or Infinity if the phones have not synced after `TIMEOUT_MS`. */
export type Trial = (seed: string) => Promise<number>;
export type Pairing = readonly [Platform, Platform];

export const pairings = {
  Iphones: ['ios', 'ios'],
  Mixed: ['ios', 'android'],
  Androids: ['android', 'android'],
} as const satisfies Record<string, Pairing>;

const TIMEOUT_MS = 5 * MINUTE_MS;
const OTHER_TEAM_COUNT = 50;
const TEAM_SIZE = 12;
const LEG_COUNT = 36;

export const getTestTeam = memoize((people: number) => createTestTeam({ people, legs: LEG_COUNT }));

function createFixture(seed: string, { hostile = false, people = TEAM_SIZE } = {}) {
  const scene = createScene({ team: getTestTeam(people), seed, hostile, quick: true, slow: true });
  const random = seeded(`trial ${seed}`);

  /** Either phone may have the lower device number. */
  async function addPair(platforms: readonly Platform[], mtus: readonly number[] = [185]) {
    const first = await scene.phone(1, { platform: platforms[0], mtu: random.pick(mtus) });
    const second = await scene.phone(random.pick([0, 2]), { platform: platforms[1], mtu: random.pick(mtus) });
    return [first, second] as const;
  }

  const pickPairing = (): Pairing => [random.pick(PLATFORMS), random.pick(PLATFORMS)];
  return { scene, random, addPair, pickPairing };
}

/** Never records the finish. */
async function recordTaps(scene: Scene, phone: RadioPhone, tapCount: number): Promise<void> {
  for (let index = 0; index < tapCount; index++) await scene.tap(phone, 1 + (index % (LEG_COUNT - 1)));
}

async function measureSyncSec({ clock }: Scene, phones: readonly RadioPhone[]): Promise<number> {
  const startAt = clock.now();
  const isSynced = await clock.advanceUntil(() => areAllSynced(phones), TIMEOUT_MS);
  return isSynced ? (clock.now() - startAt) / 1000 : Infinity;
}

const lockPhones = (phones: readonly RadioPhone[]) =>
  phones.forEach(({ handset }) => handset.setLocked(true));

/** From a tap until it is stored on a linked phone, at any MTU. */
export const createLinkedTrial =
  (people: number): Trial =>
  async (seed) => {
    const { scene, random, addPair, pickPairing } = createFixture(seed, { people });
    const phones = await addPair(pickPairing(), MTUS);
    await scene.clock.advance(10_000 + random.below(30_000));
    await recordTaps(scene, phones[0], 1);
    return measureSyncSec(scene, phones);
  };

interface MeetOptions {
  tapCount?: number;
  hostile?: boolean;
  /** Random by default. */
  pairing?: Pairing;
  lockedCount?: number;
  isCrowded?: boolean;
}

/** Two phones with no earlier link, `tapCount` handoffs apart: from coming into range until they are synced. */
export const createMeetTrial =
  ({ tapCount = 6, hostile, pairing, lockedCount = 0, isCrowded }: MeetOptions): Trial =>
  async (seed) => {
    const { scene, random, addPair, pickPairing } = createFixture(seed, { hostile });
    const phones = await addPair(random.shuffled(pairing ?? pickPairing()));
    const [ahead] = phones;
    if (isCrowded) scene.air.setBystanderCount('van', OTHER_TEAM_COUNT * TEAM_SIZE);
    ahead.handset.moveTo('road');
    await recordTaps(scene, ahead, tapCount);
    lockPhones(random.shuffled(phones).slice(0, lockedCount));
    await scene.clock.advance(random.below(MINUTE_MS));
    ahead.handset.moveTo('van');
    return measureSyncSec(scene, phones);
  };

interface RelinkOptions {
  pairing: Pairing;
  /** How long the phones are locked before they part. After 5 minutes their addresses may have changed. */
  lockedMs?: number;
  /** iOS evicts each iPhone's app while the phones are apart. */
  isEvicted?: boolean;
}

/** Two linked, locked phones part for one to four minutes: from coming back into range until they are synced. */
export const createRelinkTrial =
  ({ pairing, lockedMs = 20_000, isEvicted }: RelinkOptions): Trial =>
  async (seed) => {
    const { scene, random, addPair } = createFixture(seed);
    const phones = await addPair(random.shuffled(pairing));
    const [leaver] = phones;
    await scene.clock.advance(20_000);
    lockPhones(phones);
    await scene.clock.advance(lockedMs);
    leaver.handset.moveTo('road');
    await recordTaps(scene, leaver, 6);
    await scene.clock.advance(MINUTE_MS + random.below(3 * MINUTE_MS));
    for (const { handset } of phones) if (isEvicted && handset.station.platform === 'ios') handset.evict();
    leaver.handset.moveTo('van');
    return measureSyncSec(scene, phones);
  };

/** Two vans, each linked within itself and with handoffs of its own, meet among other teams. Until all 12 agree. */
export const createCrowdTrial =
  ({
    tapsPerPhone = 1,
    otherTeamCount = OTHER_TEAM_COUNT,
    isMostlyLocked = false,
    minMtu = MIN_MTU,
  }): Trial =>
  async (seed) => {
    const { scene, random } = createFixture(seed);
    const phones = await scene.phones((person) => ({
      platform: random.pick(PLATFORMS),
      mtu: random.pick(MTUS.filter((mtu) => mtu >= minMtu)),
      place: person < TEAM_SIZE / 2 ? 'exchange' : 'road',
    }));
    for (const phone of phones) await recordTaps(scene, phone, tapsPerPhone);
    await scene.clock.advance(20_000);
    // One phone in each van stays open.
    if (isMostlyLocked) lockPhones(phones.filter((_, person) => person % (TEAM_SIZE / 2) !== 0));
    await scene.clock.advance(15_000 + random.below(30_000));

    scene.air.setBystanderCount('exchange', otherTeamCount * TEAM_SIZE);
    // Phones move one at a time, so leaving the road would disconnect the arriving van's own links.
    phones.forEach(({ handset }) => handset.moveTo('road', 'exchange'));
    return measureSyncSec(scene, phones);
  };

/** The frames and adverts that two linked, locked phones send in an hour, a day after one records the finish. */
export async function countOffRaceFrames(pairing: Pairing): Promise<number> {
  const { scene, addPair } = createFixture('off race');
  const phones = await addPair(pairing);
  await scene.clock.advance(20_000);
  phones[1].handset.setLocked(true);
  await scene.tap(phones[0], LEG_COUNT);
  await scene.clock.advance(5000);
  lockPhones(phones);
  await scene.clock.advance(DAY_MS);

  const frames = scene.air.capture();
  let advertCount = 0;
  for (let elapsedMs = 0; elapsedMs < HOUR_MS; elapsedMs += ADVERT_INTERVAL_MS) {
    advertCount += phones.filter(({ handset }) => isAdvertising(handset.station)).length;
    await scene.clock.advance(ADVERT_INTERVAL_MS);
  }
  return frames.length + advertCount;
}
