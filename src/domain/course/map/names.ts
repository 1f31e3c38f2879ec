// What the names of files, tracks and waypoints say. Geometry decides whatever they leave open.
import { limits } from '@shared/limits';
import { foldText } from '@/lib/text';

const LEG = 'leg|stage|etap[a-z]*|usek|odcinek|abschnitt|tramo|tappa';
/** Not the start of a length, as in "Leg 10k". */
const NUMBER = String.raw`(\d{1,3})(?!\d|(?:[.,]\d+)? ?(?:km?|mi|miles)\b)`;
const LEG_NUMBER = new RegExp(
  String.raw`(?:${LEG}|\bl)[ #.-]*(?:n[or]\.? ?)?${NUMBER}|\b(\d{1,3})(?:\.|st|nd|rd|th) ?(?:${LEG})\b`,
);
const EXCHANGE =
  /\b(?:ex(?:ch(?:ange)?)?|hand ?o(?:ff|ver)|changeover|transition|checkpoint|cp|wechsel[a-z]*|wissel[a-z]*|predavka|odovzdavka)(?![a-z])(?:(?: point| zone)?[ #.-]*(\d{1,3}))?/;
const POINT_OF_INTEREST =
  /^(?:water|aid|wc|km ?\d+|mile ?\d+|\d+ ?(?:km?|mi|miles?))(?: \d+)?$|\b(?:(?:water|aid|drinks?) (?:stop|station|point)|first aid|toilets?|restrooms?|caution|danger[a-z]*|hazard|viewpoint|marker)\b|^(?:turn|keep|slight|sharp|left|right|straight|continue)\b/;
const VEHICLE = 'vans?|vehicles?|support|crew|shuttle|driv(?:e|ers?|ing)|car|auto';
const VAN_ROUTE = new RegExp(String.raw`\b(?:${VEHICLE})(?: ?\d)?[ -]*(?:routes?|directions|detours?)\b`);
const VEHICLE_WORD = new RegExp(String.raw`\b(?:${VEHICLE})\b`);
/** What a second download or a copy adds to a file's name. */
const COPY_MARK = /(?: ?\(\d+\)|(?: -)? copy)$/;
const CONTINUATION = /\d ?[b-f]\b|\b(?:part|pt|cont(?:inued)?)\b/;
const ISO_DATE = /\d{4}-\d\d-\d\d(?:[t ]\d\d[:-]\d\d(?:[:-]\d\d)?)?/;

const normalizeName = (name: string): string =>
  foldText(name.replace(/\.(?:gpx|km[lz]|(?:geo)?json|xml)$/i, '').replaceAll('_', ' '));

/** The number in "Leg 7", "htc-leg07.gpx" or "7. etapa". */
export function findLegNumber(name: string): number | null {
  const match = LEG_NUMBER.exec(normalizeName(name));
  const number = Number(match?.[1] ?? match?.[2]);
  return number <= limits.legs ? number : null;
}

export const listNumbers = (name: string): number[] =>
  (normalizeName(name).replace(COPY_MARK, '').replace(ISO_DATE, '').match(/\d+/g) ?? []).map(Number);

/** "Leg 3b", "Leg 3 part 2" or "Leg 3 (continued)". */
export const isContinuationName = (name: string): boolean => CONTINUATION.test(normalizeName(name));

export const isExchangeName = (name: string): boolean => EXCHANGE.test(normalizeName(name));

/** The first number in "Exch. 12, Van Exch. 2". */
export function findExchangeNumber(name: string): number | null {
  const digits = EXCHANGE.exec(normalizeName(name))?.[1];
  return digits ? Number(digits) : null;
}

/** What identifies the place in a name. Empty for a bare label such as "Exchange 7" or "Finish line". */
export const getPlaceKey = (name: string): string =>
  normalizeName(name)
    .replace(new RegExp(EXCHANGE, 'g'), '')
    .replace(/\b(?:van|major|start|finish|line)\b|[\s.,:;#()/–—-]/g, '');

export const isPointOfInterest = (name: string): boolean =>
  !isExchangeName(name) && POINT_OF_INTEREST.test(normalizeName(name));

export const isVanRouteName = (name: string): boolean => VAN_ROUTE.test(normalizeName(name));

/** Weaker than `isVanRouteName`, because "Leg 7 (van 2)" is a leg. */
export const mentionsVehicle = (name: string): boolean => VEHICLE_WORD.test(normalizeName(name));

/** Sorts "leg 2" before "Leg-10", and a file before its copy. */
export const getSortKey = (name: string): string =>
  normalizeName(name)
    .replace(/\d+/g, (digits) => digits.padStart(20, '0'))
    .replace(/[ -]/g, '');
