// News between vans with no data signal: by a link in a text, or by voice.
import { type RouteProp, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, DetailScreen, Section, Text } from '@/components/ui';
import { useCan } from '@/hooks/useTeam';
import type { HandoffRoutes } from '.';
import { ReceiveUpdate } from './ReceiveUpdate';
import { SendUpdate } from './SendUpdate';

export function TextUpdateScreen({ route }: { route: RouteProp<HandoffRoutes, 'TextUpdate'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayType = useCan('correctTimes');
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
            label={t('incidents.FixTime.title')}
            icon="phone-outline"
            variant="tonal"
            onPress={() => navigation.navigate('FixTime', { wasHeard: true })}
          />
        )}
      </Section>
    </DetailScreen>
  );
}
