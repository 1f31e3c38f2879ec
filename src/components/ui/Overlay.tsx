import { type ComponentProps, type ReactNode, use, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Platform,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StoresContext } from '@/hooks/useStores';
import { TeamContext } from '@/hooks/useTeam';
import { ThemeScope, useTheme } from '@/theme';
import { guardLastTouch } from './DoubleTapGuard';
import { ModalLayer } from './ModalLayer';

type AnimatedViewProps = ComponentProps<typeof Animated.View>;

export interface OverlayProps {
  title: string;
  /** Called by a tap outside, by Escape and by Android's back button. */
  onClose(): void;
}

interface Props extends OverlayProps {
  containerStyle: StyleProp<ViewStyle>;
  panelStyle: AnimatedViewProps['style'];
  panelEntering?: AnimatedViewProps['entering'];
  children: ReactNode;
}

const fadeIn = Platform.select({ native: FadeIn.duration(150) });

/** Draws a dialog or sheet above all screens and clear of the keyboard, and passes on its caller's contexts. */
export function Overlay(props: Props) {
  const stores = use(StoresContext);
  const teamView = use(TeamContext);
  const themeName = useTheme().name;
  useLayoutEffect(() => {
    Keyboard.dismiss();
    guardLastTouch();
    return guardLastTouch;
  }, []);
  return (
    <Portal>
      <StoresContext value={stores}>
        <TeamContext value={teamView}>
          <ThemeScope name={themeName}>
            <OverlayContent {...props} />
          </ThemeScope>
        </TeamContext>
      </StoresContext>
    </Portal>
  );
}

function OverlayContent({ title, onClose, containerStyle, panelStyle, panelEntering, children }: Props) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const surface = {
    backgroundColor: colors.raised,
    borderColor: colors.divider,
    borderWidth: isDark ? 1 : 0,
  };
  return (
    <ModalLayer title={title} onClose={onClose}>
      <Animated.View
        entering={fadeIn}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          importantForAccessibility="no"
          onPress={onClose}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.passThrough]}>
        <View
          style={[
            styles.container,
            styles.passThrough,
            { marginTop: insets.top, marginBottom: insets.bottom },
            containerStyle,
          ]}
        >
          <Animated.View entering={panelEntering ?? fadeIn} style={[styles.panel, surface, panelStyle]}>
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  container: { flex: 1, justifyContent: 'center' },
  panel: { alignSelf: 'center', maxHeight: '100%' },
});
