// A scrolling list in which legs can be dragged onto runners.
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatListProps, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ScreenList, Text } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { layout, radius, space, useTheme } from '@/theme';
import { useAssign } from '../useAssign';
import { createLegDrag, LegDragContext } from './legDrag';

/** Clear of the finger that holds it. */
const GHOST_ABOVE = 68;
const FIRST_CARDS = 4;
/** A tap waits for the batch that is being drawn. */
const CARDS_PER_BATCH = 2;
const EVERY_SCREENFUL = 201;

export function DragArea(list: FlatListProps<Member>) {
  const navigation = useNavigation();
  const assign = useAssign();
  const [drag] = useState(() =>
    createLegDrag(assign, (legId) => navigation.navigate('AssignLeg', { legId })),
  );
  useEffect(() => () => drag.endDrag(false), [drag]);
  return (
    <LegDragContext value={drag}>
      <View ref={(view) => drag.setViewport(view)} collapsable={false} style={styles.frame}>
        <ScreenList
          ref={(view) => drag.setList(view)}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => drag.setScrollOffset(nativeEvent.contentOffset.y)}
          onContentSizeChange={(_, height) => drag.setContentHeight(height)}
          initialNumToRender={FIRST_CARDS}
          maxToRenderPerBatch={CARDS_PER_BATCH}
          // Cards come a few at a time but never go: one that was unmounted would take its drag with it.
          windowSize={EVERY_SCREENFUL}
          removeClippedSubviews={false}
          {...list}
        />
        <Ghost />
      </View>
    </LegDragContext>
  );
}

function Ghost() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const team = useTeam();
  const { leg, targetRunnerId, x, y } = useStore(use(LegDragContext).store);
  if (!leg) return null;
  const { number } = leg;
  const newRunner =
    targetRunnerId &&
    targetRunnerId !== team.legs[number - 1]?.runnerId &&
    team.membersById.get(targetRunnerId);
  // The spacer gives way first, which keeps the pill on the screen at either side.
  return (
    <View style={[styles.track, { transform: [{ translateY: Math.max(0, y - GHOST_ABOVE) }] }]}>
      <View style={[styles.spacer, { width: Math.max(0, x - layout.touch) }]} />
      <View
        style={[styles.ghost, { backgroundColor: colors.primary, boxShadow: `0 6px 16px ${colors.shadow}` }]}
      >
        <Text variant="strong" tone="onFill" numberOfLines={1}>
          {newRunner
            ? t('roster.drag.onto', { number, name: format.name(newRunner) })
            : t('roster.leg', { number })}
        </Text>
      </View>
    </View>
  );
}

/** Takes legs for one runner, and is ringed while one hovers over it. */
export function DropTarget({ runnerId, children }: { runnerId: string; children: ReactNode }) {
  const { colors } = useTheme();
  const drag = use(LegDragContext);
  const isOver = useStore(drag.store, ({ targetRunnerId }) => targetRunnerId === runnerId);
  return (
    <View ref={(view) => drag.setTarget(runnerId, view)} collapsable={false}>
      {children}
      {isOver && <View style={[StyleSheet.absoluteFill, styles.ring, { borderColor: colors.primary }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  track: {
    position: 'absolute',
    top: 0,
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  spacer: { flexShrink: 1 },
  ghost: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: layout.touch,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  ring: { borderWidth: 2, borderRadius: radius.lg, pointerEvents: 'none' },
});
