import { type ReactNode, useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Modal as PaperModal } from 'react-native-paper';
import { useTheme } from '@/theme';

export interface OverlayProps {
  title: string;
  /** Called by a tap outside, by Escape and by Android's back button. */
  onClose(): void;
  /** iOS only: takes the overlay away, and is called once it has gone. */
  onceGone?(): void;
}

interface Props extends OverlayProps {
  placeStyle: StyleProp<ViewStyle>;
  /** Give it a `width`. On iOS Paper splits the panel into two views, and a `maxWidth` misses the outer one. */
  panelStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Lifts a dialog or sheet above everything, clear of the keyboard. Unlike Paper's portal, the platform's modal holds
 * the focus and keeps the screen's contexts. It has no animation, so that one may open just as another closes on iOS.
 */
export function Overlay({ title, onClose, onceGone, placeStyle, panelStyle, children }: Props) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  // Paper fades in only what it first drew hidden, and its fade logs a warning in browsers.
  const isShown = useDeferredValue(true, Platform.OS === 'web');
  useEffect(() => Keyboard.dismiss(), []);
  const look = { backgroundColor: colors.raised, borderColor: colors.divider, borderWidth: isDark ? 1 : 0 };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={!onceGone}
      onDismiss={onceGone}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <PaperModal
            visible={isShown}
            onDismiss={onClose}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={placeStyle}
            contentContainerStyle={[styles.panel, look, panelStyle]}
          >
            {children}
          </PaperModal>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, panel: { alignSelf: 'center', maxHeight: '100%' } });
