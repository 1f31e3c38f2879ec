// The line above the recorder's button, about the last press. It never blocks the next one.
import { useTranslation } from 'react-i18next';
import { Button, Row, Text, useAnnouncement } from '@/components/ui';
import { getRealHandoff } from '@/domain/race';
import { useExchangeLabels } from '@/hooks/useExchangeLabels';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { describeTapWarning } from '@/i18n/describeRecordWarning';
import type { Tone } from '@/theme';
import type { Tap } from './useRecorder';

interface NoteProps {
  text: string;
  tone: Tone;
  label: string;
  onPress?(): void;
}

export function PressNote({ text, tone, label, onPress }: NoteProps) {
  useAnnouncement(tone === 'warning' ? text : undefined);
  return (
    <Row justify="center" role={tone === 'warning' ? 'alert' : undefined}>
      <Text variant={tone === 'warning' ? 'strong' : 'smallStrong'} tone={tone} grow={!!onPress}>
        {text}
      </Text>
      {onPress && <Button label={label} size="small" variant="outline" tone={tone} onPress={onPress} />}
    </Row>
  );
}

interface Props {
  tap: Tap;
  onMove(): void;
  onFix?(): void;
}

/** The warning about the tap if it has one, and otherwise, once Undo has gone, that it is saved. */
export function LastTap({ tap: { record, warning, step, teamBefore }, onMove, onFix }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { short: exchange } = useExchangeLabels(record.exchangeNumber);
  const handoff = getRealHandoff(useTeam(), record.exchangeNumber) ?? record;
  const isCorrected = handoff.kind === 'correction' && handoff.createdAt >= record.createdAt;
  // These two questions cover this line, and state the warning themselves.
  if (warning && !isCorrected && step !== 'askToEstimate' && step !== 'askIfStarted') {
    const text = describeTapWarning(warning, teamBefore, record, format);
    return <PressNote text={text} tone="warning" label={t('handoff.last.move')} onPress={onMove} />;
  }
  if (step !== 'settled') return null;
  const text = t('handoff.last.text', { exchange, time: format.clock(handoff.at, { seconds: true }) });
  return <PressNote text={text} tone="success" label={t('handoff.last.change')} onPress={onFix} />;
}
