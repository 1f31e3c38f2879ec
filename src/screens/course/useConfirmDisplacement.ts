import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui';
import { useStores } from '@/hooks/useStores';
import { getRacePosition } from '@/raceDay';

/**
 * Returns a guard for a move or deletion that renumbers the legs from `firstLegNumber` on. It asks the user if that
 * includes the leg under way, and resolves to whether the edit may proceed.
 */
export function useConfirmDisplacement() {
  const { t } = useTranslation();
  const { clock, team: teamStore } = useStores();
  const confirm = useConfirm();
  return useCallback(
    async (firstLegNumber: number): Promise<boolean> => {
      const { team, me } = teamStore.getState();
      const number = getRacePosition(team, me.van, clock.now())?.current.leg.number ?? 0;
      if (firstLegNumber > number) return true;
      return confirm({
        title: t('course.displace.title', { number }),
        text: t('course.displace.text', { number }),
        confirmLabel: t('course.displace.confirm'),
        destructive: true,
      });
    },
    [clock, confirm, t, teamStore],
  );
}
