// Made-up GPX files, for tests and benchmarks.
import type { PickedFile } from '@/lib/files';

const METRES_A_DEGREE = 111_195.08;

export const getLatitude = (northM: number): number => 45 + northM / METRES_A_DEGREE;

export const createGpx = (body: string): string =>
  `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Legwork" xmlns="http://www.topografix.com/GPX/1/1" xmlns:hr="urn:heart-rate">
${body}
</gpx>
`;

/** Points that run due north from 45° N 121° W, `stepM` apart. A null height is left out. */
export const createPoints = (
  heightsM: readonly (number | null)[],
  { fromM = 0, stepM = 100, tag = 'trkpt' } = {},
) =>
  heightsM
    .map((heightM, index) => {
      const lat = getLatitude(fromM + index * stepM).toFixed(7);
      return `<${tag} lat="${lat}" lon="-121">${heightM === null ? '' : `<ele>${heightM}</ele>`}</${tag}>\n`;
    })
    .join('');

export const createTrack = (...segments: string[]): string =>
  `<trk>${segments.map((points) => `<trkseg>${points}</trkseg>`).join('')}</trk>`;

/** A leg that starts `fromKm` along the course and climbs 20 m in each kilometre. */
export const legTrack = (km: number, fromKm = 0): string =>
  createTrack(
    createPoints(
      Array.from({ length: km * 10 + 1 }, (_, index) => 100 + 2 * index),
      { fromM: fromKm * 1000 },
    ),
  );

const WATCH_READINGS = `
    <time>2027-08-27T13:00:00Z</time>
    <extensions>
      <hr:reading><hr:bpm>152</hr:bpm></hr:reading>
    </extensions>
  </trkpt>`;

/** A rolling 20 km track. A planner writes only places and heights; a watch adds its readings. */
export function createLongGpx(points: number, from: 'planner' | 'watch'): string {
  const heightsM = Array.from(
    { length: points },
    (_, at) => Math.round(3000 + 500 * Math.sin((at * 20) / points)) / 10,
  );
  const planned = createPoints(heightsM, { stepM: 20_000 / (points - 1) });
  return createGpx(createTrack(from === 'watch' ? planned.replaceAll('</trkpt>', WATCH_READINGS) : planned));
}

export function createPickedFile(content: string | Uint8Array, name = 'route.gpx'): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, read: async () => bytes };
}
