// What the table does not say. Each question stays on show once answered, so that the answer can be changed.
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Icon, ListRow, Row, Segmented, Stack, Text } from '@/components/ui';
import type { Question } from '@/domain/course/table/types';
import { questionText } from '@/i18n/importProblems';
import { UnitChoice } from './UnitChoice';
import type { TableImport } from './useTableImport';

const sides = ['start', 'end', 'neither'] as const;

function Asked({
  question,
  isAnswered,
  children,
}: {
  question: Question;
  isAnswered: unknown;
  children?: ReactNode;
}) {
  return (
    <Stack gap="sm">
      <Row align="flex-start">
        <Icon
          name={isAnswered ? 'check-circle' : 'help-circle-outline'}
          size={22}
          tone={isAnswered ? 'success' : 'warning'}
        />
        <Text variant="strong" grow>
          {questionText(question)}
        </Text>
      </Row>
      {children}
    </Stack>
  );
}

function Spelling({ table: { spellings, encoding, setEncoding } }: { table: TableImport }) {
  const { t } = useTranslation();
  const [isChanging, setIsChanging] = useState(false);
  const isListed = isChanging || !encoding;
  return (
    <Asked question={{ about: 'encoding' }} isAnswered={encoding}>
      <Stack gap="none" role="radiogroup" aria-label={questionText({ about: 'encoding' })}>
        {spellings
          .filter((spelling) => isListed || spelling.encoding === encoding)
          .map((spelling) => (
            <ListRow
              key={spelling.encoding}
              title={spelling.sample}
              detail={t(`imports.encoding.${spelling.encoding}`)}
              checked={spelling.encoding === encoding}
              onPress={() => {
                setEncoding(spelling.encoding);
                setIsChanging(!isListed);
              }}
            />
          ))}
      </Stack>
    </Asked>
  );
}

function Answerable({
  question,
  table: { answers = {}, answer },
}: {
  question: Question;
  table: TableImport;
}) {
  const { t } = useTranslation();
  const label = questionText(question);
  switch (question.about) {
    case 'distanceUnit':
      return (
        <Asked question={question} isAnswered={answers.distanceUnit}>
          <UnitChoice
            label={label}
            units={question.choices}
            value={answers.distanceUnit}
            onChange={(distanceUnit) => answer({ distanceUnit })}
          />
        </Asked>
      );
    case 'heightUnit':
      return (
        <Asked question={question} isAnswered={answers.heightUnit}>
          <UnitChoice
            label={label}
            units={['m', 'ft']}
            value={answers.heightUnit}
            onChange={(heightUnit) => answer({ heightUnit })}
          />
        </Asked>
      );
    case 'placeSide':
      return (
        <Asked question={question} isAnswered={answers.placeSide}>
          <Segmented
            label={label}
            options={sides.map((value) => ({ value, label: t(`imports.side.${value}`) }))}
            value={answers.placeSide}
            onChange={(placeSide) => answer({ placeSide })}
          />
        </Asked>
      );
    case 'columns':
      return (
        <Asked question={question} isAnswered={answers.areColumnsChecked}>
          {!answers.areColumnsChecked && (
            <Button
              variant="tonal"
              label={t('imports.table.columnsRight')}
              onPress={() => answer({ areColumnsChecked: true })}
            />
          )}
        </Asked>
      );
    default:
      return (
        <Asked question={question} isAnswered={false}>
          <Text tone="secondary">{t('imports.table.chooseBelow')}</Text>
        </Asked>
      );
  }
}

export function Questions({ table }: { table: TableImport }) {
  const questions = table.reading?.questions ?? [];
  if (questions.length + table.spellings.length === 0) return null;
  return (
    <Card raised gap="xl">
      {table.spellings.length > 0 && <Spelling table={table} />}
      {questions.map((question) => (
        <Answerable key={question.about} question={question} table={table} />
      ))}
    </Card>
  );
}
