// One phone's copy of a team. Its own changes, and those from Bluetooth, texts and the cloud, all go through
// `apply`: store first, then show, then send.
import { equalBytes } from '@noble/curves/utils.js';
import {
  compareChanges,
  type Change,
  isSignedBy,
  getNextLogicalTimestamp,
  readChange,
  signChange,
} from '@shared/change';
import { getOrigin, SERVER_DEVICE } from '@shared/ids';
import type { Patch, TombstoneReason } from '@shared/tables';
import type { Team } from '@/domain/entities';
import type { Host } from '@/lib/ports';
import { createQueue } from '@/lib/queue';
import { createSignal } from '@/lib/signal';
import { ChangeLog, getServerPatches, listUnsentChanges, type ReadonlyLog } from './changeLog';
import { createKeyring, type Credentials } from './credentials';
import { copyLiveTaps, SaveError, splitDraft, validateDraft, omitEmptyPatches } from './drafting';
import { createLogStorage, type Entry } from './logStorage';
import { deriveTeam } from './merge';
import { createVerifier, type Verify } from './verifier';

type Source = 'local' | 'peer' | 'server';

/** `known` includes a tombstoned id. An `unknownDevice` change is verified again when its registration arrives. */
type Receipt = 'added' | 'known' | 'unreadable' | 'forged' | 'unknownDevice';

interface DroppedChange {
  change: Change;
  /** `conflict` means that the server has a different change with the same id. */
  reason: TombstoneReason | 'conflict';
}

export interface Update {
  source: Source;
  added: readonly Change[];
  dropped: readonly DroppedChange[];
}

type ReplicaHost = Pick<Host, 'storage' | 'vault' | 'clock' | 'diagnostics' | 'yieldToEventLoop'> & {
  verify?: Verify;
};

export type Replica = Awaited<ReturnType<typeof openReplica>>;

const throwStorageError = (cause: unknown) => Promise.reject(new SaveError('storage', cause));

