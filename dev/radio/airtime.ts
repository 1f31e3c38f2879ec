// A phone has one radio, so a frame waits until both of its phones are free.
import { drawLoss, type Medium, type Station } from './medium';
import { airtime, INTERVAL_MS } from './model';

/** The start of the first free period of `durationMs` from `earliestAt`. */
function findFreeStart({ reservations }: Station, earliestAt: number, durationMs: number): number {
  let startAt = earliestAt;
  for (const period of reservations) {
    if (period.startAt >= startAt + durationMs) break;
    startAt = Math.max(startAt, period.endAt);
  }
  return startAt;
}

/** Reserves the first period of `durationMs` from `earliestAt` in which both stations are free. Returns its start. */
function reserveRadios(
  [a, b]: [Station, Station],
  earliestAt: number,
  durationMs: number,
  now: number,
): number {
  let startAt = findFreeStart(a, earliestAt, durationMs);
  while (findFreeStart(b, startAt, durationMs) > startAt)
    startAt = findFreeStart(a, findFreeStart(b, startAt, durationMs), durationMs);
  for (const { reservations } of [a, b]) {
    while (reservations[0] && reservations[0].endAt <= now) reservations.shift();
    const index = reservations.findLastIndex((period) => period.startAt < startAt) + 1;
    reservations.splice(index, 0, { startAt, endAt: startAt + durationMs });
  }
  return startAt;
}

/** Returns when a frame of `byteCount` bytes arrives, if it is ready at `readyAt`. A lost frame is retransmitted. */
export function scheduleFrame(
  medium: Medium,
  from: Station,
  to: Station,
  readyAt: number,
  byteCount: number,
): number {
  const packetCount = Math.ceil((byteCount + airtime.headerBytes) / airtime.packetBytes);
  const durationMs = airtime.eventMs + packetCount * airtime.packetMs;
  let sentAt = readyAt;
  do sentAt = reserveRadios([from, to], sentAt + INTERVAL_MS, durationMs, medium.clock.now());
  while (drawLoss(medium, to, 'frame'));
  return sentAt;
}
