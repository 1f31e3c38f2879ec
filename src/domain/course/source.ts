// Reads picked files into tables and maps. A file's format is told from its bytes, since mail apps rename files.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { limits } from '@shared/limits';
import type { CellRow } from '@/lib/cells';
import type { PickedFile } from '@/lib/files';
import { extractEntries } from './archive';
import { assertSize, fileLimitsMB, parseFile, type ReadOptions } from './fileBytes';
import { parseGpx } from './gpx/readGpx';
import { parseGeoJson } from './map/geoJson';
import { parseKml } from './map/kml';
import type { MapFile } from './map/lines';
import { rejectInput, type Rejection } from './rejection';
import { isPlainText } from './table/textRows';
import { parseWorkbook, WORKBOOK_ENTRY } from './table/workbook';

/** Pasted text, a text file whose encoding may have to be asked, or a worksheet. */
export type TableSource = { name: string } & ({ text: string } | { bytes: Uint8Array } | { rows: CellRow[] });

export interface CourseSource {
  tables: TableSource[];
  maps: MapFile[];
}

const HEADER_BYTES = 8192;
const MAP_EXTENSION = /\.(?:gpx|km[lz]|geojson)$/i;
const KML_ENTRY = /^(?!__MACOSX).*\.kml$/i;
const ARCHIVE_ENTRY = new RegExp(`${WORKBOOK_ENTRY.source}|${KML_ENTRY.source}`, 'i');
/** The container of .xls files and of encrypted .xlsx files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

async function parseBytes(name: string, bytes: Uint8Array, options: ReadOptions): Promise<CourseSource> {
  const toSource = (content: MapFile['content']) => ({ tables: [], maps: [{ name, content }] });
  const header = legacyHookDecode(bytes.subarray(0, HEADER_BYTES));
  if (header.startsWith('PK\x03\x04')) {
    const entries = extractEntries(bytes, ARCHIVE_ENTRY, fileLimitsMB.document);
    if ('xl/workbook.xml' in entries) return { tables: await parseWorkbook(entries), maps: [] };
    // The first KML entry of a KMZ file is its main document.
    const kml = Object.entries(entries).find(([path]) => KML_ENTRY.test(path))?.[1];
    return toSource(await parseKml(kml ?? rejectInput('unknownFormat'), options));
  }
  if (header.startsWith('%PDF')) rejectInput('pdf');
  if (COMPOUND_FILE_SIGNATURE.every((byte, index) => bytes[index] === byte)) rejectInput('oldWorkbook');
  if (/^\s*\{/.test(header)) return toSource(await parseGeoJson(bytes, options));
  const rootTag = /<(?:[\w.-]+:)?(gpx|kml)[\s/>]/.exec(header)?.[1];
  if (rootTag) return toSource(await (rootTag === 'gpx' ? parseGpx : parseKml)(bytes, options));
  if (MAP_EXTENSION.test(name)) rejectInput('notMap');
  if (!isPlainText(header)) rejectInput('unknownFormat');
  assertSize(bytes.length, fileLimitsMB.table);
  return { tables: [{ name, bytes }], maps: [] };
}

/** A file that cannot be read is listed among the maps with its rejection, unless it is the only file. */
export async function readSource(
  files: readonly PickedFile[],
  options: ReadOptions = {},
): Promise<CourseSource | Rejection> {
  if (files.length > limits.legs) return { cause: 'tooManyLegs' };
  const source: CourseSource = { tables: [], maps: [] };
  for (const [index, file] of files.entries()) {
    const pause = async (progress: number) => options.pause?.((index + progress) / files.length);
    const parsed = await parseFile(file, options, (bytes) =>
      parseBytes(file.name, bytes, { ...options, pause }),
    );
    if (options.signal?.aborted) return { cause: 'cancelled' };
    if ('cause' in parsed) {
      if (files.length === 1) return parsed;
      source.maps.push({ name: file.name, content: parsed });
    } else {
      // The user picks a table by its name, and two workbooks may both have a "Sheet1".
      const isTaken = (name: string) => source.tables.some((table) => table.name === name);
      for (const table of parsed.tables)
        source.tables.push(isTaken(table.name) ? { ...table, name: `${table.name} (${file.name})` } : table);
      source.maps.push(...parsed.maps);
    }
  }
  return source;
}
