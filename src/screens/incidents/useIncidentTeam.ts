// The team that an incident screen edits. It is frozen during the save, so that the closing screen does not preview the
// same adjustment applied twice.
import { useState } from 'react';
import { create } from 'zustand';
import type { Leg, Patch, Team } from '@/domain/entities';
import { useStores } from '@/hooks/useStores';
import { useMe, useTeam } from '@/hooks/useTeam';
import { getRacePosition, listLegsAhead, type RacePosition } from '@/raceDay';
import { previewTeam } from '@/sync/preview';

const useFrozenTeam = create<{ team: Team | null }>(() => ({ team: null }));

export async function runWithFrozenTeam(team: Team, saveAndLeave: () => Promise<void>): Promise<void> {
  useFrozenTeam.setState({ team });
  await saveAndLeave().finally(() => requestAnimationFrame(() => useFrozenTeam.setState({ team: null })));
}

export const useIsSaving = (): boolean => useFrozenTeam().team !== null;

export function useIncidentTeam(): Team {
  const team = useTeam();
  return useFrozenTeam().team ?? team;
}

/** The time at which the screen mounted, so that its preview does not change while it is open. */
export const useOpenedAt = (): number => useState(useStores().clock.now)[0];

export const useLegsAhead = (): Leg[] => listLegsAhead(useIncidentTeam(), useMe().van, useOpenedAt());

export const useOpeningPosition = (): RacePosition | null =>
  getRacePosition(useIncidentTeam(), useMe().van, useOpenedAt());

/** The team as it would be after the patches. */
export function usePreview(patches: readonly Patch[]): Team {
  const team = useIncidentTeam();
  const now = useOpenedAt();
  const { attachTo } = useStores().clockSkews.getState();
  return patches.length > 0 ? attachTo(previewTeam(team, patches, now)) : team;
}
