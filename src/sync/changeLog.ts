// The changes that a phone holds, in memory: by id, in logical timestamp order, and with what the server has said of them.
import { compareChanges, type Change } from '@shared/change';
import { originOf, SERVER_DEVICE } from '@shared/ids';
import type { Patch, Table, TombstoneReason } from '@shared/tables';

/** The patches to one table that a change holds, if the server wrote it. */
export const getServerPatches = <T extends Table>(change: Change, table: T): Patch<T>[] =>
  change.device === SERVER_DEVICE
    ? (change.patches.filter((patch) => patch.table === table) as Patch<T>[])
    : [];

export interface ReadonlyLog {
  /** In logical timestamp order, with or without effect. Voided changes are gone. */
  readonly changes: readonly Change[];
  /** The ids whose bodies are gone for good. Their numbers count as filled. */
  readonly tombstones: ReadonlyMap<string, TombstoneReason>;
  /** The ids that the server has not answered for. */
  readonly unconfirmed: ReadonlySet<string>;
  get(id: string): Change | undefined;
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

  lastSeq(device: number): number {
    return this.lastSeqs.get(device) ?? 0;
  }

  /** Replaces any change of the same id, and drops those that this one voids. */
  put(change: Change, confirmed: boolean): void {
    if (this.tombstones.has(change.id)) return;
    this.vacate(change.id);
    this.byId.set(change.id, change);
    // New changes nearly always belong at the end, so search from there.
    this.changes.splice(
      this.changes.findLastIndex((held) => compareChanges(held, change) < 0) + 1,
      0,
      change,
    );
    if (!confirmed) this.unconfirmed.add(change.id);
    for (const { id, set } of getServerPatches(change, 'voids')) {
      this.vacate(id);
      this.tombstones.set(id, set.reason ?? 'invalid');
    }
  }

  /** Empties a number and marks it as used. */
  private vacate(id: string): void {
    const held = this.byId.get(id);
    if (held) this.changes.splice(this.changes.lastIndexOf(held), 1);
    this.byId.delete(id);
    this.unconfirmed.delete(id);
    const { device, seq } = originOf(id);
    this.lastSeqs.set(device, Math.max(seq, this.lastSeq(device)));
  }
}
