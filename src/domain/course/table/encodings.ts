// A saved table does not say how its letters are encoded. Where it is not Unicode, the user says which it is.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { Choice } from '../questions';

/** What spreadsheets write when they save plain CSV, in the languages whose headings are read. */
const encodings = ['windows-1252', 'windows-1250', 'macintosh'] as const;

/** What stands in place of a letter that was decoded in the wrong encoding. */
const GARBLED = /[\x80-\x9f\ufffd]/;

export const isGarbled = (text: string): boolean => GARBLED.test(text);

export const decodeTable = (bytes: Uint8Array, encoding?: string): string =>
  legacyHookDecode(bytes, encoding);

const SAMPLE_WORDS = 4;
const ACCENTED_WORD = /[a-z]{0,12}[^\0-\x7f][^\0-@[-`{-\x7f]{0,12}/gi;

/** The words with the most accents, by which the user can tell whether an encoding is the right one. */
function getSampleWords(bytes: Uint8Array, encoding: string): string {
  const accents = (word: string) => word.replace(/[a-z]/gi, '').length;
  const words = new Set(decodeTable(bytes, encoding).match(ACCENTED_WORD)?.slice(0, 200));
  return [...words]
    .sort((a, b) => accents(b) - accents(a))
    .slice(0, SAMPLE_WORDS)
    .join(', ');
}

export const listSpellings = (bytes: Uint8Array): Choice[] =>
  encodings.map((encoding) => ({ value: encoding, label: getSampleWords(bytes, encoding) }));
