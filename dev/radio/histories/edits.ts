// The edits that a phone's owner makes in a history.
import type { Change } from '@shared/change';
import { rowId } from '@shared/ids';
import type { Patch } from '@/domain/entities';
import type { Credentials } from '@/sync/credentials';
import { SaveError } from '@/sync/drafting';
import type { Seeded } from '../../testing/seeded';
import type { RadioPhone } from '../radioPhone';
import type { TestTeam } from '../scene';
import type { Action, SavedAction } from './referenceMerge';

export const LEG_COUNT = 5;

export type PhoneEvent = (phone: RadioPhone) => unknown;

const getRole = ({ replica }: RadioPhone) => replica.team.membersById.get(replica.credentials.memberId)?.role;

export async function openIfEvicted(phone: RadioPhone): Promise<void> {
  if (!phone.handset.app.isAlive()) await phone.open();
}

export function createEdits(team: TestTeam, phones: readonly RadioPhone[], random: Seeded) {
  /** Every change whose save was confirmed to its author. */
  const confirmed: (SavedAction & Change)[] = [];
  const listCaptains = () => phones.filter((phone) => getRole(phone) === 'captain');

  async function save(phone: RadioPhone, action: Action, patch: Patch): Promise<void> {
    await openIfEvicted(phone);
    try {
      confirmed.push({ ...(await phone.save(patch)), ...action });
    } catch (error) {
      if (!(error instanceof SaveError && error.errorCode === 'storage')) throw error;
    }
  }

  function recordHandoff(phone: RadioPhone, kind: 'tap' | 'correction' = 'tap') {
    const [exchange, at] = [random.below(LEG_COUNT), phone.handset.host.clock.now()];
    return save(phone, { kind, exchange, at }, team.record(exchange, at, kind));
  }

  async function undoTap(phone: RadioPhone): Promise<void> {
    const tap = confirmed.findLast(({ kind, device }) => kind === 'tap' && device === phone.device);
    if (!tap) return;
    await save(
      phone,
      { kind: 'undo', tapId: tap.id },
      { table: 'handoffs', id: rowId(tap), set: { deleted: true } },
    );
  }

  function editFitness(phone: RadioPhone, { memberId: id }: Credentials) {
    const set = { distanceKm: 10, durationSec: 2400 + random.below(1200), runDate: '2027-08-01' };
    return save(
      phone,
      { kind: 'write', cell: `effort ${id}`, value: set.durationSec },
      { table: 'fitness', id, set },
    );
  }

  async function editFitnessConcurrently(phone: RadioPhone): Promise<void> {
    for (const editor of [phone, ...listCaptains()]) await editFitness(editor, phone.replica.credentials);
  }

  /** Up to 1,500 bytes that do not deflate, which small frames carry only in chunks. */
  function editNote(phone: RadioPhone) {
    const id = team.legId(1 + random.below(LEG_COUNT)) ?? '';
    const note = String.fromCharCode(
      ...Array.from({ length: random.below(500) }, () => 0x4e00 + random.below(20_000)),
    );
    return save(
      phone,
      { kind: 'write', cell: `note ${id}`, value: note },
      { table: 'legs', id, set: { note } },
    );
  }

  const edits: PhoneEvent[] = [
    recordHandoff,
    recordHandoff,
    (phone) => recordHandoff(phone, getRole(phone) === 'runner' ? 'tap' : 'correction'),
    undoTap,
    (phone) =>
      editFitness(
        phone,
        getRole(phone) === 'runner' ? phone.replica.credentials : random.pick(team.credentials),
      ),
    editFitnessConcurrently,
    (phone) => (getRole(phone) === 'captain' ? editNote(phone) : recordHandoff(phone)),
  ];

  return {
    confirmed,
    runRandomEdit: (phone: RadioPhone) => random.pick(edits)(phone),

    /** Returns false, and does nothing, unless the owner of `phone` is a runner. */
    async promoteOwner(phone: RadioPhone): Promise<boolean> {
      if (getRole(phone) !== 'runner') return false;
      const id = phone.replica.credentials.memberId;
      const role = random.pick(['vanLead', 'captain'] as const);
      const action: Action = { kind: 'write', cell: `role ${id}`, value: role };
      await save(random.pick(listCaptains()), action, { table: 'members', id, set: { role } });
      return true;
    },
  };
}
