// One leg on its way to another runner: where it is, who is beneath it, and the scrolling near the list's edges.
import { createContext } from 'react';
import type { FlatList, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Leg, Member } from '@/domain/entities';
import { createEdgeScroll } from '@/lib/edgeScroll';
import { haptics } from '@/services/device/haptics';

/** A leg that is let go this near to where it was lifted was only tapped slowly. */
const TAP_SLOP = 10;

interface Point {
  x: number;
  y: number;
}

export type DraggedLeg = Pick<Leg, 'id' | 'number'>;

interface DragState extends Point {
  leg: DraggedLeg | null;
  overId: string | null;
}

/** Points come in as the window's, and `x` and `y` are kept as the list frame's. */
export function createLegDrag(
  onDrop: (legId: string, runnerId: string) => unknown,
  onTap: (legId: string) => unknown,
) {
  const store = createStore<DragState>(() => ({ leg: null, overId: null, x: 0, y: 0 }));
  const targets = new Map<string, View>();
  /** From the top of the list's content, so they hold while it scrolls. */
  const spans = new Map<string, { top: number; bottom: number }>();
  let frameView: View | null = null;
  let scroller: FlatList<Member> | null = null;
  let frame = { x: 0, y: 0, height: 0 };
  let contentHeight = 0;
  let pointer: Point = { x: 0, y: 0 };
  let liftedAt = pointer;
  /** Stays true through the click with which a browser ends a drag. */
  let isHeld = false;
  const edges = createEdgeScroll((offset) => scroller?.scrollToOffset({ offset, animated: false }));

  function follow(): void {
    const y = pointer.y - frame.y;
    const along = y >= 0 && y <= frame.height ? y + edges.offset() : NaN;
    const [overId = null] = [...spans].find(([, { top, bottom }]) => along >= top && along <= bottom) ?? [];
    if (overId && overId !== store.getState().overId) haptics.tap();
    store.setState({ overId, x: pointer.x - frame.x, y });
  }

  return {
    store,
    attachFrame: (view: View | null) => void (frameView = view),
    attachScroller: (view: FlatList<Member> | null) => void (scroller = view),
    attachTarget: (id: string, view: View | null) => void (view ? targets.set(id, view) : targets.delete(id)),
    resized: (height: number) => void (contentHeight = height),
    scrolled: edges.scrolled,
    tap: (legId: string) => isHeld || onTap(legId),

    lift(leg: DraggedLeg, at: Point): void {
      isHeld = true;
      pointer = liftedAt = at;
      spans.clear();
      frameView?.measure((_x, _y, _width, height, x, y) => {
        frame = { x, y, height };
        for (const [id, view] of targets) {
          view.measure((_left, _top, _cardWidth, cardHeight, _pageX, pageY) => {
            const top = pageY - y + edges.offset();
            spans.set(id, { top, bottom: top + cardHeight });
          });
        }
      });
      haptics.commit();
      store.setState({ leg, x: at.x - frame.x, y: at.y - frame.y });
      edges.start(
        () => ({ y: pointer.y - frame.y, travel: pointer.y - at.y, listHeight: frame.height, contentHeight }),
        follow,
      );
    },

    move: (to: Point) => void (pointer = to),

    release(isDropped: boolean): void {
      edges.stop();
      if (isDropped) follow();
      const { leg, overId } = store.getState();
      store.setState({ leg: null, overId: null });
      setTimeout(() => (isHeld = false));
      if (!isDropped || !leg) return;
      if (Math.hypot(pointer.x - liftedAt.x, pointer.y - liftedAt.y) < TAP_SLOP) onTap(leg.id);
      else if (overId) onDrop(leg.id, overId);
    },
  };
}

const ignore = () => {};

export const LegDragContext = createContext(createLegDrag(ignore, ignore));
