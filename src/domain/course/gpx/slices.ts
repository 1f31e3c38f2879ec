// xmldom parses a whole document at once, which would freeze a phone and fill its memory on a long track.
// So the text is cut between points, and each slice is closed and reopened into a small document of its own.
import { DOMParser } from '@xmldom/xmldom';

const SLICE_CHARS = 16_384;
/** No real file has this much markup between two points, and its nodes would fill a phone's memory. */
const LONGEST_SLICE_CHARS = 16 * SLICE_CHARS;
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
  /(<!\[CDATA\[[^]*?(?:\]\]>|$))|<!--[^]*?(?:-->|$)|<((?:[\w.-]+:)?(?:time|extensions|name|desc|cmt))>[^]*?(?:<\/\2\s*>|$)\s*|(>)\s+/g;

/** A point that holds only a height becomes one node and not three, if the height is made an attribute. */
const ONLY_A_HEIGHT = /"><ele>([\d.-]+)<\/ele><\/(?:trk|rte)pt>/g;

/** The first match after `earliest` that is real markup. `from` must be outside any comment or CDATA section. */
function findTag(text: string, tag: RegExp, from: number, earliest: number): RegExpExecArray | null {
  let match: RegExpExecArray | null = null;
  for (let at = from; at >= 0;) {
    if (!match || match.index < at) {
      tag.lastIndex = Math.max(at, earliest);
      match = tag.exec(text);
    }
    const opening = match && /<!(?:(--)|\[CDATA\[)/.exec(text.slice(at, match.index));
    if (!opening) return match;
    at = text.indexOf(opening[1] ? '-->' : ']]>', at + opening.index + opening[0].length);
  }
  return null;
}

const parser = new DOMParser({
  errorHandler(_level, message) {
    // A stray "&nbsp;" in a label harms no figure.
    if (!String(message).includes('entity not found')) throw new SyntaxError(message);
  },
});

/** Null as soon as what is left is too long. `replace` would first hold every match in memory. */
function withoutUnused(xml: string): string | null {
  let kept = '';
  let from = 0;
  for (const match of xml.matchAll(UNUSED)) {
    kept += xml.slice(from, match.index) + (match[1] ?? match[3] ?? '');
    from = match.index + match[0].length;
    if (kept.length > LONGEST_SLICE_CHARS) break;
  }
  return kept.length + xml.length - from > LONGEST_SLICE_CHARS ? null : kept + xml.slice(from);
}

function countTags(xml: string): number {
  let tagCount = 0;
  for (let index = xml.indexOf('<'); index >= 0; index = xml.indexOf('<', index + 1)) tagCount++;
  return tagCount;
}

/** Null if `xml` is malformed or over a limit. xmldom ignores a missing end tag, so a sentinel element detects it. */
function parseSlice(xml: string): Element | null {
  const compactXml = withoutUnused(xml)?.replace(ONLY_A_HEIGHT, '" ele="$1"/>');
  if (compactXml === undefined || countTags(compactXml) > MAX_TAGS_PER_SLICE) return null;
  try {
    const root = parser.parseFromString(`<slice>${compactXml}<end/></slice>`, 'text/xml').documentElement;
    return root.lastChild?.nodeName === 'end' ? root : null;
  } catch {
    return null;
  }
}

export interface Slice {
  /** Holds the gpx element. Null where the text is damaged or cut short. */
  root: Element | null;
  /** Whether the first track or route carries on from the slice before. */
  isResumed: boolean;
  /** The share of the text that has been read. */
  progress: number;
}

/** Gives nothing for text that has no gpx element. */
export function* slicesOf(text: string): Generator<Slice> {
  let from = findTag(text, ROOT, 0, 0)?.index ?? text.length;
  let open: string[] = [];
  while (from < text.length) {
    const cut = findTag(text, POINT, from, from + SLICE_CHARS);
    const to = cut?.index ?? text.length;
    const [, prefix = '', point = ''] = cut ?? [];
    const leftOpen = (ancestors[point] ?? []).map((name) => prefix + name);
    const opening = open.map((name) => `<${name}>`).join('');
    const closing = leftOpen.reduce((tags, name) => `</${name}>${tags}`, '');
    const root = parseSlice(opening + text.slice(from, to) + closing);
    yield { root, isResumed: open.length > 1, progress: to / text.length };
    from = to;
    open = leftOpen;
  }
}
