import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import {
  Button,
  Card,
  DetailScreen,
  EmptyState,
  Fact,
  Facts,
  Row,
  ScreenList,
  Segmented,
  Stack,
  Text,
  TextDisc,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useStores';
import { useMe, useTeam } from '@/hooks/useTeam';
import { MINUTE_MS } from '@/lib/time';
import { vanStops } from '@/projection';
import { pageMargin, printPage } from '@/services/device/print';
import { vanTone } from '@/theme';
import { GapBanner } from '../race/GapBanner';
import { type SheetRow, type SheetScope, vanSheet } from './vanSheet';
import { vanSheetHtml } from './vanSheetHtml';

function PreviewRow({ row }: { row: SheetRow }) {
  const { t } = useTranslation();
  const { place, title, runners } = row.exchange;
  return (
    <Card>
      <Row gap="md">
        <TextDisc square text={`${row.number}`} tone={row.van ? vanTone(row.van) : 'faint'} size={40} />
        <Stack gap="none" grow>
          <Text variant="strong">{place || title}</Text>
          {!!place && (
            <Text variant="small" tone="secondary">
              {title}
            </Text>
          )}
          <Text variant="small" tone="secondary">
            {runners}
          </Text>
        </Stack>
      </Row>
      <Facts>
        <Fact
          icon="van-passenger"
          tone="urgent"
          text={`${t('results.sheet.column.leaveBy')} ${row.leaveBy}`}
        />
        <Fact icon="clock-outline" text={`${t('results.sheet.column.expected')} ${row.expected}`} />
        {row.isNight && <Fact icon="weather-night" text={t('pace.night')} />}
      </Facts>
    </Card>
  );
}

export function VanSheetScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const now = useNow(MINUTE_MS);
  const { notices } = useStores();
  const [chosen, setChosen] = useState<SheetScope>(useMe().van);
  const [isPrinting, setIsPrinting] = useState(false);

  const vans = ([1, 2] as const).filter((van) => vanStops(team, van).length > 0);
  const hasTwoVans = vans.length === 2;
  const scope = hasTwoVans ? chosen : 'team';
  const sheet = vanSheet(team, scope, format, now);
  if (sheet.rows.length === 0)
    return (
      <DetailScreen title={t('results.sheet.title')}>
        <EmptyState
          icon="printer-outline"
          title={t('results.sheet.noLegs.title')}
          text={t('results.sheet.noLegs.text')}
        />
      </DetailScreen>
    );

  async function print() {
    setIsPrinting(true);
    const outcome = await printPage(sheet.fileName, vanSheetHtml(sheet, pageMargin));
    setIsPrinting(false);
    if (outcome === 'failed') notices.getState().show({ text: t('results.sheet.failed'), isProblem: true });
  }

  const label = t(Platform.OS === 'web' ? 'results.sheet.printWeb' : 'results.sheet.printPhone');
  return (
    <DetailScreen
      title={t('results.sheet.title')}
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
            <Text tone="secondary">{t('results.sheet.intro')}</Text>
            {hasTwoVans && (
              <Segmented<SheetScope>
                label={t('results.sheet.scope')}
                options={[
                  ...vans.map((van) => ({ value: van, label: format.van(van), tone: vanTone(van) })),
                  { value: 'team', label: t('results.sheet.team') },
                ]}
                value={scope}
                onChange={setChosen}
              />
            )}
            <GapBanner />
          </Stack>
        }
      />
    </DetailScreen>
  );
}
