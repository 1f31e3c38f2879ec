// An iPhone's number pad has no colon, so the colons of a time are put in as its digits are typed.

export type Mask = (text: string, previous: string) => string;

/** An edit in the middle, or a paste that brings its own marks, is left as it is. */
const mask =
  (group: (text: string) => string): Mask =>
  (text, previous) => {
    const isEditAtEnd = text.slice(0, -1) === previous || previous.slice(0, -1) === text;
    return (isEditAtEnd ? /^[\d:]*$/ : /^\d*$/).test(text) ? group(text) : text;
  };

const extractDigits = (text: string) => text.replaceAll(':', '').slice(0, 6);

/** Fills from the right, as a stopwatch does: 5000 is 50:00. */
export const maskDuration = mask((text) => extractDigits(text).replace(/\B(?=(\d\d)+$)/g, ':'));

/** An odd number of digits has a one-digit hour, unless only the other reading can become a time. */
function groupClockDigits(text: string): string {
  const digits = extractDigits(text);
  const mustHaveShortHour = /^([3-9]|2[4-9])/.test(digits);
  const canHaveShortHour = /^\d[0-5]/.test(digits) && digits.length % 2 === 1;
  const hourLength = mustHaveShortHour || canHaveShortHour ? 1 : 2;
  return [digits.slice(0, hourLength), ...(digits.slice(hourLength).match(/\d\d?/g) ?? [])].join(':');
}

/** 130 is 1:30, and 1305 is 13:05. A backspace never regroups, which would turn 14:05:30 into 1:40:53. */
export const maskClock: Mask = (text, previous) =>
  previous.slice(0, -1) === text ? text.replace(/:$/, '') : mask(groupClockDigits)(text, previous);
