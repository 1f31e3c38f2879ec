// Asks someone who has joined, and has no legs, whether the captain already listed them by name.
import { useTranslation } from 'react-i18next';
import { memberOption } from '@/components/roster/options';
import { Banner, PickerSheet } from '@/components/ui';
import { legsOf } from '@/domain/roster/assignments';
import { canClaim, listUnclaimedEntries } from '@/domain/roster/claims';
import { useFormat } from '@/hooks/useFormat';
import { useIsPractice, useMe, useTeam } from '@/hooks/useTeam';

export function ClaimBanner({ isBusy, onFind }: { isBusy: boolean; onFind(): void }) {
  const { t } = useTranslation();
  const team = useTeam();
  const me = useMe();
  const isPractice = useIsPractice();
  const isNewcomer = canClaim(me) && me.role !== 'captain' && legsOf(team, me.id).length === 0;
  if (isPractice || !isNewcomer || listUnclaimedEntries(team).length === 0) return null;

  return (
    <Banner
      icon="account-search-outline"
      title={t('roster.claim.title')}
      text={t(isBusy ? 'roster.claim.busy' : 'roster.claim.text')}
      action={isBusy ? undefined : { label: t('roster.claim.find'), onPress: onFind }}
    />
  );
}

/** Keep it outside the roster's list: in a browser, a list within a list does not scroll. */
export function ClaimPicker(picker: { onPick(entryId: string): unknown; onClose(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const options = listUnclaimedEntries(team).map((entry) => memberOption(team, entry, format));
  return <PickerSheet title={t('roster.claim.pick')} options={options} {...picker} />;
}
