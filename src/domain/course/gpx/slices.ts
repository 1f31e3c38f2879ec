// Parsing a long track as one document would block the JS thread and exhaust a phone's memory. The text is decoded
// incrementally and cut between points, and each slice is closed and reopened into a small document of its own.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { countOccurrences, findTag, getXmlEncoding, parseFragment } from '../map/xml';
import { rejectInput } from '../rejection';

const SLICE_CHARS = 16_384;
const CHUNK_BYTES = 2 * SLICE_CHARS;
/** No real file has this much markup between two points. */
const MAX_SLICE_CHARS = 16 * SLICE_CHARS;
/** xmldom's parse time is quadratic in distinct tag names and in nested namespace declarations. */
const MAX_TAGS_PER_SLICE = 5000;

const ROOT = /<([\w.-]+:)?(gpx)[\s/>]/g;
const POINT = /<([\w.-]+:)?(trkpt|rtept|wpt)[\s/>]/g;
const ancestors: Record<string, string[]> = {
  trkpt: ['gpx', 'trk', 'trkseg'],
  rtept: ['gpx', 'rte'],
  wpt: ['gpx'],
};

/** Most of a recorded track is times, heart rates and indentation, none of which needs a node. */
const UNUSED =
  /(<!\[CDATA\[[^]*?(?:\]\]>|$))|<!--[^]*?(?:-->|$)|<((?:[\w.-]+:)?(?:time|extensions|desc|cmt))>[^]*?(?:<\/\2\s*>|$)\s*|(>)\s+(?=<|$)/g;

/** A point that holds only a height becomes one node instead of three when the height is an attribute. */
const ONLY_A_HEIGHT = /"><ele>([\d.-]+)<\/ele><\/(?:trk|rte)pt>/g;
/** Some writers do not escape a name such as "Mill <-> Ferry". */
const UNESCAPED_BRACKET = /<(?=[\s\d=-])/g;

/** Stops as soon as the result is too long. `replace` would first hold every match in memory. */
function removeUnused(xml: string): string {
  let kept = '';
  let index = 0;
  for (const match of xml.matchAll(UNUSED)) {
    kept += xml.slice(index, match.index) + (match[1] ?? match[3] ?? '');
    index = match.index + match[0].length;
    if (kept.length > MAX_SLICE_CHARS) break;
  }
  if (kept.length + xml.length - index > MAX_SLICE_CHARS) rejectInput('damaged');
  return kept + xml.slice(index);
}

function parseSlice(xml: string): Element {
  const compactXml = removeUnused(xml)
    .replace(ONLY_A_HEIGHT, '" ele="$1"/>')
    .replace(UNESCAPED_BRACKET, '&lt;');
  if (countOccurrences(compactXml, '<') > MAX_TAGS_PER_SLICE) rejectInput('damaged');
  return parseFragment(compactXml).documentElement;
}

function createScanner(bytes: Uint8Array) {
  const decoder = new TextDecoder(getXmlEncoding(bytes));
  let offset = 0;
  let text = '';
  return {
    getProgress: () => Math.min(1, offset / bytes.length),
    /** Consumes the text before the first `tag` at or after `minIndex`. Without a match, it consumes all. */
    readUntil(tag: RegExp, minIndex: number) {
      let match = findTag(text, tag, 0, minIndex);
      while (!match && offset < bytes.length) {
        // Doubling keeps the repeated search linear in a long stretch without a match.
        const end = offset + Math.max(CHUNK_BYTES, text.length);
        text += decoder.decode(bytes.subarray(offset, end), { stream: end < bytes.length });
        offset = end;
        match = findTag(text, tag, 0, minIndex);
      }
      const consumed = text.slice(0, match?.index);
      text = text.slice(consumed.length);
      return { consumed, match };
    },
  };
}

interface Slice {
  /** The parent of the gpx element. */
  root: Element;
  /** Whether the first track or route continues from the previous slice. */
  isResumed: boolean;
  /** From 0 to 1. */
  progress: number;
}

export function* generateSlices(bytes: Uint8Array): Generator<Slice> {
  const scanner = createScanner(bytes);
  if (!scanner.readUntil(ROOT, 0).match) rejectInput('notGpx');
  let openTags: string[] = [];
  do {
    const { consumed, match } = scanner.readUntil(POINT, SLICE_CHARS);
    const [, prefix = '', pointTag = ''] = match ?? [];
    const unclosedTags = (ancestors[pointTag] ?? []).map((name) => prefix + name);
    const opening = openTags.map((name) => `<${name}>`).join('');
    const closing = unclosedTags.reduce((tags, name) => `</${name}>${tags}`, '');
    const root = parseSlice(opening + consumed + closing);
    yield { root, isResumed: openTags.length > 1, progress: scanner.getProgress() };
    openTags = unclosedTags;
  } while (openTags.length > 0);
}
