// The running order is stored as one value, so its last writer alone would drop the runners whom it had not heard of.

type RunningOrder = readonly string[];

export interface RunningOrderWrite {
  device: number;
  runningOrder: RunningOrder;
  /** The whole rotation was applied. Otherwise the write comes from an edit of the roster, or from an undo. */
  isRotation: boolean;
  /** A roster edit writes the order only while no leg is assigned, and this one's author had missed an assignment. */
  isStale: boolean;
  /** The change creates roster entries, so no other device can undo it. */
  createsRunners: boolean;
}

/**
 * The last of `writes`, followed by the other runners in each device's latest. Only an applied rotation removes another
 * device's runners, or an undo, which restores the order from before the preceding write. A stale write only appends the
 * runners that it added to `baseOrder`, the result of the last write that was not stale.
 */
export function mergeRunningOrders(writes: readonly RunningOrderWrite[]): RunningOrder {
  const latestOrdersByDevice = new Map<number, RunningOrder>();
  const everOrderedIds = new Set<string>();
  let baseOrder: RunningOrder = [];
  let undoOrder: RunningOrder | null = null;
  let mergedOrder: RunningOrder = [];
  for (const { device, runningOrder, isRotation, isStale, createsRunners } of writes) {
    const isUndo: boolean = runningOrder.join() === undoOrder?.join();
    const isAppend = isStale && !isUndo;
    const addedIds = runningOrder.filter((id) => !everOrderedIds.has(id));
    const order: RunningOrder = isAppend ? [...baseOrder, ...addedIds] : runningOrder;
    if (isRotation || isUndo) latestOrdersByDevice.clear();
    latestOrdersByDevice.set(device, order);
    undoOrder = createsRunners ? null : mergedOrder;
    mergedOrder = [...new Set([order, ...latestOrdersByDevice.values()].flat())];
    if (isAppend) continue;
    baseOrder = mergedOrder;
    for (const id of addedIds) everOrderedIds.add(id);
  }
  return mergedOrder;
}
