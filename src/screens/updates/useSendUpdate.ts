import { useTranslation } from 'react-i18next';
import type { Member, Team, Van } from '@/domain/entities';
import { useBusy } from '@/hooks/useBusy';
import { useStores } from '@/hooks/useStores';
import { useMe, useTeam } from '@/hooks/useTeam';
import { getOtherVan } from '@/raceDay/vanChange';
import { composeSms } from '@/services/device/sms';
import { createUpdateText } from '@/store/updates';

/** One person, because a text to several becomes a group message, which needs data. Leads come first. */
function findRecipient(team: Team, van: Van | null): Member | undefined {
  const reachable = team.members.filter((member) => member.van === van && member.contact.phone);
  return (
    reachable.find(({ role }) => role === 'vanLead') ??
    reachable.find(({ role }) => role === 'captain') ??
    reachable.find(({ hasAccount }) => hasAccount) ??
    reachable[0]
  );
}

/** The button that texts an update to the other van, and the person that it is addressed to. */
export function useSendUpdate() {
  const { t } = useTranslation();
  const stores = useStores();
  const team = useTeam();
  const otherVan = getOtherVan(team, useMe().van);
  const recipient = findRecipient(team, otherVan);

  const [loading, onPress] = useBusy(async () => {
    const { show } = stores.notices.getState();
    try {
      const update = await createUpdateText(stores);
      if (!update) return show({ text: t('updates.send.nothing') });
      const outcome = await composeSms(recipient?.contact.phone, update.text);
      if (outcome !== 'offered')
        show({ text: t(`updates.send.${outcome}`), isProblem: outcome === 'failed' });
      if (update.omittedCount > 0)
        show({ text: t('updates.send.omitted', { count: update.omittedCount }), isProblem: true });
    } catch (error) {
      stores.diagnostics.logError('update.sendFailed', error);
      show({ text: t('updates.send.failed'), isProblem: true });
    }
  });

  const label = otherVan ? t('updates.send.tellVan', { van: otherVan }) : t('updates.send.tellTeam');
  return { recipient, button: { label, icon: 'message-arrow-right-outline', loading, onPress } as const };
}
