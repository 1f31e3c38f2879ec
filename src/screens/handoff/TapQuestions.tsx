// What the recorder asks once a tap is safely saved. Closing any of these leaves the tap where it is.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { useExchangeText } from '@/hooks/useExchangeText';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { estimatesBefore, type TapQuestion } from '@/projection/recording';
import { ExchangePicker } from './ExchangePicker';
import type { Recorder, Tap } from './useRecorder';

export function TapQuestions({
  tap,
  question,
  recorder,
}: {
  tap: Tap;
  question: TapQuestion;
  recorder: Recorder;
}) {
  const { t } = useTranslation();
  const team = useTeam();
  const format = useFormat();
  const { title: exchange } = useExchangeText(tap.exchangeNumber);
  const [isChoosing, setIsChoosing] = useState(false);
  const choose = () => setIsChoosing(true);
  const undo = { label: t('handoff.where.undo'), onPress: recorder.undo };
  const missing = question.ask === 'estimate' ? question.missing : [];

  if (isChoosing) {
    const title = t('handoff.where.title', { time: format.clock(tap.at, { seconds: true }) });
    return (
      <ExchangePicker
        title={title}
        from={missing[0] ?? tap.exchangeNumber - 1}
        onPick={recorder.move}
        onClose={recorder.keep}
      />
    );
  }

  if (question.ask === 'where') {
    return (
      <Dialog
        title={t('handoff.where.doubt')}
        text={t(`handoff.where.${question.why}`, { exchange })}
        actions={[
          { label: t('handoff.where.choose'), onPress: choose },
          { label: t('handoff.where.keep'), onPress: recorder.keep },
          undo,
        ]}
        onClose={recorder.keep}
      />
    );
  }

  const time = format.clock(estimatesBefore(team, tap.exchangeNumber)[0]?.at);
  const words = { count: missing.length, first: Math.min(...missing), last: Math.max(...missing), time };
  return (
    <Dialog
      title={t('handoff.missing.title', words)}
      text={t('handoff.missing.text', words)}
      actions={[
        { label: t('handoff.missing.confirm', words), onPress: recorder.estimate },
        { label: t('handoff.missing.decline'), onPress: choose },
        undo,
      ]}
      onClose={recorder.keep}
    />
  );
}
