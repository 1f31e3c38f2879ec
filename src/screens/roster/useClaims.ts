// Claiming a roster entry, linking one and undoing either. The server settles them, so each takes a moment.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui';
import { useOnlineActions } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { useTeam } from '@/hooks/useTeam';

export function useClaims() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const online = useOnlineActions();
  const confirm = useConfirm();
  const { show } = useStores().notices.getState();
  const [isBusy, setIsBusy] = useState(false);
  const getName = (id: string) => format.name(team.membersById.get(id));

  async function announce(request: Promise<boolean>, text: string): Promise<boolean> {
    setIsBusy(true);
    const isDone = await request;
    setIsBusy(false);
    if (isDone) show({ text });
    return isDone;
  }

  const claim = (entryId: string) =>
    announce(online.claim(entryId), t('roster.claim.claimed', { name: getName(entryId) }));

  return {
    isBusy,
    claim,
    async confirmClaim(entryId: string) {
      const isConfirmed = await confirm({
        title: t('roster.claim.confirmTitle', { name: getName(entryId) }),
        text: t('roster.claim.confirmText'),
        confirmLabel: t('roster.claim.mine'),
      });
      return isConfirmed && claim(entryId);
    },
    link: (entryId: string, memberId: string) =>
      announce(
        online.link(entryId, memberId),
        t('roster.claim.linked', { name: getName(entryId), member: getName(memberId) }),
      ),
    unclaim: ({ id, name }: { id: string; name: string }) =>
      announce(online.unclaim(id), t('roster.claim.undone', { name })),
  };
}
