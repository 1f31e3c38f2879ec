import { fileLimitsMB, readBytes } from '@/domain/course/fileBytes';
import { exchangeBetween } from '@/domain/course/importLegs';
import { decodeTable } from '@/domain/course/table/encodings';
import { readTable } from '@/domain/course/table/readTable';
import { readSheet } from '@/domain/course/table/sheet';
import type { Answers, Question } from '@/domain/course/table/types';
import { questionText } from '@/i18n/importProblems';
import type { Units } from '@/lib/units';
import { diskFile, refused } from './diskFile';
import type { Inspector } from './inspector';

/** Answers only what is asked: a unit that the table states stands. */
function unitAnswers(questions: Question[], units: Units): Answers {
  const answers: Answers = {};
  for (const question of questions) {
    if (question.about === 'distanceUnit')
      answers.distanceUnit = units === 'metric' ? question.choices[0] : 'mi';
    if (question.about === 'heightUnit') answers.heightUnit = units === 'metric' ? 'm' : 'ft';
  }
  return answers;
}

const asked = (question: Question) => [{ error: questionText(question) }];

export const inspect: Inspector = async (path, { units }) => {
  const bytes = await readBytes(diskFile(path), fileLimitsMB.table);
  if ('cause' in bytes) return refused(bytes);
  const sheet = readSheet(decodeTable(bytes));
  if ('cause' in sheet) return sheet.cause === 'garbled' ? asked({ about: 'encoding' }) : refused(sheet);

  const { legs, openQuestion, refusal } = readTable(
    sheet,
    units && unitAnswers(readTable(sheet).questions, units),
  );
  if (openQuestion) return asked(openQuestion);
  if (refusal) return refused(refusal);
  return [
    {
      legs: legs.map((leg, index) => {
        const { number, distanceKm, gainM = null, lossM = null } = leg;
        const { name = '', point } = exchangeBetween(legs[index - 1], leg);
        return {
          number,
          distanceKm,
          gainM,
          lossM,
          exchangeName: name,
          startLat: point?.lat ?? null,
          startLon: point?.lon ?? null,
        };
      }),
    },
  ];
};
