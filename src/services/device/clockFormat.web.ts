import type { ClockFormat } from '@/lib/duration';

/** A browser exposes only its locale's convention, and only on a formatter that includes the hour. */
export const getSystemClockFormat = (): ClockFormat =>
  new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12 ? '12h' : '24h';
