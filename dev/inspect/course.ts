import { type Course, getImportedPlace } from '@/domain/course/importLegs';
import { type Answers, findOpenQuestion, type Question } from '@/domain/course/questions';
import { readCourse } from '@/domain/course/readCourse';
import { readSource } from '@/domain/course/source';
import { getQuestionText } from '@/i18n/importProblems';
import type { Units } from '@/lib/units';
import { openDiskFile, toErrorResult } from './diskFile';
import type { InspectOptions } from './inspector';

const emptyCourse: Course = { legs: [], race: null };

/** Answers only what is asked, so a unit that the table states stands. */
function answerUnitQuestions(questions: readonly Question[], units: Units): Answers {
  const answers: Answers = {};
  for (const { about, choices } of questions) {
    const metricUnit = choices.some(({ value }) => value === 'm') ? 'm' : 'km';
    if (about === 'distanceUnit') answers.distanceUnit = units === 'metric' ? metricUnit : 'mi';
    if (about === 'heightUnit') answers.heightUnit = units === 'metric' ? 'm' : 'ft';
  }
  return answers;
}

function describeQuestion(question: Question): string {
  const labels = question.choices.flatMap(({ label }) => (label ? `“${label}”` : []));
  return [getQuestionText(question), labels.join(' or ')].join(' ').trim();
}

export async function inspectAll(paths: string[], { units, sheet }: InspectOptions): Promise<object> {
  const source = await readSource(paths.map(openDiskFile));
  if ('cause' in source) return toErrorResult(source);
  const read = (answers?: Answers) => readCourse(source, emptyCourse, { sheet, ...answers });
  const { legs, questions, rejection, map } = read(units && answerUnitQuestions(read().questions, units));

  const openQuestion = findOpenQuestion(questions);
  if (openQuestion) return { error: describeQuestion(openQuestion) };
  if (rejection) return toErrorResult(rejection);
  for (const { line, outcome, legNumber } of map?.matches ?? [])
    if (legNumber !== null && 'cause' in outcome)
      return { error: `${line?.name || `Leg ${legNumber}`}: ${toErrorResult(outcome).error}` };

  return {
    legs: legs.map(({ number, distanceKm, gainM = null, lossM = null }) => {
      const { name = '', point } = getImportedPlace(legs, number - 1);
      const [startLat, startLon] = [point?.lat ?? null, point?.lon ?? null];
      return { number, distanceKm, gainM, lossM, exchangeName: name, startLat, startLon };
    }),
  };
}
