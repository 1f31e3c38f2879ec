// The team that a remedy's screen works on. It stands still while the remedy is saved: otherwise the screen would
// slide away already proposing the same remedy a second time.
import { create } from 'zustand';
import type { Patch, Team } from '@/domain/entities';
import { useNow } from '@/hooks/useNow';
import { useTeam } from '@/hooks/useTeam';
import { HOUR_MS } from '@/lib/time';
import { previewTeam } from '@/sync/preview';

const useHeld = create<{ team: Team | null }>(() => ({ team: null }));

export async function holdingTeam(team: Team, saveAndLeave: () => Promise<void>): Promise<void> {
  useHeld.setState({ team });
  await saveAndLeave().finally(() => requestAnimationFrame(() => useHeld.setState({ team: null })));
}

export const useIsSaving = (): boolean => useHeld().team !== null;

export function useRemedyTeam(): Team {
  const team = useTeam();
  return useHeld().team ?? team;
}

/** That team as it would be after the patches. */
export function usePreview(patches: readonly Patch[]): Team {
  const team = useRemedyTeam();
  const now = useNow(HOUR_MS);
  return patches.length > 0 ? previewTeam(team, patches, now) : team;
}
