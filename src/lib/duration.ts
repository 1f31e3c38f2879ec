// Lengths of time and times of day, both in seconds, to text and back.

const pad = (value: number) => (value < 10 ? `0${value}` : `${value}`);

const toSeconds = (hours = '0', minutes = '0', seconds = '0') =>
  Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);

/** "39:28" or "26:04:10": hours go on past 24. `withHours` gives "0:39:28". The sign is dropped. */
export function formatDuration(seconds: number, withHours = false): string {
  const whole = Math.round(Math.abs(seconds));
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return `${hours > 0 || withHours ? `${hours}:${pad(minutes)}` : minutes}:${pad(whole % 60)}`;
}

const WITH_COLONS = /^(?:(\d{1,3}):(?=[0-5]?\d:))?(\d{1,3}):([0-5]\d(?:\.\d+)?)$/;
const WITH_WORDS =
  /^(?:(\d{1,3})(?:h|hrs?|hours?))?(?:(\d{1,3})(?:m|mins?|minutes?|['’′]|$))?(?:(\d{1,2})(?:s|secs?|seconds?|["”″]|$))?$/;

/** "50:00" is minutes and seconds; "1:45:30", "1h45" and "50 min" are read too. A bare "50" could be anything. */
export function parseDuration(text: string): number | null {
  const typed = text
    .toLowerCase()
    .replace(/\s*([^\d\s])\s*/g, '$1')
    .replace(',', '.')
    .trim();
  const match = WITH_COLONS.exec(typed) ?? (/\D/.test(typed) ? WITH_WORDS.exec(typed) : null);
  return match && Math.round(toSeconds(match[1], match[2], match[3]));
}

/** On the 24-hour clock. As on any clock, 14:05 lasts until 14:06. */
export function formatClock(secondOfDay: number, withSeconds = false): string {
  const clock = `${pad(Math.floor(secondOfDay / 3600))}:${pad(Math.floor(secondOfDay / 60) % 60)}`;
  return withSeconds ? `${clock}:${pad(secondOfDay % 60)}` : clock;
}

const CLOCK = /^(\d{1,2}?)(?:[:.h]?([0-5]\d)(?:[:.]?([0-5]\d))?)?\s*(?:([ap])\.?m?\.?)?$/;

/** The second of the day in "14:05", "14.05.30", "1405" or "2:05 pm". Null for anything else. */
export function parseClock(text: string): number | null {
  const [, hours, minutes, seconds, half] = CLOCK.exec(text.trim().toLowerCase()) ?? [];
  const hour = Number(hours);
  if (half) {
    if (!(hour >= 1 && hour <= 12)) return null;
    return toSeconds(`${(hour % 12) + (half === 'p' ? 12 : 0)}`, minutes, seconds);
  }
  return minutes && hour < 24 ? toSeconds(hours, minutes, seconds) : null;
}
