// News between vans with no data signal: by a link in a text, or by voice.
import { type RouteProp, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DetailScreen, Section, Text } from '@/components/ui';
import { useProjection } from '@/hooks/useProjection';
import { useCan } from '@/hooks/useTeam';
import type { HandoffRoutes } from '.';
import { ExchangePicker } from './ExchangePicker';
import { ReceiveUpdate } from './ReceiveUpdate';
import { SendUpdate } from './SendUpdate';

export function TextUpdateScreen({ route }: { route: RouteProp<HandoffRoutes, 'TextUpdate'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reached } = useProjection();
  const mayType = useCan('correctTimes');
  const [isPicking, setIsPicking] = useState(false);
  return (
    <DetailScreen title={t('updates.title')}>
      <Text tone="secondary">{t('updates.intro')}</Text>
      <Section title={t('updates.send.title')}>
        <SendUpdate />
      </Section>
      <Section title={t('updates.receive.title')}>
        <ReceiveUpdate opened={route.params} />
      </Section>
      <Section title={t('updates.heard.title')}>
        <Text tone="secondary">{t(mayType ? 'updates.heard.text' : 'updates.heard.leadsOnly')}</Text>
        {mayType && (
          <Button
            label={t('updates.heard.button')}
            icon="phone-outline"
            variant="tonal"
            onPress={() => setIsPicking(true)}
          />
        )}
      </Section>
      {isPicking && (
        <ExchangePicker
          title={t('updates.heard.pick')}
          from={reached + 1}
          onPick={(exchangeNumber) => navigation.navigate('CorrectTime', { exchangeNumber, wasHeard: true })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </DetailScreen>
  );
}
