// What the input does not say. Each question stays visible once answered, so that the answer can be changed.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QuestionPrompt } from '@/components/imports/QuestionPrompt';
import { Button, Card, Icon, ListRow, Segmented, Stack, Text } from '@/components/ui';
import type { Answers, Choice, Question } from '@/domain/course/questions';
import { useFormat } from '@/hooks/useFormat';
import { getQuestionText } from '@/i18n/importProblems';

interface ControlProps {
  question: Question;
  onChoose(value: string): void;
}

const segmentedTopics: readonly Question['about'][] = ['layout', 'distanceUnit', 'heightUnit', 'placeSide'];

function useChoiceNames(): Record<string, string | undefined> {
  return useTranslation().t('imports.choice', { returnObjects: true });
}

/** Shows only the chosen row once there is one. Pressing that row lists the others again. */
function ChoiceList({ question, onChoose }: ControlProps) {
  const format = useFormat();
  const names = useChoiceNames();
  const [isChanging, setIsChanging] = useState(false);
  const { about, choices, answer } = question;
  const isExpanded = isChanging || answer === undefined;
  const getDetail = ({ value, distanceKm }: Choice) =>
    about === 'encoding' ? names[value] : distanceKm ? format.distance(distanceKm) : undefined;
  return (
    <Stack gap="none" role="radiogroup" aria-label={getQuestionText(question)}>
      {choices
        .filter(({ value }) => isExpanded || value === answer)
        .map((choice) => (
          <ListRow
            key={choice.value}
            title={choice.label ?? names[choice.value] ?? choice.value}
            detail={getDetail(choice)}
            checked={choice.value === answer}
            right={isExpanded ? undefined : <Icon name="chevron-down" size={22} tone="faint" />}
            onPress={() => {
              onChoose(choice.value);
              setIsChanging(!isExpanded);
            }}
          />
        ))}
    </Stack>
  );
}

function AnswerControl({ question, onChoose }: ControlProps) {
  const { t } = useTranslation();
  const names = useChoiceNames();
  const { about, choices, answer } = question;
  if (about === 'distanceColumn') return <Text tone="secondary">{t('imports.table.chooseBelow')}</Text>;
  if (choices.length === 1)
    return (
      !answer && (
        <Button variant="tonal" label={t('imports.choice.confirmed')} onPress={() => onChoose('confirmed')} />
      )
    );
  if (!segmentedTopics.includes(about)) return <ChoiceList question={question} onChoose={onChoose} />;
  return (
    <Segmented
      label={getQuestionText(question)}
      options={choices.map(({ value }) => ({ value, label: names[value] ?? value }))}
      value={answer}
      onChange={onChoose}
    />
  );
}

export function Questions({
  questions,
  onAnswer,
}: {
  questions: Question[];
  onAnswer(answers: Answers): void;
}) {
  if (questions.length === 0) return null;
  return (
    <Card raised gap="xl">
      {questions.map((question) => {
        const key = question.key ?? question.about;
        return (
          <QuestionPrompt
            key={key}
            text={getQuestionText(question)}
            isAnswered={question.answer !== undefined}
          >
            <AnswerControl
              question={question}
              onChoose={(value) => value !== question.answer && onAnswer({ [key]: value })}
            />
          </QuestionPrompt>
        );
      })}
    </Card>
  );
}
