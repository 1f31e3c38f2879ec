// Numbers as people type them.

const MINUS = /^[−–]/;
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS = /^[+-]?[1-9]\d{0,2}([,.\s'’])\d{3}(\1\d{3})*$/;

/** A point or a comma marks the decimals, as the phone's keypad offers only one of them. Null for no number. */
export function parseNumber(text: string): number | null {
  const typed = text.trim().replace(MINUS, '-');
  return DECIMAL.test(typed) ? Number(typed.replace(',', '.')) : null;
}

/** For figures that nobody gives to three decimals, such as a climb: there "1,250" is over a thousand. */
export function parseLargeNumber(text: string): number | null {
  const typed = text.trim().replace(MINUS, '-');
  return parseNumber(THOUSANDS.test(typed) ? typed.replace(/[^\d-]/g, '') : typed);
}

/** Never gives minus zero. */
export const roundTo = (value: number, places = 0): number =>
  Math.round(value * 10 ** places) / 10 ** places + 0;

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));
