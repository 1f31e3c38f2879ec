// Signing out, leaving and deleting. Each asks for confirmation, and counts any changes that the server does not have.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui';
import { getLeaveEffect } from '@/domain/leaving';
import { useStores } from '@/hooks/useStores';
import { getErrorText } from '@/i18n/errorText';
import type { CloudErrorCode } from '@/sync/cloud/server';

export type ExitAction = 'signOut' | 'leaveTeam' | 'deleteAccount';

export function useExitActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { accountActions: actions, online, cloudStatus, notices, team: teamStore } = useStores();
  const [busyAction, setBusyAction] = useState<ExitAction | null>(null);

  function showError(errorCode: CloudErrorCode | null): void {
    if (errorCode) notices.getState().show({ text: getErrorText(errorCode), isProblem: true });
  }

  function runBusy<T>(action: ExitAction, run: () => Promise<T>): Promise<T> {
    setBusyAction(action);
    return run().finally(() => setBusyAction(null));
  }

  function confirmExit(
    action: ExitAction,
    unsentCount: number,
    body: string = t(`settings.${action}.body`),
    confirmLabel: string = t(`settings.${action}.label`),
  ): Promise<boolean> {
    const warning = `${t('settings.account.unsent', { count: unsentCount })} ${t(`settings.${action}.unsent`)}`;
    return confirm({
      title: t(`settings.${action}.question`, { team: teamStore.getState().team.name }),
      text: unsentCount > 0 ? `${warning}\n\n${body}` : body,
      confirmLabel,
      destructive: true,
    });
  }

  async function leaveTeam() {
    const { team, me } = teamStore.getState();
    const effect = getLeaveEffect(team, me);
    if (effect === 'noCaptain') {
      const question = { title: t('settings.leaveTeam.handOver'), text: getErrorText('lastCaptain') };
      if (await confirm({ ...question, confirmLabel: t('settings.leaveTeam.openRoster') }))
        navigation.navigate('Tabs', { screen: 'Roster' });
      return;
    }
    const { unsentCount } = cloudStatus.getState();
    const isConfirmed = await (effect === 'deletesTeam'
      ? confirmExit(
          'leaveTeam',
          unsentCount,
          t('settings.leaveTeam.alone'),
          t('settings.leaveTeam.aloneLabel'),
        )
      : confirmExit('leaveTeam', unsentCount));
    if (isConfirmed) await runBusy('leaveTeam', online.leaveTeam);
  }

  async function signOut() {
    const unsentCount = await runBusy('signOut', actions.flushUnsent);
    if (await confirmExit('signOut', unsentCount)) showError(await runBusy('signOut', actions.signOut));
  }

  async function deleteAccount() {
    if (await confirmExit('deleteAccount', await actions.countUnsent()))
      showError(await runBusy('deleteAccount', actions.deleteAccount));
  }

  return { busyAction, handlers: { signOut, leaveTeam, deleteAccount } };
}
