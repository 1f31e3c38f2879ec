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
  const nameOf = (id: string) => format.name(team.membersById.get(id));

  async function announce(request: Promise<boolean>, text: string): Promise<boolean> {
    setIsBusy(true);
    const isDone = await request;
    setIsBusy(false);
    if (isDone) show({ text });
    return isDone;
  }

  return {
    isBusy,
    async claim(entryId: string) {
      const name = nameOf(entryId);
      const isSure = await confirm({
        title: t('roster.claim.confirmTitle', { name }),
        text: t('roster.claim.confirmText'),
        confirmLabel: t('roster.claim.mine'),
      });
      return isSure && announce(online.claim(entryId), t('roster.claim.claimed', { name }));
    },
    link: (entryId: string, memberId: string) =>
      announce(
        online.link(entryId, memberId),
        t('roster.claim.linked', { name: nameOf(entryId), member: nameOf(memberId) }),
      ),
    unclaim: ({ id, name }: { id: string; name: string }) =>
      announce(online.unclaim(id), t('roster.claim.undone', { name })),
  };
}
