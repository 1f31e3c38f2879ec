// A team's log on the phone. Each change is an entry of its own, so that saving is an append, a tombstone erases
// exactly one body, and damage to one entry costs no other.
import type { Host } from '@/lib/ports';
import { decodeEntry, encodeEntry, type Entry } from './logEntry';

export type { Entry };

/** The 1 is the version of the key layout. Each change carries its own format. */
export const STORAGE_ROOT = 'legwork/1/';
export const TEAMS_ROOT = `${STORAGE_ROOT}teams/`;

/** Whatever is stored under this prefix goes when the team is cleared from the phone. */
export const getTeamPrefix = (teamId: string): string => `${TEAMS_ROOT}${teamId}/`;

export function createLogStorage(
  { storage, diagnostics }: Pick<Host, 'storage' | 'diagnostics'>,
  teamId: string,
) {
  const logPrefix = `${getTeamPrefix(teamId)}log/`;
  const journalPrefix = `${getTeamPrefix(teamId)}journal/`;

  const save = (entries: readonly Entry[]) =>
    storage.set(entries.map((entry) => [logPrefix + entry.change.id, encodeEntry(entry)]));

  /** If this fails, the journal entry stays and the next `load` repeats it. */
  const flushJournal = (journalKey: string, entries: readonly Entry[]) =>
    save(entries)
      .then(() => storage.remove([journalKey]))
      .catch((error) => diagnostics.logError('log.flushFailed', error));

  return {
    /** `damagedIds` name the entries that could not be read. They stay until a good copy replaces them. */
    async load(): Promise<{ entries: Entry[]; damagedIds: string[] }> {
      const entries: Entry[] = [];
      const damagedIds: string[] = [];
      for (const [key, text] of await storage.entries(logPrefix)) {
        const entry = decodeEntry(text);
        if (entry) entries.push(entry);
        else damagedIds.push(key.slice(logPrefix.length));
      }
      for (const [journalKey, text] of await storage.entries(journalPrefix)) {
        const loadedIds = new Set(entries.map(({ change }) => change.id));
        const journaled = text.split('\n').flatMap((line) => decodeEntry(line) ?? []);
        const missing = journaled.filter(({ change }) => !loadedIds.has(change.id));
        entries.push(...missing);
        await flushJournal(journalKey, missing);
      }
      return { entries, damagedIds };
    },

    /** Rewrites the loaded `entries` that have format 1's slow checksum. After a failure they stay readable. */
    async migrateChecksums(entries: readonly Entry[]): Promise<void> {
      const format1Entries = entries.filter((entry) => entry.hasFormat1Checksum);
      if (format1Entries.length === 0) return;
      await save(format1Entries).catch((error) => diagnostics.logError('log.migrationFailed', error));
    },

    /** May be cut short between any two of `entries`. */
    save,

    /** Stores all of `entries` or none. Several are first written as one journal entry, which is the commit point. */
    async saveAtomically(entries: readonly Entry[]): Promise<void> {
      if (entries.length < 2) return save(entries);
      const journalKey = journalPrefix + entries[0]?.change.id;
      await storage.set([[journalKey, entries.map(encodeEntry).join('\n')]]);
      await flushJournal(journalKey, entries);
    },

    async erase(ids: readonly string[]): Promise<void> {
      if (ids.length > 0) await storage.remove(ids.map((id) => logPrefix + id));
    },
  };
}
