// Which leg is being dragged and over whom. react-native-sortables moves the chip and scrolls, on the UI thread.
import { createContext } from 'react';
import type { FlatList } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';
import type { Leg, Member } from '@/domain/entities';
import { haptics } from '@/services/device/haptics';

type DraggedLeg = Pick<Leg, 'id' | 'number' | 'runnerId'>;

interface DragState {
  leg: DraggedLeg | null;
  hoveredRunnerId: string | null;
  /** False over the header and the tab bar, which cover parts of cards. */
  isInViewport: boolean;
  hasLeftOrigin: boolean;
}

const IDLE_STATE: DragState = { leg: null, hoveredRunnerId: null, isInViewport: true, hasLeftOrigin: false };

/** The runner who would get the leg if it were dropped now. */
export const getTargetRunnerId = ({ leg, hoveredRunnerId, isInViewport }: DragState): string | null =>
  leg && isInViewport && hoveredRunnerId !== leg.runnerId ? hoveredRunnerId : null;

export function createLegDrag(
  onDrop: (legId: string, runnerId: string) => unknown,
  onTap: (legId: string) => unknown,
) {
  const store = createStore(() => IDLE_STATE);
  const scrollStore = createStore(() => ({ isAtTop: true, isAtBottom: false }));
  /** True during a drag and for one task after it, because a browser fires a click when the drag ends. */
  let isPressSuppressed = false;

  return {
    store,
    scrollStore,

    handlePress(legId: string): void {
      if (!isPressSuppressed) onTap(legId);
    },

    startDrag(leg: DraggedLeg): void {
      isPressSuppressed = true;
      haptics.commit();
      store.setState({ leg });
    },

    enterCard(runnerId: string): void {
      store.setState({ hoveredRunnerId: runnerId });
      if (getTargetRunnerId(store.getState())) haptics.tap();
    },

    /** May be called after `enterCard` for the next card. */
    leaveCard(runnerId: string): void {
      store.setState(({ hoveredRunnerId }) => ({
        hoveredRunnerId: hoveredRunnerId === runnerId ? null : hoveredRunnerId,
        hasLeftOrigin: true,
      }));
    },

    setIsInViewport: (isInViewport: boolean): void => store.setState({ isInViewport }),

    /** A leg that never left its runner's card was a slow tap. */
    endDrag(): void {
      const state = store.getState();
      const { leg, hoveredRunnerId, hasLeftOrigin } = state;
      const targetRunnerId = getTargetRunnerId(state);
      store.setState(IDLE_STATE);
      setTimeout(() => (isPressSuppressed = false));
      if (leg && targetRunnerId) onDrop(leg.id, targetRunnerId);
      else if (leg?.runnerId && hoveredRunnerId === leg.runnerId && !hasLeftOrigin) onTap(leg.id);
    },
  };
}

const noop = () => {};

export const LegDragContext = createContext(createLegDrag(noop, noop));

/** The list that a drag scrolls. Null outside a DragArea. */
export const DragListContext = createContext<AnimatedRef<FlatList<Member>> | null>(null);
