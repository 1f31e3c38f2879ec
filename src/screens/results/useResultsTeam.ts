import { useMemo } from 'react';
import type { Team } from '@/domain/entities';
import { getRaceStatus } from '@/domain/race';
import { useNow } from '@/hooks/useNow';
import { useTeam } from '@/hooks/useTeam';
import { MINUTE_MS } from '@/lib/time';
import { buildTrustedTeam } from '@/raceDay/mistimedRecords';

/** Results so far omit mistimed records. Final results are as recorded, so that they are the same on every phone. */
export function useResultsTeam(): Team {
  const team = useTeam();
  const now = useNow(MINUTE_MS);
  return useMemo(
    () => (getRaceStatus(team, now) === 'finished' ? team : buildTrustedTeam(team, now)),
    [team, now],
  );
}
