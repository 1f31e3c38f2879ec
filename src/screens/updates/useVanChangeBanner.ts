import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Banner } from '@/components/ui';
import { useMe, useTeam } from '@/hooks/useTeam';
import { getMeetingVan } from '@/raceDay/vanChange';
import { useVanDelivery } from './useVanDelivery';

const tones = { delivered: 'success', onServer: 'info', undelivered: 'warning' } as const;

/** At a van change: whether the other van has this van's times and, if not, what to do. */
export function useVanChangeBanner(now: number): ComponentProps<typeof Banner> | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const van = getMeetingVan(useTeam(), useMe().van, now);
  const delivery = useVanDelivery(van);
  if (van === null || !delivery) return null;
  const action = {
    label: t('updates.code.show'),
    icon: 'qrcode',
    onPress: () => navigate('UpdateCode'),
  } as const;
  return {
    tone: tones[delivery],
    title: t(`updates.vanChange.${delivery}.title`, { van }),
    text: t(`updates.vanChange.${delivery}.text`, { van }),
    action: delivery === 'delivered' ? undefined : action,
  };
}
