import { memo, type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Icon, IconButton, Row, Stack, Text, TextDisc } from '@/components/ui';
import type { Leg } from '@/domain/entities';
import { runnerOf } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { layout, radius, space, useTheme, vanTone } from '@/theme';
import type { ReorderDrag, Slots } from './reorderDrag';

interface FaceProps {
  leg: Leg;
  number: number;
  handle: ReactNode;
  isLifted?: boolean;
  children?: ReactNode;
}

function Face({ leg, number, handle, isLifted, children }: FaceProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const runner = runnerOf(useTeam(), leg);
  const lifted = {
    backgroundColor: colors.raised,
    boxShadow: `0 0 0 2px ${colors.primary}, 0 6px 16px ${colors.shadow}`,
  };
  return (
    <Row gap="none" style={[styles.face, isLifted ? lifted : { backgroundColor: colors.card }]}>
      {handle}
      <TextDisc text={`${number}`} size={36} tone={runner ? vanTone(runner.van) : 'secondary'} />
      <Stack gap="none" grow style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {leg.endName
            ? t('course.reorder.destination', { place: leg.endName })
            : t('course.leg', { number: leg.number })}
        </Text>
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {t('course.reorder.detail', {
            distance: format.distance(leg.distanceKm),
            runner: runner ? format.name(runner) : t('course.reorder.noRunner'),
          })}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

/** The row under the finger. */
export function LiftedRow({ drag, rowHeight }: { drag: ReorderDrag; rowHeight: number }) {
  const { leg, to, y } = useStore(drag.store);
  const handle = (
    <View style={styles.handle}>
      <Icon name="drag" size={24} tone="primary" />
    </View>
  );
  return (
    leg && (
      <View aria-hidden style={[styles.lifted, { height: rowHeight, transform: [{ translateY: y }] }]}>
        <Face isLifted leg={leg} number={to} handle={handle} />
      </View>
    )
  );
}

interface Props extends Slots {
  leg: Leg;
  drag: ReorderDrag;
  onMove(legId: string, to: number): unknown;
}

export const ReorderRow = memo(function ReorderRow({ leg, drag, onMove, first, last, rowHeight }: Props) {
  const { t } = useTranslation();
  const { id, number } = leg;
  const liftedId = useStore(drag.store, (state) => state.leg?.id);
  const from = useTeam().legs.find((other) => other.id === liftedId)?.number;
  const shift = useStore(drag.store, ({ to }) => {
    if (from === undefined) return 0;
    if (from === number) return to - number;
    return from < number && number <= to ? -1 : to <= number && number < from ? 1 : 0;
  });
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .runOnJS(true)
        .onStart(({ absoluteY }) => drag.lift(leg, absoluteY, { first, last, rowHeight }))
        .onUpdate(({ absoluteY }) => drag.move(absoluteY))
        .onEnd((_, isDropped) => void drag.release(isDropped)),
    [drag, leg, first, last, rowHeight],
  );
  // Carried many screens away, a leg loses its row, and the gesture goes with it.
  useEffect(() => () => void (drag.store.getState().leg?.id === id && drag.release(true)), [drag, id]);

  const handle =
    number < first ? (
      <View accessible role="img" aria-label={t('course.reorder.locked', { number })} style={styles.handle}>
        <Icon name="lock-outline" tone="faint" />
      </View>
    ) : (
      <GestureDetector gesture={pan}>
        <View testID={`drag-leg-${number}`} collapsable={false} style={styles.handle}>
          <Icon name="drag" size={24} />
        </View>
      </GestureDetector>
    );

  return (
    <View
      testID={`reorder-leg-${number}`}
      style={[
        { height: rowHeight, transform: [{ translateY: shift * rowHeight }] },
        id === liftedId && styles.slot,
      ]}
    >
      <Face leg={leg} number={number + shift} handle={handle}>
        {number >= first && (
          <>
            <IconButton
              icon="arrow-up"
              tone="secondary"
              label={t('course.reorder.up', { number })}
              disabled={number === first}
              onPress={() => onMove(id, number - 1)}
            />
            <IconButton
              icon="arrow-down"
              tone="secondary"
              label={t('course.reorder.down', { number })}
              disabled={number === last}
              onPress={() => onMove(id, number + 1)}
            />
          </>
        )}
      </Face>
    </View>
  );
});

const styles = StyleSheet.create({
  face: { flex: 1, marginVertical: space.xs, borderRadius: radius.lg },
  handle: { alignSelf: 'stretch', width: layout.touch, alignItems: 'center', justifyContent: 'center' },
  words: { marginHorizontal: space.sm },
  slot: { opacity: 0.3 },
  lifted: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.maxWidth,
    paddingHorizontal: layout.gutter,
    pointerEvents: 'none',
  },
});
