import { useTranslation } from 'react-i18next';
import { Card, Fact, Facts, IconDisc, Row, Stack, Text, TextDisc } from '@/components/ui';
import { getVanTone } from '@/theme';
import type { SheetRow } from './sheetRows';

export function PreviewRow({ row }: { row: SheetRow }) {
  const { t } = useTranslation();
  const { place, title, runners, short } = row.exchange;
  const departure = row.leadsWithRelative
    ? t('vanSheet.leave', { when: row.leaveWithin })
    : `${row.leaveByLabel} ${row.leaveBy}`;
  return (
    <Card accessibilityLabel={short}>
      <Row gap="md">
        {row.number === 0 ? (
          <IconDisc square icon="flag-outline" size={40} />
        ) : (
          <TextDisc square text={`${row.number}`} tone={row.van ? getVanTone(row.van) : 'faint'} size={40} />
        )}
        <Stack gap="none" grow>
          <Text variant="strong">{place || title}</Text>
          <Text variant="small" tone="secondary">
            {place ? `${title}\n${runners}` : runners}
          </Text>
        </Stack>
      </Row>
      <Facts>
        <Fact icon="timer-outline" tone="urgent" text={departure} />
        <Fact icon="clock-outline" text={`${t('race.stop.expected')} ${row.expected}`} />
        {!!row.drive && <Fact icon="van-passenger" text={row.drive} />}
        {row.isNight && <Fact icon="weather-night" text={t('vanSheet.night')} />}
      </Facts>
      {row.alerts.map((alert) => (
        <Fact key={alert} icon="information-outline" tone="warning" text={alert} />
      ))}
    </Card>
  );
}
