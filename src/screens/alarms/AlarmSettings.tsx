// The alarms section of Settings.
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner, Field, ListGroup, ListRow, Section, Segmented, SwitchRow, Text } from '@/components/ui';
import { useAlarms } from '@/hooks/useAlarms';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
import { useIsPractice } from '@/hooks/useTeam';
import { MINUTE_MS } from '@/lib/time';
import { canRing } from '@/store/alarms/alarmStore';

const leadOptions = [10, 20, 30, 45, 60].map((value) => ({ value, label: String(value) }));

export function AlarmSettings() {
  const { t } = useTranslation();
  const { notifications, wakeLeadMin, change } = useSettings();
  const { isAvailable, obstacles, turnOn, turnOff, ringTest, removeObstacle } = useAlarms();
  const isPractice = useIsPractice();
  const isRinging = notifications && canRing(obstacles);
  return (
    <Section title={t('alarms.title')}>
      {!isAvailable && <Banner text={t('alarms.note.web')} />}
      {notifications &&
        obstacles?.map((obstacle) => (
          <Banner
            key={obstacle}
            tone={obstacle === 'unasked' ? 'info' : 'warning'}
            title={t(`alarms.obstacle.${obstacle}.title`)}
            text={t(`alarms.obstacle.${obstacle}.text`)}
            action={{
              label: t(`alarms.obstacle.${obstacle}.action`),
              onPress: () => removeObstacle(obstacle),
            }}
          />
        ))}
      <ListGroup>
        <SwitchRow
          icon="bell-ring-outline"
          title={t('alarms.toggle.title')}
          detail={t('alarms.toggle.detail')}
          value={isAvailable && notifications}
          disabled={!isAvailable}
          onChange={notifications ? turnOff : turnOn}
        />
        {isRinging && <NextAlarmRow />}
        {isRinging && (
          <ListRow
            icon="volume-high"
            tone="accent"
            title={t('alarms.test.title')}
            detail={t('alarms.test.detail')}
            onPress={ringTest}
          />
        )}
      </ListGroup>
      {isRinging && (
        <Text variant="small" tone="secondary">
          {t(`alarms.note.${isPractice ? 'practice' : Platform.OS === 'ios' ? 'ios' : 'android'}`)}
        </Text>
      )}
      <Field label={t('alarms.lead.label')} hint={t('alarms.lead.hint', { minutes: wakeLeadMin })}>
        <Segmented
          label={t('alarms.lead.label')}
          options={leadOptions}
          value={wakeLeadMin}
          onChange={(minutes) => change({ wakeLeadMin: minutes })}
        />
      </Field>
    </Section>
  );
}

function NextAlarmRow() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const next = useAlarms().scheduled?.find(({ at }) => at > now);
  return (
    <ListRow
      icon="alarm"
      tone="info"
      title={t('alarms.next.title')}
      detail={next && t(`alarms.next.${next.kind}`)}
      value={next ? format.clock(next.at, { weekday: true }) : t('alarms.next.none')}
    />
  );
}
