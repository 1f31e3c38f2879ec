// Claiming, linking and removing, each for those who may.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMemberOption } from '@/components/roster/options';
import { ListGroup, ListRow, PickerSheet, useConfirm } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { listLegsToRun } from '@/domain/roster/assignments';
import { canClaim, findMatchingEntry } from '@/domain/roster/claims';
import { useCloudStatus } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useCan, useIsPractice, useMe, useSave, useTeam } from '@/hooks/useTeam';
import { useClaims } from '../useClaims';

export function MembershipRows({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const me = useMe();
  const save = useSave();
  const confirm = useConfirm();
  const canEdit = useCan('editRoster');
  const hasServer = !useIsPractice();
  const { isOnline } = useCloudStatus();
  const { confirmClaim, link, unclaim, isBusy } = useClaims();
  const [isPicking, setIsPicking] = useState(false);
  const { id, hasAccount, claimedEntry } = member;
  const name = format.name(member);
  const mayBeMe =
    canClaim(me) && (!team.race.runningOrder.includes(me.id) || findMatchingEntry(team, me) === member);
  const teammates = team.members.filter((other) => other.id !== me.id && canClaim(other));

  const leaveIf = (isDone: unknown) =>
    isDone && navigation.isFocused() && navigation.dispatch(StackActions.popToTop());

  const onlineRow = (detail: string) => ({
    detail: isBusy ? t('roster.claim.busy') : isOnline ? detail : t('roster.claim.offline'),
    disabled: isBusy,
  });

  async function remove() {
    const count = listLegsToRun(team).filter(({ runnerId }) => runnerId === id).length;
    const text = [
      hasAccount && t('roster.member.removeAccount'),
      claimedEntry
        ? t('roster.member.removeReturns', claimedEntry)
        : count > 0 && t('roster.member.removeLegs', { count }),
    ];
    const isSure = await confirm({
      title: t('roster.member.removeTitle', { name }),
      text: text.filter(Boolean).join(' '),
      confirmLabel: t('roster.member.removeConfirm'),
      destructive: true,
    });
    // The server shuts out a removed member's phones for good, so only a roster entry can be brought back.
    const undoText = hasAccount ? undefined : t('roster.member.removed', { name });
    if (isSure) leaveIf(await save([{ table: 'members', id, set: { deleted: true } }], undoText));
  }

  return (
    <>
      <ListGroup>
        {hasServer && !hasAccount && mayBeMe && (
          <ListRow
            icon="account-check-outline"
            title={t('roster.claim.mine')}
            {...onlineRow(t('roster.claim.mineDetail'))}
            onPress={() => confirmClaim(id).then(leaveIf)}
          />
        )}
        {hasServer && !hasAccount && canEdit && teammates.length > 0 && (
          <ListRow
            icon="link-variant"
            title={t('roster.claim.link')}
            {...onlineRow(t('roster.claim.linkDetail'))}
            onPress={() => setIsPicking(true)}
          />
        )}
        {hasServer && claimedEntry && canEdit && (
          <ListRow
            icon="link-variant-off"
            title={t('roster.claim.undo')}
            {...onlineRow(t('roster.claim.undoDetail', claimedEntry))}
            onPress={() => unclaim(claimedEntry)}
          />
        )}
        {canEdit && id !== me.id && (
          <ListRow
            icon="account-remove-outline"
            tone="error"
            title={t('roster.member.remove')}
            onPress={remove}
          />
        )}
      </ListGroup>
      <PickerSheet
        visible={isPicking}
        title={t('roster.claim.linkPick', { name })}
        options={teammates.map((teammate) => getMemberOption(team, teammate, format))}
        onPick={(memberId) => link(id, memberId).then(leaveIf)}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
