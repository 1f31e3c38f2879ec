// Shows the newest notice, above whatever the screen in front keeps along its bottom edge.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create, useStore } from 'zustand';
import { useStores } from '@/hooks/useStores';
import { layout, radius, space } from '@/theme';

const SHOWN_MS = 5000;

const useClearance = create(() => ({ bottom: 0 }));

/** While this screen is in front, notices stay this far above the bottom of the window. */
export function useNoticeClearance(bottom: number): void {
  useFocusEffect(useCallback(() => useClearance.setState({ bottom }), [bottom]));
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
  }, [notice, dismiss, stores.clock]);

  if (!notice) return null;
  const close = () => dismiss(notice.id);
  return (
    <Snackbar
      key={notice.id}
      visible
      role={notice.isProblem ? 'alert' : 'status'}
      duration={Infinity}
      onDismiss={close}
      action={
        notice.action && {
          label: notice.action.label,
          onPress: notice.action.run,
          contentStyle: styles.action,
        }
      }
      icon="close"
      iconAccessibilityLabel={t('common.dismiss')}
      onIconPress={notice.isProblem ? close : undefined}
      wrapperStyle={[styles.place, { bottom }]}
      style={styles.bar}
    >
      {notice.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { alignSelf: 'center', maxWidth: layout.maxWidth, paddingBottom: 0 },
  bar: { marginHorizontal: space.md, borderRadius: radius.lg },
  action: { minHeight: layout.touch },
});
