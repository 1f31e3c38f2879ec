// The bounds of a plausible record that the recorder's checks and Race home's flags share.
import { HOUR_MS, MINUTE_MS } from '@/lib/time';

/** The bounds of a plausible running time, as a ratio to the projected one. */
export const MIN_ELAPSED_RATIO = 0.5;
export const MAX_ELAPSED_RATIO = 2;
/** A team may be sent off this long before its scheduled start, in an earlier wave. */
export const MAX_EARLY_START_MS = 30 * MINUTE_MS;
/** A time this far from the expected one suggests a wrong phone clock or a wrong scheduled start. */
export const CLOCK_ERROR_MS = 6 * HOUR_MS;
/** Phones whose clocks differ by up to this are treated as agreeing. */
const CLOCK_SKEW_TOLERANCE_MS = 2 * MINUTE_MS;

export const isFutureTime = (at: number, now: number): boolean => at > now + CLOCK_SKEW_TOLERANCE_MS;
