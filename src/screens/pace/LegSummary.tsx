import { useTranslation } from 'react-i18next';
import { Card, Divider, Fact, Facts, Row, Stack, Tag, Text, VanTag } from '@/components/ui';
import { legTempC } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import type { ScheduledLeg } from '@/projection';
import type { Tone } from '@/theme';
import { StaleForecastTag } from './ForecastNotes';
import { varianceTone } from './legLook';

interface FigureProps {
  name: 'best' | 'early' | 'actual';
  sec: number | null;
  note: string;
  noteTone?: Tone;
}

function Figure({ name, sec, note, noteTone = 'secondary' }: FigureProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isMain = name === 'best';
  return (
    <Stack accessible gap="none">
      <Text variant="fieldName" tone="secondary">
        {t(`pace.chart.${name}`)}
      </Text>
      <Text
        variant={isMain ? 'display' : 'heading'}
        tone={isMain ? 'primary' : 'text'}
        testID={`${name}-time`}
      >
        {format.duration(sec)}
      </Text>
      <Text variant="small" tone={noteTone}>
        {note}
      </Text>
    </Stack>
  );
}

export function LegSummary({ row: { leg, runner, times, isNight } }: { row: ScheduledLeg }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tempC = legTempC(leg);
  return (
    <Card raised gap="md">
      <Row wrap>
        {runner ? <VanTag van={runner.van} /> : <Tag tone="warning" label={t('pace.noRunner')} />}
        {isNight && <Tag tone="info" icon="weather-night" label={t('pace.night')} />}
        {leg.skipped && <Tag tone="accent" label={t('pace.skipped')} />}
        <StaleForecastTag legs={[leg]} />
      </Row>
      {(times.bestSec ?? times.actualSec) !== null && (
        <Row wrap gap="xl" align="flex-end">
          <Figure name="best" sec={times.bestSec} note={format.pace(times.bestPaceSecPerKm)} />
          {times.actualSec === null ? (
            <Figure name="early" sec={times.earlySec} note={format.pace(times.earlyPaceSecPerKm)} />
          ) : (
            <Figure
              name="actual"
              sec={times.actualSec}
              note={format.variance(times.varianceSec)}
              noteTone={varianceTone(times.varianceSec ?? 0)}
            />
          )}
        </Row>
      )}
      <Divider />
      <Facts>
        <Fact icon="map-marker-distance" text={format.distance(leg.distanceKm)} />
        <Fact icon="trending-up" text={`+${format.height(leg.gainM)}`} />
        <Fact icon="trending-down" text={`−${format.height(leg.lossM)}`} />
        {tempC !== null && <Fact icon="thermometer" text={format.temperature(tempC)} />}
      </Facts>
    </Card>
  );
}
