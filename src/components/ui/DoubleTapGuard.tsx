// Absorbs the second tap of a double tap when the first has replaced the screen or closed an overlay.
import { type ReactNode, useEffect } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { create } from 'zustand';

const GUARD_DURATION_MS = 400;
const GUARD_SIZE = 64;

interface Point {
  pageX: number;
  pageY: number;
}

const useGuardStore = create<{ lastTouch: Point | null; guardedPoint: Point | null }>(() => ({
  lastTouch: null,
  guardedPoint: null,
}));

/** Ignores touches around the last one for GUARD_DURATION_MS. The rest of the screen stays responsive. */
export function guardLastTouch(): void {
  const { lastTouch } = useGuardStore.getState();
  if (lastTouch) useGuardStore.setState({ lastTouch: null, guardedPoint: lastTouch });
}

function recordTouch({ nativeEvent: { pageX, pageY } }: { nativeEvent: Point }): void {
  useGuardStore.setState({ lastTouch: { pageX, pageY } });
}

const touchHandler: ViewProps =
  Platform.OS === 'web' ? { onPointerDown: recordTouch } : { onTouchStart: recordTouch };

function Guard() {
  const point = useGuardStore((state) => state.guardedPoint);
  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(() => useGuardStore.setState({ guardedPoint: null }), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [point]);

  if (!point) return null;
  const position = { left: point.pageX - GUARD_SIZE / 2, top: point.pageY - GUARD_SIZE / 2 };
  return (
    <Animated.View testID="double-tap-guard" collapsable={false} style={[animatedStyles.guard, position]} />
  );
}

/** Must fill the window, because touches are recorded in page coordinates. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  return (
    <View style={styles.fill} {...touchHandler}>
      {children}
      <Guard />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });

const animatedStyles = css.create({
  // It collapses on the UI thread, so a busy JavaScript thread cannot prolong it.
  guard: {
    position: 'absolute',
    width: GUARD_SIZE,
    height: GUARD_SIZE,
    animationName: { to: { height: 0 } },
    animationDelay: GUARD_DURATION_MS,
    animationDuration: 1,
    animationFillMode: 'forwards',
  },
});
