import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack, TextField } from '@/components/ui';
import { useBusy } from '@/hooks/useBusy';
import { pasteText } from '@/services/device/clipboard';

export function ReceiveUpdate({ onReceive }: { onReceive(text: string): Promise<boolean> }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [message, setMessage] = useState('');
  const [isApplying, submitMessage] = useBusy(async () => {
    const isApplied = await onReceive(message || (await pasteText()));
    if (isApplied) setMessage('');
  });
  return (
    <Stack>
      <TextField
        label={t('updates.receive.label')}
        placeholder={t('updates.receive.placeholder')}
        value={message}
        onChangeText={setMessage}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      <Button
        label={t(message ? 'updates.receive.apply' : 'updates.receive.paste')}
        icon="content-paste"
        variant="tonal"
        loading={isApplying}
        onPress={submitMessage}
      />
      <Button
        label={t('updates.scan.title')}
        icon="qrcode-scan"
        variant="tonal"
        onPress={() => navigate('ScanUpdate')}
      />
    </Stack>
  );
}
