// The recorder's word on its last tap, which never stands in the way of the next one.
import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '@/components/ui';
import { realHandoff } from '@/domain/race';
import { useExchangeText } from '@/hooks/useExchangeText';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import type { Tone } from '@/theme';
import type { Tap } from './useRecorder';

function Note({ text, tone, label, onPress }: { text: string; tone: Tone; label: string; onPress?(): void }) {
  return (
    <Row justify="center">
      <Text variant="small" tone={tone}>
        {text}
      </Text>
      {onPress && <Button label={label} size="small" variant="outline" tone={tone} onPress={onPress} />}
    </Row>
  );
}

interface Props {
  tap: Tap;
  /** The recorder shows another exchange by now. */
  hasMovedOn: boolean;
  onMove(): void;
  onCorrect?(): void;
}

/** Why the tap looks misfiled, or else that it was saved, for whoever looks down only after the undo has gone. */
export function LastTap({ tap, hasMovedOn, onMove, onCorrect }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { short: exchange } = useExchangeText(tap.exchangeNumber);
  const handoff = realHandoff(useTeam(), tap.exchangeNumber);
  if (tap.doubt) {
    const text = t(`handoff.doubt.${tap.doubt}`, { exchange, time: format.clock(tap.at) });
    return <Note text={text} tone="warning" label={t('handoff.doubt.move')} onPress={onMove} />;
  }
  if (tap.step !== 'settled' || !hasMovedOn || !handoff) return null;
  const text = t('handoff.last.text', { exchange, time: format.clock(handoff.at, { seconds: true }) });
  return <Note text={text} tone="success" label={t('handoff.last.change')} onPress={onCorrect} />;
}
