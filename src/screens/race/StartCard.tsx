// When and where the team starts.
import { useTranslation } from 'react-i18next';
import { Card, Divider, Fact } from '@/components/ui';
import { getPlannedStartAt, getRaceStartAt } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { describeStartOverride } from '@/i18n/stops';
import { listLegPlans } from '@/raceDay';
import { DriveControl } from './DriveControl';
import { ExchangePlace } from './ExchangePlace';
import { Figure, HeroClock } from './Figures';
import type { RaceNow } from './useRaceNow';

export function StartCard({ now, team, isRaceDay, vanStatus }: RaceNow) {
  const { t } = useTranslation();
  const format = useFormat();
  const [firstLeg = null] = listLegPlans(team);
  const stop = isRaceDay && vanStatus?.stop.reason === 'start' ? vanStatus.stop : null;
  const notes = [
    team.race.delayedStartAt === null
      ? ''
      : t('race.startMoved', { time: format.clock(getPlannedStartAt(team.race)) }),
    describeStartOverride(firstLeg, format),
  ];
  return (
    <Card raised gap="md">
      <HeroClock name={t('race.teamStarts')} at={getRaceStartAt(team)} now={now} tone="primary" />
      {firstLeg?.start.runner && <ExchangePlace number={firstLeg.start.exchange.number} />}
      {notes.filter(Boolean).map((note) => (
        <Fact key={note} icon="pause-circle-outline" tone="warning" text={note} />
      ))}
      {stop && stop.drive.source !== 'none' && (
        <>
          <Divider />
          {stop.drive.minutes > 0 && (
            <Figure name={t('race.stop.leaveBy')} value={format.clock(stop.leaveByAt, { weekday: true })} />
          )}
          <DriveControl stop={stop} />
        </>
      )}
    </Card>
  );
}
