// The answer to "when do we leave, and for where?".
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Divider, Icon, type IconName, Row, Text, VanTag } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useTeam';
import type { VanOutlook } from '@/projection';
import { space, type Tone } from '@/theme';
import { WakeUpStatus } from '../alarms/WakeUpStatus';
import { ExchangePlace } from './ExchangePlace';
import { Figure, HeroFigure } from './Figures';
import { useCountdown } from './useCountdown';

function Strip({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }) {
  return (
    <Card tone={tone} style={styles.strip}>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="subheading" tone={tone}>
        {text}
      </Text>
    </Card>
  );
}

/** What matters even more than the time: that the van may sleep, must wake, or is missing its runner. */
function VanState({ stop, isOverdue, isResting, sleepUntil }: VanOutlook) {
  const { t } = useTranslation();
  const format = useFormat();
  if (isOverdue) return <Strip icon="clock-alert-outline" tone="error" text={t('race.stop.overdue')} />;
  if (!isResting || stop.arrival.leaveByAt === null) return null;
  if (sleepUntil === null) return <Strip icon="alarm" tone="warning" text={t('race.stop.wake')} />;
  return (
    <>
      <Strip icon="power-sleep" tone="info" text={t('race.stop.sleep', { time: format.clock(sleepUntil) })} />
      <WakeUpStatus exchangeNumber={stop.exchange.number} />
    </>
  );
}

interface Props {
  outlook: VanOutlook;
  now: number;
  isLive: boolean;
  /** It follows the card for the start. */
  isSecond?: boolean;
}

export function NextStopCard({ outlook, now, isLive, isSecond }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { van } = useMe();
  const { exchange, arrival } = outlook.stop;
  const countdown = useCountdown(arrival.leaveByAt, now);
  // A van that is waiting at the exchange must not take "Leave now" as the word to drive on.
  const isDueThere = now >= (arrival.earlyArrivalAt ?? Infinity);
  const leaving = outlook.shouldLeaveNow
    ? {
        name: t('race.stop.leaveByWas', { time: format.clock(arrival.leaveByAt, { weekday: true }) }),
        value: t('race.stop.leaveNow'),
        notes: isDueThere ? [t('race.stop.unlessThere')] : [],
      }
    : { name: t('race.stop.leaveBy'), value: format.clock(arrival.leaveByAt), notes: countdown };
  return (
    <Card raised={!isSecond} gap="md" accessibilityLabel={t('race.stop.name')}>
      {isLive && <VanState {...outlook} />}
      <HeroFigure
        {...leaving}
        tone="urgent"
        tag={<VanTag van={van} />}
        isModest={isSecond}
        testID="leave-by"
      />
      <ExchangePlace number={exchange.number} />
      <Divider />
      <Row wrap align="flex-start">
        <Figure
          name={t('race.stop.expected')}
          value={format.clock(arrival.bestArrivalAt, { weekday: true })}
          testID="expected"
        />
        <Figure
          name={t('race.stop.likely')}
          value={format.range(arrival.likely?.from, arrival.likely?.to)}
          testID="likely"
        />
      </Row>
      {exchange.incoming && arrival.earlyArrivalAt !== null && (
        <Text variant="small" tone="secondary">
          {t('race.stop.basis', {
            minutes: exchange.incoming.driveMin,
            time: format.clock(arrival.earlyArrivalAt),
          })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
});
