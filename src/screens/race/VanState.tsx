// What matters even more than Leave by: that the van may sleep, must wake, should leave sooner or is missing its runner.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, type IconName, Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { MINUTE_MS } from '@/lib/time';
import type { VanStatus } from '@/raceDay';
import { space, type Tone } from '@/theme';
import { WakeUpStatus } from '../alarms/WakeUpStatus';

function Strip({ icon, tone, text, detail }: { icon: IconName; tone: Tone; text: string; detail?: string }) {
  return (
    <Card tone={tone} style={styles.strip}>
      <Icon name={icon} size={22} tone={tone} />
      <Stack gap="none" grow>
        <Text variant="subheading" tone={tone}>
          {text}
        </Text>
        {!!detail && <Text variant="small">{detail}</Text>}
      </Stack>
    </Card>
  );
}

export function VanState({ vanStatus }: { vanStatus: VanStatus }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { exchange, saferLeaveAt, drive } = vanStatus.stop;
  if (vanStatus.state === 'overdue')
    return (
      <Strip
        icon="clock-alert-outline"
        tone="error"
        text={t('race.stop.overdue')}
        detail={t('race.stop.overdueAdvice')}
      />
    );
  return (
    <>
      {vanStatus.state === 'gettingUp' && <Strip icon="alarm" tone="warning" text={t('race.stop.wake')} />}
      {vanStatus.state === 'sleeping' && (
        <>
          <Strip
            icon="power-sleep"
            tone="info"
            text={t('race.stop.sleep', { time: format.clock(vanStatus.wakeAt) })}
          />
          <WakeUpStatus exchangeNumber={exchange.number} />
        </>
      )}
      {saferLeaveAt !== null && (
        <Strip
          icon="run-fast"
          tone="warning"
          text={t(`race.stop.safer.${drive.minutes === 0 ? 'noDrive' : 'drive'}`, {
            time: format.clock(saferLeaveAt),
          })}
          detail={t('race.stop.safer.why', { time: format.clock(saferLeaveAt + drive.minutes * MINUTE_MS) })}
        />
      )}
    </>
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
