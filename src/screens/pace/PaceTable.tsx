// A page that ends in the table. Headings stick, the first column is pinned, and only rows near the window are drawn.
// A FlatList cannot do this: the rows' right halves must share one sideways scroller, inside the vertical one.
import { type ReactNode, type Ref, startTransition, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type NativeScrollEvent, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Segmented, Stack, Text, useContentStyle } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { ScheduledLeg } from '@/raceDay/schedule';
import type { RacePosition } from '@/raceDay';
import { radius, space, useTheme } from '@/theme';
import { COLUMNS, type Group, GROUPS } from './columns';
import { getCurrentState, PinnedHalf, SlidingHalf } from './PaceRow';
import { type TableSizes, useTableSizes } from './useTableSizes';

/** Rows come and go this many at a time, with as many again drawn past each edge of the window. */
const BATCH = 8;

export interface PaceTableHandle {
  scrollToLeg(number: number): void;
}

interface Props {
  ref: Ref<PaceTableHandle>;
  rows: readonly ScheduledLeg[];
  position: RacePosition | null;
  isStale(row: ScheduledLeg): boolean;
  /** Told which group of columns is in view. */
  above(group: Group): ReactNode;
  below: ReactNode;
}

function Headings({ sizes, slid }: { sizes: TableSizes; slid: Animated.Value }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [translateX] = useState(() => Animated.multiply(slid, -1));
  return (
    <View aria-hidden style={[styles.headings, { backgroundColor: colors.inset }]}>
      <Text variant="caption" tone="secondary" style={[styles.corner, { width: sizes.pinned }]}>
        {t('pace.table.corner')}
      </Text>
      <View style={styles.clip}>
        <Animated.View style={[styles.line, { transform: [{ translateX }] }]}>
          {COLUMNS.map(({ key }) => (
            <View key={key} style={{ width: sizes.column }}>
              <Text variant="caption" tone="secondary" align="center">
                {t(`pace.table.column.${key}`).replace(' ', '\n')}
              </Text>
            </View>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

export function PaceTable({ ref, rows, position, isStale, above, below }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const sizes = useTableSizes();
  const page = useRef<ScrollView>(null);
  const slider = useRef<ScrollView>(null);
  const tableTop = useRef(0);
  const [slid] = useState(() => new Animated.Value(0));
  const [group, setGroup] = useState<Group>('arrivals');
  const [batch, setBatch] = useState(0);
  const [isLaidOut, setIsLaidOut] = useState(false);

  useImperativeHandle(ref, () => ({
    scrollToLeg(number) {
      const rowsBefore = rows.filter(({ leg }) => leg.number < number).length;
      page.current?.scrollTo({ y: tableTop.current + Math.max(0, rowsBefore - 1) * sizes.row });
    },
  }));

  const onSlide = Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: slid } } }], {
    useNativeDriver: Platform.OS !== 'web',
    listener: ({ nativeEvent }) =>
      setGroup(GROUPS[Math.round(nativeEvent.contentOffset.x / sizes.group)] ?? group),
  });

  const first = Math.max(0, Math.min(batch * BATCH, rows.length - sizes.rowsInView) - BATCH);
  // The page opens with the few rows that show under the chart, and the rest follow once that is laid out.
  const drawn = rows.slice(first, isLaidOut ? (batch + 2) * BATCH + sizes.rowsInView : BATCH);
  const halves = (Half: typeof PinnedHalf) => (
    <View style={{ height: rows.length * sizes.row, paddingTop: first * sizes.row }}>
      {drawn.map((row) => (
        <Half
          key={row.leg.id}
          row={row}
          format={format}
          sizes={sizes}
          currentState={position?.current.leg.id === row.leg.id ? getCurrentState(position) : null}
          isStale={isStale(row)}
        />
      ))}
    </View>
  );

  return (
    <ScrollView
      ref={page}
      testID="pace-page"
      contentContainerStyle={useContentStyle()}
      stickyHeaderIndices={[1]}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        setBatch(
          Math.max(0, Math.floor((nativeEvent.contentOffset.y - tableTop.current) / sizes.row / BATCH)),
        )
      }
    >
      <Stack
        gap="sm"
        style={styles.above}
        onLayout={({ nativeEvent: { layout } }) => {
          tableTop.current = layout.y + layout.height;
          startTransition(() => setIsLaidOut(true));
        }}
      >
        {above(group)}
      </Stack>
      <View>
        <Stack
          gap="sm"
          style={[styles.sticky, { backgroundColor: colors.page, marginHorizontal: sizes.margin }]}
        >
          <Segmented
            label={t('pace.table.groups')}
            options={GROUPS.map((value) => ({ value, label: t(`pace.table.group.${value}`) }))}
            value={group}
            onChange={(chosen) => slider.current?.scrollTo({ x: GROUPS.indexOf(chosen) * sizes.group })}
          />
          <Headings sizes={sizes} slid={slid} />
        </Stack>
      </View>
      <View style={[styles.body, { backgroundColor: colors.card, marginHorizontal: sizes.margin }]}>
        <View style={[styles.pinned, { width: sizes.pinned, borderColor: colors.divider }]}>
          {halves(PinnedHalf)}
        </View>
        <Animated.ScrollView
          ref={slider}
          horizontal
          role="group"
          aria-label={t('pace.table.label')}
          tabIndex={0}
          bounces={false}
          snapToInterval={sizes.column}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={onSlide}
        >
          {halves(SlidingHalf)}
        </Animated.ScrollView>
      </View>
      <Stack gap="sm">{below}</Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  above: { paddingBottom: space.lg },
  sticky: { paddingTop: space.xs },
  headings: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  corner: { paddingLeft: space.md },
  clip: { flex: 1, overflow: 'hidden' },
  line: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start' },
  body: {
    flexDirection: 'row',
    marginBottom: space.lg,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
    overflow: 'hidden',
  },
  pinned: { borderRightWidth: StyleSheet.hairlineWidth },
});
