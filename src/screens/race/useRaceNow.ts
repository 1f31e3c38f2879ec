// The race as this phone's van sees it at this moment.
import { getRaceStatus } from '@/domain/race';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
import { useMe, useTeam } from '@/hooks/useTeam';
import { SECOND_MS } from '@/lib/time';
import { vanOutlook, whereabouts } from '@/projection';

export type RaceNow = ReturnType<typeof useRaceNow>;

export function useRaceNow() {
  const team = useTeam();
  const { van } = useMe();
  const { wakeLeadMin } = useSettings();
  const now = useNow(10 * SECOND_MS);
  const status = getRaceStatus(team, now);
  const outlook = vanOutlook(team, van, now, wakeLeadMin);
  const news = status === 'live' ? whereabouts(team, now) : null;
  // The race cannot have gone past an exchange where this van is still waiting.
  const awaited = outlook?.stop.arrival;
  const current = news && (awaited && awaited.number < news.probable.number ? awaited : news.probable);
  const currentLeg = current && team.legs[current.number - 1];
  const startAt = currentLeg?.holdEndsAt ?? currentLeg?.leftAt ?? now;
  return { now, status, outlook, news, current, heldUntil: startAt > now ? startAt : null };
}