export async function openReplica(credentials: Credentials, host: ReplicaHost) {
  const { teamId, device, memberId, secretKey } = credentials;
  const logStorage = createLogStorage(host, teamId);
  const keyring = createKeyring(host);
  const verifier = createVerifier(credentials, host.verify ?? isSignedBy, host.yieldToEventLoop);
  const log = new ChangeLog();
  const acceptanceTokens = new WeakMap<Change, Entry['acceptanceToken']>();
  const updates = createSignal<Update>();
  const writeQueue = createQueue();
  const verifyQueue = createQueue();
  let isClosed = false;

  function addToLog(entries: Entry[]): void {
    entries.sort((a, b) => compareChanges(a.change, b.change));
    for (const { change, confirmed, acceptanceToken } of entries) {
      log.put(change, confirmed);
      acceptanceTokens.set(change, acceptanceToken);
      verifier.addDeviceKeys(change);
    }
  }

  /** A tombstoned entry is ignored on load, so a failure here only postpones its deletion to the next start. */
  const eraseTombstoned = (ids: string[]) =>
    logStorage
      .erase(ids.filter((id) => log.tombstones.has(id)))
      .catch((error) => host.diagnostics.logError('log.eraseFailed', error));

  /** The highest sequence number among those of `ids` that belong to this device. */
  const getMaxOwnSeq = (ids: readonly string[]): number =>
    ids.map(getOrigin).reduce((max, id) => (id.device === device ? Math.max(max, id.seq) : max), 0);

  const { entries: storedEntries, damagedIds } = await logStorage.load();
  let reservedSeq = Math.max(await keyring.loadReservedSeq(credentials), getMaxOwnSeq(damagedIds));
  await logStorage.migrateChecksums(storedEntries);
  addToLog(storedEntries);
  await eraseTombstoned([...storedEntries.map(({ change }) => change.id), ...damagedIds]);
  let team = deriveTeam(log.changes);

  /** Only the server's change replaces a different one with the same id. */
  function isNewChange(change: Change, source: Source): boolean {
    const held = log.get(change.id);
    return held
      ? source === 'server' && !equalBytes(held.bytes, change.bytes)
      : !log.tombstones.has(change.id);
  }

  /** The held changes that `newChanges` replace, or that `tombstones` delete. */
  function listDropped(newChanges: readonly Change[], tombstones: readonly Patch<'voids'>[]) {
    const dropped: DroppedChange[] = [];
    for (const { id } of newChanges) {
      const change = log.get(id);
      if (change) dropped.push({ change, reason: 'conflict' });
    }
    for (const { id, set } of tombstones) {
      const change = log.get(id);
      if (!change) continue;
      const { reason = 'invalid', stamp = change.logicalTimestamp } = set;
      dropped.push({ change, reason: stamp === change.logicalTimestamp ? reason : 'conflict' });
    }
    return dropped;
  }

  const createEntry = (change: Change, confirmed: boolean): Entry => ({
    change,
    confirmed,
    acceptanceToken: acceptanceTokens.get(change),
  });

  async function storeEntries(entries: Entry[], isAtomic = false): Promise<void> {
    if (isClosed) throw new SaveError('closed');
    await (isAtomic ? logStorage.saveAtomically(entries) : logStorage.save(entries)).catch(throwStorageError);
    addToLog(entries);
  }

  /** Call only inside `writeQueue`. */
  async function apply(changes: readonly Change[], source: Source, isAtomic = false): Promise<void> {
    const newChanges = changes.filter((change) => isNewChange(change, source));
    const confirmedChanges = source === 'server' ? changes.filter(({ id }) => log.unconfirmed.has(id)) : [];
    const entries = [...new Set([...newChanges, ...confirmedChanges])].map((change) =>
      createEntry(change, source === 'server' || change.device === SERVER_DEVICE),
    );
    if (entries.length === 0) return;
    const tombstones = newChanges.flatMap((change) => getServerPatches(change, 'voids'));
    const dropped = listDropped(newChanges, tombstones);

    // Release 1.0.0 could reuse an id, and so can a copied browser profile. The taps in such a change are signed
    // again before its entry is overwritten. A tap has no effect on other rows, so a repeat is only a duplicate.
    const conflicts = dropped.filter(
      ({ change, reason }) => reason === 'conflict' && change.device === device,
    );
    const tapCopies = conflicts.flatMap(({ change }) => copyLiveTaps(team, change));
    if (tapCopies.length > 0) {
      reservedSeq = Math.max(reservedSeq, getMaxOwnSeq([...newChanges, ...tombstones].map(({ id }) => id)));
      await signAndApply(tapCopies);
    }

    await storeEntries(entries, isAtomic);
    if (newChanges.length > 0) team = deriveTeam(log.changes);
    updates.emit({ source, added: newChanges.filter(({ id }) => log.get(id)), dropped });
    await eraseTombstoned(tombstones.map(({ id }) => id));
  }

  async function signAndApply(patches: readonly Patch[]): Promise<Change[]> {
    if (isClosed) throw new SaveError('closed');
    const createdAt = host.clock.now();
    const seq = Math.max(reservedSeq, log.getLastSeq(device)) + 1;
    const logicalTimestamp = getNextLogicalTimestamp(createdAt, log.changes.at(-1)?.logicalTimestamp ?? 0);
    const changes: Change[] = [];
    try {
      for (const draft of splitDraft({ device, seq, logicalTimestamp, createdAt, patches })) {
        if (changes.length > 0) await host.yieldToEventLoop();
        changes.push(signChange(draft, teamId, secretKey));
      }
    } catch (cause) {
      throw new SaveError('invalid', cause);
    }
    reservedSeq = seq + changes.length - 1;
    keyring.reserveSeq(credentials, reservedSeq);
    await apply(changes, 'local', true);
    return changes;
  }

  /** The server's changes are verified first, since they register the authors of the rest. */
  async function verifyAndApply(changes: readonly (Change | null)[], isAtomic = false): Promise<Receipt[]> {
    const receiptsByChange = new Map<Change | null, Receipt>();
    const verifiedById = new Map<string, Change>();
    async function verifyChange(change: Change): Promise<void> {
      const isKnown = verifiedById.has(change.id) || !isNewChange(change, 'peer');
      const result = isKnown ? 'known' : await verifier.checkSignature(change);
      receiptsByChange.set(change, result === 'signed' ? 'added' : result);
      if (result === 'unknownDevice' && !isAtomic) verifier.defer(change);
      if (result !== 'signed') return;
      verifiedById.set(change.id, change);
      verifier.addDeviceKeys(change);
    }
    for (const change of changes) if (change?.device === SERVER_DEVICE) await verifyChange(change);
    for (const change of isAtomic ? changes : [...changes, ...verifier.takeVerifiable()])
      if (change && !receiptsByChange.has(change)) await verifyChange(change);

    const receipts = changes.map((change) => receiptsByChange.get(change) ?? 'unreadable');
    const isRejected = isAtomic && receipts.some((receipt) => receipt !== 'added' && receipt !== 'known');
    if (verifiedById.size > 0 && !isRejected)
      await writeQueue(() => apply([...verifiedById.values()], 'peer', isAtomic));
    return receipts;
  }

  return {
    credentials,
    log: log as ReadonlyLog,
    subscribe: updates.subscribe,
    get team(): Team {
      return team;
    },

    /** How many stored changes could not be read and have not come back from a teammate or the server. */
    countDamaged: (): number => damagedIds.filter((id) => !log.get(id) && !log.tombstones.has(id)).length,

    listUnsent: (): Change[] => listUnsentChanges(log, team.changes, device),

    /** The server's proof that it accepted the change `id`, if this phone was given one. */
    getAcceptanceToken(id: string): Entry['acceptanceToken'] {
      const change = log.get(id);
      return change && acceptanceTokens.get(change);
    },

    /** Signs one user action and stores all its changes or none. Empty if it sets nothing. Rejects with a SaveError. */
    commit: (draft: readonly Patch[]): Promise<Change[]> =>
      writeQueue(async () => {
        const patches = omitEmptyPatches(draft);
        if (patches.length === 0) return [];
        const errorCode = validateDraft(team, memberId, patches);
        if (errorCode) throw new SaveError(errorCode);
        return signAndApply(patches);
      }),

    /**
     * For bytes from Bluetooth or a text. Resolves with a receipt for each, or rejects with a SaveError. With
     * `isAtomic`, the batch is stored whole, and only if every receipt is `added` or `known`.
     */
    receiveFromPeer: (batch: readonly Uint8Array[], { isAtomic = false } = {}): Promise<Receipt[]> =>
      verifyQueue(() => verifyAndApply(batch.map(readChange), isAtomic)),

    /** For changes that the server holds: pulled ones, and pushed ones that it applied. `tokens` match by index. */
    async receiveFromServer(
      batch: readonly Uint8Array[],
      tokens: readonly (string | null)[] = [],
    ): Promise<Change[]> {
      const changes = batch.flatMap((bytes, index) => {
        const change = readChange(bytes);
        if (change) acceptanceTokens.set(change, tokens[index]);
        return change ?? [];
      });
      await writeQueue(() => apply(changes, 'server'));
      await verifyQueue(() => verifyAndApply([]));
      return changes;
    },

    /** For changes that the server has lost. They become unsent again. */
    markUnconfirmed: (ids: readonly string[]): Promise<void> =>
      writeQueue(async () => {
        const changes = ids.flatMap((id) => log.get(id) ?? []);
        await storeEntries(changes.map((change) => createEntry(change, false)));
        updates.emit({ source: 'server', added: [], dropped: [] });
      }),

    /** Resolves once the last write is done. Nothing is written after. */
    close: (): Promise<void> => writeQueue(async () => void (isClosed = true)),
  };
}
