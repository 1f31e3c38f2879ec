// Lays out legs in a grid. Inside a DragArea, whoever may edit the roster can drag them to a DropTarget.
import { type ReactNode, use, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Sortable, { type DragStartParams, type SortStrategyFactory } from 'react-native-sortables';
import { useStore } from 'zustand';
import { Row } from '@/components/ui';
import type { Leg } from '@/domain/entities';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useCan } from '@/hooks/useTeam';
import { radius, space, useTheme } from '@/theme';
import { DragListContext, LegDragContext } from './legDrag';

const SCROLL_POINTS_PER_SEC = 900;
/** Auto-scroll slows to a stop over this distance past the grid, which is a small part of the list. */
const UNLIMITED_OVERSCROLL = 1_000_000;

/** On a phone a swipe over a leg scrolls, and a hold lifts it. A mouse drags without holding still. */
const activation = Platform.select({
  web: { dragActivationDelay: 100, dragActivationFailOffset: Infinity },
  default: { dragActivationDelay: 220, dragActivationFailOffset: 8 },
});

/** A runner's legs always stay in course order. */
const keepOrder: SortStrategyFactory = () => () => {
  'worklet';
  return undefined;
};

interface Props {
  legs: readonly Leg[];
  renderLeg(leg: Leg): ReactNode;
}

export function LegGrid({ legs, renderLeg }: Props) {
  const { colors } = useTheme();
  const drag = use(LegDragContext);
  const listRef = use(DragListContext);
  const canEdit = useCan('editRoster');
  const hasLargeText = useHasLargeText();
  const [isDragging, setIsDragging] = useState(false);
  const canScrollUp = useStore(drag.scrollStore, ({ isAtTop }) => isDragging && !isAtTop);
  const canScrollDown = useStore(drag.scrollStore, ({ isAtBottom }) => isDragging && !isAtBottom);

  if (!canEdit || !listRef)
    return (
      <Row wrap>
        {legs.map((leg) => (
          <View key={leg.id} style={hasLargeText ? styles.halfCell : styles.thirdCell}>
            {renderLeg(leg)}
          </View>
        ))}
      </Row>
    );

  function startDrag({ key }: DragStartParams) {
    const leg = legs.find(({ id }) => id === key);
    if (leg) drag.startDrag(leg);
    setIsDragging(true);
  }

  function endDrag() {
    setIsDragging(false);
    drag.endDrag();
  }

  return (
    <Sortable.Grid
      data={[...legs]}
      renderItem={({ item }) => (
        <View style={[styles.opaque, { backgroundColor: colors.card }]}>{renderLeg(item)}</View>
      )}
      columns={hasLargeText ? 2 : 3}
      columnGap={space.sm}
      rowGap={space.sm}
      strategy={keepOrder}
      {...activation}
      activationAnimationDuration={150}
      dropAnimationDuration={0}
      enableActiveItemSnap={false}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      scrollableRef={listRef}
      // An idle grid with auto-scroll enabled would run a callback on every frame.
      autoScrollEnabled={isDragging}
      autoScrollMaxOverscroll={UNLIMITED_OVERSCROLL}
      // The library would go on advancing its offset past the list's end, and be slow to reverse.
      autoScrollMaxVelocity={[
        canScrollUp ? SCROLL_POINTS_PER_SEC : 0,
        canScrollDown ? SCROLL_POINTS_PER_SEC : 0,
      ]}
      onDragStart={startDrag}
      onDragEnd={endDrag}
    />
  );
}

const styles = StyleSheet.create({
  halfCell: { flexBasis: '44%', flexGrow: 1, maxWidth: '49%' },
  thirdCell: { flexBasis: '28%', flexGrow: 1, maxWidth: '32%' },
  // A chip's tint is translucent, and the cards would show through it during a drag.
  opaque: { borderRadius: radius.md },
});
