import { useTranslation } from 'react-i18next';
import { Fact, Facts } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Workload } from '@/projection/workload';

const SHORT_REST_SEC = 2 * 3600;

export function WorkloadFacts({ distanceKm, gainM, shortestRestSec, nightLegCount }: Workload) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Facts>
      <Fact icon="map-marker-distance" text={format.distance(distanceKm)} />
      <Fact icon="trending-up" text={t('roster.climb', { height: format.height(gainM) })} />
      {nightLegCount > 0 && (
        <Fact icon="weather-night" text={t('roster.nightLegs', { count: nightLegCount })} />
      )}
      {shortestRestSec !== null && (
        <Fact
          icon="bed-outline"
          tone={shortestRestSec < SHORT_REST_SEC ? 'warning' : undefined}
          text={
            shortestRestSec < 60
              ? t('roster.noRest')
              : t('roster.rest', { span: format.span(shortestRestSec) })
          }
        />
      )}
    </Facts>
  );
}
