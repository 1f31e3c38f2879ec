// A team's log on the phone. Each change is an entry of its own, so that saving is an append, a void erases
// exactly one body, and damage to one entry costs no other.
import { equalBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { type Change, readChange } from '@shared/change';
import type { KeyValueStore } from '@/lib/ports';

export interface Entry {
  change: Change;
  /** The server holds it. */
  confirmed: boolean;
}

const CHECKSUM_BYTES = 4;

/** The 1 is the storage format. */
export const STORAGE_ROOT = 'legwork/1/';
export const TEAMS_ROOT = `${STORAGE_ROOT}teams/`;

/** Whatever is stored under this prefix goes when the team is cleared from the phone. */
export const teamPrefix = (teamId: string): string => `${TEAMS_ROOT}${teamId}/`;

const checksum = (bytes: Uint8Array) => sha256(bytes).subarray(0, CHECKSUM_BYTES);

/** Base64 of a checksum, a byte that says "confirmed", and the change. */
function encodeEntry({ change, confirmed }: Entry): string {
  const payload = concatBytes(Uint8Array.of(Number(confirmed)), change.bytes);
  return base64.encode(concatBytes(checksum(payload), payload));
}

function decodeEntry(text: string): Entry | null {
  try {
    const bytes = base64.decode(text);
    const payload = bytes.subarray(CHECKSUM_BYTES);
    if (!equalBytes(checksum(payload), bytes.subarray(0, CHECKSUM_BYTES))) return null;
    const change = readChange(payload.subarray(1));
    return change && { change, confirmed: payload[0] === 1 };
  } catch {
    return null;
  }
}

export function createLogStorage(storage: KeyValueStore, teamId: string) {
  const prefix = `${teamPrefix(teamId)}log/`;
  return {
    /** `damagedIds` name the entries that could not be read. They stay until a good copy replaces them. */
    async load(): Promise<{ entries: Entry[]; damagedIds: string[] }> {
      const entries: Entry[] = [];
      const damagedIds: string[] = [];
      for (const [key, text] of await storage.entries(prefix)) {
        const entry = decodeEntry(text);
        if (entry) entries.push(entry);
        else damagedIds.push(key.slice(prefix.length));
      }
      return { entries, damagedIds };
    },
    save: (entries: readonly Entry[]) =>
      storage.set(entries.map((entry) => [prefix + entry.change.id, encodeEntry(entry)])),
    async erase(ids: readonly string[]): Promise<void> {
      if (ids.length > 0) await storage.remove(ids.map((id) => prefix + id));
    },
  };
}
