// What all screens share: safe areas, the keyboard, a column at most 600 wide, and room for a footer or floating pill.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactNode, type Ref, use, useState } from 'react';
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, type Space, space, useTheme } from '@/theme';
import { type Action, Button } from './Button';
import { useNoticeClearance } from './NoticeHost';
import { useFieldInView } from './useFieldInView';

const FLOATING_ROOM = 64;

export interface FrameProps {
  /** False where the screen brings its own list, which then fills the frame. */
  scroll?: boolean;
  /** Pinned beneath the content, and above the keyboard. */
  footer?: ReactNode;
  /** A centred pill that floats over the end of the content. */
  floating?: Action;
  children: ReactNode;
}

interface Props extends FrameProps {
  /** Pinned above the content. */
  bar?: ReactNode;
  /** Scrolls with the content, at the window's full width, under a dark status bar. */
  hero?: ReactNode;
}

const BottomRoomContext = createContext(0);

/** The `contentContainerStyle` for a list of your own, inside a frame with `scroll={false}`. */
export function useContentStyle() {
  return [columnStyle, styles.content, { paddingBottom: use(BottomRoomContext) + space.xl }];
}

const scrolling = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
  // A keyboard must be able to scroll a page that holds no control.
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
} as const;

export function ScreenList<Item>({
  gap = 'md',
  contentContainerStyle,
  ...list
}: FlatListProps<Item> & { gap?: Space; ref?: Ref<FlatList<Item>> }) {
  // A gap on the container would also fall around the list's spacers, and upset its measurements.
  return (
    <FlatList
      {...scrolling}
      ItemSeparatorComponent={separators[gap]}
      ListHeaderComponentStyle={styles.listHeader}
      ListFooterComponentStyle={{ marginTop: space[gap] }}
      contentContainerStyle={[useContentStyle(), contentContainerStyle]}
      {...list}
    />
  );
}

const separators = Object.fromEntries(
  Object.entries(space).map(([name, height]) => [name, () => <View style={{ height }} />]),
);

/** For a screen whose top is dark in every theme. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

function Scroller({ hero, children }: Pick<Props, 'hero' | 'children'>) {
  const { page, content } = useFieldInView();
  return (
    <ScrollView {...scrolling} {...page} contentContainerStyle={styles.scroller}>
      <View ref={content} collapsable={false} style={styles.scroller}>
        {hero}
        <View style={[useContentStyle(), styles.spaced, !!hero && styles.overlapping]}>{children}</View>
      </View>
    </ScrollView>
  );
}

export function Frame({ bar, hero, scroll = true, footer, floating, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The context's measured height can be 0 for a frame after another screen has covered the tabs.
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const tabBarHeight = hasTabBar ? layout.tabBarHeight + insets.bottom : 0;
  const [footerHeight, setFooterHeight] = useState(0);
  const homeBar = tabBarHeight ? 0 : insets.bottom;
  const edge = footer ? 0 : homeBar;
  const bottomRoom = edge + (floating ? FLOATING_ROOM : 0);
  useNoticeClearance(tabBarHeight + (footer ? footerHeight : 0) + bottomRoom);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so a footer needs no room for it then.
      keyboardVerticalOffset={footer ? -homeBar : 0}
      style={[
        styles.fill,
        { backgroundColor: colors.page, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {!!hero && <LightStatusBar />}
      <View style={{ height: insets.top, backgroundColor: hero ? colors.headerTop : colors.page }} />
      {bar}
      <View style={styles.fill}>
        <BottomRoomContext value={bottomRoom}>
          {scroll ? <Scroller hero={hero}>{children}</Scroller> : children}
        </BottomRoomContext>
        {floating && (
          <View
            style={[styles.floating, { bottom: edge + space.lg, boxShadow: `0 4px 12px ${colors.shadow}` }]}
          >
            <Button icon="plus" {...floating} />
          </View>
        )}
      </View>
      {!!footer && (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { borderColor: colors.divider, paddingBottom: homeBar + space.md }]}
        >
          <View style={[columnStyle, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: layout.maxWidth, paddingHorizontal: layout.gutter },
  scroller: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: space.sm },
  spaced: { gap: space.lg },
  overlapping: { paddingTop: 0, marginTop: -layout.overlap },
  listHeader: { marginBottom: space.lg },
  floating: { position: 'absolute', alignSelf: 'center', borderRadius: radius.pill },
  footer: { paddingTop: space.md, borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: { gap: space.sm },
});

export const columnStyle = styles.column;
