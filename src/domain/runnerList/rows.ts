// Turns a row of cells with no headings into the clues for each person on it.
import { parseNumber } from '@/lib/number';
import { type Clues, findClues, hasFigures, joinClues } from './clues';
import { SHORT_DATE } from './days';

const NAME_AND_NUMBER = /^(.*[^\s:–—-])[\s:–—-]+(\d+(?:[.,]\d+)?)$/;
const ROLE = /^((co-?)?captain|(van )?lead|driver|runner( #?\d+)?|sub|m|f|male|female)$/i;

/** A time needs a distance. With none named, a bare number is it: a cell of its own, or the end of the name. */
function withBareDistance(clues: Clues, cells: readonly string[] = []): Clues {
  if (clues.distances.length > 0 || !hasFigures(clues)) return clues;
  const bare = (texts: readonly string[]) =>
    texts.flatMap((text) => parseNumber(text) ?? []).map((value) => ({ value, units: null }));
  if (bare(cells).length > 0) return { ...clues, distances: bare(cells) };
  const [, name = clues.name, figure = ''] = NAME_AND_NUMBER.exec(clues.name) ?? [];
  return { ...clues, name, distances: bare([figure]) };
}

/** "likes hills" is no name among names that have capitals. */
export const isRemark = (text: string, beside: string): boolean =>
  /^[a-z]/.test(text) && /[A-Z]/.test(beside);

/** `mayBeList` says that bare names side by side are several people, and not one person's details. */
export function readFreeRow(row: readonly string[], mayBeList: boolean): Clues[] {
  const cells = row.filter(Boolean);
  const listed = cells
    .flatMap((cell) => cell.split(/(?:^| )(?:and|&) (?!\d)/).filter(Boolean))
    .map(findClues);
  const areNames = listed.every(({ name }) => name && !isRemark(name, cells.join()));
  if (areNames && (mayBeList || listed.every(hasFigures)))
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
    lead && next && !lead.name.includes(' ') && ![lead, next].some(hasFigures) && !ROLE.test(next.name);
  const { name } = joinClues([lead ?? {}, hasSurname && later[0] !== date ? next : {}]);
  return [withBareDistance({ ...joinClues([...parts, { date }]), name }, later)];
}
