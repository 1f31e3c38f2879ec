// The exchanges at which one van's runner hands to the other's, which is where the vans meet.
import type { Team, Van } from '@/domain/entities';
import { MINUTE_MS } from '@/lib/time';
import { listActiveVans, listVanStops, type VanStop } from './itinerary';
import { listRemainingStops } from './vanStatus';

/** How long after the handoff the vans may still be parked together. */
const PARKED_AFTER_HANDOFF_MS = 15 * MINUTE_MS;

/** Null if no other van has legs. */
export const getOtherVan = (team: Team, van: Van): Van | null =>
  listActiveVans(team).find((other) => other !== van) ?? null;

/** The other van, from when the two are due at a van change until shortly after its handoff. Otherwise null. */
export function getMeetingVan(team: Team, van: Van, now: number): Van | null {
  const otherVan = getOtherVan(team, van);
  if (otherVan === null) return null;
  const otherVanExchanges = new Set(listVanStops(team, otherVan).map(({ exchange }) => exchange.number));
  const nextExchangeNumber = listRemainingStops(team, van, now)[0]?.exchange.number;

  function isMeetingNow({ exchange, reason, incoming, dueAt }: VanStop): boolean {
    if (reason === 'finish' || !otherVanExchanges.has(exchange.number)) return false;
    const arrivedAt = incoming?.times.arrivedAt ?? null;
    if (arrivedAt !== null) return Math.abs(now - arrivedAt) < PARKED_AFTER_HANDOFF_MS;
    return exchange.number === nextExchangeNumber && dueAt !== null && now >= dueAt;
  }
  return listVanStops(team, van).some(isMeetingNow) ? otherVan : null;
}
