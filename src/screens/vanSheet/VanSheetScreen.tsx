import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, DetailScreen, EmptyState, ScreenList, Segmented, Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useStores';
import { useMe, useTeam } from '@/hooks/useTeam';
import { MINUTE_MS } from '@/lib/time';
import { listActiveVans } from '@/raceDay';
import { pageMargin, printPage } from '@/services/device/print';
import { getVanTone } from '@/theme';
import { GapBanner } from '../race/GapBanner';
import { PhoneNumbers } from './PhoneNumbers';
import { PreviewRow } from './PreviewRow';
import { buildVanSheet, type SheetScope } from './vanSheet';
import { renderVanSheetHtml } from './vanSheetHtml';

export function VanSheetScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const now = useNow(MINUTE_MS);
  const { notices } = useStores();
  const [chosen, setChosen] = useState<SheetScope>(useMe().van);
  const [isPrinting, setIsPrinting] = useState(false);

  const vans = listActiveVans(team);
  const hasTwoVans = vans.length === 2;
  const scope = hasTwoVans ? chosen : 'team';
  const sheet = buildVanSheet(team, scope, format, now);
  if (sheet.rows.length === 0)
    return (
      <DetailScreen title={t('vanSheet.title')}>
        <EmptyState
          icon="printer-outline"
          title={t('vanSheet.noLegs.title')}
          text={t('vanSheet.noLegs.text')}
        />
      </DetailScreen>
    );

  async function print() {
    setIsPrinting(true);
    const outcome = await printPage(sheet.fileName, renderVanSheetHtml(sheet, pageMargin));
    setIsPrinting(false);
    if (outcome === 'failed') notices.getState().show({ text: t('vanSheet.failed'), isProblem: true });
  }

  const label = t(Platform.OS === 'web' ? 'vanSheet.printWeb' : 'vanSheet.printPhone');
  return (
    <DetailScreen
      title={t('vanSheet.title')}
      subtitle={sheet.raceLine}
      scroll={false}
      footer={
        <Button label={label} icon="printer-outline" size="large" loading={isPrinting} onPress={print} />
      }
    >
      <ScreenList
        data={sheet.rows}
        keyExtractor={({ number }) => `${number}`}
        renderItem={({ item }) => <PreviewRow row={item} />}
        ListHeaderComponent={
          <Stack gap="lg">
            <Text tone="secondary">{t('vanSheet.intro')}</Text>
            {hasTwoVans && (
              <Segmented<SheetScope>
                label={t('vanSheet.scope')}
                options={[
                  ...vans.map((van) => ({ value: van, label: format.van(van), tone: getVanTone(van) })),
                  { value: 'team', label: t('vanSheet.team') },
                ]}
                value={scope}
                onChange={setChosen}
              />
            )}
            <PhoneNumbers contacts={sheet.contacts} />
            <GapBanner />
          </Stack>
        }
      />
    </DetailScreen>
  );
}
