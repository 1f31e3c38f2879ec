// The exchange that the recorder shows. It follows the race unless the user selects one.
import { useState } from 'react';
import type { Handoff } from '@/domain/entities';
import { listRecordableExchanges } from '@/domain/handoffs';
import { getRealHandoff } from '@/domain/race';
import { useNow } from '@/hooks/useNow';
import { useProjection } from '@/hooks/useProjection';
import { useStores } from '@/hooks/useStores';
import { useMe, useTeam } from '@/hooks/useTeam';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { getRecorderTarget } from '@/raceDay/recorderTarget';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;
/** How long a passed exchange stays shown, so that a tap just after a teammate's is filed as its duplicate. */
const GRACE_PERIOD_MS = MINUTE_MS;

/** `ownTap` is this recorder's last tap. While `isLocked`, only `selectExchange` changes the exchange. */
export function useShownExchange(ownTap: Handoff | null, isLocked: boolean) {
  const { clock } = useStores();
  const team = useTeam();
  const { reached } = useProjection();
  const now = useNow(REFRESH_INTERVAL_MS);
  const target = getRecorderTarget(team, useMe().van, now);
  const [{ exchangeNumber, selectedAt }, setShown] = useState<{
    exchangeNumber: number;
    selectedAt?: number;
  }>({ exchangeNumber: target });

  const isRecent = (at?: number) => at !== undefined && Math.abs(now - at) < GRACE_PERIOD_MS;
  const handoff = getRealHandoff(team, exchangeNumber);
  const isPassed = handoff !== null || reached > exchangeNumber;
  const isTappedHere = ownTap?.exchangeNumber === exchangeNumber && ownTap.createdAt >= (selectedAt ?? 0);
  const shouldStay = isPassed
    ? !isTappedHere && (isRecent(selectedAt) || isRecent(handoff?.at))
    : selectedAt !== undefined;
  const isRecordable = listRecordableExchanges(team).includes(exchangeNumber);
  if (exchangeNumber !== target && !(isRecordable && (isLocked || shouldStay)))
    setShown({ exchangeNumber: target });

  const selectExchange = (number: number, at = clock.now()) =>
    setShown({ exchangeNumber: number, selectedAt: at });
  return { exchangeNumber, isTarget: exchangeNumber === target, selectExchange };
}
