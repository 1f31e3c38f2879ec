import type { Team } from '@/domain/entities';
import { MINUTE_MS } from '@/lib/time';
import { clampMistimedRecords } from '@/raceDay';
import { useNow } from './useNow';
import { useTeam } from './useTeam';

/** The team to project from: `clampMistimedRecords` at the start of this minute, so that all callers share one result. */
export function useClampedTeam(): Team {
  const now = useNow(MINUTE_MS);
  return clampMistimedRecords(useTeam(), now - (now % MINUTE_MS));
}
