import { type ReactNode, use, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { type DraggedLeg, LegDragContext } from './legDrag';

const HOLD_MS = 220;

/** On a phone a swipe over a leg still scrolls, and a hold lifts it. A browser must choose at the first touch. */
const liftingPan = () =>
  Platform.OS === 'web' ? Gesture.Pan() : Gesture.Pan().activateAfterLongPress(HOLD_MS);

export function Draggable({ id, number, children }: DraggedLeg & { children: ReactNode }) {
  const drag = use(LegDragContext);
  const isLifted = useStore(drag.store, (state) => state.leg?.id === id);
  const pan = useMemo(
    () =>
      liftingPan()
        .runOnJS(true)
        .onStart(({ absoluteX: x, absoluteY: y }) => drag.startDrag({ id, number }, { x, y }))
        .onUpdate(({ absoluteX: x, absoluteY: y }) => drag.movePointer({ x, y }))
        .onEnd((_, isDropped) => drag.endDrag(isDropped)),
    [drag, id, number],
  );
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={isLifted && styles.lifted}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ lifted: { opacity: 0.3 } });
