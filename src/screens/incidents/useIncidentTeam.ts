// The team that an adjustment's screen works on. It stands still while the adjustment is saved: otherwise the screen would
// slide away already proposing the same adjustment a second time.
import { useState } from 'react';
import { create } from 'zustand';
import type { Leg, Patch, Team } from '@/domain/entities';
import { useStores } from '@/hooks/useStores';
import { useMe, useTeam } from '@/hooks/useTeam';
import { getRacePosition, listLegsAhead, type RacePosition } from '@/raceDay';
import { previewTeam } from '@/sync/preview';

const useHeld = create<{ team: Team | null }>(() => ({ team: null }));

export async function holdingTeam(team: Team, saveAndLeave: () => Promise<void>): Promise<void> {
  useHeld.setState({ team });
  await saveAndLeave().finally(() => requestAnimationFrame(() => useHeld.setState({ team: null })));
}

export const useIsSaving = (): boolean => useHeld().team !== null;

export function useIncidentTeam(): Team {
  const team = useTeam();
  return useHeld().team ?? team;
}

/** An adjustment's "now", which holds still so that what is proposed does not change under the user's thumb. */
export const useOpenedAt = (): number => useState(useStores().clock.now)[0];

export const useLegsAhead = (): Leg[] => listLegsAhead(useIncidentTeam(), useMe().van, useOpenedAt());

export const useOpeningPosition = (): RacePosition | null =>
  getRacePosition(useIncidentTeam(), useMe().van, useOpenedAt());

/** The team as it would be after the patches. */
export function usePreview(patches: readonly Patch[]): Team {
  const team = useIncidentTeam();
  const now = useOpenedAt();
  return patches.length > 0 ? previewTeam(team, patches, now) : team;
}
