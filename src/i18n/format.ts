// Every value as the user reads it: in their units and the race's time zone, with a dash for what is not known.
import type { Role, Van } from '@/domain/entities';
import {
  type ClockFormat,
  type DayPeriod,
  formatClock,
  formatClock12,
  formatDuration,
  getDayPeriod,
} from '@/lib/duration';
import { roundTo } from '@/lib/number';
import { createDayFormatter, MINUTE_MS, SECOND_MS, toWallTime } from '@/lib/time';
import { fromMetric, type Measure, type Units } from '@/lib/units';
import { i18n } from '.';

export const DASH = '—';

type OptionalNumber = number | null | undefined;

interface MeasureOptions {
  /** Leaves the unit off, for a table that has it in the heading. */
  bare?: boolean;
  places?: number;
}

interface ClockOptions {
  seconds?: boolean;
  weekday?: boolean;
}

interface RangeOptions extends Pick<ClockOptions, 'weekday'> {
  /** Leaves am and pm off, for a range that stands beside a full clock time. */
  bare?: boolean;
}

interface ClockParts {
  digits: string;
  /** Empty on the 24-hour clock. */
  period: DayPeriod | '';
}

const formatWeekday = createDayFormatter('EEE');
const formatShortDate = createDayFormatter('EEE d MMM');
const formatDate = createDayFormatter('EEE d MMM yyyy');

const isKnown = (value: OptionalNumber): value is number => Number.isFinite(value);

const orDash =
  <Rest extends unknown[]>(write: (value: number, ...rest: Rest) => string) =>
  (value: OptionalNumber, ...rest: Rest): string =>
    isKnown(value) ? write(value, ...rest) : DASH;

function formatNumber(value: number, places: number): string {
  const text = roundTo(value, places).toFixed(places).replace('-', '−');
  return Math.abs(value) < 999
    ? text
    : text.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

function formatSpan(seconds: number): string {
  const total = Math.round(Math.abs(seconds) / 60);
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours >= 48) return i18n.t('format.days', { days: Math.round(hours / 24) });
  if (hours === 0) return i18n.t('format.minutes', { minutes });
  return i18n.t(minutes === 0 ? 'format.hours' : 'format.hoursAndMinutes', { hours, minutes });
}

function formatElapsed(totalSeconds: number): string {
  const [seconds = '', minutes = '', hours = ''] = formatDuration(Math.max(0, Math.floor(totalSeconds)))
    .split(':')
    .reverse();
  if (totalSeconds < 60) return i18n.t('format.elapsedSeconds', { seconds: Number(seconds) });
  return i18n.t(hours ? 'format.elapsedHours' : 'format.elapsedMinutes', { hours, minutes, seconds });
}

/** The part that depends on neither units nor zone. */
const plain = {
  /** From seconds: "39:28". It resembles a clock time, so it needs a label, as in "10 km in 50:00" or a "Best time" column. */
  duration: orDash((seconds) => formatDuration(seconds)),
  /** From seconds, rounded down and with units: "22s", "39m 28s", "26h 04m 10s". */
  elapsed: orDash(formatElapsed),
  /** From seconds: "+1:05", "−0:42". */
  variance: orDash((seconds) => {
    const sign = Math.abs(seconds) < 0.5 ? '±' : seconds > 0 ? '+' : '−';
    return sign + formatDuration(seconds);
  }),
  /** From seconds, to the minute: "12 min", "5 h 20 min", "3 days". */
  span: orDash(formatSpan),
  /** "just now", "12 min ago". */
  ago: orDash((at, now: number) => {
    const minutes = Math.floor((now - at) / MINUTE_MS);
    if (minutes < 1) return i18n.t('format.justNow');
    return i18n.t('format.ago', { span: formatSpan((minutes * MINUTE_MS) / SECOND_MS) });
  }),
  /** A former member has no name once their account is deleted. */
  name: (member: { name: string; hasLeft?: boolean } | null | undefined): string =>
    member?.name || i18n.t(member && !member.hasLeft ? 'format.unnamed' : 'format.formerMember'),
  role: (role: Role): string => i18n.t(`format.role.${role}`),
  van: (van: Van): string => i18n.t('format.van', { van }),
  /** "8, 20 and 32". */
  list: (items: readonly (string | number)[]): string =>
    items.length < 2
      ? items.join('')
      : i18n.t('format.and', { most: items.slice(0, -1).join(', '), last: `${items.at(-1)}` }),
};

