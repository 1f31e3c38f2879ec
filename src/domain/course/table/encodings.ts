// A saved table does not say how its letters are encoded. Unless it is Unicode, the user picks what reads right.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** What spreadsheets write when they save plain CSV. */
const olderEncodings = [
  'windows-1252',
  'windows-1250',
  'macintosh',
  'windows-1257',
  'windows-1254',
  'windows-1251',
  'windows-1253',
] as const;

export type Encoding = (typeof olderEncodings)[number];

const SAMPLE_WORDS = 4;

/** Null where the bytes are not text in that encoding. A workbook is passed on, for the reader to refuse by name. */
export function decodeTable(bytes: Uint8Array, encoding?: Encoding): string | null {
  const text = legacyHookDecode(bytes, encoding);
  return !encoding && text.includes('\ufffd') && !text.includes('\0') ? null : text;
}

/** Each way to read the file, shown on the words that tell the ways apart. Those that read alike are listed once. */
export function encodingChoices(bytes: Uint8Array): { encoding: Encoding; sample: string }[] {
  const readings = olderEncodings
    .map((encoding) => ({ encoding, text: legacyHookDecode(bytes, encoding) }))
    .filter(({ text }, index, all) => all.findIndex((other) => other.text === text) === index);
  // Every one of these encodings has one byte for each letter, so a word is at the same place in all of them.
  const words = [...(readings[0]?.text ?? '').matchAll(/[a-z]{0,12}[^\0-\x7f][^\0-@[-`{-\x7f]{0,12}/gi)]
    .slice(0, 500)
    .map(({ 0: word, index }) => readings.map(({ text }) => text.slice(index, index + word.length)))
    .filter(([word], index, all) => all.findIndex(([other]) => other === word) === index)
    .sort((a, b) => new Set(b).size - new Set(a).size)
    .slice(0, SAMPLE_WORDS);
  return readings.map(({ encoding }, index) => ({
    encoding,
    sample: words.map((spellings) => spellings[index]).join(', '),
  }));
}
