// Reads the lines and points of GeoJSON (RFC 7946). The input is untrusted, so every member is checked as it is used.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { assertSize, fileLimitsMB, type ReadOptions, reportProgress } from '../fileBytes';
import { rejectInput } from '../rejection';
import { createMapBuilder, type MapBuilder, type MapContent, validatePoint } from './content';

type JsonObject = Record<string, unknown>;

const POINTS_PER_PAUSE = 2000;
const MAX_COLLECTION_DEPTH = 4;
const CATEGORY_PROPERTIES = ['type', 'category', 'sym', 'icon', 'marker-symbol', 'styleUrl'];

const toObject = (value: unknown): JsonObject => (typeof value === 'object' ? { ...value } : {});
const toArray = (value: unknown): unknown[] => (Array.isArray(value) ? value : rejectInput('damaged'));

function parsePosition(position: unknown) {
  const [lon, lat, heightM] = toArray(position);
  if (typeof lat !== 'number' || typeof lon !== 'number') rejectInput('badPoint');
  return { point: validatePoint(lat, lon), heightM: typeof heightM === 'number' ? heightM : null };
}

/** GeoJSON has no standard name. A leg's number may be a property of its own. */
function getFeatureName(properties: JsonObject): string {
  const findProperty = (keyPattern: RegExp) =>
    Object.entries(properties).find(
      ([key, value]) => keyPattern.test(key) && ['string', 'number'].includes(typeof value),
    )?.[1] ?? '';
  const name = String(findProperty(/^(?:name|title|label)$/i));
  const legNumber = String(findProperty(/^(?:leg|stage)[ _-]?(?:n[or]|num|number)?$/i));
  return /^\d+$/.test(legNumber) && !/\d/.test(name) ? `Leg ${legNumber} ${name}` : name;
}

function getFeatureCategory(properties: JsonObject, folderName: string): string {
  const values = CATEGORY_PROPERTIES.map((key) => properties[key]).filter(
    (value) => typeof value === 'string',
  );
  return [folderName, ...values].join();
}

function flattenGeometry(value: unknown, depth = 0): JsonObject[] {
  const geometry = toObject(value);
  if (geometry.type !== 'GeometryCollection') return [geometry];
  if (depth === MAX_COLLECTION_DEPTH) rejectInput('damaged');
  return toArray(geometry.geometries).flatMap((child) => flattenGeometry(child, depth + 1));
}

function listLines({ type, coordinates }: JsonObject): unknown[] {
  if (type === 'LineString') return [coordinates];
  return type === 'MultiLineString' ? toArray(coordinates) : [];
}

/** A feature's lines become one track, and its points become waypoints. Areas are ignored. */
export async function addFeature(
  builder: MapBuilder,
  feature: unknown,
  folderName: string,
  pause: () => Promise<void>,
): Promise<void> {
  const { geometry, properties } = toObject(feature);
  const name = getFeatureName(toObject(properties));
  const category = getFeatureCategory(toObject(properties), folderName);
  const geometries = flattenGeometry(geometry);
  for (const { type, coordinates } of geometries)
    if (type === 'Point') builder.addWaypoint(parsePosition(coordinates).point, name, category);
  builder.startTrack(name, folderName);
  for (const positions of geometries.flatMap(listLines).map(toArray)) {
    builder.startSegment();
    for (let start = 0; start < positions.length; start += POINTS_PER_PAUSE) {
      await pause();
      for (const { point, heightM } of positions.slice(start, start + POINTS_PER_PAUSE).map(parsePosition))
        builder.addPoint(point, heightM);
    }
  }
}

function listFeatures(bytes: Uint8Array): unknown[] {
  let root: JsonObject;
  try {
    root = toObject(JSON.parse(legacyHookDecode(bytes)));
  } catch (error) {
    rejectInput('damaged', error);
  }
  if (root.type === 'FeatureCollection') return toArray(root.features);
  if (root.type === 'Feature') return [root];
  return root.coordinates || root.geometries ? [{ geometry: root }] : rejectInput('unknownFormat');
}

export async function parseGeoJson(bytes: Uint8Array, options: ReadOptions): Promise<MapContent> {
  assertSize(bytes.length, fileLimitsMB.document);
  const builder = createMapBuilder();
  const features = listFeatures(bytes);
  for (const [index, feature] of features.entries())
    await addFeature(builder, feature, '', () => reportProgress(options, index / features.length));
  return builder.build(options);
}
