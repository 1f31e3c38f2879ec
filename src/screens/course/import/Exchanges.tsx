// Which of a track's waypoints it is split at. It expands by itself while that is in question.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, ListRow, SwitchRow } from '@/components/ui';
import type { MapReading } from '@/domain/course/map/readMaps';
import { useFormat } from '@/hooks/useFormat';
import type { CourseImport } from './useCourseImport';

export function Exchanges({ map: { stops, questions }, state }: { map: MapReading; state: CourseImport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  if (stops.length === 0) return null;
  const isExpanded =
    isExpandedByUser ?? questions.some(({ about, answer }) => about === 'exchanges' && !answer);
  const used = stops.filter(({ isExchange }) => isExchange).length;
  return (
    <ListGroup>
      <ListRow
        icon="map-marker-multiple-outline"
        tone="accent"
        title={t('imports.map.exchanges')}
        detail={t('imports.map.exchangesChosen', { used, all: stops.length })}
        right={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} tone="faint" />}
        onPress={() => setIsExpandedByUser(!isExpanded)}
      />
      {isExpanded &&
        stops.map(({ index, name, distanceM, isExchange }) => (
          <SwitchRow
            key={distanceM}
            title={name || t('imports.map.waypoint')}
            detail={t('imports.map.alongCourse', { distance: format.distance(distanceM / 1000) })}
            value={isExchange}
            onChange={(value) =>
              state.addAnswers({ isExchange: { ...state.answers.isExchange, [index]: value } })
            }
          />
        ))}
    </ListGroup>
  );
}
