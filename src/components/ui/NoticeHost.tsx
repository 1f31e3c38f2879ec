// Shows the notices, above whatever the screen in front keeps along its bottom edge.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { create, useStore } from 'zustand';
import { useStores } from '@/hooks/useStores';
import { listVisibleNotices, type Notice, NOTICE_DURATION_MS } from '@/store/noticeStore';
import { layout, palettes, radius, space, ThemeScope } from '@/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const useClearance = create<{ bottom: number | 'inline' }>(() => ({ bottom: 0 }));

/** While this screen is in front, notices stay this far above the bottom of the window. */
export function useNoticeClearance(bottom: number | 'inline'): void {
  const isFocused = useIsFocused();
  // `useFocusEffect` runs after paint, which would draw a notice at the previous screen's offset for a frame.
  useLayoutEffect(() => {
    if (isFocused) useClearance.setState({ bottom });
  }, [isFocused, bottom]);
}

function NoticeBar({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const { clock, notices } = useStores();
  const { dismiss } = notices.getState();
  const { id, text, action, isProblem } = notice;

  useAnnouncement(text);
  useEffect(() => {
    if (!isProblem) return clock.after(NOTICE_DURATION_MS, () => dismiss(id));
    // The keyboard would hide the problem.
    Keyboard.dismiss();
  }, [id, isProblem, dismiss, clock]);

  const close = () => dismiss(id);
  function runAction() {
    close();
    action?.run();
  }
  // Dark in every theme, as a pale bar would dazzle at night. Paper's own Snackbar logs a warning in browsers.
  return (
    <ThemeScope name="recorder">
      <Surface elevation={3} role={isProblem ? 'alert' : 'status'} style={styles.bar}>
        {isProblem && <Icon name="alert-circle-outline" tone="error" />}
        <Text grow style={styles.text}>
          {text}
        </Text>
        {action && <Button label={action.label} variant="text" tone="warning" onPress={runAction} />}
        {isProblem && <IconButton icon="close" label={t('common.dismiss')} onPress={close} />}
      </Surface>
    </ThemeScope>
  );
}

function NoticeBars() {
  const { notices } = useStore(useStores().notices);
  return listVisibleNotices(notices).map((notice) => <NoticeBar key={notice.id} notice={notice} />);
}

/** Lays the notices out as part of the screen while it is focused, so that they cover none of its controls. */
export function InlineNotices() {
  useNoticeClearance('inline');
  return useIsFocused() && <NoticeBars />;
}

export function NoticeHost() {
  const { bottom } = useClearance();
  if (bottom === 'inline') return null;
  return (
    <View style={[styles.place, { bottom }]}>
      <NoticeBars />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.maxWidth,
    gap: space.xs,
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
