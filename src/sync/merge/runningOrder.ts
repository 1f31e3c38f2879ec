// The running order is stored as one value, so its last writer alone would drop the runners whom it had not heard of.

type RunningOrder = readonly string[];

export interface RunningOrderWrite {
  device: number;
  runningOrder: RunningOrder;
  /** The whole rotation was applied. Otherwise the write comes from an edit of the roster, or from an undo. */
  isRotation: boolean;
}

/**
 * The last of `writes`, followed by the other runners in each device's latest. Only an applied rotation removes another
 * device's runners, or an undo, which restores the order from before the preceding write.
 */
export function mergeRunningOrders(writes: readonly RunningOrderWrite[]): RunningOrder {
  const latestOrdersByDevice = new Map<number, RunningOrder>();
  let previousOrder: RunningOrder = [];
  let mergedOrder: RunningOrder = [];
  for (const { device, runningOrder, isRotation } of writes) {
    const isUndo = runningOrder.join() === previousOrder.join();
    if (isRotation || isUndo) latestOrdersByDevice.clear();
    latestOrdersByDevice.set(device, runningOrder);
    previousOrder = mergedOrder;
    mergedOrder = [...new Set([runningOrder, ...latestOrdersByDevice.values()].flat())];
  }
  return mergedOrder;
}
