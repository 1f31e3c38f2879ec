// Puts the legs in order, by dragging or with arrows. Each move is saved at once, and can be undone.
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import { DetailScreen, Text, useContentStyle } from '@/components/ui';
import { countLockedLegs, buildMoveLegPatches } from '@/domain/course/order';
import type { Leg } from '@/domain/entities';
import { getLegRunner } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { useTeam } from '@/hooks/useTeam';
import { haptics } from '@/services/device/haptics';
import { space, getVanTone } from '@/theme';
import { useConfirmDisplacement } from '../useConfirmDisplacement';
import { ReorderRow } from './ReorderRow';

function ReorderList() {
  const { t } = useTranslation();
  const stores = useStores();
  const format = useFormat();
  const team = useTeam();
  const confirmDisplacement = useConfirmDisplacement();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [unsavedDropCount, setUnsavedDropCount] = useState(0);
  const lockedCount = countLockedLegs(team);

  const moveLeg = useCallback(
    async (legId: string, to: number): Promise<boolean> => {
      const { team: latestTeam, save } = stores.team.getState();
      const leg = latestTeam.legs.find(({ id }) => id === legId);
      if (!leg || !(await confirmDisplacement(Math.min(leg.number, to)))) return false;
      return !!(await save(
        buildMoveLegPatches(latestTeam, leg, to),
        t('course.reorder.moved', { from: leg.number, to }),
      ));
    },
    [confirmDisplacement, stores, t],
  );

  async function handleDrop({ key, fromIndex, toIndex }: SortableGridDragEndParams<Leg>) {
    if (fromIndex === toIndex) return;
    if (!(await moveLeg(key, lockedCount + toIndex + 1))) setUnsavedDropCount((count) => count + 1);
  }

  function renderRow(leg: Leg) {
    const { id, number, endName } = leg;
    const runner = getLegRunner(team, leg);
    return (
      <ReorderRow
        key={id}
        legId={id}
        number={number}
        title={endName ? t('course.reorder.destination', { place: endName }) : t('course.leg', { number })}
        detail={t('course.reorder.detail', {
          distance: format.distance(leg.distanceKm),
          runner: runner ? format.name(runner) : t('course.reorder.noRunner'),
        })}
        tone={runner ? getVanTone(runner.van) : 'secondary'}
        isLocked={number <= lockedCount}
        canMoveUp={number > lockedCount + 1}
        canMoveDown={number < team.legs.length}
        onMove={moveLeg}
      />
    );
  }

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={[useContentStyle(), styles.content]}>
      <Text tone="secondary">{t('course.reorder.hint')}</Text>
      {team.legs.slice(0, lockedCount).map(renderRow)}
      <Sortable.Grid
        // The grid keeps a dropped order until its data changes, so it is remounted when a drop is not saved.
        key={unsavedDropCount}
        data={team.legs.slice(lockedCount)}
        renderItem={({ item }) => renderRow(item)}
        rowGap={space.sm}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={Infinity}
        overDrag="vertical"
        activeItemScale={1.03}
        inactiveItemOpacity={0.7}
        enableActiveItemSnap={false}
        scrollableRef={scrollRef}
        onDragStart={haptics.commit}
        onOrderChange={haptics.tap}
        onDragEnd={handleDrop}
      />
    </Animated.ScrollView>
  );
}

export function ReorderScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen exit="close" title={t('course.reorder.title')} scroll={false}>
      <ReorderList />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.sm } });
