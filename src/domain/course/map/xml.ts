// What the GPX and KML readers share. Both cut their text into fragments, because xmldom has no streaming mode.
import { getBOMEncoding, normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { DOMParser } from '@xmldom/xmldom';
import { rejectInput } from '../rejection';

const DECLARATION_BYTES = 120;
const SINGLE_BYTE_DECLARATION = /^\s*<\?xml[^>]*encoding=["'](iso-8859-\d+|windows-125\d)/i;

/** The encoding that the byte order mark or the XML declaration states. */
export function getXmlEncoding(bytes: Uint8Array): string {
  const declaration = String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTES));
  const label = SINGLE_BYTE_DECLARATION.exec(declaration)?.[1] ?? '';
  return getBOMEncoding(bytes) ?? normalizeEncoding(label) ?? 'utf-8';
}

/**
 * The first match of the global pattern `tag` at or after `minIndex` that is outside comments and CDATA sections.
 * `fromIndex` must itself be outside them.
 */
export function findTag(
  text: string,
  tag: RegExp,
  fromIndex: number,
  minIndex = fromIndex,
): RegExpExecArray | null {
  let match: RegExpExecArray | null = null;
  for (let index = fromIndex; index >= 0;) {
    if (!match || match.index < index) {
      tag.lastIndex = Math.max(index, minIndex);
      match = tag.exec(text);
    }
    const opening = match && /<!(?:(--)|\[CDATA\[)/.exec(text.slice(index, match.index));
    if (!opening) return match;
    index = text.indexOf(opening[1] ? '-->' : ']]>', index + opening.index + opening[0].length);
  }
  return null;
}

export function countOccurrences(text: string, needle: string): number {
  let count = 0;
  for (let index = text.indexOf(needle); index >= 0; index = text.indexOf(needle, index + 1)) count++;
  return count;
}

const parser = new DOMParser({
  errorHandler(_level, message) {
    // An HTML entity such as "&nbsp;" in a label does not affect any measurement.
    if (!String(message).includes('entity not found')) throw new SyntaxError(message);
  },
});

/** Wraps `xml` in a root element. xmldom ignores a missing end tag, so a sentinel element detects it. */
export function parseFragment(xml: string): Document {
  let document: Document;
  try {
    document = parser.parseFromString(`<fragment>${xml}<end/></fragment>`, 'text/xml');
  } catch (error) {
    rejectInput('damaged', error);
  }
  return document.documentElement.lastChild?.nodeName === 'end' ? document : rejectInput('damaged');
}
