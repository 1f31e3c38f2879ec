import { useTranslation } from 'react-i18next';
import { LegSummary } from '@/components/imports/LegSummary';
import { Card, Fact } from '@/components/ui';
import { writePoint } from '@/domain/course/coordinates';
import { getImportedPlace, type ImportedLeg } from '@/domain/course/importLegs';
import type { Match } from '@/domain/course/map/readMaps';
import type { CourseReading } from '@/domain/course/readCourse';
import { useTeam } from '@/hooks/useTeam';
import { getLineName } from './Lines';

interface Props {
  leg: ImportedLeg;
  reading: CourseReading;
  onEdit(match: Match): void;
}

/** What the import says of one leg. An update shows the leg's current distance and end, to identify it. */
export function PreviewCard({ leg, reading: { legs, map }, onEdit }: Props) {
  const { t } = useTranslation();
  const { number } = leg;
  const current = useTeam().legs[number - 1];
  const match = map?.matches.find(({ line, legNumber }) => line && legNumber === number);

  function getPlaceText(exchangeNumber: number): string {
    const place = getImportedPlace(legs, exchangeNumber);
    return place.name ?? writePoint(place.point ?? null);
  }

  return (
    <Card testID={`preview-leg-${number}`} onPress={match && (() => onEdit(match))}>
      <LegSummary
        leg={{ ...leg, distanceKm: leg.distanceKm ?? current?.distanceKm ?? null }}
        from={getPlaceText(number - 1)}
        to={getPlaceText(number) || (leg.distanceKm ? '' : current?.endName)}
      />
      {match && getLineName(match) !== t('course.leg', { number }) && (
        <Fact icon="vector-polyline" text={getLineName(match)} />
      )}
    </Card>
  );
}
