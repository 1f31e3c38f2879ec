// State of one leg drag: the pointer position, the drop target under it, and auto-scroll at the list's edges.
import { createContext } from 'react';
import type { FlatList, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Leg, Member } from '@/domain/entities';
import { createEdgeScroll } from '@/lib/edgeScroll';
import { haptics } from '@/services/device/haptics';

/** A drag that ends less than this many points from its start is handled as a tap. */
const TAP_SLOP = 10;

interface Point {
  x: number;
  y: number;
}

type Bounds = Pick<DOMRect, 'x' | 'y' | 'height'>;

export type DraggedLeg = Pick<Leg, 'id' | 'number'>;

/** `x` and `y` are the pointer's coordinates relative to the list's viewport. */
interface DragState extends Point {
  leg: DraggedLeg | null;
  targetRunnerId: string | null;
}

const containsY = (bounds: Bounds, y: number) => y >= bounds.y && y <= bounds.y + bounds.height;

/** Every `Point` argument is in window coordinates. */
export function createLegDrag(
  onDrop: (legId: string, runnerId: string) => unknown,
  onTap: (legId: string) => unknown,
) {
  const store = createStore<DragState>(() => ({ leg: null, targetRunnerId: null, x: 0, y: 0 }));
  const targetsByRunnerId = new Map<string, View>();
  let viewport: View | null = null;
  let list: FlatList<Member> | null = null;
  let contentHeight = 0;
  let pointer: Point = { x: 0, y: 0 };
  let startPoint = pointer;
  /** True during a drag and for one task after it, because a browser fires a click when the drag ends. */
  let isPressSuppressed = false;
  const edgeScroll = createEdgeScroll((offset) => list?.scrollToOffset({ offset, animated: false }));

  const getViewportBounds = (): Bounds => viewport?.getBoundingClientRect() ?? { x: 0, y: 0, height: 0 };

  /** Bounds are not cached: during a drag the list mounts more cards, and a synced edit can resize them. */
  function findTargetRunnerId(): string | null {
    if (!containsY(getViewportBounds(), pointer.y)) return null;
    for (const [runnerId, target] of targetsByRunnerId) {
      if (containsY(target.getBoundingClientRect(), pointer.y)) return runnerId;
    }
    return null;
  }

  function updateDragState(): void {
    const targetRunnerId = findTargetRunnerId();
    if (targetRunnerId && targetRunnerId !== store.getState().targetRunnerId) haptics.tap();
    const origin = getViewportBounds();
    store.setState({ targetRunnerId, x: pointer.x - origin.x, y: pointer.y - origin.y });
  }

  function getScrollInput() {
    const { y, height } = getViewportBounds();
    return { y: pointer.y - y, travel: pointer.y - startPoint.y, listHeight: height, contentHeight };
  }

  return {
    store,
    setScrollOffset: edgeScroll.scrolled,

    setViewport(view: View | null): void {
      viewport = view;
    },

    setList(view: FlatList<Member> | null): void {
      list = view;
    },

    setTarget(runnerId: string, view: View | null): void {
      if (view) targetsByRunnerId.set(runnerId, view);
      else targetsByRunnerId.delete(runnerId);
    },

    setContentHeight(height: number): void {
      contentHeight = height;
    },

    handlePress(legId: string): void {
      if (!isPressSuppressed) onTap(legId);
    },

    startDrag(leg: DraggedLeg, point: Point): void {
      isPressSuppressed = true;
      startPoint = point;
      pointer = point;
      haptics.commit();
      store.setState({ leg });
      updateDragState();
      edgeScroll.start(getScrollInput, updateDragState);
    },

    movePointer(point: Point): void {
      pointer = point;
    },

    /** `isDropped` is false when the gesture was cancelled. */
    endDrag(isDropped: boolean): void {
      edgeScroll.stop();
      const { leg } = store.getState();
      store.setState({ leg: null, targetRunnerId: null });
      setTimeout(() => (isPressSuppressed = false));
      if (!isDropped || !leg) return;
      const targetRunnerId = findTargetRunnerId();
      if (Math.hypot(pointer.x - startPoint.x, pointer.y - startPoint.y) < TAP_SLOP) onTap(leg.id);
      else if (targetRunnerId) onDrop(leg.id, targetRunnerId);
    },
  };
}

const noop = () => {};

export const LegDragContext = createContext(createLegDrag(noop, noop));
