// Shares the diagnostics log as a text file.
import { useTranslation } from 'react-i18next';
import { Button, Stack, Text } from '@/components/ui';
import { useStores } from '@/hooks/useStores';
import { buildDiagnosticsReport } from '@/services/device/diagnostics';
import { shareTextFile } from '@/services/device/share';

export function ShareDiagnostics() {
  const { t } = useTranslation();
  const { diagnostics, notices } = useStores();

  async function shareReport(): Promise<void> {
    const outcome = await shareTextFile(
      t('sync.diagnostics.fileName'),
      'txt',
      buildDiagnosticsReport(diagnostics),
    );
    if (outcome === 'failed')
      notices.getState().show({ text: t('sync.diagnostics.failed'), isProblem: true });
  }

  return (
    <Stack gap="xs">
      <Button
        variant="text"
        icon="share-variant-outline"
        label={t('sync.diagnostics.share')}
        onPress={shareReport}
      />
      <Text variant="small" tone="secondary" align="center">
        {t('sync.diagnostics.detail')}
      </Text>
    </Stack>
  );
}
