// One row on its way up or down a list whose rows are all the same height.
import type { FlatList } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Leg } from '@/domain/entities';
import { createEdgeScroll } from '@/lib/edgeScroll';
import { haptics } from '@/services/device/haptics';

interface DragState {
  leg: Leg | null;
  /** The number that the leg would take if it were dropped now. */
  to: number;
  /** The top of the lifted row, in the list's frame. */
  y: number;
}

/** The numbers that a leg may take, and how tall each row is. */
export interface Slots {
  first: number;
  last: number;
  rowHeight: number;
}

const clamp = (value: number, least: number, most: number) => Math.max(least, Math.min(most, value));

export type ReorderDrag = ReturnType<typeof createReorderDrag>;

export function createReorderDrag(onDrop: (legId: string, to: number) => Promise<unknown>) {
  const store = createStore<DragState>(() => ({ leg: null, to: 0, y: 0 }));
  let list: FlatList<Leg> | null = null;
  let frameHeight = 0;
  let liftedAtY = 0;
  let grabbedAtY = 0;
  let travelY = 0;
  let isHeld = false;
  let slots: Slots = { first: 1, last: 1, rowHeight: 1 };
  const edges = createEdgeScroll((offset) => list?.scrollToOffset({ offset, animated: false }));

  function follow(): void {
    const y = liftedAtY + travelY;
    const to = clamp(Math.round((y + edges.offset()) / slots.rowHeight) + 1, slots.first, slots.last);
    if (to !== store.getState().to) haptics.tap();
    store.setState({ to, y: clamp(y, 0, frameHeight - slots.rowHeight) });
  }

  const dragged = () => ({
    y: liftedAtY + travelY + slots.rowHeight / 2,
    travel: travelY,
    listHeight: frameHeight,
    contentHeight: (slots.last + 1) * slots.rowHeight,
  });

  return {
    store,
    attach: (attached: FlatList<Leg> | null) => void (list = attached),
    resized: (height: number) => void (frameHeight = height),
    scrolled: edges.scrolled,

    /** The finger is followed in the window, because the handle that it holds moves with its row. */
    lift(leg: Leg, windowY: number, among: Slots): void {
      isHeld = true;
      grabbedAtY = windowY;
      slots = among;
      liftedAtY = (leg.number - 1) * slots.rowHeight - edges.offset();
      travelY = 0;
      haptics.commit();
      store.setState({ leg, to: leg.number, y: liftedAtY });
      edges.start(dragged, follow);
    },

    move: (windowY: number) => void (travelY = windowY - grabbedAtY),

    /** The rows stay where the drag put them until the new order is saved. */
    async release(isDropped: boolean): Promise<void> {
      if (!isHeld) return;
      isHeld = false;
      edges.stop();
      const { leg } = store.getState();
      if (leg && isDropped) {
        follow();
        await onDrop(leg.id, store.getState().to);
      }
      store.setState({ leg: null });
    },
  };
}
