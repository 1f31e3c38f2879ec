// The changes that a phone holds, in memory: by id, in logical timestamp order, and with the server's verdicts.
import { compareChanges, type Change } from '@shared/change';
import { type ChangeNumber, getOrigin, SERVER_DEVICE } from '@shared/ids';
import type { Patch, Table, TombstoneReason } from '@shared/tables';

/** The patches to `table` in `change`, if the server wrote it. */
export const getServerPatches = <T extends Table>(change: Change, table: T): Patch<T>[] =>
  change.device === SERVER_DEVICE
    ? (change.patches.filter((patch) => patch.table === table) as Patch<T>[])
    : [];

export const registersDevice = (change: Change, device: number): boolean =>
  getServerPatches(change, 'devices').some(({ id, set }) => Number(id) === device && set.publicKey);

export interface ReadonlyLog {
  /** In logical timestamp order, with or without effect. Tombstoned changes are excluded. */
  readonly changes: readonly Change[];
  /** The ids whose bodies are permanently deleted. Their sequence numbers count as used. */
  readonly tombstones: ReadonlyMap<string, TombstoneReason>;
  /** The ids of the changes that the server is not known to hold. */
  readonly unconfirmed: ReadonlySet<string>;
  get(id: string): Change | undefined;
}

/**
 * The changes that a phone has yet to deliver. A teammate's change counts only once it is in `effectiveChanges`, since
 * the promotion that it depends on may arrive later. One by `ownDevice` always counts: without a tombstone from the
 * server, it would regain its effect with the next promotion.
 */
export function listUnsentChanges(
  log: ReadonlyLog,
  effectiveChanges: readonly Change[],
  ownDevice?: number,
): Change[] {
  if (log.unconfirmed.size === 0) return [];
  const effective = new Set(effectiveChanges);
  return log.changes.filter(
    (change) => log.unconfirmed.has(change.id) && (change.device === ownDevice || effective.has(change)),
  );
}

export class ChangeLog implements ReadonlyLog {
  readonly changes: Change[] = [];
  readonly tombstones = new Map<string, TombstoneReason>();
  readonly unconfirmed = new Set<string>();
  private readonly byId = new Map<string, Change>();
  private readonly lastSeqs = new Map<number, number>();

  get(id: string): Change | undefined {
    return this.byId.get(id);
  }

  getLastSeq(device: number): number {
    return this.lastSeqs.get(device) ?? 0;
  }

  /** Replaces any change with the same id, and deletes those that `change` tombstones. */
  put(change: Change, confirmed: boolean): void {
    if (this.tombstones.has(change.id)) return;
    this.remove(change.id);
    this.markSeqUsed(change);
    this.byId.set(change.id, change);
    // New changes nearly always belong at the end, so search from there.
    this.changes.splice(
      this.changes.findLastIndex((held) => compareChanges(held, change) < 0) + 1,
      0,
      change,
    );
    if (!confirmed) this.unconfirmed.add(change.id);
    for (const { id, set } of getServerPatches(change, 'voids')) {
      this.remove(id);
      this.markSeqUsed(getOrigin(id));
      this.tombstones.set(id, set.reason ?? 'invalid');
    }
  }

  /** Deletes the change `id`, if it is held. */
  private remove(id: string): void {
    const held = this.byId.get(id);
    if (!held) return;
    this.changes.splice(this.changes.lastIndexOf(held), 1);
    this.byId.delete(id);
    this.unconfirmed.delete(id);
  }

  private markSeqUsed({ device, seq }: ChangeNumber): void {
    this.lastSeqs.set(device, Math.max(seq, this.getLastSeq(device)));
  }
}
