// What the recorder asks once a tap is saved: one dialog, whose content changes with the question.
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exchangeOption } from '@/components/roster/options';
import { Dialog, ListGroup, ListRow } from '@/components/ui';
import { listRecordableExchanges } from '@/domain/handoffs';
import { useExchangeText } from '@/hooks/useExchangeText';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { estimateMissingTimes } from '@/raceDay/estimates';
import { sortByProximity } from '@/raceDay/recordChecks';
import type { Recorder, Tap } from './useRecorder';

const SUGGESTION_COUNT = 3;

type Question = Omit<ComponentProps<typeof Dialog>, 'onClose'>;

interface Props {
  tap: Tap;
  recorder: Recorder;
}

function useEstimateQuestion({ tap: { record }, recorder }: Props): Question {
  const { t } = useTranslation();
  const format = useFormat();
  const estimates = estimateMissingTimes(useTeam(), record.exchangeNumber);
  const { short: exchange, runners } = useExchangeText(record.exchangeNumber);
  const values = {
    exchange,
    runners,
    count: estimates.length,
    first: estimates[0]?.exchangeNumber ?? 0,
    last: estimates.at(-1)?.exchangeNumber ?? 0,
    time: format.clock(estimates[0]?.at),
  };
  return {
    title: t('handoff.missing.title', values),
    text: t('handoff.missing.text', values),
    actions: [
      { label: t('handoff.missing.confirm', values), onPress: recorder.saveEstimates },
      { label: t('handoff.missing.decline'), onPress: () => recorder.setStep('askExchange') },
      { label: t('handoff.missing.undo'), onPress: recorder.undoTap },
    ],
  };
}

function useExchangeQuestion({ tap: { record, teamBefore }, recorder }: Props): Question {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const { short: exchange } = useExchangeText(record.exchangeNumber);
  const [rowCount, setRowCount] = useState(SUGGESTION_COUNT);
  const others = listRecordableExchanges(team).filter((number) => number !== record.exchangeNumber);
  const options = sortByProximity(teamBefore, others, record.at)
    .slice(0, rowCount)
    .map((number) => exchangeOption(team, number));
  return {
    title: t('handoff.where.title', { time: format.clock(record.at, { seconds: true }) }),
    children: (
      <ListGroup>
        {options.map(({ value, label, detail }) => (
          <ListRow key={value} title={label} detail={detail} onPress={() => recorder.moveTap(value)} />
        ))}
        {options.length < others.length && (
          <ListRow title={t('handoff.where.more')} onPress={() => setRowCount(others.length)} />
        )}
      </ListGroup>
    ),
    actions: [
      {
        label: t('handoff.where.keep', { exchange }),
        variant: 'outline',
        onPress: () => recorder.moveTap(record.exchangeNumber),
      },
      { label: t('handoff.missing.undo'), onPress: recorder.undoTap },
    ],
  };
}

export function TapQuestions(props: Props) {
  const estimateQuestion = useEstimateQuestion(props);
  const exchangeQuestion = useExchangeQuestion(props);
  const question = props.tap.step === 'askExchange' ? exchangeQuestion : estimateQuestion;
  return <Dialog {...question} onClose={() => props.recorder.setStep('undoable')} />;
}
