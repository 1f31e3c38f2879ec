// Asks the server for each coming leg's temperature at the hour it is projected to be run.
import { z } from 'zod';
import type { Change } from '@shared/change';
import type { Team } from '@/domain/entities';
import { createStoredValue } from '@/lib/storedValue';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import { getExchange } from '@/domain/exchange';
import { projectTeam } from '@/projection';
import { getTeamPrefix } from '@/sync/logStorage';
import type { Replica } from '@/sync/replica';
import type { CloudContext } from './context';

/** The source's 16 days include today. */
const FORECAST_REACH_MS = 15 * DAY_MS;
/** A captain who is editing the course moves every later leg with each save. */
const MIN_INTERVAL_MS = MINUTE_MS / 2;
const RETRY_MS = 10 * MINUTE_MS;

const movesALeg = ({ patches }: Change) =>
  patches.some(({ set }) => ['startLat', 'startLon', 'endLat', 'endLon'].some((field) => field in set));

/** A leg that holds a forecast is asked about even where it can no longer have one, so that the server blanks it. */
function listComingLegs(team: Team, now: number) {
  const projection = projectTeam(team);
  return team.legs.slice(projection.reached).flatMap(({ id, number, forecastTempC }) => {
    const { lat: startLat, lon: startLon } = getExchange(team, number - 1);
    const { startAt = null, bestArrivalAt = null } = projection.legs[number - 1] ?? {};
    if (startAt === null) return [];
    const at = Math.round((startAt + (bestArrivalAt ?? startAt)) / 2);
    const canHaveOne = startLat !== null && startLon !== null && at < now + FORECAST_REACH_MS;
    const isRequested = at > now - DAY_MS && (canHaveOne || forecastTempC !== null);
    return isRequested ? [{ id, at, place: `${id} ${startLat} ${startLon}` }] : [];
  });
}

export function createForecaster({ host, status, team, getServer }: CloudContext, replica: Replica) {
  const { teamId } = replica.credentials;
  const storedCredit = createStoredValue(host, `${getTeamPrefix(teamId)}credit`, z.string().nullable());
  const isStillOpen = () => team.getState().replica === replica;
  let last = { at: -Infinity, goodForMs: 0, hours: new Map<string, number>() };

  void storedCredit.read().then((forecastCredit) => isStillOpen() && status.setState({ forecastCredit }));

  return {
    /** Hourly, and when a leg has moved on the map or by over half an hour. */
    isDue(): boolean {
      const now = host.clock.now();
      const age = Math.abs(now - last.at);
      // The server takes each leg's place from its own tables.
      if (age < MIN_INTERVAL_MS || replica.listUnsent().some(movesALeg)) return false;
      return listComingLegs(replica.team, now).some(
        ({ place, at }) => age >= last.goodForMs || Math.abs(at - (last.hours.get(place) ?? 0)) > HOUR_MS / 2,
      );
    },

    /** Says whether new temperatures wait in the server's log. */
    async refresh(): Promise<boolean> {
      const now = host.clock.now();
      const legs = listComingLegs(replica.team, now);
      last = { at: now, goodForMs: RETRY_MS, hours: new Map(legs.map(({ place, at }) => [place, at])) };
      const { credit, legsUpdated } = await getServer().forecast({
        teamId,
        legs: legs.map(({ id, at }) => ({ id, at })),
      });
      last.goodForMs = HOUR_MS;
      if (isStillOpen() && credit !== status.getState().forecastCredit) {
        status.setState({ forecastCredit: credit });
        await storedCredit.write(credit);
      }
      return legsUpdated > 0;
    },
  };
}
