// A panel at the bottom of the screen, within a thumb's reach, that closes when it is dragged down.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { layout, radius, space, useTheme } from '@/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

const ACTIVATION_DISTANCE = 10;
const CLOSE_DISTANCE = 96;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SEC = 0.1;
const SLIDE_MS = 220;

const slideIn = Platform.select({ native: SlideInDown.duration(SLIDE_MS) });

interface Props extends OverlayProps {
  /** Fills the screen's height, whatever its content. */
  isTall: boolean;
  /** If so, only the header drags the panel. */
  isContentScrollable: boolean;
  children: ReactNode;
}

export function SheetPanel({ title, onClose, isTall, isContentScrollable, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const size = {
    width: Math.min(layout.maxWidth, windowWidth),
    paddingBottom: useSafeAreaInsets().bottom + space.sm,
  };
  const offset = useSharedValue(0);
  const translation = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const createDrag = () =>
    Gesture.Pan()
      .activeOffsetY(ACTIVATION_DISTANCE)
      .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
      .onEnd(({ translationY, velocityY }, isReleased) => {
        const shouldClose = isReleased && translationY + velocityY * FLICK_PROJECTION_SEC > CLOSE_DISTANCE;
        if (shouldClose)
          offset.set(withTiming(windowHeight, { duration: SLIDE_MS }, () => scheduleOnRN(onClose)));
        else offset.set(withTiming(0, { duration: SLIDE_MS }));
      });
  // A browser fires a click after a drag, which would press the row under the pointer.
  const isContentDraggable = !isContentScrollable && Platform.OS !== 'web';

  return (
    <Overlay
      title={title}
      onClose={onClose}
      containerStyle={styles.container}
      panelStyle={[styles.panel, isTall && styles.tall, size, translation]}
      panelEntering={slideIn}
    >
      <GestureDetector gesture={createDrag().withTestId('sheet-drag')}>
        <View collapsable={false}>
          <View style={[styles.handle, { backgroundColor: colors.outline }]} />
          <Row style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={3} grow>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
        </View>
      </GestureDetector>
      <GestureDetector gesture={createDrag().enabled(isContentDraggable)} touchAction="auto">
        <View collapsable={false} style={styles.content}>
          {children}
        </View>
      </GestureDetector>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: space.huge },
  panel: { borderBottomWidth: 0, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  tall: { height: '100%' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.xs,
    opacity: 0.5,
  },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingBottom: space.xs },
  content: { flexGrow: 1, flexShrink: 1 },
});
