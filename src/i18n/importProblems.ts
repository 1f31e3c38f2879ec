// The readers' refusals and questions, in words.
import { bounds, limits } from '@shared/limits';
import type { LegRefusal } from '@/domain/course/gpx/batch';
import type { Route } from '@/domain/course/gpx/route';
import type { Question, TableRefusal } from '@/domain/course/table/types';
import { i18n } from '.';
import type { Format } from './format';

const QUOTED_CHARS = 60;

/** A cell, cut short enough to stand in a sentence. */
export const quoted = (text: string) =>
  text.length > QUOTED_CHARS ? `${text.slice(0, QUOTED_CHARS)}…` : text;

export const refusalText = (refusal: LegRefusal | TableRefusal, format: Format): string =>
  i18n.t(`imports.refusal.${refusal.cause}`, {
    limitMB: 0,
    row: 0,
    point: 0,
    ...refusal,
    value: 'value' in refusal ? quoted(refusal.value) : '',
    distance: 'distanceKm' in refusal ? format.distance(refusal.distanceKm) : '',
    longest: format.distance(bounds.legKm.max),
    longestDrive: bounds.driveMin.max,
    legs: limits.legs,
  });

export const questionText = (question: Question): string =>
  i18n.t(`imports.question.${question.about}`, {
    sample: 'sample' in question ? quoted(question.sample) : '',
  });

/** What to know before trusting a route's figures. */
export const routeCautions = ({ hills, isSparse }: Route): string[] => [
  ...(hills ? [] : [i18n.t('imports.gpx.noHeights')]),
  ...(isSparse ? [i18n.t('imports.gpx.sparse')] : []),
];
