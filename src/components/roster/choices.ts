import type { Choice, IconName } from '@/components/ui';
import type { Race, Role, Van } from '@/domain/entities';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { getVanTone } from '@/theme';

export const roleIcons: Record<Role, IconName> = {
  runner: 'run',
  vanLead: 'timer-outline',
  captain: 'flag-variant',
};

export const getVanChoices = (vans: readonly Van[], format: Format): Choice<Van>[] =>
  vans.map((van) => ({ value: van, label: format.van(van), tone: getVanTone(van), icon: 'van-passenger' }));

export const getVanCountChoices = (): Choice<Race['vanCount']>[] => [
  { value: 2, label: i18n.t('roster.vanCount.two') },
  { value: 1, label: i18n.t('roster.vanCount.one') },
  { value: 0, label: i18n.t('roster.vanCount.none') },
];
