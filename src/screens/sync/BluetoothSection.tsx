// Bluetooth's state, with its cause and its fix, then the phones that it has reached.
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import {
  Button,
  Card,
  IconDisc,
  type IconName,
  ListGroup,
  Row,
  Section,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useBluetooth, useBluetoothCondition } from '@/hooks/useBluetooth';
import type { SettingsPage } from '@/services/bluetooth';
import type { Condition } from '@/store/bluetooth/condition';
import type { Tone } from '@/theme';
import { PeerList } from './PeerList';

const looks: Record<Exclude<Condition, 'linked'>, { icon: IconName; tone: Tone; settings?: SettingsPage }> = {
  none: { icon: 'bluetooth-off', tone: 'secondary' },
  checking: { icon: 'bluetooth', tone: 'info' },
  unasked: { icon: 'bluetooth', tone: 'info' },
  switchedOff: { icon: 'bluetooth-off', tone: 'secondary' },
  denied: { icon: 'bluetooth-off', tone: 'warning', settings: 'app' },
  broken: { icon: 'alert-circle-outline', tone: 'error' },
  unsupported: { icon: 'bluetooth-off', tone: 'secondary' },
  radioOff: { icon: 'bluetooth-off', tone: 'warning', settings: 'bluetooth' },
  locationOff: { icon: 'map-marker-off-outline', tone: 'warning', settings: 'location' },
  scanFailed: { icon: 'alert-outline', tone: 'warning' },
  searching: { icon: 'radar', tone: 'info' },
};

export function BluetoothSection() {
  const { t } = useTranslation();
  const { access, turnOff } = useBluetooth();
  const condition = useBluetoothCondition();
  const isChosen = access === 'granted' || access === 'denied';
  const isPaused = condition === 'radioOff' || condition === 'denied';
  return (
    <Section title={t('sync.bluetooth.title')}>
      {condition !== 'linked' && <ConditionCard condition={condition} />}
      {access === 'granted' && <PeerList />}
      {isChosen && (
        <ListGroup>
          <SwitchRow
            icon="bluetooth"
            tone="info"
            title={t('sync.bluetooth.toggle.title')}
            detail={t(`sync.bluetooth.toggle.${isPaused ? 'paused' : 'detail'}`)}
            value
            onChange={turnOff}
          />
        </ListGroup>
      )}
    </Section>
  );
}

function ConditionCard({ condition }: { condition: keyof typeof looks }) {
  const { t } = useTranslation();
  const { needsLocation, turnOn, searchNow, openSettings } = useBluetooth();
  const { icon, tone, settings } = looks[condition];
  // iOS opens only the app's own page, whose Bluetooth switch is the permission and not the radio.
  const canOpen = settings === 'app' || Platform.OS !== 'ios';
  return (
    <Card gap="md">
      <Row gap="md">
        <IconDisc square icon={icon} tone={tone} size={36} />
        <Text variant="strong" grow>
          {t(`sync.condition.${condition}.title`)}
        </Text>
      </Row>
      <Text tone="secondary">{t(`sync.condition.${condition}.text`)}</Text>
      {(condition === 'unasked' || (condition === 'denied' && needsLocation)) && (
        <Text tone="secondary">
          {t(needsLocation ? 'sync.bluetooth.whyLocation' : 'sync.bluetooth.willAsk')}
        </Text>
      )}
      {(condition === 'unasked' || condition === 'switchedOff') && (
        <Button label={t('sync.bluetooth.turnOn')} onPress={turnOn} />
      )}
      {settings && canOpen && (
        <Button label={t('sync.bluetooth.openSettings')} onPress={() => openSettings(settings)} />
      )}
      {condition === 'denied' && Platform.OS === 'android' && (
        <Button variant="text" label={t('sync.bluetooth.askAgain')} onPress={turnOn} />
      )}
      {(condition === 'searching' || condition === 'scanFailed') && (
        <Button variant="tonal" icon="refresh" label={t('sync.bluetooth.searchAgain')} onPress={searchNow} />
      )}
    </Card>
  );
}
