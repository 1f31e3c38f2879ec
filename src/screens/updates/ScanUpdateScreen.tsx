import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, DetailScreen } from '@/components/ui';
import { QrScanner } from '@/components/updates/QrScanner';
import { haptics } from '@/services/device/haptics';
import { hasUpdateLink } from '@/sync/update';

export function ScanUpdateScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  const isDone = useRef(false);

  function handleScan(link: string): void {
    if (isDone.current) return;
    if (!hasUpdateLink(link)) return setHasSeenOtherCode(true);
    isDone.current = true;
    haptics.success();
    navigation.dispatch(StackActions.popTo('TextUpdate', { link }));
  }

  return (
    <DetailScreen title={t('updates.scan.title')} subtitle={t('updates.scan.instructions')}>
      <QrScanner onScan={handleScan} />
      {hasSeenOtherCode && <Banner text={t('updates.scan.otherCode')} />}
    </DetailScreen>
  );
}
