// Passing times between phones with no data and no Bluetooth: by text, by QR code or by voice.
import { type RouteProp, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, DetailScreen, Section } from '@/components/ui';
import { useStores } from '@/hooks/useStores';
import { useCan } from '@/hooks/useTeam';
import { createUserFormat } from '@/store/settingsStore';
import { receiveUpdate } from '@/store/updates';
import type { UpdateRoutes } from '.';
import { describeUpdateResult, type UpdateReport } from './describeUpdateResult';
import { ReceiveUpdate } from './ReceiveUpdate';
import { SendUpdate } from './SendUpdate';

export function TextUpdateScreen({ route: { params } }: { route: RouteProp<UpdateRoutes, 'TextUpdate'> }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const stores = useStores();
  const canTypeTime = useCan('correctTimes');
  const [report, setReport] = useState<UpdateReport | null>(null);

  const applyText = useCallback(
    async (text: string): Promise<UpdateReport> => {
      try {
        const result = await receiveUpdate(stores, text);
        const { team, me } = stores.team.getState();
        const format = createUserFormat(stores.settings.getState(), team.race.timeZone);
        return describeUpdateResult(result, me.van, stores.clock.now(), format);
      } catch (error) {
        stores.diagnostics.logError('update.saveFailed', error);
        return { tone: 'error', title: t('updates.result.rejected'), text: t('updates.error.notSaved') };
      }
    },
    [stores, t],
  );

  useEffect(() => {
    if (params) void applyText(params.link).then(setReport);
  }, [params, applyText]);

  async function handleReceive(text: string): Promise<boolean> {
    const newReport = await applyText(text);
    setReport(newReport);
    return newReport.tone !== 'error';
  }

  return (
    <DetailScreen title={t('updates.title')} subtitle={t('updates.subtitle')}>
      <SendUpdate />
      <Section title={t('updates.receive.title')}>
        {report && <Banner {...report} />}
        <ReceiveUpdate onReceive={handleReceive} />
        {canTypeTime && (
          <Button
            label={t('updates.receive.heard')}
            icon="phone-outline"
            variant="text"
            onPress={() => navigate('FixTime', { wasHeard: true })}
          />
        )}
      </Section>
    </DetailScreen>
  );
}
