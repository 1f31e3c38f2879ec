// A leg's times of day, under the whole name of the exchange where it ends.
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section, Text } from '@/components/ui';
import { useExchangeText } from '@/hooks/useExchangeText';
import { useFormat } from '@/hooks/useFormat';
import type { ScheduledLeg } from '@/projection';
import type { Tone } from '@/theme';

export function LegClock({ row: { leg, times } }: { row: ScheduledLeg }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, place, runners } = useExchangeText(leg.number);
  const { likely, actualArrivalAt } = times;
  const isAhead = actualArrivalAt === null;
  const figure = (text: string, tone?: Tone) => (
    <Text variant="figure" tone={tone} align="right">
      {text}
    </Text>
  );
  const clock = (at: number | null, tone?: Tone) => figure(format.clock(at, { weekday: true }), tone);
  return (
    <Section title={t('pace.why.clock')}>
      <ListGroup>
        <ListRow
          icon="map-marker-outline"
          title={title}
          detail={[place, runners].filter(Boolean).join('\n')}
        />
        <ListRow title={t('pace.why.start')} right={clock(times.startAt)} />
        {isAhead && (
          <ListRow
            title={t('pace.why.leaveBy')}
            detail={t('pace.why.drive', { minutes: leg.driveMin })}
            right={clock(times.leaveByAt, 'urgent')}
          />
        )}
        {isAhead && (
          <ListRow title={t('pace.table.column.earlyArrival')} right={clock(times.earlyArrivalAt)} />
        )}
        <ListRow title={t('pace.table.column.bestArrival')} right={clock(times.bestArrivalAt)} />
        {isAhead ? (
          <ListRow
            title={t('pace.why.likely')}
            right={figure(format.range(likely?.from, likely?.to, { weekday: true }))}
          />
        ) : (
          <ListRow title={t('pace.table.column.actualArrival')} right={clock(actualArrivalAt)} />
        )}
      </ListGroup>
      {isAhead && !times.gap && (
        <Text variant="small" tone="secondary">
          {t(
            `pace.why.${!likely ? 'blocked' : times.form.legsCounted > 0 ? 'likelyTried' : 'likelyUntried'}`,
          )}
        </Text>
      )}
    </Section>
  );
}
