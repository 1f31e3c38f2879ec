// How this phone is in touch with its team, what is in the way, and what to do about it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DetailScreen,
  IconDisc,
  type IconName,
  ListGroup,
  ListRow,
  Section,
  Stack,
  Text,
} from '@/components/ui';
import { useIsPractice } from '@/hooks/useTeam';
import type { Tone } from '@/theme';
import { BluetoothSection } from './BluetoothSection';
import { InternetSection } from './InternetSection';
import { ShareDiagnostics } from './ShareDiagnostics';
import { SyncWarnings } from './SyncWarnings';
import { useSyncSummary } from './useSyncSummary';

export function SyncScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('sync.title')}>{useIsPractice() ? <PracticeSync /> : <TeamSync />}</DetailScreen>
  );
}

function TeamSync() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useSyncSummary();
  return (
    <>
      <Summary {...summary} />
      <SyncWarnings />
      <BluetoothSection />
      <InternetSection />
      <Section title={t('sync.texting.title')}>
        <ListGroup>
          <ListRow
            icon="message-text-outline"
            tone="accent"
            title={t('sync.texting.action')}
            detail={t('sync.texting.detail')}
            onPress={() => navigation.navigate('TextUpdate')}
          />
        </ListGroup>
      </Section>
      <ShareDiagnostics />
    </>
  );
}

function PracticeSync() {
  const { t } = useTranslation();
  return (
    <>
      <Summary
        icon="sync-off"
        tone="accent"
        title={t('sync.practice.title')}
        text={t('sync.practice.text')}
      />
      <ListGroup>
        <ListRow icon="cloud-outline" title={t('sync.internet.title')} detail={t('sync.practice.internet')} />
        <ListRow
          icon="bluetooth"
          tone="info"
          title={t('sync.bluetooth.title')}
          detail={t('sync.practice.bluetooth')}
        />
        <ListRow
          icon="message-text-outline"
          tone="accent"
          title={t('sync.texting.title')}
          detail={t('sync.practice.texting')}
        />
      </ListGroup>
    </>
  );
}

function Summary({ icon, tone, title, text }: { icon: IconName; tone: Tone; title: string; text: string }) {
  return (
    <Card raised>
      <Stack gap="sm" align="center" role="status">
        <IconDisc icon={icon} tone={tone} size={64} />
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {text}
        </Text>
      </Stack>
    </Card>
  );
}
