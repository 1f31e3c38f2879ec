// Scrolls a list while something is dragged near its top or bottom edge.

const EDGE = 72;
const FASTEST_STEP = 16;
/** Something lifted near an edge must not set the list moving before the finger does. */
const SCROLL_AFTER = 16;

/** How far a list scrolls in one frame while something is dragged to `y` in it, having come `travel` so far. */
function edgeScrollStep(y: number, listHeight: number, travel: number): number {
  const depth = Math.min(0, y - EDGE) + Math.max(0, y - (listHeight - EDGE));
  return Math.abs(travel) < SCROLL_AFTER ? 0 : Math.max(-1, Math.min(1, depth / EDGE)) * FASTEST_STEP;
}

interface Dragged {
  /** From the top of the list's frame. */
  y: number;
  /** How far the finger has come since the lift. */
  travel: number;
  listHeight: number;
  contentHeight: number;
}

export function createEdgeScroll(scrollTo: (offset: number) => void) {
  let offset = 0;
  let nextFrame: number | null = null;

  function stop(): void {
    if (nextFrame !== null) cancelAnimationFrame(nextFrame);
    nextFrame = null;
  }

  return {
    offset: () => offset,
    /** For the list's own reports. During a drag they lag behind the scrolling that is done here. */
    scrolled: (reported: number) => void (offset = nextFrame === null ? reported : offset),
    stop,

    /** On each frame until `stop`, scrolls if what is `dragged` lies near an edge, and then calls `follow`. */
    start(dragged: () => Dragged, follow: () => void): void {
      stop();
      nextFrame = requestAnimationFrame(function onFrame() {
        const { y, travel, listHeight, contentHeight } = dragged();
        const end = Math.max(offset, contentHeight - listHeight);
        const to = Math.max(0, Math.min(end, offset + edgeScrollStep(y, listHeight, travel)));
        if (to !== offset) scrollTo((offset = to));
        follow();
        nextFrame = requestAnimationFrame(onFrame);
      });
    },
  };
}
