import { useTranslation } from 'react-i18next';
import { Card, Fact, Icon, Row, Tag, Text, TimelineItem } from '@/components/ui';
import type { Handoff } from '@/domain/entities';
import type { LogEntry } from '@/domain/raceLog';
import { useExchangeLabels } from '@/hooks/useExchangeLabels';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useTeam } from '@/hooks/useTeam';
import { describeAuthor, describeChange } from '@/i18n/describeChange';
import { MINUTE_MS } from '@/lib/time';
import { hasClockSkew } from '@/raceDay/clockSkews';
import { isFutureTime } from '@/raceDay/recordBounds';
import type { Tone } from '@/theme';

const kindTones = { tap: 'primary', estimate: 'accent', correction: 'info', heard: 'info' } satisfies Record<
  string,
  Tone
>;

const getRecordTone = ({ kind, recordStatus }: Handoff): Tone =>
  recordStatus === 'winner' ? kindTones[kind] : 'faint';

function RecordSummary({ record }: { record: Handoff }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, runners } = useExchangeLabels(record.exchangeNumber);
  const { recordStatus } = record;
  const isInFuture = isFutureTime(record.at, useNow(MINUTE_MS));
  const isFlagged = hasClockSkew(useTeam(), record) || isInFuture;
  return (
    <>
      <Row wrap justify="space-between">
        <Row gap="xs">
          <Tag label={t(`log.kind.${record.kind}`)} tone={getRecordTone(record)} />
          {recordStatus !== 'winner' && (
            <Tag
              label={t(`log.recordStatus.${recordStatus}`)}
              tone={recordStatus === 'deleted' ? 'error' : 'warning'}
            />
          )}
          {recordStatus === 'winner' && isFlagged && (
            <Tag label={t(isInFuture ? 'log.inFuture' : 'log.clockSkew')} tone="warning" />
          )}
        </Row>
        <Text variant="subheading" tone={getRecordTone(record)}>
          {format.clock(record.at, { seconds: true, weekday: true })}
        </Text>
      </Row>
      <Text variant="strong">{title}</Text>
      <Text variant="small" tone="secondary">
        {runners}
      </Text>
    </>
  );
}

interface Props {
  entry: LogEntry;
  isFirst: boolean;
  isLast: boolean;
  onPress?(): void;
}

export function LogCard({ entry: { change, record }, onPress, ...rail }: Props) {
  const team = useTeam();
  const format = useFormat();
  return (
    <TimelineItem
      tone={record ? getRecordTone(record) : 'accent'}
      icon={record ? 'run-fast' : 'pencil'}
      {...rail}
    >
      <Card gap="xs" onPress={onPress}>
        {record ? (
          <RecordSummary record={record} />
        ) : (
          <>
            <Text
              variant="small"
              tone="secondary"
            >{`${format.date(change.createdAt, { year: false })}, ${format.clock(change.createdAt)}`}</Text>
            <Text>{describeChange(change, team, format)}</Text>
          </>
        )}
        <Row justify="space-between">
          <Fact icon="cellphone" text={describeAuthor(change.device, team, format)} />
          {onPress && <Icon name="dots-horizontal" size={20} tone="secondary" />}
        </Row>
      </Card>
    </TimelineItem>
  );
}
