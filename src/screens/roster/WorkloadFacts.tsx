import { useTranslation } from 'react-i18next';
import { HillFacts } from '@/components/course/HillFacts';
import { Fact, Facts } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { Workload } from '@/projection/workload';

const SHORT_REST_SEC = 2 * 3600;

interface Props {
  workload: Workload;
  /** Night legs are always shown. */
  show: readonly ('totals' | 'longestTurn' | 'rest')[];
}

export function WorkloadFacts({ workload, show }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { distanceKm, gainM, lossM, longestTurn, shortestRestSec, nightLegCount } = workload;
  return (
    <Facts>
      {show.includes('totals') && (
        <>
          <Fact icon="map-marker-distance" text={format.distance(distanceKm || null)} />
          <HillFacts gainM={gainM} lossM={lossM} />
        </>
      )}
      {show.includes('longestTurn') && longestTurn.distanceKm > 0 && (
        <Fact
          icon="arrow-expand-horizontal"
          text={t('roster.longest', {
            count: longestTurn.legCount,
            distance: format.distance(longestTurn.distanceKm),
          })}
        />
      )}
      {nightLegCount > 0 && (
        <Fact icon="weather-night" text={t('roster.nightLegs', { count: nightLegCount })} />
      )}
      {show.includes('rest') && shortestRestSec !== null && (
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
