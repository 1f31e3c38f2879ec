// Leads a user to Bluetooth sync and alarms before they are needed, and back to them if the system switches one off.
import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListGroup, ListRow, Section } from '@/components/ui';
import { useAlarms } from '@/hooks/useAlarms';
import { useBluetoothCondition } from '@/hooks/useBluetooth';
import { useSettings } from '@/hooks/useSettings';
import { useStores } from '@/hooks/useStores';
import { useIsPractice } from '@/hooks/useTeam';
import { hasWrongClock } from '@/store/bluetooth/condition';

type Step = ComponentProps<typeof ListRow> | null;

export function GetReadyPrompt() {
  const { t } = useTranslation();
  const [putOff, setPutOff] = useState<string[]>([]);
  const isPractice = useIsPractice();
  const steps = [useBluetoothStep(), useAlarmStep()].filter((step) => step !== null);
  // Putting one step off must not hide a different problem later in the race.
  if (isPractice || steps.every(({ title }) => putOff.includes(title))) return null;
  return (
    <Section
      title={t('sync.ready.title')}
      action={{ label: t('sync.ready.hide'), onPress: () => setPutOff(steps.map(({ title }) => title)) }}
    >
      <ListGroup>
        {steps.map((step) => (
          <ListRow key={step.title} tone="warning" {...step} />
        ))}
      </ListGroup>
    </Section>
  );
}

function useBluetoothStep(): Step {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const condition = useBluetoothCondition();
  const isClockSuspect = useStore(useStores().bluetooth, ({ status }) => status.peers.some(hasWrongClock));
  const onPress = () => navigation.navigate('Sync');
  if (condition === 'unasked') {
    const title = t('sync.bluetooth.turnOn');
    return { icon: 'bluetooth', tone: 'info', title, detail: t('sync.ready.bluetooth'), onPress };
  }
  if (
    condition === 'denied' ||
    condition === 'broken' ||
    condition === 'radioOff' ||
    condition === 'locationOff'
  ) {
    const title = t(`sync.condition.${condition}.title`);
    return { icon: 'bluetooth-off', title, detail: t('sync.ready.internetOnly'), onPress };
  }
  const title = t('sync.warning.clock.title');
  return isClockSuspect
    ? { icon: 'clock-alert-outline', title, detail: t('sync.ready.clock'), onPress }
    : null;
}

function useAlarmStep(): Step {
  const { t } = useTranslation();
  const { obstacles, removeObstacle } = useAlarms();
  // Do Not Disturb is how many phones spend the night, and usually lets alarms through.
  const obstacle = useSettings().notifications && obstacles?.find((one) => one !== 'doNotDisturb');
  if (!obstacle) return null;
  const onPress = () => removeObstacle(obstacle);
  if (obstacle === 'unasked')
    return { icon: 'alarm', tone: 'primary', ...t('sync.ready.alarms', { returnObjects: true }), onPress };
  const { title, text } = t(`alarms.obstacle.${obstacle}`, { returnObjects: true });
  return { icon: 'alarm-off', title, detail: text, onPress };
}
