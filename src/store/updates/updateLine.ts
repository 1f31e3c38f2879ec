import type { Team, Van } from '@/domain/entities';
import { getRaceStatus } from '@/domain/race';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { DAY_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { listRemainingStops } from '@/raceDay';
import { getDepartureAt } from '@/raceDay/itinerary';
import { getOtherVan } from '@/raceDay/vanChange';

/**
 * The readable part of a text from `senderVan`: when the other van should expect the runner. It holds no name, since one
 * character outside the GSM alphabet would more than double the number of segments.
 */
export function formatUpdateLine(team: Team, senderVan: Van, now: number, format: Format): string {
  const formatTime = (at: number | null | undefined) =>
    format.clock(at, { weekday: Math.abs((at ?? now) - now) > DAY_MS / 2 });
  if (getRaceStatus(team, now) === 'finished')
    return i18n.t('updates.line.finished', { time: formatTime(projectTeam(team).finish?.actualArrivalAt) });
  const [stop] = listRemainingStops(team, getOtherVan(team, senderVan) ?? senderVan, now);
  if (!stop || stop.expectedAt === null) return i18n.t('updates.line.untimed');

  const { reason, exchange, incoming, drive } = stop;
  const kind = reason === 'start' || reason === 'finish' ? reason : incoming ? 'arrival' : 'departure';
  const arrival = i18n.t(`updates.line.${kind}`, {
    number: exchange.number,
    time: formatTime(stop.expectedAt),
  });
  const departureAt = getDepartureAt(stop);
  if (drive.minutes === 0 || departureAt === null) return arrival;
  const departure = i18n.t(departureAt > now ? 'updates.line.leaveBy' : 'updates.line.leaveNow', {
    context: stop.van === senderVan ? undefined : 'otherVan',
    van: stop.van,
    time: formatTime(departureAt),
  });
  return `${arrival} ${departure}`;
}
