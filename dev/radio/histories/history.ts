// One seeded history of 2 to 12 phones. It throws unless, once they are all together, each holds exactly the
// changes that were confirmed to anyone, and shows what the reference merge of them does.
import { equal } from 'node:assert/strict';
import type { Change } from '@shared/change';
import type { Team } from '@/domain/entities';
import { memoize } from '@/lib/memoize';
import { getRadioMode } from '@/store/bluetooth/radioMode';
import { seeded } from '../../testing/seeded';
import { createTestTeam } from '../../testing/testTeam';
import { MTUS, PLATFORMS } from '../model';
import { areAllSynced, createScene } from '../scene';
import { LEG_COUNT } from './edits';
import { createEvents, PLACES } from './events';
import { mergeActions } from './referenceMerge';

const SETTLE_LIMIT_SEC = 180;

/** The server's last change erases a name, and only one phone has had it. Nobody taps the finish, so the race stays live. */
const getTestTeam = memoize((size: number) => {
  const team = createTestTeam({
    people: Array.from({ length: size }, () => ({ effort: null })),
    legs: LEG_COUNT,
  });
  const erased = team.signer.changes.find(({ patches }) => patches[0]?.table === 'names');
  team.signer.sign([{ table: 'voids', id: erased?.id ?? '', set: { reason: 'erased' } }]);
  return {
    team,
    plan: team.derive(),
    retainedChanges: team.signer.changes.filter((change) => change !== erased),
  };
});

const serializeChanges = (changes: readonly Change[]) =>
  changes
    .map(({ id, bytes }) => `${id} ${Buffer.from(bytes).toString('base64')}`)
    .sort()
    .join('\n');

const getCells = ({ members, legs }: Team) =>
  new Map<string, unknown>([
    ...members.map(({ id, fitness }) => [`effort ${id}`, fitness?.durationSec] as const),
    ...members.map(({ id, role }) => [`role ${id}`, role] as const),
    ...legs.map(({ id, note }) => [`note ${id}`, note] as const),
  ]);

export async function runHistory(seed: number) {
  const random = seeded(`history ${seed}`);
  // A history's cost grows with the square of its size, so small ones are the commoner.
  const size = 2 + Math.floor(11 * random.fraction() ** 4);
  const { team, plan, retainedChanges } = getTestTeam(size);
  const scene = createScene({ team, seed, hostile: random.below(4) === 0, quick: seed % 50 !== 0 });
  const informed = random.below(size);
  const phones = await scene.phones((person) => ({
    platform: random.pick(PLATFORMS),
    mtu: random.pick(MTUS),
    place: random.pick(PLACES),
    download: team.signer.changes.slice(0, person === informed ? undefined : -1),
  }));

  const { confirmed, counts, runRandomEvent } = createEvents(scene, phones, random);
  for (let steps = 12 + size + random.below(12); steps > 0; steps--) {
    await runRandomEvent(random.pick(phones));
    await scene.clock.advance(random.below(random.pick([100, 1000, 4000])));
  }

  for (const phone of phones) {
    const { handset } = phone;
    handset.moveTo('finish');
    handset.setBluetooth(true);
    // An Android phone stays locked if its race service is running and its clock is within the planned race hours.
    const { host, app } = handset;
    const syncsLocked =
      app.isAlive() && host.raceService?.holdsWakeLock() && getRadioMode(host, plan) === 'active';
    if (!syncsLocked) await phone.open();
  }
  const settleSec = await scene.waitUntil(() => areAllSynced(phones), SETTLE_LIMIT_SEC);
  await random.pick(phones).restart();

  const content = serializeChanges([...retainedChanges, ...confirmed]);
  const { handoffs, cells } = mergeActions(confirmed, LEG_COUNT + 1);
  for (const { replica } of phones) {
    equal(serializeChanges(replica.log.changes), content);
    equal(replica.team.handoffs.map((handoff) => handoff?.at).join(), handoffs.join());
    const shown = getCells(replica.team);
    for (const [cell, value] of Object.entries(cells)) equal(shown.get(cell), value);
  }
  equal(scene.air.misuses.join(), '');
  return { size, settleSec, counts: { changes: confirmed.length, ...counts } };
}
