// Reads a GPX file's tracks, or its routes where it has no track. Elements are matched by local name.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { isWithin } from '@shared/fields';
import { bounds, limits } from '@shared/limits';
import type { PickedFile } from '@/lib/files';
import { isNullIsland } from '../coordinates';
import { fileLimitsMB, type FileRefusal, readBytes } from '../fileBytes';
import { type Route, RouteMeter } from './route';
import { slicesOf } from './slices';

export type GpxRefusal =
  | FileRefusal
  | { cause: 'notGpx' | 'damagedGpx' | 'noTrack' | 'onlyWaypoints' | 'cancelled' }
  | { cause: 'badPoint'; point: number };

export interface Gpx {
  whole: Route;
  /** Organisers often publish a whole course as one file, with a track for each leg. */
  tracks: Route[];
}

export interface Pacing {
  /** Awaited between slices, with the share that has been read. */
  pause?(progress: number): Promise<void>;
  signal?: { aborted: boolean };
}

interface Lines {
  whole: RouteMeter;
  parts: RouteMeter[];
}

interface Survey {
  trk: Lines;
  rte: Lines;
  points: number;
  badPoint: number | null;
  hasWaypoints: boolean;
  /** True from the start of a resumed slice to its first point: the elements on the way there are not new. */
  isResuming: boolean;
}

const isElement = (node: Node): node is Element => node.nodeType === node.ELEMENT_NODE;

/** Null where there is no value, which `Number` would read as 0. Some apps write their language's decimal comma. */
function numberIn(text: string | null): number | null {
  if (!text) return null;
  return Number(text) || (/^\s*(NaN\s*)?$/.test(text) ? null : Number(text.replace(',', '.')));
}

function heightOf(point: Element): number | null {
  let node = point.firstChild;
  while (node && !(isElement(node) && node.localName === 'ele')) node = node.nextSibling;
  const heightM = numberIn(node?.firstChild?.nodeValue ?? point.getAttribute('ele'));
  return heightM !== null && isWithin(heightM, bounds.heightM) ? heightM : null;
}

function addPoint(survey: Survey, { whole, parts }: Lines, element: Element): void {
  survey.isResuming = false;
  survey.points++;
  const lat = numberIn(element.getAttribute('lat'));
  const lon = numberIn(element.getAttribute('lon'));
  // A watch that has no fix yet records points with no position.
  if (lat === null || lon === null) return;
  const point = { lat, lon };
  if (!isWithin(lat, bounds.latitude) || !isWithin(lon, bounds.longitude)) survey.badPoint ??= survey.points;
  else if (!isNullIsland(point)) {
    const heightM = heightOf(element);
    whole.add(point, heightM);
    parts.at(-1)?.add(point, heightM);
  }
}

function visit(survey: Survey, parent: Element, depth = 0): void {
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    if (!isElement(node)) continue;
    const name = node.localName;
    const lines = name.startsWith('rte') ? survey.rte : survey.trk;
    if (name === 'trkpt' || name === 'rtept') addPoint(survey, lines, node);
    else if (name === 'wpt') survey.hasWaypoints = true;
    else if (depth < 3 && ['gpx', 'trk', 'rte', 'trkseg'].includes(name)) {
      if (!survey.isResuming) {
        if ((name === 'trk' || name === 'rte') && lines.parts.length <= limits.legs)
          lines.parts.push(new RouteMeter());
        lines.whole.breakSegment();
        lines.parts.at(-1)?.breakSegment();
      }
      visit(survey, node, depth + 1);
    }
  }
}

const hasLength = (route: Route | null): route is Route => !!route && route.distanceKm >= bounds.legKm.min;

export async function readGpx(file: PickedFile, { pause, signal }: Pacing = {}): Promise<Gpx | GpxRefusal> {
  const bytes = await readBytes(file, fileLimitsMB.gpx);
  if ('cause' in bytes) return bytes;

  const survey: Survey = {
    trk: { whole: new RouteMeter(), parts: [] },
    rte: { whole: new RouteMeter(), parts: [] },
    points: 0,
    badPoint: null,
    hasWaypoints: false,
    isResuming: false,
  };
  let isGpx = false;
  // Only figures are read, and they are the same in every encoding that needs no byte order mark.
  for (const { root, isResumed, progress } of slicesOf(legacyHookDecode(bytes))) {
    if (!root) return { cause: 'damagedGpx' };
    isGpx = true;
    survey.isResuming = isResumed;
    visit(survey, root);
    if (survey.badPoint !== null) return { cause: 'badPoint', point: survey.badPoint };
    await pause?.(progress);
    if (signal?.aborted) return { cause: 'cancelled' };
  }

  if (!isGpx) return { cause: 'notGpx' };
  const isRoute = !hasLength(survey.trk.whole.route()) && survey.rte.whole.route() !== null;
  const lines = isRoute ? survey.rte : survey.trk;
  const whole = lines.whole.route();
  if (!whole) return { cause: survey.hasWaypoints ? 'onlyWaypoints' : 'noTrack' };
  return { whole, tracks: lines.parts.map((part) => part.route()).filter(hasLength) };
}
