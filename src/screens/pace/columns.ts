// The pace table's columns, in three groups that each about fill a phone beside the pinned column.
import { getLegTempC } from '@/domain/race';
import { i18n } from '@/i18n';
import type { pace } from '@/i18n/en/pace';
import { DASH, type Format } from '@/i18n/format';
import type { Measure } from '@/lib/units';
import type { ScheduledLeg } from '@/raceDay/schedule';
import type { Tone } from '@/theme';
import { getVarianceTone } from './legLook';

interface Cell {
  text: string;
  /** A unit, a weekday, a word or a second figure, in small type beneath. */
  note?: string;
  tone?: Tone;
}

export const GROUPS = ['arrivals', 'paces', 'terrain'] as const;
export type Group = (typeof GROUPS)[number];

interface Column {
  key: keyof typeof pace.table.column;
  cell(row: ScheduledLeg, format: Format, isStale: boolean): Cell;
}

const blank: Cell = { text: DASH, tone: 'faint' };

/** A column is five digits wide, so am or pm goes in the note. */
function clock(format: Format, at: number | null, look?: Omit<Cell, 'text'>): Cell {
  const { digits, period } = format.clockParts(at);
  return at === null ? blank : { text: digits, note: `${format.weekday(at)} ${period}`.trim(), ...look };
}

const duration = (format: Format, sec: number | null, note: string): Cell =>
  sec === null ? blank : { text: format.duration(sec), note };

const measured = (
  format: Format,
  measure: Measure,
  value: number | null,
  look?: Omit<Cell, 'text'> | false,
): Cell =>
  value === null
    ? blank
    : { text: format[measure](value, { bare: true }), note: format.unit[measure], ...look };

function variance(format: Format, sec: number | null): Cell {
  if (sec === null) return blank;
  const note =
    Math.round(sec) === 0 ? undefined : i18n.t(sec > 0 ? 'pace.table.slower' : 'pace.table.faster');
  return { text: format.variance(sec), note, tone: getVarianceTone(sec) };
}

function getActualArrivalCell({ times, estimatedAt }: ScheduledLeg, format: Format): Cell {
  if (times.formUse === 'mistimed')
    return { text: DASH, note: i18n.t('pace.table.flagged'), tone: 'warning' };
  if (estimatedAt === null) return clock(format, times.actualArrivalAt);
  return clock(format, estimatedAt, { note: i18n.t('pace.table.estimate'), tone: 'faint' });
}

export const COLUMNS: Column[] = [
  {
    key: 'earlyArrival',
    cell: ({ times }, format) => clock(format, times.earlyArrivalAt, { tone: 'secondary' }),
  },
  { key: 'bestArrival', cell: ({ times }, format) => clock(format, times.bestArrivalAt) },
  { key: 'actualArrival', cell: getActualArrivalCell },
  { key: 'variance', cell: ({ times }, format) => variance(format, times.varianceSec) },

  {
    key: 'earlyPace',
    cell: ({ times }, format) => measured(format, 'pace', times.earlyPaceSecPerKm, { tone: 'secondary' }),
  },
  {
    key: 'bestPace',
    cell: ({ times, leg }, format) =>
      measured(
        format,
        'pace',
        times.bestPaceSecPerKm,
        leg.paceSecPerKm !== null && { note: i18n.t('pace.table.setPace'), tone: 'info' },
      ),
  },
  {
    key: 'bestTime',
    cell: ({ times, leg }, format) => duration(format, times.bestSec, format.distance(leg.distanceKm)),
  },
  {
    key: 'actualTime',
    cell: ({ times }, format) => duration(format, times.actualSec, format.pace(times.actualPaceSecPerKm)),
  },

  { key: 'distance', cell: ({ leg }, format) => measured(format, 'distance', leg.distanceKm) },
  { key: 'gain', cell: ({ leg }, format) => measured(format, 'height', leg.gainM) },
  { key: 'loss', cell: ({ leg }, format) => measured(format, 'height', leg.lossM) },
  {
    key: 'temperature',
    cell: ({ leg }, format, isStale) =>
      measured(
        format,
        'temperature',
        getLegTempC(leg),
        isStale && { note: `${format.unit.temperature} ${i18n.t('pace.table.stale')}`, tone: 'warning' },
      ),
  },
];
