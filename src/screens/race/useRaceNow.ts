// The race-day model's answers for this phone's user at this moment.
import { useMemo } from 'react';
import { getRaceStartAt, getRaceStatus } from '@/domain/race';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
import { useMe, useTeam } from '@/hooks/useTeam';
import { HOUR_MS, SECOND_MS } from '@/lib/time';
import {
  clampMistimedRecords,
  getRacePosition,
  getVanStatus,
  type LegPlan,
  listRemainingLegs,
  type VanStatus,
} from '@/raceDay';

/** Race day begins this long before the start, so that it includes the evening before an early one. */
const RACE_DAY_LEAD_MS = 12 * HOUR_MS;
const NEAR_LEG_LEAD_MS = HOUR_MS;

/** Never while the van is resting or bound for an earlier exchange, which the leg's card would push out of view. */
function isLegNear(plan: LegPlan, { state, stop }: VanStatus, now: number): boolean {
  if (state === 'sleeping' || state === 'gettingUp') return false;
  if (stop.drop !== plan && stop.incoming !== plan && stop.drive.source !== 'none') return false;
  return (plan.start.readyByAt ?? Infinity) - now <= NEAR_LEG_LEAD_MS;
}

export type RaceNow = ReturnType<typeof useRaceNow>;

export function useRaceNow() {
  const recordedTeam = useTeam();
  const me = useMe();
  const { wakeLeadMin } = useSettings();
  const now = useNow(10 * SECOND_MS);
  const team = useMemo(() => clampMistimedRecords(recordedTeam, now), [recordedTeam, now]);
  const status = getRaceStatus(team, now);
  const vanStatus = getVanStatus(team, me.van, now, wakeLeadMin);
  const myLegs = listRemainingLegs(team, me, now);
  const nextLeg = myLegs[0]?.state === 'upcoming' ? myLegs[0].plan : null;
  return {
    now,
    team,
    status,
    isRaceDay: status === 'live' || getRaceStartAt(team) - now <= RACE_DAY_LEAD_MS,
    position: getRacePosition(team, me.van, now),
    vanStatus,
    myLegs,
    /** The user's next leg, once it is near enough to lead the screen. */
    nearLeg: nextLeg && vanStatus && isLegNear(nextLeg, vanStatus, now) ? nextLeg : null,
  };
}
