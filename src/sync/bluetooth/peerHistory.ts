// What this phone knows of each teammate's phone: when it last sent a message, and which changes it holds. Both
// are persisted.
import { z } from 'zod';
import { getOrigin } from '@shared/ids';
import type { Host } from '@/lib/ports';
import { createStoredValue } from '@/lib/storedValue';
import { getTeamPrefix } from '../logStorage';
import type { Replica, Update } from '../replica';
import { packedRangesSchema } from './messages';
import type { Peer } from './peer';
import { hasNumber, type PackedRanges, packRanges, type Ranges } from './ranges';
import type { BluetoothStatus, PeerStatus } from './status';

const NEAR_MS = 15_000;
/** A clock may be corrected, or a conflict resolved, while the peer is out of range. */
const WARNING_EXPIRY_MS = 600_000;
const SAVE_INTERVAL_MS = 60_000;

const storedSchema = z.object({
  /** Pairs of device number and `lastSeenAt`. */
  heard: z.array(z.tuple([z.number(), z.number()])),
  /** The ids of this phone's unconfirmed changes that a peer holds. */
  shared: z.array(z.string()),
  heldRanges: z.record(z.string(), packedRangesSchema).optional(),
});

const NO_WARNINGS = { clockOffsetMs: null, hasConflict: false };

/** `lastMessageAt` is in elapsed milliseconds. */
type PeerRecord = Omit<PeerStatus, 'isNear' | 'isSynced'> & { lastMessageAt: number };

/** Ranges are immutable, so unchanged ones keep one packed form, which can be compared by identity. */
const packedRanges = new WeakMap<Ranges, PackedRanges>();

function getPackedRanges(ranges: Ranges): PackedRanges {
  const packed = packedRanges.get(ranges) ?? packRanges(ranges);
  packedRanges.set(ranges, packed);
  return packed;
}

export function createPeerHistory(
  replica: Replica,
  host: Pick<Host, 'clock' | 'storage' | 'diagnostics'>,
  getElapsedMs: () => number,
) {
  const { log, credentials } = replica;
  const stored = createStoredValue(host, `${getTeamPrefix(credentials.teamId)}contacts`, storedSchema);
  const listOwnUnconfirmed = () =>
    [...log.unconfirmed].filter((id) => getOrigin(id).device === credentials.device);
  const records = new Map<number, PeerRecord>();
  const unshared = new Set(listOwnUnconfirmed());
  let savedRecords = new Map(records);
  let previousPeerCount = 0;

  function save(): void {
    savedRecords = new Map(records);
    const all = [...records.values()];
    stored
      .write({
        heard: all.map(({ device, lastSeenAt }) => [device, lastSeenAt]),
        shared: listOwnUnconfirmed().filter((id) => !unshared.has(id)),
        heldRanges: Object.fromEntries(all.map(({ device, heldRanges }) => [device, heldRanges])),
      })
      .catch((error) => host.diagnostics.logError('peer.saveFailed', error));
  }

  function buildRecord(peer: Peer): PeerRecord {
    const { device, syncSession } = peer;
    const previous = records.get(device);
    const lastMessageAt = peer.getLastMessageAt();
    const ranges = syncSession.getPeerRanges();
    return {
      device,
      lastMessageAt,
      lastSeenAt:
        previous?.lastMessageAt === lastMessageAt
          ? previous.lastSeenAt
          : host.clock.now() - (getElapsedMs() - lastMessageAt),
      heldRanges: ranges ? getPackedRanges(ranges) : (previous?.heldRanges ?? []),
      clockOffsetMs: peer.getInfo().clockOffsetMs,
      hasConflict: syncSession.hasConflict(),
    };
  }

  /** Ranges are saved when a transfer completes, and not after each batch. */
  function isSaveDue({ device, lastMessageAt, heldRanges }: PeerRecord, peer: Peer): boolean {
    const saved = savedRecords.get(device);
    if (!saved || lastMessageAt - saved.lastMessageAt >= SAVE_INTERVAL_MS) return true;
    return heldRanges !== saved.heldRanges && peer.syncSession.isSynced();
  }

  function isHeldByAny(peers: readonly Peer[], id: string): boolean {
    return peers.some(({ syncSession }) => {
      const ranges = syncSession.getPeerRanges();
      return ranges !== null && hasNumber(ranges, getOrigin(id));
    });
  }

  return {
    async load(): Promise<void> {
      const value = await stored.read();
      value?.shared.forEach((id) => unshared.delete(id));
      for (const [device, lastSeenAt] of value?.heard ?? []) {
        if (records.has(device)) continue;
        const heldRanges = value?.heldRanges?.[device] ?? [];
        records.set(device, { device, lastSeenAt, heldRanges, lastMessageAt: -Infinity, ...NO_WARNINGS });
      }
    },

    applyUpdate({ source, added }: Update): void {
      if (source === 'local') added.forEach(({ id }) => unshared.add(id));
    },

    recordPeers(peers: readonly Peer[]): void {
      let shouldSave = peers.length === 0 && previousPeerCount > 0;
      previousPeerCount = peers.length;
      for (const peer of peers) {
        const record = buildRecord(peer);
        records.set(peer.device, record);
        shouldSave ||= isSaveDue(record, peer);
      }
      for (const id of unshared) {
        if (!log.unconfirmed.has(id)) unshared.delete(id);
        else if (isHeldByAny(peers, id)) shouldSave = unshared.delete(id);
      }
      if (shouldSave) save();
    },

    getStatus(linkedPeers: readonly Peer[], isRadioOn: boolean): Pick<BluetoothStatus, 'peers' | 'unshared'> {
      const now = getElapsedMs();
      const syncedDevices = linkedPeers
        .filter((peer) => peer.syncSession.isSynced())
        .map(({ device }) => device);
      const peers = [...records.values()]
        .filter(({ device }) => !replica.team.devices.get(device)?.revoked)
        .sort((a, b) => a.device - b.device)
        .map(({ device, lastMessageAt, lastSeenAt, heldRanges, clockOffsetMs, hasConflict }) => ({
          device,
          lastSeenAt,
          heldRanges,
          isNear: isRadioOn && now - lastMessageAt <= NEAR_MS,
          isSynced: !hasConflict && syncedDevices.includes(device),
          ...(now - lastMessageAt <= WARNING_EXPIRY_MS ? { clockOffsetMs, hasConflict } : NO_WARNINGS),
        }));
      return { peers, unshared: [...unshared] };
    },
  };
}
