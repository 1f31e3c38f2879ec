// An iPhone's number pad has no colon, so the colons of a time are put in as its digits are typed.

export type Mask = (text: string, previous: string) => string;

/** An edit in the middle, or a paste that brings its own marks, is left as it is. */
const mask =
  (group: (text: string) => string): Mask =>
  (text, previous) => {
    const isEditAtEnd = text.slice(0, -1) === previous || previous.slice(0, -1) === text;
    return (isEditAtEnd ? /^[\d:]*$/ : /^\d*$/).test(text) ? group(text) : text;
  };

const digitsOf = (text: string) => text.replaceAll(':', '').slice(0, 6);

/** Fills from the right, as a stopwatch does: 5000 is 50:00. */
export const maskDuration = mask((text) => digitsOf(text).replace(/\B(?=(\d\d)+$)/g, ':'));

/** Fills from the left: 1405 is 14:05, and 305 is 03:05. */
export const maskClock = mask((text) => {
  const hasShortHour = /^([3-9]|2[4-9]|\d:)/.test(text);
  return digitsOf(hasShortHour ? `0${text}` : text).replace(/(\d\d)(?=\d)/g, '$1:');
});
