// Coordinates as people type them or copy them from a map.
import { isWithin } from '@shared/fields';
import { bounds } from '@shared/limits';
import { roundTo } from '@/lib/number';

export interface Point {
  lat: number;
  lon: number;
}

type Axis = 'latitude' | 'longitude';

const LONGEST_PAIR_CHARS = 80;
const hemispheres: Record<Axis, string> = { latitude: 'NS', longitude: 'EW' };

const PART = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  `^([NSEW+-]?) ?${PART}(?: ?[°º](?: ?${PART} ?['′’]?(?: ?${PART} ?(?:["″”]|'')?)?)?)? ?([NSEW]?)$`,
);
/** The pin of a map link comes before the middle of its view. */
const IN_LINK = [/!3d(-?[\d.]+)!4d(-?[\d.]+)/, /[@=:/](-?\d+\.\d+)(?:,|%2C)(?:\+|%20)?(-?\d+\.\d+)/i];

/** Decimal degrees, or degrees, minutes and seconds, with a sign or a hemisphere. Null for anything else. */
export function parseAngle(text: string, axis: Axis): number | null {
  if (text.length > LONGEST_PAIR_CHARS) return null;
  const match = ANGLE.exec(text.trim().toUpperCase().replace(/[−–]/, '-').replace(/\s+/g, ' '));
  if (!match) return null;
  const mark = `${match[1]}${match[5]}`;
  const [degrees = 0, minutes = 0, seconds = 0] = match
    .slice(2, 5)
    .map((part = '0') => Number(part.replace(',', '.')));
  if (mark.length > 1 || !`+-${hemispheres[axis]}`.includes(mark) || minutes >= 60 || seconds >= 60)
    return null;
  const angle = (degrees + minutes / 60 + seconds / 3600) * (/[SW-]/.test(mark) ? -1 : 1);
  return isWithin(angle, bounds[axis]) ? roundTo(angle, 6) : null;
}

export const toPoint = (lat: number | null, lon: number | null): Point | null =>
  lat === null || lon === null ? null : { lat, lon };

const pairOf = (lat = '', lon = '') => toPoint(parseAngle(lat, 'latitude'), parseAngle(lon, 'longitude'));

/** Latitude then longitude, or a map link that holds them. Null unless there is exactly one way to read the text. */
export function parsePoint(text: string): Point | null {
  if (/^\s*(https?|geo):/i.test(text)) {
    const match = IN_LINK.map((pattern) => pattern.exec(text)).find(Boolean);
    return match ? pairOf(match[1], match[2]) : null;
  }
  const pair = text.replace(/[()[\]]/g, '').trim();
  // "45,3" is half a pair with a decimal comma.
  if (pair.length > LONGEST_PAIR_CHARS || /^-?\d+,\d+$/.test(pair)) return null;
  const readings = [...pair.matchAll(/\s*[,;/]\s*|\s+/g)].flatMap(
    ({ 0: gap, index }) => pairOf(pair.slice(0, index), pair.slice(index + gap.length)) ?? [],
  );
  return readings.length === 1 ? (readings[0] ?? null) : null;
}

/** What devices and spreadsheets write when they have no position. */
export const isNullIsland = ({ lat, lon }: Point): boolean => lat === 0 && lon === 0;

export const writePoint = (point: Point | null): string =>
  point ? `${roundTo(point.lat, 6)}, ${roundTo(point.lon, 6)}` : '';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** The haversine formula. */
export function getDistanceM(a: Point, b: Point): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const chord = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}
