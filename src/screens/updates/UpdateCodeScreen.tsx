// This phone's update as a QR code. It is rebuilt whenever the race changes.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, DetailScreen, EmptyState, Loading, Text } from '@/components/ui';
import { QrCode } from '@/components/updates/QrCode';
import { useStayAwake } from '@/hooks/useStayAwake';
import { useStores } from '@/hooks/useStores';
import { useTeam } from '@/hooks/useTeam';
import { createUpdateCode, type PreparedUpdate } from '@/store/updates';

type CodeState = { status: 'loading' | 'empty' | 'failed' } | ({ status: 'ready' } & PreparedUpdate);

export function UpdateCodeScreen() {
  const { t } = useTranslation();
  const stores = useStores();
  const team = useTeam();
  const [code, setCode] = useState<CodeState>({ status: 'loading' });
  useStayAwake();

  useEffect(() => {
    createUpdateCode(stores).then(
      (update) => setCode(update ? { status: 'ready', ...update } : { status: 'empty' }),
      (error) => {
        stores.diagnostics.logError('update.codeFailed', error);
        setCode({ status: 'failed' });
      },
    );
  }, [team, stores]);

  return (
    <DetailScreen title={t('updates.code.title')}>
      {code.status === 'loading' && <Loading />}
      {code.status === 'failed' && <Banner tone="error" text={t('updates.send.failed')} />}
      {code.status === 'empty' && (
        <EmptyState icon="qrcode" title={t('updates.code.empty')} text={t('updates.send.nothing')} />
      )}
      {code.status === 'ready' && (
        <>
          <QrCode text={code.text} label={t('updates.code.label')} />
          <Text tone="secondary" align="center">
            {t('updates.code.instructions')}
          </Text>
          {code.omittedCount > 0 && (
            <Banner tone="warning" text={t('updates.send.omitted', { count: code.omittedCount })} />
          )}
        </>
      )}
    </DetailScreen>
  );
}
