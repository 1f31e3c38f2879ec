// A scrolling list in which legs can be dragged onto runners.
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type FlatList,
  type FlatListProps,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  View,
} from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useStore } from 'zustand';
import { ScreenList, Text } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { radius, space, useTheme } from '@/theme';
import { useAssign } from '../useAssign';
import { createLegDrag, DragListContext, getTargetRunnerId, LegDragContext } from './legDrag';

const INITIAL_CARD_COUNT = 4;
/** A tap waits for the batch that is being rendered. */
const CARDS_PER_BATCH = 2;
/** In viewport heights. A card that was unmounted would cancel its drag, so all stay mounted. */
const RENDER_WINDOW_SIZE = 201;

export function DragArea(list: FlatListProps<Member>) {
  const navigation = useNavigation();
  const assign = useAssign();
  const [drag] = useState(() =>
    createLegDrag(assign, (legId) => navigation.navigate('AssignLeg', { legId })),
  );
  const listRef = useAnimatedRef<FlatList<Member>>();

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const remainingHeight = contentSize.height - layoutMeasurement.height - contentOffset.y;
    drag.scrollStore.setState({ isAtTop: contentOffset.y < 1, isAtBottom: remainingHeight < 1 });
  }

  return (
    <LegDragContext value={drag}>
      <DragListContext value={listRef}>
        <View style={styles.viewport}>
          <Sortable.MultiZoneProvider>
            <Sortable.BaseZone
              collapsable={false}
              onItemEnter={() => drag.setIsInViewport(true)}
              onItemLeave={() => drag.setIsInViewport(false)}
              style={styles.viewport}
            >
              <ScreenList
                ref={listRef}
                scrollEventThrottle={16}
                onScroll={handleScroll}
                onContentSizeChange={() => drag.scrollStore.setState({ isAtBottom: false })}
                initialNumToRender={INITIAL_CARD_COUNT}
                maxToRenderPerBatch={CARDS_PER_BATCH}
                windowSize={RENDER_WINDOW_SIZE}
                removeClippedSubviews={false}
                {...list}
              />
            </Sortable.BaseZone>
          </Sortable.MultiZoneProvider>
        </View>
      </DragListContext>
    </LegDragContext>
  );
}

function DropHighlight({ legNumber, runnerId }: { legNumber: number; runnerId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = useFormat().name(useTeam().membersById.get(runnerId));
  return (
    <View style={[StyleSheet.absoluteFill, styles.highlight, { borderColor: colors.primary }]}>
      <View style={[styles.caption, { backgroundColor: colors.primary }]}>
        <Text variant="smallStrong" tone="onFill" numberOfLines={1}>
          {t('roster.drag.onto', { number: legNumber, name })}
        </Text>
      </View>
    </View>
  );
}

/** Accepts legs for one runner, and is highlighted while one is over it. */
export function DropTarget({ runnerId, children }: { runnerId: string; children: ReactNode }) {
  const drag = use(LegDragContext);
  const leg = useStore(drag.store, (state) => (getTargetRunnerId(state) === runnerId ? state.leg : null));
  return (
    <Sortable.BaseZone
      collapsable={false}
      onItemEnter={() => drag.enterCard(runnerId)}
      onItemLeave={() => drag.leaveCard(runnerId)}
    >
      {children}
      {leg && <DropHighlight legNumber={leg.number} runnerId={runnerId} />}
    </Sortable.BaseZone>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  highlight: { alignItems: 'flex-start', borderWidth: 2, borderRadius: radius.lg, pointerEvents: 'none' },
  caption: {
    maxWidth: '90%',
    marginTop: -space.md,
    marginLeft: space.md,
    paddingVertical: 2,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
});
