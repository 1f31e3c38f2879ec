// The running order as it is being edited. Nothing is stored until it is applied.
import { useMemo, useState } from 'react';
import type { Team } from '@/domain/entities';
import { getRotation, type Rotation } from '@/domain/roster/rotation';
import { listSlotDetails, previewRotation } from '@/projection/runningOrder/slots';
import { type Goal, type Suggestion, suggestOrder } from '@/projection/runningOrder/suggest';
import { checkWishes } from '@/projection/runningOrder/wishes';

/** Follows claims, and drops anyone who left or became a driver on another phone while the draft was open. */
function refreshDraft(team: Team, draft: Rotation): Rotation {
  const slots = draft.slots.flatMap((slot) => {
    const member = team.members.find(({ id, claimedEntry }) =>
      [id, claimedEntry?.id].includes(slot.runnerId),
    );
    return member && !member.isDriver ? { ...slot, runnerId: member.id } : [];
  });
  return { ...draft, slots: [...new Map(slots.map((slot) => [slot.runnerId, slot])).values()] };
}

export function useRotationDraft(team: Team) {
  const [draft, setDraft] = useState<Rotation | null>(null);
  const [goal, setGoal] = useState<Goal | null>(null);

  const view = useMemo(() => {
    const base = draft ? refreshDraft(team, draft) : getRotation(team);
    const suggestion: Suggestion | null = goal && suggestOrder(team, base, goal);
    const rotation = suggestion?.rotation ?? base;
    const slots = listSlotDetails(team, rotation);
    return {
      suggestion,
      rotation,
      slots,
      wishes: checkWishes(team, rotation, slots),
      preview: previewRotation(team, rotation),
    };
  }, [team, draft, goal]);

  return {
    ...view,
    isDirty: draft !== null || goal !== null,
    suggest: setGoal,
    /** An edit accepts the suggestion that is shown as the new draft. */
    update(changes: Partial<Rotation>): void {
      setDraft({ ...view.rotation, ...changes });
      setGoal(null);
    },
  };
}
