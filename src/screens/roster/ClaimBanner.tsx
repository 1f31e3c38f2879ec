// Asks someone who has joined, and has no legs, whether the captain already listed them by name.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { memberOption } from '@/components/roster/options';
import { Banner, PickerSheet } from '@/components/ui';
import { legsOf } from '@/domain/roster/assignments';
import { mayClaim, unclaimedEntries } from '@/domain/roster/members';
import { useFormat } from '@/hooks/useFormat';
import { useIsPractice, useMe, useTeam } from '@/hooks/useTeam';
import { useClaims } from './useClaims';

export function ClaimBanner() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const me = useMe();
  const isPractice = useIsPractice();
  const { claim, isBusy } = useClaims();
  const [isPicking, setIsPicking] = useState(false);
  const entries = unclaimedEntries(team);
  const isNewcomer = mayClaim(me) && me.role !== 'captain' && legsOf(team, me.id).length === 0;
  if (isPractice || !isNewcomer || entries.length === 0) return null;

  return (
    <>
      <Banner
        icon="account-search-outline"
        title={t('roster.claim.title')}
        text={t(isBusy ? 'roster.claim.busy' : 'roster.claim.text')}
        action={isBusy ? undefined : { label: t('roster.claim.find'), onPress: () => setIsPicking(true) }}
      />
      <PickerSheet
        visible={isPicking}
        title={t('roster.claim.pick')}
        options={entries.map((entry) => memberOption(team, entry, format))}
        onPick={claim}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
