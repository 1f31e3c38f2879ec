// What can happen to a phone in a history: its owner's edits, and everything that goes wrong around them.
import type { Change } from '@shared/change';
import { rowId } from '@shared/ids';
import type { Patch } from '@/domain/entities';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import type { Credentials } from '@/sync/credentials';
import { SaveError } from '@/sync/drafting';
import type { Seeded } from '../../testing/seeded';
import type { RadioPhone } from '../radioPhone';
import type { Scene } from '../scene';
import type { Act, Deed } from './plainMerge';

export const LEGS = 5;
export const PLACES = ['van 1', 'van 2', 'exchange'];
const CLOCK_ERRORS_MS = [0, 90_000, -5 * MINUTE_MS, 3 * HOUR_MS, -400 * DAY_MS, 400 * DAY_MS];

type Happening = (phone: RadioPhone) => unknown;

export function createEvents(scene: Scene, phones: readonly RadioPhone[], random: Seeded) {
  const { team, air, clock } = scene;
  /** Every change whose save was confirmed to its author. */
  const confirmed: (Deed & Change)[] = [];
  const incidents = { cutsMidMessage: 0, killsMidWrite: 0, framesLost: 0 };
  const roleOf = ({ replica }: RadioPhone) =>
    replica.team.membersById.get(replica.credentials.memberId)?.role;

  async function save(phone: RadioPhone, act: Act, patch: Patch): Promise<void> {
    try {
      confirmed.push({ ...(await phone.save(patch)), ...act });
    } catch (error) {
      if (!(error instanceof SaveError && error.errorCode === 'storage')) throw error;
    }
  }

  function record(phone: RadioPhone, what: 'tap' | 'correction' = 'tap') {
    const [exchange, at] = [random.below(LEGS), phone.handset.host.clock.now()];
    return save(phone, { what, exchange, at }, team.record(exchange, at, what));
  }

  function editFitness(phone: RadioPhone, { memberId }: Credentials) {
    const set = { distanceKm: 10, durationSec: 2400 + random.below(1200), runDate: '2027-08-01' };
    return save(
      phone,
      { what: 'write', cell: `effort ${memberId}`, value: set.durationSec },
      { table: 'fitness', id: memberId, set },
    );
  }

  const edits: Happening[] = [
    record,
    record,
    (phone) => record(phone, roleOf(phone) === 'runner' ? 'tap' : 'correction'),
    function undo(phone) {
      const tap = confirmed.findLast(({ what, device }) => what === 'tap' && device === phone.device);
      return (
        tap &&
        save(
          phone,
          { what: 'undo', of: tap.id },
          { table: 'handoffs', id: rowId(tap), set: { deleted: true } },
        )
      );
    },
    (phone) =>
      editFitness(
        phone,
        roleOf(phone) === 'runner' ? phone.replica.credentials : random.pick(team.credentials),
      ),
    async function editAtOnceWithCaptain(phone) {
      for (const editor of [phone, ...phones.filter((other) => roleOf(other) === 'captain')])
        await editFitness(editor, phone.replica.credentials);
    },
    function editNote(phone) {
      if (roleOf(phone) !== 'captain') return record(phone);
      const id = team.legId(1 + random.below(LEGS)) ?? '';
      // Up to 1,500 bytes that do not deflate, which small frames carry only in pieces.
      const note = String.fromCharCode(
        ...Array.from({ length: random.below(500) }, () => 0x4e00 + random.below(20_000)),
      );
      return save(
        phone,
        { what: 'write', cell: `note ${id}`, value: note },
        { table: 'legs', id, set: { note } },
      );
    },
  ];
  const edit: Happening = (phone) => random.pick(edits)(phone);

  /** Strikes one of the next few frames that are filled to the brim, as all but a message's last are. */
  const sabotage =
    (kind: 'cutsMidMessage' | 'framesLost'): Happening =>
    (phone) => {
      let spared = random.below(4);
      air.interfere(({ connection, bytes }) => {
        if ((kind === 'cutsMidMessage' && bytes.length < connection.getFrameBytes()) || spared-- !== 0)
          return [bytes];
        incidents[kind]++;
        if (kind === 'cutsMidMessage') connection.cut();
        return [];
      });
      return edit(phone);
    };

  const troubles: Happening[] = [
    ({ handset }) => handset.moveTo(random.pick(PLACES)),
    ({ handset }) => handset.moveTo(...PLACES.filter(() => random.below(2))),
    ({ handset }) => handset.setBluetooth(!handset.station.isOn),
    ({ handset }) => handset.setLocked(!handset.station.isLocked),
    ({ handset }) => handset.setClockError(random.pick(CLOCK_ERRORS_MS)),
    sabotage('cutsMidMessage'),
    sabotage('framesLost'),
    async function killMidWrite(phone) {
      phone.storage.writesLeft = random.below(3);
      if (random.below(2)) await edit(phone);
      else phone.handset.moveTo(...PLACES);
      if (await clock.advanceUntil(() => phone.storage.writesLeft < 0, 5000)) incidents.killsMidWrite++;
      phone.storage.writesLeft = Infinity;
      await phone.restart();
    },
  ];

  return {
    confirmed,
    incidents,
    befall: (phone: RadioPhone) => (random.below(2) ? edit : random.pick(troubles))(phone),
  };
}
