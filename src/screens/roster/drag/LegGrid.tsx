// Lays out legs three to a row. Inside a DragArea, whoever may edit the roster can drag them to a DropTarget.
import { type ReactNode, use, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Sortable, { type DragStartParams, type SortStrategyFactory } from 'react-native-sortables';
import { Row } from '@/components/ui';
import type { Leg } from '@/domain/entities';
import { useCan } from '@/hooks/useTeam';
import { radius, space, useTheme } from '@/theme';
import { DragListContext, LegDragContext } from './legDrag';

const COLUMN_COUNT = 3;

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
  const dragList = use(DragListContext);
  const canEdit = useCan('editRoster');
  const gridRef = useRef<View>(null);
  // Set only during a drag, because an idle grid with auto-scroll enabled runs a callback on every frame.
  const [overscroll, setOverscroll] = useState<[number, number]>();

  if (!canEdit || !dragList)
    return (
      <Row wrap>
        {legs.map((leg) => (
          <View key={leg.id} style={styles.cell}>
            {renderLeg(leg)}
          </View>
        ))}
      </Row>
    );

  function startDrag({ key }: DragStartParams) {
    const leg = legs.find(({ id }) => id === key);
    const bounds = gridRef.current?.getBoundingClientRect();
    if (leg) drag.startDrag(leg);
    // Auto-scroll stops at the grid's own edges unless it is allowed the rest of the list.
    if (bounds) setOverscroll(dragList?.measureContentAround(bounds.top, bounds.bottom));
  }

  function endDrag() {
    setOverscroll(undefined);
    drag.endDrag();
  }

  return (
    <View ref={gridRef} collapsable={false}>
      <Sortable.Grid
        data={[...legs]}
        renderItem={({ item }) => (
          <View style={[styles.opaque, { backgroundColor: colors.card }]}>{renderLeg(item)}</View>
        )}
        columns={COLUMN_COUNT}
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
        scrollableRef={dragList.listRef}
        autoScrollEnabled={!!overscroll}
        autoScrollMaxOverscroll={overscroll ?? 0}
        onDragStart={startDrag}
        onDragEnd={endDrag}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '28%', flexGrow: 1, maxWidth: '32%' },
  // A chip's tint is translucent, and the cards would show through it during a drag.
  opaque: { borderRadius: radius.md },
});
