import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui';

export function DaylightTag({ isNight }: { isNight: boolean }) {
  const { t } = useTranslation();
  return isNight ? (
    <Tag icon="weather-night" tone="info" label={t('race.mine.dark')} />
  ) : (
    <Tag icon="white-balance-sunny" tone="accent" label={t('race.mine.daylight')} />
  );
}
