// Shows the newest notice, above whatever the screen in front keeps along its bottom edge.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { create, useStore } from 'zustand';
import { useStores } from '@/hooks/useStores';
import { layout, palettes, radius, space, ThemeScope } from '@/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const SHOWN_MS = 5000;

const useClearance = create(() => ({ bottom: 0 }));

/** While this screen is in front, notices stay this far above the bottom of the window. */
export function useNoticeClearance(bottom: number): void {
  const isFocused = useIsFocused();
  // `useFocusEffect` runs after paint, which would draw a notice at the previous screen's offset for a frame.
  useLayoutEffect(() => {
    if (isFocused) useClearance.setState({ bottom });
  }, [isFocused, bottom]);
}

export function NoticeHost() {
  const { t } = useTranslation();
  const stores = useStores();
  const { notices, dismiss } = useStore(stores.notices);
  const { bottom } = useClearance();
  const notice = notices.at(-1);

  useEffect(() => {
    if (!notice) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.text);
    if (!notice.isProblem) return stores.clock.after(SHOWN_MS, () => dismiss(notice.id));
    // The keyboard would hide the problem.
    Keyboard.dismiss();
  }, [notice, dismiss, stores.clock]);

  if (!notice) return null;
  const { text, action, isProblem } = notice;
  const close = () => dismiss(notice.id);
  function act() {
    close();
    action?.run();
  }
  // Dark in every theme, as a pale bar would dazzle at night. Paper's own Snackbar logs a warning in browsers.
  return (
    <ThemeScope name="recorder">
      <View style={[styles.place, { bottom }]}>
        <Surface
          key={notice.id}
          elevation={3}
          role={isProblem ? 'alert' : 'status'}
          aria-live="polite"
          style={styles.bar}
        >
          {isProblem && <Icon name="alert-circle-outline" tone="error" />}
          <Text grow style={styles.text}>
            {text}
          </Text>
          {action && <Button label={action.label} variant="text" tone="warning" onPress={act} />}
          {isProblem && <IconButton icon="close" label={t('common.dismiss')} onPress={close} />}
        </Surface>
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.maxWidth,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.lg,
    backgroundColor: palettes.recorder.divider,
  },
  text: { paddingVertical: space.md },
});
