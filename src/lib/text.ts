/** For comparing what people type: without capitals, accents or extra spaces. */
export const foldText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** Whether `after` is `before` with at most one line changed or added, as typing gives, and not another text. */
export function isSmallEdit(before: string, after: string): boolean {
  const knownLines = new Set(before.split('\n'));
  return after.trim() !== '' && after.split('\n').filter((line) => line && !knownLines.has(line)).length <= 1;
}

/** At most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export const truncateText = (text: string, maxLength: number): string =>
  text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