export function createFormat(units: Units, timeZone: string, clockFormat: ClockFormat = '24h') {
  const unit: Record<Measure, string> = i18n.t(`format.${units}`, { returnObjects: true });

  const measure = (kind: Measure, usualPlaces: number) =>
    orDash((value, { bare, places = usualPlaces }: MeasureOptions = {}) => {
      const text = formatNumber(fromMetric(kind, value, units), places);
      return bare ? text : `${text} ${unit[kind]}`;
    });

  const getDay = (at: number) => toWallTime(at, timeZone).day;

  function getClockParts(at: OptionalNumber, { seconds, weekday }: ClockOptions = {}): ClockParts {
    if (!isKnown(at)) return { digits: DASH, period: '' };
    const { day, secondOfDay } = toWallTime(at, timeZone);
    const prefix = weekday ? `${formatWeekday(day)} ` : '';
    return clockFormat === '12h'
      ? { digits: prefix + formatClock12(secondOfDay, seconds), period: getDayPeriod(secondOfDay) }
      : { digits: prefix + formatClock(secondOfDay, seconds), period: '' };
  }

  // With no space before the period, a time never wraps and stays within the SMS character set.
  function formatTime(at: OptionalNumber, options?: ClockOptions): string {
    const parts = getClockParts(at, options);
    return parts.digits + parts.period;
  }

  function formatRange(
    from: OptionalNumber,
    to: OptionalNumber,
    { weekday, bare }: RangeOptions = {},
  ): string {
    if (!isKnown(from) || !isKnown(to)) return DASH;
    const isSameDay = getDay(from) === getDay(to);
    const start = getClockParts(from, { weekday });
    const end = getClockParts(to, { weekday: weekday && !isSameDay });
    if (bare) return `${start.digits}–${end.digits}`;
    const startPeriod = isSameDay && start.period === end.period ? '' : start.period;
    return `${start.digits}${startPeriod}–${end.digits}${end.period}`;
  }

  return {
    ...plain,
    units,
    timeZone,
    clockFormat,
    unit,
    /** From kilometres: "8.0 km". */
    distance: measure('distance', 1),
    /** From metres: "1,250 ft". */
    height: measure('height', 0),
    /** From degrees Celsius: "25 °C". */
    temperature: measure('temperature', 0),
    /** From seconds per kilometre: "4:56/km". */
    pace: orDash(
      (secPerKm, { bare }: Pick<MeasureOptions, 'bare'> = {}) =>
        formatDuration(fromMetric('pace', secPerKm, units)) + (bare ? '' : unit.pace),
    ),
    /** "15:12" or "3:12pm", up to "Sat 3:12:40pm". */
    clock: formatTime,
    /** The same in two parts, for a layout that sets the period apart. */
    clockParts: getClockParts,
    /** "15:05–15:20" or "3:05–3:20pm". A weekday or period that both ends share is written once. */
    range: formatRange,
    /** "Sat". */
    weekday: orDash((at) => formatWeekday(getDay(at))),
    /** "Sat 18 Sep 2027". */
    date: orDash((at, { year = true }: { year?: boolean } = {}) =>
      (year ? formatDate : formatShortDate)(getDay(at)),
    ),
    /** The same for a yyyy-mm-dd, which belongs to no zone. */
    day: (day: string | null | undefined): string => (day ? formatDate(day) : DASH),
  };
}

export type Format = ReturnType<typeof createFormat>;
