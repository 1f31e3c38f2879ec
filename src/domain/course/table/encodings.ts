// A saved table does not say how its letters are encoded. Where it is not Unicode, the user says which it is.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** What spreadsheets write when they save plain CSV, in the languages whose headings are read. */
const encodings = ['windows-1252', 'windows-1250', 'macintosh'] as const;

export type Encoding = (typeof encodings)[number];

export const decodeTable = (bytes: Uint8Array, encoding?: Encoding): string =>
  legacyHookDecode(bytes, encoding);

const SAMPLE_WORDS = 4;
const ACCENTED_WORD = /[a-z]{0,12}[^\0-\x7f][^\0-@[-`{-\x7f]{0,12}/gi;

/** The words with the most accents, by which the user can tell whether an encoding is the right one. */
function sampleIn(bytes: Uint8Array, encoding: Encoding): string {
  const accents = (word: string) => word.replace(/[a-z]/gi, '').length;
  const words = new Set(decodeTable(bytes, encoding).match(ACCENTED_WORD)?.slice(0, 200));
  return [...words]
    .sort((a, b) => accents(b) - accents(a))
    .slice(0, SAMPLE_WORDS)
    .join(', ');
}

export const spellingsOf = (bytes: Uint8Array) =>
  encodings.map((encoding) => ({ encoding, sample: sampleIn(bytes, encoding) }));
