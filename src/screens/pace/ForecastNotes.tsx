// What goes with forecast temperatures wherever they show: their age once stale, and their source's credit.
import { useTranslation } from 'react-i18next';
import { Tag, Text } from '@/components/ui';
import type { Leg } from '@/domain/entities';
import { useForecastCredit } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useTeam } from '@/hooks/useTeam';
import { MINUTE_MS } from '@/lib/time';
import { isForecastStale } from '@/raceDay/forecast';

export function StaleForecastTag({ legs }: { legs: readonly Leg[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const now = useNow(MINUTE_MS);
  const stale = legs.find((leg) => isForecastStale(team, leg, now));
  if (!stale) return null;
  return (
    <Tag
      tone="warning"
      icon="weather-cloudy-clock"
      label={t('pace.stale', { ago: format.ago(stale.forecastFetchedAt, now) })}
    />
  );
}

export function ForecastCredit({ legs }: { legs: readonly Leg[] }) {
  const credit = useForecastCredit();
  if (!credit || !legs.some((leg) => leg.typedTempC === null && leg.forecastTempC !== null)) return null;
  return (
    <Text variant="small" tone="faint">
      {credit}
    </Text>
  );
}
