// Signing out, leaving and deleting. Each asks first, and names any changes that the server has not had.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui';
import { effectOfLeaving } from '@/domain/leaving';
import { useStores } from '@/hooks/useStores';
import { getErrorText } from '@/i18n/errorText';
import type { CloudErrorCode } from '@/sync/cloud/server';

export type Farewell = 'signOut' | 'leaveTeam' | 'deleteAccount';

export function useFarewells() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { accountActions: actions, online, cloudStatus, notices, team: teamStore } = useStores();
  const [busyWith, setBusyWith] = useState<Farewell | null>(null);
  const { show } = notices.getState();
  const complain = (errorCode: CloudErrorCode) => show({ text: getErrorText(errorCode), isProblem: true });

  async function askAndDo(
    kind: Farewell,
    count: number,
    work: () => Promise<unknown>,
    wording: { body: string; label: string } = {
      body: t(`settings.${kind}.body`),
      label: t(`settings.${kind}.label`),
    },
  ) {
    const warning =
      count > 0 ? `${t('settings.account.unsent', { count })} ${t(`settings.${kind}.unsent`)}\n\n` : '';
    const title = t(`settings.${kind}.question`, { team: teamStore.getState().team.name });
    if (
      !(await confirm({
        title,
        text: warning + wording.body,
        confirmLabel: wording.label,
        destructive: true,
      }))
    )
      return;
    setBusyWith(kind);
    await work();
    setBusyWith(null);
  }

  async function leaveTeam() {
    const { team, me } = teamStore.getState();
    const effect = effectOfLeaving(team, me);
    if (effect === 'noCaptain') {
      const question = { title: t('settings.leaveTeam.handOver'), text: getErrorText('lastCaptain') };
      if (await confirm({ ...question, confirmLabel: t('settings.leaveTeam.openRoster') }))
        navigation.navigate('Tabs', { screen: 'Roster' });
      return;
    }
    const alone = { body: t('settings.leaveTeam.alone'), label: t('settings.leaveTeam.aloneLabel') };
    const { unsentCount } = cloudStatus.getState();
    await askAndDo('leaveTeam', unsentCount, online.leaveTeam, effect === 'deletesTeam' ? alone : undefined);
  }

  const signOut = async () =>
    askAndDo('signOut', await actions.countUnsent(), () =>
      actions.signOut().then((errorCode) => errorCode && complain(errorCode)),
    );

  const deleteAccount = async () =>
    askAndDo('deleteAccount', await actions.countUnsent(), async () => {
      const errorCode = await actions.deleteAccount();
      if (errorCode) complain(errorCode);
      else show({ text: t('settings.deleteAccount.done') });
    });

  return { busyWith, begin: { signOut, leaveTeam, deleteAccount } };
}
