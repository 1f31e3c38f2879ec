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
import { originOf, SERVER_DEVICE } from '@shared/ids';
import type { Patch, TombstoneReason } from '@shared/tables';
import type { Team } from '@/domain/entities';
import type { Host } from '@/lib/ports';
import { createQueue } from '@/lib/queue';
import { createSignal } from '@/lib/signal';
import { ChangeLog, type ReadonlyLog, getServerPatches } from './changeLog';
import type { Credentials } from './credentials';
import { addHandoffPreconditions, validateDraft, SaveError, splitDraft, withoutBlanks } from './drafting';
import { createLogStorage, type Entry } from './logStorage';
import { deriveTeam } from './merge';
import { reissueChanges } from './reissue';
import { createVerifier, type Verify } from './verifier';

type Source = 'local' | 'peer' | 'server';

/** `known` covers a voided number too. An `unknownDevice` change is tried again when its admission arrives. */
type Receipt = 'added' | 'known' | 'unreadable' | 'forged' | 'unknownDevice';

export interface Update {
  source: Source;
  added: readonly Change[];
  /** The changes that a void just took away, with their bodies for the last time. With no reason, it meant another. */
  dropped: readonly { change: Change; reason: TombstoneReason | null }[];
}

type ReplicaHost = Pick<Host, 'storage' | 'clock' | 'yieldToEventLoop'> & { verify?: Verify };

export type Replica = Awaited<ReturnType<typeof openReplica>>;

