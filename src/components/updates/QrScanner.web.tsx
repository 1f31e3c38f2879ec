// In a browser, expo-camera downloads its decoder from a third party, so the web build does not scan.
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import type { QrScannerProps } from './QrScanner';

export function QrScanner(_props: QrScannerProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="camera-off-outline"
      title={t('updates.scan.phoneOnly')}
      text={t('updates.scan.useText')}
    />
  );
}
