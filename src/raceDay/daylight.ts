import type { Team } from '@/domain/entities';
import { isNightLeg } from '@/projection';
import { isDarkOnLeg } from '@/projection/darkness';
import type { LegPlan } from './legPlans';

/** `mayBeDark`: the leg is in daylight by its best times, but an early start or a late end would not be. */
export function getLegDaylight(
  team: Team,
  { leg, times, start, overdueAt }: LegPlan,
): 'dark' | 'mayBeDark' | 'daylight' {
  if (isNightLeg(team, leg.number)) return 'dark';
  if (times.arrivedAt !== null) return 'daylight';
  const instants = [start.readyByAt, times.likely?.at ?? null, overdueAt];
  return instants.some((at) => at !== null && isDarkOnLeg(team, leg.number, at)) ? 'mayBeDark' : 'daylight';
}
