const EDGE = 72;
const FASTEST_STEP = 16;
/** Something lifted near an edge must not set the list moving before the finger does. */
const SCROLL_AFTER = 16;

/** How far a list scrolls in one frame while something is dragged to `y` in it, having come `travel` so far. */
export function edgeScrollStep(y: number, listHeight: number, travel: number): number {
  const depth = Math.min(0, y - EDGE) + Math.max(0, y - (listHeight - EDGE));
  return Math.abs(travel) < SCROLL_AFTER ? 0 : Math.max(-1, Math.min(1, depth / EDGE)) * FASTEST_STEP;
}
