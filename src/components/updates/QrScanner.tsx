// The camera, looking for a QR code. Decoding happens on the phone and needs no network.
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Button, EmptyState, Loading } from '@/components/ui';
import { radius } from '@/theme';

export interface QrScannerProps {
  /** Called for every frame in which a code is visible. */
  onScan(text: string): void;
}

export function QrScanner({ onScan }: QrScannerProps) {
  const { t } = useTranslation();
  const [permission, requestPermission] = useCameraPermissions({ request: true });
  const [hasFailed, setHasFailed] = useState(false);

  async function allowCamera() {
    const { granted, canAskAgain } = await requestPermission();
    if (!granted && !canAskAgain) await Linking.openSettings();
  }

  if (!permission) return <Loading />;
  if (!permission.granted)
    return (
      <EmptyState icon="camera-outline" title={t('updates.scan.denied')} text={t('updates.scan.purpose')}>
        <Button label={t('updates.scan.allow')} onPress={allowCamera} />
      </EmptyState>
    );
  if (hasFailed)
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t('updates.scan.failed')}
        text={t('updates.scan.useText')}
      />
    );
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => setHasFailed(true)}
      style={styles.camera}
    />
  );
}

const styles = StyleSheet.create({
  camera: { width: '100%', aspectRatio: 1, borderRadius: radius.lg, overflow: 'hidden' },
});
