import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useMe, useTeam } from '@/hooks/useTeam';
import { MINUTE_MS } from '@/lib/time';
import { formatUpdateLine } from '@/store/updates/updateLine';
import { useSendUpdate } from './useSendUpdate';

export function SendUpdate() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const line = formatUpdateLine(useTeam(), useMe().van, useNow(MINUTE_MS), format);
  const { recipient, button } = useSendUpdate();
  return (
    <Card raised gap="md">
      <Stack gap="xs">
        <Text variant="fieldName" tone="secondary">
          {t('updates.send.preview')}
        </Text>
        <Text variant="subheading">{line}</Text>
        <Text tone="secondary">
          {recipient ? t('updates.send.aboutTo', { name: format.name(recipient) }) : t('updates.send.about')}
        </Text>
      </Stack>
      <Button {...button} />
      <Button
        label={t('updates.code.show')}
        icon="qrcode"
        variant="tonal"
        onPress={() => navigate('UpdateCode')}
      />
    </Card>
  );
}
