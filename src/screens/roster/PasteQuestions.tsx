// Asks once, for a whole pasted list, what its rows leave open.
import { useTranslation } from 'react-i18next';
import { QuestionPrompt } from '@/components/imports/QuestionPrompt';
import { Card, Segmented } from '@/components/ui';
import { type ListAnswers, type ListQuestion, type RunnerList, usualRacesKm } from '@/domain/runnerList';

const choicesByQuestion = {
  bareValues: ['paces', 'times', 'neither'],
  decimals: ['seconds', 'fraction'],
  units: ['metric', 'imperial'],
  distanceKm: ['five', 'ten', 'half'],
} as const;

export function PasteQuestions({
  list,
  onAnswer,
}: {
  list: RunnerList;
  onAnswer(answers: ListAnswers): void;
}) {
  const { t } = useTranslation();
  if (list.questions.length === 0) return null;
  const listOptions = (question: ListQuestion) =>
    question === 'distanceKm'
      ? choicesByQuestion[question].map((race) => ({
          value: usualRacesKm[race],
          label: t(`runnerList.choice.${race}`),
        }))
      : choicesByQuestion[question].map((value) => ({ value, label: t(`runnerList.choice.${value}`) }));
  return (
    <Card raised gap="xl">
      {list.questions.map((question) => (
        <QuestionPrompt
          key={question}
          text={t(`runnerList.question.${question}`)}
          isAnswered={!!list.answers[question]}
        >
          <Segmented<string | number>
            label={t(`runnerList.question.${question}`)}
            options={listOptions(question)}
            value={list.answers[question]}
            onChange={(value) => onAnswer({ [question]: value })}
          />
        </QuestionPrompt>
      ))}
    </Card>
  );
}
