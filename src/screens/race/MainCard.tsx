// The one card that overlaps the header. Which one it is follows from the state of the race, the user and the van.
import { useTranslation } from 'react-i18next';
import { Card, IconDisc, Row, Stack, Text } from '@/components/ui';
import { MyLegCard } from './MyLegCard';
import { ResultCard } from './ResultCard';
import { StartCard } from './StartCard';
import { StopCard } from './StopCard';
import type { RaceNow } from './useRaceNow';

function NoStopsCard() {
  const { t } = useTranslation();
  return (
    <Card raised>
      <Row gap="lg">
        <IconDisc icon="map-marker-question-outline" tone="accent" size={48} />
        <Stack gap="xs" grow>
          <Text variant="subheading">{t('race.noStops.title')}</Text>
          <Text tone="secondary">{t('race.noStops.text')}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function MainCard(race: RaceNow) {
  const { now, status, isRaceDay, vanStatus, nearLeg } = race;
  if (status === 'finished') return <ResultCard />;
  if (nearLeg) return <MyLegCard {...race} plan={nearLeg} />;
  const hasTimedStop = !!vanStatus && vanStatus.state !== 'untimed' && vanStatus.stop.reason !== 'start';
  if (status === 'planning' && !(isRaceDay && hasTimedStop)) return <StartCard {...race} />;
  return vanStatus ? <StopCard vanStatus={vanStatus} now={now} /> : <NoStopsCard />;
}
