// The course readers' rejections and questions, in words.
import { bounds, limits } from '@shared/limits';
import type { Question } from '@/domain/course/questions';
import type { Rejection } from '@/domain/course/rejection';
import { i18n } from '.';
import type { Format } from './format';

const MAX_QUOTE_CHARS = 60;
const MAX_LISTED_NUMBERS = 6;

/** Shortens a cell so that it fits in a sentence. */
export const truncateQuote = (text: string) =>
  text.length > MAX_QUOTE_CHARS ? `${text.slice(0, MAX_QUOTE_CHARS)}…` : text;

/** The `count` and `list` of a text such as "Rows 1, 2, 3, 4, 5, 6 and 9 more". */
export function describeNumbers(numbers: readonly number[], format: Format) {
  const hiddenCount = numbers.length - MAX_LISTED_NUMBERS;
  const more = hiddenCount > 0 ? [i18n.t('imports.preview.more', { count: hiddenCount })] : [];
  return { count: numbers.length, list: format.list([...numbers.slice(0, MAX_LISTED_NUMBERS), ...more]) };
}

export const getRejectionText = (rejection: Rejection, format: Format): string =>
  i18n.t(`imports.rejection.${rejection.cause}`, {
    limitMB: 0,
    row: 0,
    ...rejection,
    value: 'value' in rejection ? truncateQuote(rejection.value) : '',
    distance: 'distanceKm' in rejection ? format.distance(rejection.distanceKm) : '',
    longest: format.distance(bounds.legKm.max),
    longestDrive: bounds.driveMin.max,
    legs: limits.legs,
  });

export const getQuestionText = ({ about, subject = '' }: Question): string =>
  i18n.t(`imports.question.${about}`, {
    subject: truncateQuote(subject),
    context: subject ? 'subject' : undefined,
  });
