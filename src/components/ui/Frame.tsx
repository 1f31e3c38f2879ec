// What all screens share: safe areas, the keyboard, a column at most 600 wide, and room for a footer or floating pill.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, type ReactNode, type Ref, use, useState } from 'react';
import { FlatList, type FlatListProps, Platform, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, radius, type Space, space, useTheme } from '@/theme';
import { type Action, Button } from './Button';
import { useNoticeClearance } from './NoticeHost';
import { LightStatusBar } from './SystemBars';

const FLOATING_ROOM = 64;
/** Between the caret and the keyboard, for the field's error and the button that follows it. */
const FOCUSED_FIELD_MARGIN = 112;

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

/** `footerHeight` is the part of the footer that stays above the keyboard. */
function Scroller({
  hero,
  footerHeight,
  children,
}: Pick<Props, 'hero' | 'children'> & { footerHeight: number }) {
  return (
    <KeyboardAwareScrollView
      {...scrolling}
      bottomOffset={FOCUSED_FIELD_MARGIN + footerHeight}
      contentContainerStyle={styles.scroller}
    >
      {hero}
      <View style={[useContentStyle(), styles.spaced, !!hero && styles.overlapping]}>{children}</View>
    </KeyboardAwareScrollView>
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
      // A frame that scrolls keeps its size, and scrolls the focused field into view instead.
      enabled={!scroll}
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
          {scroll ? (
            <Scroller hero={hero} footerHeight={footer ? footerHeight - homeBar : 0}>
              {children}
            </Scroller>
          ) : (
            children
          )}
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
        <KeyboardStickyView
          enabled={scroll}
          offset={{ opened: homeBar }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[
            styles.footer,
            { backgroundColor: colors.page, borderColor: colors.divider, paddingBottom: homeBar + space.md },
          ]}
        >
          <View style={[columnStyle, styles.footerContent]}>{footer}</View>
        </KeyboardStickyView>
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