export async function openReplica(credentials: Credentials, host: ReplicaHost) {
  const { teamId, device, memberId, secretKey } = credentials;
  const disk = createLogStorage(host.storage, teamId);
  const verifier = createVerifier(credentials, host.verify ?? isSignedBy, host.yieldToEventLoop);
  const log = new ChangeLog();
  const updates = createSignal<Update>();
  const writing = createQueue();
  const verifying = createQueue();
  let closed = false;

  function remember(entries: Entry[]): void {
    for (const { change, confirmed } of entries.sort((a, b) => compareChanges(a.change, b.change))) {
      log.put(change, confirmed);
      verifier.learnFrom(change);
    }
  }

  /** A voided body is ignored wherever it lies, so a failure here only leaves the erasing to the next start. */
  const eraseVoided = (ids: string[]) =>
    disk.erase(ids.filter((id) => log.tombstones.has(id))).catch(() => {});

  const { entries: stored, damagedIds } = await disk.load();
  remember(stored);
  await eraseVoided([...stored.map(({ change }) => change.id), ...damagedIds]);
  let team = deriveTeam(log.changes);

  /** Where two changes share a number, only the server's word displaces the one that is held. */
  function isNews(change: Change, source: Source): boolean {
    const held = log.get(change.id);
    return held
      ? source === 'server' && !equalBytes(held.bytes, change.bytes)
      : !log.tombstones.has(change.id);
  }

  function voidedBy(voids: readonly Patch<'voids'>[]): Update['dropped'] {
    return voids.flatMap(({ id, set: { reason = null, stamp } }) => {
      const change = log.get(id);
      return change
        ? [{ change, reason: (stamp ?? change.logicalTimestamp) === change.logicalTimestamp ? reason : null }]
        : [];
    });
  }

  /** Call only inside the `writing` queue. */
  async function apply(changes: readonly Change[], source: Source): Promise<void> {
    const news = changes.filter((change) => isNews(change, source));
    const answered = source === 'server' ? changes.filter(({ id }) => log.unconfirmed.has(id)) : [];
    const entries = [...new Set([...news, ...answered])].map((change) => ({
      change,
      confirmed: source === 'server' || change.device === SERVER_DEVICE,
    }));
    if (entries.length === 0) return;
    if (closed) throw new SaveError('storage');
    const voids = news.flatMap((change) => getServerPatches(change, 'voids'));
    const dropped = voidedBy(voids);

    const displacedIds = new Set([
      ...news.filter(({ id }) => log.get(id)).map(({ id }) => id),
      ...dropped.filter(({ reason }) => reason === null).map(({ change }) => change.id),
    ]);
    // Reissue before `disk.save` overwrites the displaced entries, so that a crash between the two loses nothing.
    if (displacedIds.size > 0) {
      const takenIds = [...news, ...voids].map(({ id }) => id);
      await reissueChanges([...log.changes], device, displacedIds, (patches) => issue(patches, takenIds));
    }

    const save = source === 'local' ? disk.saveAtomically : disk.save;
    await save(entries).catch((cause) => Promise.reject(new SaveError('storage', cause)));
    remember(entries);
    if (news.length > 0) team = deriveTeam(log.changes);
    updates.emit({ source, added: news.filter(({ id }) => log.get(id)), dropped });
    await eraseVoided(voids.map(({ id }) => id));
  }

  async function issue(patches: readonly Patch[], takenIds: string[] = []): Promise<Change[]> {
    const createdAt = host.clock.now();
    // A damaged entry's number may be known to other phones, so it is not used again either.
    const seq = [...damagedIds, ...takenIds]
      .map(originOf)
      .reduce(
        (next, id) => (id.device === device ? Math.max(next, id.seq + 1) : next),
        log.lastSeq(device) + 1,
      );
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
    await apply(changes, 'local');
    return changes;
  }

  /** The server's changes go first, since they admit the authors of the rest. */
  async function verifyAndApply(changes: readonly Change[]): Promise<Map<Change, Receipt>> {
    const receipts = new Map<Change, Receipt>();
    const signed = new Map<string, Change>();
    async function examine(change: Change): Promise<void> {
      const verdict =
        signed.has(change.id) || !isNews(change, 'peer') ? 'known' : await verifier.check(change);
      receipts.set(change, verdict === 'signed' ? 'added' : verdict);
      if (verdict !== 'signed') return;
      signed.set(change.id, change);
      verifier.learnFrom(change);
    }
    for (const change of changes) if (change.device === SERVER_DEVICE) await examine(change);
    for (const change of [...changes, ...verifier.release()])
      if (!receipts.has(change)) await examine(change);
    if (signed.size > 0) await writing(() => apply([...signed.values()], 'peer'));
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

    /**
     * The cloud's queue: what the server has not answered for. A teammate's change joins it only once it has effect
     * here, since the promotion that it rests on may be yet to come. One of our own that has lost its effect is sent
     * to be voided, or it would return with the next promotion.
     */
    listUnsent(): Change[] {
      if (log.unconfirmed.size === 0) return [];
      const effective = new Set(team.changes);
      return log.changes.filter(
        (change) => log.unconfirmed.has(change.id) && (change.device === device || effective.has(change)),
      );
    },

    /** Signs one user action and stores all its changes or none. Empty if it sets nothing. Rejects with a SaveError. */
    commit: (draft: readonly Patch[]): Promise<Change[]> =>
      writing(async () => {
        const patches = withoutBlanks(draft);
        if (patches.length === 0) return [];
        const errorCode = validateDraft(team, memberId, patches);
        if (errorCode) throw new SaveError(errorCode);
        return issue(addHandoffPreconditions(team, patches));
      }),

    /** For bytes from Bluetooth or a text. Gives a receipt for each. Rejects with a SaveError. */
    async receiveFromPeer(batch: readonly Uint8Array[]): Promise<Receipt[]> {
      const changes = batch.map(readChange);
      const receipts = await verifying(() => verifyAndApply(changes.filter((change) => change !== null)));
      return changes.map((change) => (change && receipts.get(change)) ?? 'unreadable');
    },

    /** For changes that the server holds: pulled ones, and pushed ones that it applied. They leave the queue. */
    async receiveFromServer(batch: readonly Uint8Array[]): Promise<void> {
      const changes = batch.map(readChange).filter((change) => change !== null);
      await writing(() => apply(changes, 'server'));
      await verifying(() => verifyAndApply([]));
    },

    /** Resolves once the last write is done. Nothing is written after. */
    close: (): Promise<void> => writing(async () => void (closed = true)),
  };
}
