// What the recorder asks once a tap is safely saved. Closing either question leaves the tap where it is.
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { useExchangeText } from '@/hooks/useExchangeText';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { estimatesBefore } from '@/projection/recording';
import { ExchangePicker } from './ExchangePicker';
import type { Recorder, Tap } from './useRecorder';

export function TapQuestions({ tap, recorder }: { tap: Tap; recorder: Recorder }) {
  const { t } = useTranslation();
  const format = useFormat();
  const estimates = estimatesBefore(useTeam(), tap.exchangeNumber);
  const { short: exchange, runners } = useExchangeText(tap.exchangeNumber);
  const [first] = estimates;
  const close = () => recorder.goTo('undoable');

  if (tap.step === 'askWhere') {
    const title = t('handoff.where', { time: format.clock(tap.at, { seconds: true }) });
    return (
      <ExchangePicker
        title={title}
        from={first?.exchangeNumber ?? tap.exchangeNumber - 1}
        onPick={recorder.move}
        onClose={close}
      />
    );
  }

  if (tap.step !== 'askToEstimate' || !first) return null;
  const last = estimates.at(-1) ?? first;
  const words = {
    exchange,
    runners,
    count: estimates.length,
    first: first.exchangeNumber,
    last: last.exchangeNumber,
    time: format.clock(first.at),
  };
  return (
    <Dialog
      title={t('handoff.missing.title', words)}
      text={t('handoff.missing.text', words)}
      actions={[
        { label: t('handoff.missing.confirm', words), onPress: recorder.estimate },
        { label: t('handoff.missing.decline'), onPress: () => recorder.goTo('askWhere') },
        { label: t('handoff.missing.undo'), onPress: recorder.undo },
      ]}
      onClose={close}
    />
  );
}
