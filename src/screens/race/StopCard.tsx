// The answer to "when do we leave, and for where?".
import { useTranslation } from 'react-i18next';
import { Card, Divider, Row, Text, VanTag } from '@/components/ui';
import { hasTwoVans } from '@/domain/roster/vans';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { getLeaveByLabel } from '@/i18n/stops';
import { getNextEvent, type VanStatus } from '@/raceDay';
import { DriveControl } from './DriveControl';
import { ExchangePlace } from './ExchangePlace';
import { Figure, HeroClock, HeroFigure } from './Figures';
import { StopNotes } from './StopNotes';
import { VanState } from './VanState';

interface Props {
  vanStatus: VanStatus;
  now: number;
  /** It follows the card for the user's own leg. */
  isSecondary?: boolean;
  /** The card above already names the exchange. */
  omitsPlace?: boolean;
}

function Departure({ vanStatus: { state, stop }, now, isSecondary }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const tag = hasTwoVans(useTeam()) && <VanTag van={stop.van} />;
  const style = { tone: 'urgent', tag, isModest: isSecondary, testID: 'leave-by' } as const;
  if (state === 'overdue')
    return <HeroClock {...style} name={t('race.stop.wasExpected')} at={stop.expectedAt} now={now} />;
  if (state !== 'leaving' || stop.drive.minutes === 0)
    return <HeroClock {...style} name={getLeaveByLabel(stop)} at={stop.leaveByAt} now={now} />;
  return (
    <HeroFigure
      {...style}
      name={t('race.stop.leaveByWas', { time: format.clock(stop.leaveByAt, { weekday: true }) })}
      value={t('race.stop.leaveNow')}
      // A van that is waiting at the exchange must not take "Leave now" as an instruction to drive on.
      notes={now >= (stop.dueAt ?? Infinity) ? [t('race.stop.unlessThere')] : []}
    />
  );
}

function Arrival({ state, stop }: VanStatus) {
  const { t } = useTranslation();
  const format = useFormat();
  const { bufferPct } = useTeam().race;
  const { incoming, drop, dueAt, drive } = stop;
  const { awaited, at } = getNextEvent(stop);
  const likely = awaited?.times.likely;
  const start = (awaited ?? drop)?.start;
  const omitsTransfer =
    drive.source !== 'none' &&
    start?.reason === 'skippedLeg' &&
    (start.restartAt ?? start.holdEndsAt) === null;
  const basis = dueAt === incoming?.times.earlyArrivalAt ? 'arrival' : 'start';
  return (
    <>
      <Row wrap align="flex-start">
        <Figure
          name={t(awaited ? 'race.stop.expected' : 'race.stop.setsOff')}
          value={format.clock(at, { weekday: true })}
          detail={omitsTransfer ? t('race.stop.afterTransfer') : ''}
          testID="expected"
        />
        {awaited && (
          <Figure
            name={t('race.stop.likely')}
            value={format.range(likely?.from, likely?.to)}
            testID="likely"
          />
        )}
      </Row>
      {dueAt !== null && state !== 'overdue' && (
        <Text variant="small" tone="secondary">
          {t(`race.stop.basis.${basis}.${drive.minutes === 0 ? 'noDrive' : 'drive'}`, {
            minutes: drive.minutes,
            percent: bufferPct,
            time: format.clock(dueAt),
          })}
        </Text>
      )}
    </>
  );
}

export function StopCard(props: Props) {
  const { t } = useTranslation();
  const { vanStatus, now, isSecondary, omitsPlace } = props;
  const { stop, state } = vanStatus;
  return (
    <Card raised={!isSecondary} gap="md" accessibilityLabel={t('race.stop.name')}>
      <VanState vanStatus={vanStatus} />
      <Departure {...props} />
      {!omitsPlace && <ExchangePlace number={stop.exchange.number} />}
      <StopNotes vanStatus={vanStatus} now={now} omitsOverride={omitsPlace} />
      <Divider />
      <Arrival {...vanStatus} />
      {state !== 'overdue' && <DriveControl stop={stop} />}
    </Card>
  );
}
