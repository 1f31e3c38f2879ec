// Made-up course files in each format, and a reader that runs them through the whole import.
import { strToU8, zipSync } from 'fflate';
import type { Course } from '@/domain/course/importLegs';
import type { Answers } from '@/domain/course/questions';
import { type CourseReading, emptyReading, readCourse } from '@/domain/course/readCourse';
import { readSource } from '@/domain/course/source';
import { getLatitude, createGpx, createPickedFile } from './gpxFiles';

/** A line from `fromKm` to `toKm` along a course that runs due north and climbs 10 m a kilometre, or a point on it. */
type Shape = [name: string, fromKm: number, toKm?: number];

function listPositions([, fromKm, toKm = fromKm]: Shape): [lon: number, lat: number, heightM: number][] {
  const stepCount = Math.ceil(Math.abs(toKm - fromKm) * 4);
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const km = fromKm + ((toKm - fromKm) * index) / (stepCount || 1);
    return [-121, getLatitude(km * 1000), 100 + km * 10];
  });
}

const isLine = (shape: Shape) => shape[2] !== undefined;

export const buildGpx = (...shapes: Shape[]): string =>
  createGpx(
    shapes
      .map((shape) => {
        const name = `<name>${shape[0]}</name>`;
        const points = listPositions(shape).map(([lon, lat, heightM]) =>
          isLine(shape)
            ? `<trkpt lat="${lat}" lon="${lon}"><ele>${heightM}</ele></trkpt>`
            : `<wpt lat="${lat}" lon="${lon}">${name}</wpt>`,
        );
        return isLine(shape) ? `<trk>${name}<trkseg>${points.join('\n')}</trkseg></trk>` : points.join();
      })
      .join('\n'),
  );

export function buildKml(...shapes: Shape[]): string {
  const placemarks = shapes.map((shape) => {
    const tag = isLine(shape) ? 'LineString' : 'Point';
    const geometry = `<${tag}><coordinates>${listPositions(shape).join(' ')}</coordinates></${tag}>`;
    return `<Placemark><name>${shape[0]}</name>${geometry}</Placemark>\n`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks.join('')}</Document></kml>`;
}

export const buildGeoJson = (...shapes: Shape[]): string =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: shapes.map((shape) => ({
      type: 'Feature',
      properties: { name: shape[0] },
      geometry: isLine(shape)
        ? { type: 'LineString', coordinates: listPositions(shape) }
        : { type: 'Point', coordinates: listPositions(shape)[0] },
    })),
  });

export const buildZip = (entries: Record<string, string>): Uint8Array =>
  zipSync(Object.fromEntries(Object.entries(entries).map(([path, text]) => [path, strToU8(text)])));

/** `{ days }` is a serial number in a date or time format. */
type Cell = string | number | { days: number };

function buildCell(cell: Cell, address: string): string {
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return typeof cell === 'number'
    ? `<c r="${address}"><v>${cell}</v></c>`
    : `<c r="${address}" s="1"><v>${cell.days}</v></c>`;
}

const buildRow = (cells: Cell[], index: number) =>
  `<row r="${index + 1}">${cells.map((cell, column) => buildCell(cell, String.fromCharCode(65 + column) + (index + 1))).join('')}</row>`;

/** Each sheet is its rows, or the XML of its rows. */
export function buildWorkbook(sheets: Record<string, Cell[][] | string>): Uint8Array {
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const listSheets = (format: (name: string, index: number) => string) =>
    Object.keys(sheets).map(format).join('');
  return buildZip({
    'xl/workbook.xml': `<workbook xmlns:r="${type}"><sheets>${listSheets((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="id${index}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${listSheets((_, index) => `<Relationship Id="id${index}" Type="${type}/worksheet" Target="worksheets/sheet${index}.xml"/>`)}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      Object.values(sheets).map((rows, index) => [
        `xl/worksheets/sheet${index}.xml`,
        `<worksheet><sheetData>${typeof rows === 'string' ? rows : rows.map(buildRow).join('')}</sheetData></worksheet>`,
      ]),
    ),
  });
}

/** `files` maps names to contents. */
export async function readCourseFiles(
  files: Record<string, string | Uint8Array>,
  answers: Answers = {},
  course: Course = { legs: [], race: null },
): Promise<CourseReading> {
  const source = await readSource(
    Object.entries(files).map(([name, content]) => createPickedFile(content, name)),
  );
  return 'cause' in source ? { ...emptyReading, rejection: source } : readCourse(source, course, answers);
}

export const listOpenTopics = ({ questions }: CourseReading): string[] =>
  questions.filter(({ answer }) => answer === undefined).map(({ about }) => about);
