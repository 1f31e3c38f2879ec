// The words that head a leg table, in English, Czech, Slovak, Polish, German, Dutch, the Nordic languages,
// French, Spanish, Italian and Portuguese. They are matched without case or accents; * stands for any ending.
import { foldText } from '@/lib/text';
import type { Meaning, PlacePart, Side, Unit } from './types';

const MAX_HEADING_CHARS = 80;
const GLUED =
  /\b(alt|elev|start|end|leg|exchange)?(gain|loss|up|down|net|lat|lon|lng|name|dist(?:ance)?)(k?m|mi|ft)?\b/g;

function normalizeHeading(text: string): string {
  const heading = text.slice(0, MAX_HEADING_CHARS).normalize('NFKC');
  return foldText(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/ł/g, 'l')
    .replace(/ø/g, 'o')
    .replace(/_/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(GLUED, '$1 $2 $3')
    .replace(/\s+/g, ' ')
    .trim();
}

const anyOf = (words: string, ...patterns: RegExp[]) =>
  new RegExp(
    [
      `\\b(?:${words.replace(/\*/g, '[a-z]*').replace(/\s+/g, '|')})\\b`,
      ...patterns.map(({ source }) => source),
    ].join('|'),
  );

const unitWords: [Unit, RegExp][] = [
  ['km', anyOf('km kms k kilomet* quilomet* chilomet*')],
  ['mi', anyOf('mi mile miles mileage meilen millas')],
  ['ft', anyOf('ft feet foot', /^['′’]$/)],
  ['m', anyOf('m meter* metr* hm hohenmeter hoogtemeter* hojdmeter')],
];

const words = {
  leg: anyOf(
    'leg legs stage* section segment etap* usek* odcin* abschnitt tramo tappa frazione osuus trecho',
  ),
  count: anyOf('number num no nr cislo nummer numero poradi*', /#|^n ?°$/),
  distance: anyOf(
    'dist distan* length dlzka delka vzdal* vzdial* dystans dlugosc strecke* lange entfernung afstand lengte langd lengde matka pituus longueur lunghezza',
  ),
  total: anyOf(
    'total* subtotal* sum summe suma summa somme spolu celkem celkom razem gesamt* totaal yhteensa',
  ),
  average: anyOf('average avg mean median min max longest shortest priemer prumer durchschnitt moyenne'),
  soFar: anyOf('cum cumul* kumul* acumul* accum* running overall marker', /so far|to date/),
  neighbour: anyOf('next previous prev'),
  gain: anyOf(
    'gain* asc ascent* climb* up uphill rise vert prevys* stoupani stupanie nastoup* przewyz* podejsc* aufstieg anstieg* steigung bergauf stijg* stigning nousu montee* subida* ascenso salita positi*',
    /\+|[↑↗▲]/,
  ),
  loss: anyOf(
    'loss* lost desc descen* down downhill drop fall klesani* spadek zejsc* abstieg* gefalle bergab daling lasku bajada* descida discesa negati*',
    /(?:^|\bd ?|[ (/])-(?: ?[()[/]|$| (?:m|ft)$)|[↓↘▼]/,
  ),
  net: anyOf('net netto change difference bilanc*'),
  height: anyOf('elev* alt altitude height hills hohe* hm hoogte* hojd* denivel* desnivel dislivello vysk*'),
  start: anyOf(
    'start* from begin* origin depart* od odkud odkial z von fran fra lahto salida inicio desde partenza partida',
  ),
  end: anyOf(
    'end ends ending to finish* dest* arriv* do kam ciel cil meta koniec konec nach bis ziel* naar till til mal maali llegada fin hasta chegada',
  ),
  place: anyOf(
    'exchange* exch handoff handover changeover transition checkpoint location place address venue site town predav* odovzd* misto miesto miejsce wechsel* ort adres* wissel* plaats lieu lugar luogo',
  ),
  lat: anyOf('lat latitud* sirka breite* breedte* szerokosc'),
  lon: anyOf('lon lng long longitud* langengrad lengtegraad', /zemepisna d|dlugosc geo/),
  point: anyOf('gps coord* koordin* souradnice suradnice latlon* latlng'),
  drive: anyOf(
    'drive driving travel fahrt* fahrzeit fahrstrecke anfahrt autem voiture prejezd presun dojazd rijtijd trajet',
    /\b(?:van|car|auto|vehicle)[ -](?:time|min|mil|km|dist)|\bby (?:van|car)\b/,
  ),
  note: anyOf(
    'note* comment* remark* description parking poznamk* uwagi notiz* bemerk* hinweis* opmerk* remarque* nota notas',
  ),
  minutes: anyOf('min mins', /\bminut(?:[aiy]|t?e[nrs]?|os?)?\b/),
  closing: anyOf(
    'close closes closing cutoff deadline uzavir* schliess* schluss fermeture cierre chiusura',
    /\bcut[ -]off/,
  ),
  name: anyOf('name title nazov nazev nazwa nom naam nombre nome'),
  loop: anyOf('loop trail route'),
  round: anyOf('round rotation run set lap loop turn runde kolo'),
  person: anyOf('runner* assigned team bezec laufer* coureur'),
  // Columns that share a word with one that we read: "start time", "pace per km", "leg rating".
  other: anyOf(
    'time* eta date day pace tempo speed per grade gradient rating difficult* rank phone remaining cas zeit* startzeit uhrzeit heure hora trvan* duration',
    /%|\/ ?(?:h|hr)\b|\b(?:min|ft|m) ?\/ ?(?:km|mi)|to go/,
  ),
};

/** The first unit that the text names. */
export function findUnit(text: string): Unit | null {
  const said = normalizeHeading(text);
  const found = unitWords.map(([unit, pattern]) => ({ unit, at: said.search(pattern) }));
  return found.filter(({ at }) => at >= 0).sort((a, b) => a.at - b.at)[0]?.unit ?? null;
}

function findSide(text: string): Side | null {
  const said = normalizeHeading(text);
  const isStart = words.start.test(said);
  return isStart === words.end.test(said) ? null : isStart ? 'start' : 'end';
}

/** Whether a heading names both things, in this order. */
export function saysBefore(heading: string, ...order: [keyof typeof words, keyof typeof words]): boolean {
  const [first = -1, second = -1] = order.map((word) => normalizeHeading(heading).search(words[word]));
  return first >= 0 && first < second;
}

/** `height` is a heading such as "Elevation", whose cells have to say more. */
export function getMeaning(heading: string, group = ''): Meaning | 'height' | null {
  const said = normalizeHeading(heading);
  const has = (word: keyof typeof words) => words[word].test(said);
  const unit = findUnit(heading);
  const isLength = has('distance') || unit === 'km' || unit === 'mi';
  const side = findSide(heading);
  const placed = (part: PlacePart): Meaning => `${side ?? findSide(group) ?? ''}${part}`;

  if (has('note')) return 'note';
  // A leg's drive and closing time are those of its end. One for its start would land an exchange late.
  if (has('drive')) return isLength || /\bto (?:the |leg )?start\b/.test(said) ? null : 'drive';
  if (has('closing')) return /\bstart\b/.test(said) ? null : 'closesAt';
  if (has('other') || (has('person') && (!isLength || has('total')))) return null;
  if (has('soFar') && !isLength && (has('gain') || has('loss') || has('height'))) return null;
  if (has('lat') !== has('lon')) return placed(has('lat') ? 'Lat' : 'Lon');
  if (has('net')) return 'net';
  if (has('gain') && !isLength) return has('loss') ? 'hills' : 'gain';
  if (has('loss') && !isLength) return 'loss';
  if (isLength)
    return has('soFar') || has('total') || (side && !has('neighbour')) ? 'runningTotal' : 'distance';
  if (has('point') || has('lat')) return saysBefore(heading, 'lon', 'lat') ? null : placed('Point');
  if (has('height')) return side || has('average') ? null : 'height';
  if (has('soFar') || has('total')) return 'runningTotal';
  if (has('place') || side) return has('count') ? 'number' : placed('Name');
  if ((has('leg') && has('name')) || (has('loop') && !has('count'))) return 'legName';
  return has('leg') || (has('count') && !/\bvan\b/.test(said)) ? 'number' : null;
}

/** Whether a heading says that its column is something that an import has no use for, such as a pace or a rating. */
export function isIrrelevantHeading(heading: string): boolean {
  const said = normalizeHeading(heading);
  const has = (word: keyof typeof words) => words[word].test(said);
  const isKnown =
    (['other', 'person', 'drive', 'height', 'soFar'] as const).some(has) || /\bvan\b/.test(said);
  return isKnown && getMeaning(heading) === null;
}

export const hasWord = (text: string, word: keyof typeof words): boolean =>
  words[word].test(normalizeHeading(text));

const SUMMARY_FILLER = /^(?:\d*|van|grand|race|course|all|of|per|for)$/;

/** "Total", "Van 1 total" and "Average distance" sum up other rows. "Total Wine car park" is a place. */
export function isSummaryLabel(text: string, kind: 'total' | 'average'): boolean {
  const said = normalizeHeading(text).split(/[^a-z\d]+/);
  const sumsUp = (word: string) => words[kind].test(word);
  const fits = (word: string) => SUMMARY_FILLER.test(word) || sumsUp(word) || getMeaning(word) !== null;
  return said.some(sumsUp) && said.every(fits);
}

export const namesHours = (heading: string): boolean =>
  /\b(?:h|hrs?|hours?)\W*$/.test(normalizeHeading(heading));

export const namesLeg = (text: string): boolean => hasWord(text, 'leg');

/** A leg's own field for the place where it starts. */
export const namesStartField = (heading: string): boolean => normalizeHeading(heading) === 'exchange name';

const landmarks: Record<Side, RegExp> = {
  start: /^(?:start|depart|salida|partenza)$/,
  end: /^(?:finish|ziel|cil|ciel|meta|arrivee)$/,
};

/** "Finish line" and "Start: Timberline" name the race's own ends. "Head Start School" is a place. */
export const namesLandmark = (text: string, side: Side): boolean =>
  normalizeHeading(text)
    .replace(/\b(?:the|race|line|area)\b/g, '')
    .split(/[^a-z ]| at /)
    .some((part) => landmarks[side].test(part.trim()));
