// Reads KML one placemark at a time, so that no parse holds the whole document or blocks the JS thread for long.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { kmlGen } from '@tmcw/togeojson';
import { assertSize, fileLimitsMB, type ReadOptions, reportProgress } from '../fileBytes';
import { rejectInput } from '../rejection';
import { createMapBuilder, type MapContent } from './content';
import { addFeature } from './geoJson';
import { countOccurrences, findTag, getXmlEncoding, parseFragment } from './xml';

const ROOT = /<([\w-]+:)?kml[\s>]/g;
const STRUCTURE = /<(\/?)(Placemark|Folder|kml)(?:\s[^<>]*)?>/g;
const FOLDER_NAME = /<name>(?:\s*<!\[CDATA\[)?([^<\]]*)|<(?:Placemark|Folder)/;
const FOLDER_HEADER_CHARS = 1000;
/** A recorded track has a time and sensor readings for each point. */
const UNUSED = /<(when|gx:value|gx:angles)>[^<]*<\/\1>\s*/g;
const COORDINATES = /<coordinates>[^<]*/g;

/** These bound xmldom's memory, and its time, which is quadratic in tag names and namespace declarations. */
const placemarkLimits = { tags: 120_000, tagNames: 200, namespaces: 100 };

function parsePlacemark(xml: string): Document {
  // Google Earth accepts spaces inside a coordinate tuple. togeojson would drop such a point.
  const compactXml = xml.replace(UNUSED, '').replace(COORDINATES, (tuples) => tuples.replace(/,\s+/g, ','));
  const isTooComplex =
    countOccurrences(compactXml, '<') > placemarkLimits.tags ||
    countOccurrences(compactXml, 'xmlns') > placemarkLimits.namespaces ||
    new Set(compactXml.match(/<[^\s/<>]+/g)).size > placemarkLimits.tagNames;
  return isTooComplex ? rejectInput('damaged') : parseFragment(compactXml);
}

/** togeojson matches tags by their qualified name, so a prefix on the KML namespace is removed. */
function decodeKml(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes, getXmlEncoding(bytes));
  const [, prefix] = findTag(text, ROOT, 0) ?? rejectInput('notMap');
  return prefix ? text.replace(new RegExp(`(</?)${prefix}`, 'g'), '$1') : text;
}

export async function parseKml(bytes: Uint8Array, options: ReadOptions): Promise<MapContent> {
  assertSize(bytes.length, fileLimitsMB.document);
  const text = decodeKml(bytes);
  if (text.includes('<NetworkLink') && !text.includes('<Placemark')) rejectInput('onlyLink');
  const builder = createMapBuilder();
  const folderNames: string[] = [];
  let placemarkIndex: number | null = null;
  for (let index = 0; ;) {
    const match = findTag(text, STRUCTURE, index) ?? rejectInput('damaged');
    const [markup, isEndTag, tag] = match;
    index = match.index + markup.length;
    const progress = index / text.length;
    const pause = () => reportProgress(options, progress);
    if (placemarkIndex !== null) {
      for (const feature of kmlGen(parsePlacemark(text.slice(placemarkIndex, index))))
        await addFeature(builder, feature, folderNames.at(-1) ?? '', pause);
      placemarkIndex = null;
      await pause();
    } else if (isEndTag) {
      if (tag === 'kml') return builder.build(options);
      if (tag === 'Placemark') rejectInput('damaged');
      folderNames.pop();
    } else if (!markup.endsWith('/>')) {
      if (tag === 'Placemark') placemarkIndex = match.index;
      if (tag === 'Folder')
        folderNames.push(FOLDER_NAME.exec(text.slice(index, index + FOLDER_HEADER_CHARS))?.[1] ?? '');
    }
  }
}
