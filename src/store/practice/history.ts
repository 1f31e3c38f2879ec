// Writes the practice race's past: the team, its plan and the handoffs so far.
import { newRow, rowId } from '@shared/ids';
import type { Patch } from '@/domain/entities';
import type { Host } from '@/lib/ports';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { Credentials } from '@/sync/credentials';
import { createLocalSigner } from '@/sync/localSigner';
import { PRACTICE_TEAM_ID } from '../teamStore';
import { buildPlanPatches } from './plan';
import { sampleRunners } from './sampleTeam';
import type { StageSchedule } from './stages';

const VAN_SIZE = sampleRunners.length / 2;

/** Signing takes about 10 ms on Hermes, so this yields between changes. */
export async function writePracticeHistory(
  { startAt, timeZone, splitsSec }: StageSchedule,
  { randomBytes, yieldToEventLoop }: Pick<Host, 'randomBytes' | 'yieldToEventLoop'>,
) {
  let time = startAt - DAY_MS;
  await yieldToEventLoop();
  const signer = createLocalSigner(PRACTICE_TEAM_ID, randomBytes, () => time);

  async function yieldAndSign(patches: Patch[], author?: Credentials) {
    await yieldToEventLoop();
    return signer.sign(patches, author);
  }

  const people = [];
  for (const [index, { name, role, effortKm, effortSec, phone }] of sampleRunners.entries()) {
    await yieldToEventLoop();
    const van = index < VAN_SIZE ? 1 : 2;
    const credentials = signer.registerMember({ role, van, platform: index % 3 ? 'ios' : 'android' });
    await yieldAndSign([{ table: 'names', id: credentials.memberId, set: { name } }]);
    const runDate = new Date(startAt - (index + 5) * DAY_MS).toISOString().slice(0, 10);
    const set = { distanceKm: effortKm, durationSec: effortSec, runDate };
    await yieldAndSign([{ table: 'fitness', id: credentials.memberId, set }], credentials);
    if (phone)
      await yieldAndSign(
        [{ table: 'contacts', id: credentials.memberId, set: { phone, note: '' } }],
        credentials,
      );
    time += 7 * MINUTE_MS;
    people.push(credentials);
  }

  const captain = people[sampleRunners.findIndex(({ role }) => role === 'captain')];
  if (!captain) throw new Error('The sample team has no captain');
  const runnerIds = people.map(({ memberId }) => memberId);
  const course = await yieldAndSign(buildPlanPatches(startAt, timeZone, runnerIds), captain);

  time = startAt;
  for (const [legIndex, sec] of splitsSec.entries()) {
    time += sec * SECOND_MS;
    const set = { legId: rowId(course, legIndex), at: time, kind: 'tap' } as const;
    const firstIndexInVan = (legIndex % people.length) - (legIndex % VAN_SIZE);
    const recorder = people[firstIndexInVan + ((legIndex + 4) % VAN_SIZE)];
    await yieldAndSign([{ table: 'handoffs', id: newRow(), set }], recorder);
  }
  return { changes: signer.changes, people, captain };
}
