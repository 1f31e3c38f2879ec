// A phone has one radio, so a frame waits until both of its phones are free.
import { drawLoss, type Medium, type Station } from './medium';
import { airtime, INTERVAL_MS } from './model';

/** Reserves the first period of `durationMs` from `earliestAt` in which all `stations` are free. Returns its start. */
function reserveRadios(stations: Station[], earliestAt: number, durationMs: number, now: number): number {
  for (const station of stations)
    station.reservations = station.reservations.filter(({ endAt }) => endAt > now);
  const reserved = stations.flatMap(({ reservations }) => reservations).sort((a, b) => a.startAt - b.startAt);
  let startAt = earliestAt;
  for (const period of reserved)
    if (period.endAt > startAt && period.startAt < startAt + durationMs) startAt = period.endAt;
  for (const { reservations } of stations) reservations.push({ startAt, endAt: startAt + durationMs });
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
