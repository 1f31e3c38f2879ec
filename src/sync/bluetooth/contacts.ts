// What this phone knows of its teammates' phones: when each was last heard, and which of its own changes have
// reached one. Both outlast a restart.
import { z } from 'zod';
import { originOf } from '@shared/ids';
import type { Host } from '@/lib/ports';
import { storedValue } from '@/lib/storedValue';
import { teamPrefix } from '../logStorage';
import type { Replica, Update } from '../replica';
import type { Link } from './link';
import { packRanges } from './ranges';
import type { BluetoothStatus, PeerStatus } from './status';

const NEAR_MS = 15_000;
/** A clock may since have been set right, or a clash settled, with the other phone out of range. */
const WARN_MS = 600_000;
const SAVE_EVERY_MS = 60_000;

const saved = z.object({ heard: z.array(z.tuple([z.number(), z.number()])), shared: z.array(z.string()) });

const noWarning = { clockOffsetMs: null, hasClash: false };

type Contact = Pick<PeerStatus, 'lastHeardAt' | 'clockOffsetMs' | 'hasClash' | 'heldRanges'> & {
  heardAt: number;
};

export function createContacts(
  replica: Replica,
  host: Pick<Host, 'clock' | 'storage'>,
  elapsed: () => number,
) {
  const { log, credentials } = replica;
  const stored = storedValue(host.storage, `${teamPrefix(credentials.teamId)}contacts`, saved);
  const ownUnconfirmed = () =>
    [...log.unconfirmed].filter((id) => originOf(id).device === credentials.device);
  const contacts = new Map<number, Contact>();
  const unshared = new Set(ownUnconfirmed());
  let savedAt = -Infinity;
  let linkCount = 0;

  /** Only what the Sync screen shows rests on this, so a failure to save or load it is let pass. */
  function save(): void {
    savedAt = elapsed();
    const heard = [...contacts].map(([device, { lastHeardAt }]): [number, number] => [device, lastHeardAt]);
    const shared = ownUnconfirmed().filter((id) => !unshared.has(id));
    stored.write({ heard, shared }).catch(() => {});
  }

  async function load(): Promise<void> {
    const { heard, shared } = (await stored.read()) ?? { heard: [], shared: [] };
    shared.forEach((id) => unshared.delete(id));
    for (const [device, lastHeardAt] of heard)
      if (!contacts.has(device))
        contacts.set(device, { lastHeardAt, heardAt: -Infinity, heldRanges: [], ...noWarning });
  }

  return {
    loaded: load(),

    follow({ source, added }: Update): void {
      if (source === 'local') added.forEach(({ id }) => unshared.add(id));
    },

    observe(links: readonly Link[]): void {
      let isWorthSaving = links.length === 0 && linkCount > 0;
      linkCount = links.length;
      for (const { peer, exchange } of links) {
        const { device, heardAt, clockOffsetMs } = peer;
        if (device === null) continue;
        const before = contacts.get(device);
        const isNews = before?.heardAt !== heardAt;
        const lastHeardAt = isNews ? host.clock.now() - (elapsed() - heardAt) : before.lastHeardAt;
        const ranges = exchange.getPeerRanges();
        const heldRanges = ranges ? packRanges(ranges) : (before?.heldRanges ?? []);
        contacts.set(device, {
          heardAt,
          lastHeardAt,
          heldRanges,
          clockOffsetMs,
          hasClash: exchange.hasClash(),
        });
        isWorthSaving ||= !before || (isNews && elapsed() - savedAt >= SAVE_EVERY_MS);
      }
      for (const id of unshared) {
        if (!log.unconfirmed.has(id)) unshared.delete(id);
        else if (links.some(({ exchange }) => exchange.peerHolds(originOf(id))))
          isWorthSaving = unshared.delete(id);
      }
      if (isWorthSaving) save();
    },

    status(links: readonly Link[], isRadioOn: boolean): Pick<BluetoothStatus, 'peers' | 'unshared'> {
      const now = elapsed();
      const peers = [...contacts]
        .filter(([device]) => !replica.team.devices.get(device)?.revoked)
        .sort(([a], [b]) => a - b)
        .map(([device, { heldRanges, heardAt, lastHeardAt, clockOffsetMs, hasClash }]) => ({
          device,
          isNear: isRadioOn && now - heardAt <= NEAR_MS,
          isInStep:
            !hasClash && links.some(({ peer, exchange }) => peer.device === device && exchange.isLevel()),
          lastHeardAt,
          heldRanges,
          ...(now - heardAt <= WARN_MS ? { clockOffsetMs, hasClash } : noWarning),
        }));
      return { peers, unshared: [...unshared] };
    },
  };
}
