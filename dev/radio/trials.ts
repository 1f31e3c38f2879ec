// The timed meetings behind the radio targets. Each takes a seed and gives virtual seconds.
import { memoize } from '@/lib/memoize';
import { NOTIFY_UUID, WRITE_UUID } from '@/services/bluetooth/gatt';
import { teamKeys } from '@/sync/bluetooth/teamKeys';
import { seeded } from '../testing/seeded';
import { createTestTeam } from '../testing/testTeam';
import { MTUS, PLATFORMS } from './facts';
import { allAgree, createScene } from './scene';

export type Trial = (seed: string) => Promise<number>;

const LIMIT_SEC = 600;
const OTHER_TEAMS = 50;
const TEAM_SIZE = 12;

export const teamOf = memoize((people: number) => createTestTeam({ people }));

function begin(seed: string, hostile = false, people = TEAM_SIZE) {
  const scene = createScene({ team: teamOf(people), seed, hostile, quick: true, slow: true });
  return { scene, random: seeded(`trial ${seed}`) };
}

/** From a tap to its being stored on a linked phone, at any MTU. */
export const linkedTrial =
  (people: number): Trial =>
  async (seed) => {
    const { scene, random } = begin(seed, false, people);
    const phone = (person: number) =>
      scene.phone(person, { platform: random.pick(PLATFORMS), mtu: random.pick(MTUS) });
    const [tapper, other] = [await phone(1), await phone(random.pick([0, 2]))];
    await scene.clock.advance(10_000 + random.below(30_000));
    const tap = await scene.tap(tapper, 1);
    return scene.until(() => other.holds(tap), LIMIT_SEC);
  };

/** From coming into range, some handoffs behind, to holding them all. */
export const meetTrial =
  ({ behind, hostile }: { behind: number; hostile: boolean }): Trial =>
  async (seed) => {
    const { scene, random } = begin(seed, hostile);
    const phone = (person: number, place: string) =>
      scene.phone(person, { platform: random.pick(PLATFORMS), place });
    const [ahead, late] = [await phone(1, 'exchange'), await phone(random.pick([0, 2]), 'road')];
    for (let count = 0; count < behind; count++) await scene.tap(ahead, 1 + (count % 36));
    await scene.clock.advance(random.below(60_000));
    late.handset.moveTo('exchange');
    return scene.until(() => allAgree([ahead, late]), LIMIT_SEC);
  };

/** Two vans, each linked within itself and with handoffs of its own, meet in a crowd. Until all 12 agree. */
export const crowdTrial =
  (tapsEach: number): Trial =>
  async (seed) => {
    const { scene, random } = begin(seed);
    const phones = await scene.phones((person) => ({
      platform: random.pick(PLATFORMS),
      mtu: random.pick(MTUS),
      place: person < TEAM_SIZE / 2 ? 'exchange' : 'road',
    }));
    for (const [index, phone] of phones.entries())
      for (let count = 0; count < tapsEach; count++) await scene.tap(phone, index + 1);
    await scene.clock.advance(35_000 + random.below(30_000));

    for (let team = 0; team < OTHER_TEAMS; team++) {
      const { service } = teamKeys({ teamId: `other ${team}`, teamSecret: random.bytes(32) });
      for (let person = 0; person < TEAM_SIZE; person++) {
        const { module } = scene.air.addHandset({ platform: random.pick(PLATFORMS), place: 'exchange' });
        await module.start(service, WRITE_UUID, NOTIFY_UUID);
      }
    }
    phones.forEach(({ handset }) => handset.moveTo('exchange'));
    return scene.until(() => allAgree(phones), LIMIT_SEC);
  };
