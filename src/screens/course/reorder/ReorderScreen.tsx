// Puts the legs in order, by dragging or with arrows. Each move is saved at once, and can be undone.
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DetailScreen, ScreenList } from '@/components/ui';
import { lockedLegs, movePatches } from '@/domain/course/order';
import { useStores } from '@/hooks/useStores';
import { useTeam } from '@/hooks/useTeam';
import { space, textStyles } from '@/theme';
import { createReorderDrag } from './reorderDrag';
import { LiftedRow, ReorderRow } from './ReorderRow';

const TEXT_HEIGHT = textStyles.strong.lineHeight + textStyles.small.lineHeight;

export function ReorderScreen() {
  const { t } = useTranslation();
  const stores = useStores();
  const team = useTeam();
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.ceil(TEXT_HEIGHT * Math.min(2, Math.max(1, fontScale))) + space.xl;
  const slots = { first: lockedLegs(team) + 1, last: team.legs.length, rowHeight };

  const move = useCallback(
    async (legId: string, to: number) => {
      const { team: latest, save } = stores.team.getState();
      const leg = latest.legs.find(({ id }) => id === legId);
      if (leg) await save(movePatches(latest, leg, to), t('course.reorder.moved', { from: leg.number, to }));
    },
    [stores, t],
  );
  const drag = useMemo(() => createReorderDrag(move), [move]);
  useEffect(() => () => void drag.release(false), [drag]);

  return (
    <DetailScreen
      exit="close"
      title={t('course.reorder.title')}
      subtitle={t('course.reorder.hint')}
      scroll={false}
    >
      <View style={styles.frame} onLayout={({ nativeEvent }) => drag.resized(nativeEvent.layout.height)}>
        <ScreenList
          ref={(list) => drag.attach(list)}
          gap="none"
          data={team.legs}
          renderItem={({ item }) => <ReorderRow leg={item} drag={drag} onMove={move} {...slots} />}
          getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
          initialNumToRender={14}
          windowSize={11}
          // Android would cancel a drag once its row had scrolled out of sight.
          removeClippedSubviews={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => drag.scrolled(nativeEvent.contentOffset.y)}
          contentContainerStyle={{ paddingTop: 0, paddingBottom: rowHeight }}
        />
        <LiftedRow drag={drag} rowHeight={rowHeight} />
      </View>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
