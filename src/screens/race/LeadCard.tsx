// The card that laps over the header. Which one it is follows from the state of the race and of the van.
import { useTranslation } from 'react-i18next';
import { Card, IconDisc, Row, Stack, Text, VanTag } from '@/components/ui';
import { getExchange } from '@/domain/exchange';
import { runnerOf } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { useProjection } from '@/hooks/useProjection';
import { useMe, useTeam } from '@/hooks/useTeam';
import { vanStops } from '@/projection';
import { ExchangePlace } from './ExchangePlace';
import { HeroFigure } from './Figures';
import { NextStopCard } from './NextStopCard';
import { ResultCard } from './ResultCard';
import { useCountdown } from './useCountdown';
import type { RaceNow } from './useRaceNow';

interface MeetingProps {
  name: string;
  at: number | null;
  exchangeNumber: number;
  now: number;
}

/** The start or the finish, where a van has a time to be but no drive to work it back from. */
function MeetingCard({ name, at, exchangeNumber, now }: MeetingProps) {
  const format = useFormat();
  const { van } = useMe();
  const { legs } = useTeam();
  const notes = useCountdown(at, now);
  return (
    <Card raised gap="md">
      <HeroFigure
        name={name}
        value={format.clock(at)}
        notes={notes}
        tone="primary"
        tag={<VanTag van={van} />}
      />
      {legs.some(({ runnerId }) => runnerId) && <ExchangePlace number={exchangeNumber} />}
    </Card>
  );
}

function NoStopsCard() {
  const { t } = useTranslation();
  const { van } = useMe();
  return (
    <Card raised>
      <Row gap="lg">
        <IconDisc icon="van-passenger" tone="accent" size={48} />
        <Stack gap="xs" grow>
          <Text variant="subheading">{t('race.noStops.title', { van })}</Text>
          <Text tone="secondary">{t('race.noStops.text')}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function LeadCard({ now, status, outlook }: RaceNow) {
  const { t } = useTranslation();
  const team = useTeam();
  const { van } = useMe();
  const { startAt, finish, gaps } = useProjection();
  if (status === 'finished') return <ResultCard />;

  // The van with the first runner goes to the start, and must not take its first Leave by for that.
  const startsTheRace = runnerOf(team, getExchange(team, 0).outgoing)?.van === van;
  const isTimed = !!outlook && outlook.stop.arrival.leaveByAt !== null;
  if (status === 'planning' && (startsTheRace || !isTimed)) {
    return (
      <>
        <MeetingCard name={t('race.teamStarts')} at={startAt} exchangeNumber={0} now={now} />
        {isTimed && gaps.length === 0 && <NextStopCard outlook={outlook} now={now} isLive={false} isSecond />}
      </>
    );
  }
  if (outlook) return <NextStopCard outlook={outlook} now={now} isLive={status === 'live'} />;
  if (!finish || vanStops(team, van).length === 0) return <NoStopsCard />;
  return (
    <MeetingCard
      name={t('race.vanDone')}
      at={finish.earlyArrivalAt}
      exchangeNumber={finish.number}
      now={now}
    />
  );
}
