// What the recorder asks once a tap is saved: one dialog, whose content changes with the question.
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getExchangeOption } from '@/components/roster/options';
import { Banner, Dialog, ListGroup, ListRow } from '@/components/ui';
import { listRecordableExchanges } from '@/domain/handoffs';
import { useExchangeLabels } from '@/hooks/useExchangeLabels';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useTeam } from '@/hooks/useTeam';
import { describeEarlyTime, describeTapWarning } from '@/i18n/describeRecordWarning';
import { estimateMissingTimes } from '@/raceDay/estimates';
import { sortByProximity } from '@/raceDay/recordChecks';
import { listPendingStops } from '@/raceDay/vanStatus';
import type { QuestionStep, Recorder, Tap } from './useRecorder';

const SUGGESTION_COUNT = 3;

type Question = Omit<ComponentProps<typeof Dialog>, 'onClose'>;

interface Props {
  tap: Tap;
  recorder: Recorder;
}

function useStartQuestion({ tap: { record, teamBefore }, recorder }: Props): Question {
  const { t } = useTranslation();
  const earlyTime = describeEarlyTime(teamBefore, record, useFormat());
  return {
    title: t('handoff.started.title'),
    text: t('handoff.started.text', { earlyTime }),
    actions: [
      { label: t('handoff.started.undo'), onPress: recorder.undoUnlessDoubleTap },
      { label: t('handoff.started.confirm'), onPress: recorder.confirmTap },
    ],
  };
}

function useEstimateQuestion({ tap: { record, teamBefore, warning }, recorder }: Props): Question {
  const { t } = useTranslation();
  const format = useFormat();
  const estimates = estimateMissingTimes(useTeam(), record.exchangeNumber);
  const { short: exchange, runners } = useExchangeLabels(record.exchangeNumber);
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
    children: warning && (
      <Banner tone="warning" text={describeTapWarning(warning, teamBefore, record, format)} />
    ),
    actions: [
      { label: t('handoff.missing.confirm', values), onPress: recorder.saveEstimates },
      { label: t('handoff.missing.decline'), onPress: () => recorder.setStep('askExchange') },
      { label: t('handoff.missing.undo'), onPress: recorder.undoUnlessDoubleTap },
    ],
  };
}

function useExchangeQuestion({ tap: { record, teamBefore, warning }, recorder }: Props): Question {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const { van } = useMe();
  const { short: exchange } = useExchangeLabels(record.exchangeNumber);
  const [rowCount, setRowCount] = useState(SUGGESTION_COUNT);
  const others = listRecordableExchanges(team).filter((number) => number !== record.exchangeNumber);
  // A time from a fast clock is nearest to the wrong exchanges, so the van's next stop is listed first.
  const [nextStop] = warning?.kind === 'longInterval' ? listPendingStops(teamBefore, van, record.at) : [];
  const isNextStop = (number: number) => Number(number === nextStop?.exchange.number);
  const options = sortByProximity(teamBefore, others, record.at)
    .sort((a, b) => isNextStop(b) - isNextStop(a))
    .slice(0, rowCount)
    .map((number) => getExchangeOption(team, number));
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
        onPress: recorder.confirmTap,
      },
      { label: t('handoff.missing.undo'), onPress: recorder.undoUnlessDoubleTap },
    ],
  };
}

export function TapQuestions({ step, ...props }: Props & { step: QuestionStep }) {
  const questions = {
    askIfStarted: useStartQuestion(props),
    askToEstimate: useEstimateQuestion(props),
    askExchange: useExchangeQuestion(props),
  };
  return <Dialog {...questions[step]} onClose={() => props.recorder.setStep('undoable')} />;
}
