// Turns a row of cells with no headings into the clues for each person on it.
import { parseNumber } from '@/lib/number';
import { type Clues, findClues, hasMeasures, joinClues } from './clues';
import { SHORT_DATE } from './days';
import { parseDecimalPace } from './durations';

const NAME_AND_NUMBER = /^(.*[^\s:–—-])[\s:–—-]+(\d+(?:[.,]\d+)?)$/;
export const NO_VALUE = /^(?:[-–—?]*|#?n\/a|#[a-z/0]+[!?]|none|false|unknown|tb[acd])$/i;
const ROLE = /^((co-?)?captain|(van )?lead|runner( #?\d+)?|sub|m|f|male|female)$/i;

/** A time needs a distance. With none named, a bare number is it: a cell of its own, or the end of the name. */
function withBareDistance(clues: Clues, cells: readonly string[] = []): Clues {
  if (clues.distances.length > 0 || !hasMeasures(clues)) return clues;
  const bare = (texts: readonly string[]) =>
    texts.flatMap((text) => parseNumber(text) ?? []).map((value) => ({ value, units: null }));
  if (bare(cells).length > 0) return { ...clues, distances: bare(cells) };
  const [, name = clues.name, digits = ''] = NAME_AND_NUMBER.exec(clues.name) ?? [];
  return { ...clues, name, distances: bare([digits]) };
}

/** "likes hills" is no name among names that have capitals. */
export const isRemark = (text: string, beside: string): boolean =>
  /^[a-z]/.test(text) && /[A-Z]/.test(beside);

/** A surname of several words ends in a capital, as "van Dijk" does. */
const isSentence = (text: string) => / [a-z]+$/.test(text);

/** With `names`, bare names side by side are several people. With `unknown`, only names that each have an effort are. */
export function readFreeRow(row: readonly string[], content: 'onePerson' | 'names' | 'unknown'): Clues[] {
  const cells = row.filter((cell) => !NO_VALUE.test(cell) && cell !== 'NaN');
  const listed = cells
    .flatMap((cell) => cell.split(/(?:^| )(?:and|&) (?!\d)/).filter(Boolean))
    .map(findClues);
  const areNames = listed.every(({ name }) => name && !isRemark(name, cells.join()));
  if (areNames && content !== 'onePerson' && (content === 'names' || listed.every(hasMeasures)))
    return listed.map((part) => withBareDistance(part));

  const parts = cells.map(findClues);
  const named = parts.filter(({ name }) => name);
  const lead = named.find(({ name }) => !ROLE.test(name) && !isRemark(name, cells.join())) ?? named[0];
  const first = lead ? parts.indexOf(lead) : -1;
  const later = cells.slice(first + 1);
  const date = later.find((cell) => SHORT_DATE.exec(cell)?.[0] === cell);
  // A first name may have its surname in the next cell. Any other words are remarks.
  const next = parts[first + 1];
  const hasSurname =
    lead &&
    next &&
    !lead.name.includes(' ') &&
    ![lead, next].some(hasMeasures) &&
    !ROLE.test(next.name) &&
    !isSentence(next.name);
  const { name } = joinClues([lead ?? {}, hasSurname && later[0] !== date ? next : {}]);
  const remarks = parts
    .slice(first + (hasSurname ? 2 : 1))
    .filter((part) => part.name && !hasMeasures(part) && !ROLE.test(part.name) && part.name !== date)
    .map((part) => ({ note: part.name }));
  const [bareDecimal = null, otherDecimal] = later.map(parseDecimalPace).filter(Boolean);
  const details = { date, bareDecimal: otherDecimal ? null : bareDecimal };
  return [withBareDistance({ ...joinClues([...parts, ...remarks, details]), name }, later)];
}
