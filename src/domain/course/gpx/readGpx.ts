// Reads a GPX file's waypoints and tracks, or its routes if it has no track. Elements are matched by local name.
import type { PickedFile } from '@/lib/files';
import type { Point } from '../coordinates';
import { parseFile, type ReadOptions, reportProgress } from '../fileBytes';
import { measureRoute, type Route } from '../map/route';
import { createMapBuilder, type MapBuilder, type MapContent, validatePoint } from '../map/content';
import { joinTracks } from '../map/duplicates';
import type { Rejection } from '../rejection';
import { generateSlices } from './slices';

interface ParserState {
  trk: MapBuilder;
  rte: MapBuilder;
  /** True from the start of a resumed slice to its first point, because the enclosing elements are not new. */
  isResuming: boolean;
}

const MAX_CONTAINER_DEPTH = 3;

const isElement = (node: Node): node is Element => node.nodeType === node.ELEMENT_NODE;

/** Null for no value, which `Number` would read as 0. Some apps write a decimal comma. */
function parseDecimal(text: string | null): number | null {
  if (!text) return null;
  return Number(text) || (/^\s*(NaN\s*)?$/.test(text) ? null : Number(text.replace(',', '.')));
}

function getChildText(parent: Element, localName: string): string | null {
  let node = parent.firstChild;
  while (node && !(isElement(node) && node.localName === localName)) node = node.nextSibling;
  return node && node.textContent;
}

/** Null for a point that a watch recorded before it had a fix. */
function parsePosition(element: Element): Point | null {
  const lat = parseDecimal(element.getAttribute('lat'));
  const lon = parseDecimal(element.getAttribute('lon'));
  return lat === null || lon === null ? null : validatePoint(lat, lon);
}

function visitChildren(state: ParserState, parent: Element, depth = 0): void {
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    if (!isElement(node)) continue;
    const tag = node.localName;
    const builder = tag.startsWith('rte') ? state.rte : state.trk;
    if (tag === 'trkpt' || tag === 'rtept') {
      state.isResuming = false;
      const heightM = parseDecimal(getChildText(node, 'ele') ?? node.getAttribute('ele'));
      builder.addPoint(parsePosition(node), heightM);
    } else if (tag === 'wpt') {
      const category = [getChildText(node, 'sym'), getChildText(node, 'type')].join();
      for (const each of [state.trk, state.rte])
        each.addWaypoint(parsePosition(node), getChildText(node, 'name') ?? '', category);
    } else if (depth < MAX_CONTAINER_DEPTH && ['gpx', 'trk', 'rte', 'trkseg'].includes(tag)) {
      if (!state.isResuming) {
        if (tag === 'trk' || tag === 'rte') builder.startTrack(getChildText(node, 'name') ?? '');
        builder.startSegment();
      }
      visitChildren(state, node, depth + 1);
    }
  }
}

export async function parseGpx(bytes: Uint8Array, options: ReadOptions): Promise<MapContent> {
  const state: ParserState = { trk: createMapBuilder(), rte: createMapBuilder(), isResuming: false };
  for (const { root, isResumed, progress } of generateSlices(bytes)) {
    state.isResuming = isResumed;
    visitChildren(state, root);
    await reportProgress(options, progress);
  }
  return (!state.trk.hasLength() && state.rte.hasLength() ? state.rte : state.trk).build(options);
}

/** Measures all of a GPX file as one route. */
export const readGpx = (file: PickedFile, options: ReadOptions = {}): Promise<Route | Rejection> =>
  parseFile(file, options, async (bytes) =>
    measureRoute(joinTracks((await parseGpx(bytes, options)).tracks)),
  );
