import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section, useConfirm } from '@/components/ui';
import { useIsSignedIn } from '@/hooks/useAccount';
import { useStores } from '@/hooks/useStores';
import { useCan, useIsPractice, useTeam } from '@/hooks/useTeam';

export function TeamSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const team = useTeam();
  const isPractice = useIsPractice();
  const isSignedIn = useIsSignedIn();
  const canEditRace = useCan('editRace');
  const confirm = useConfirm();
  const { alarms, team: teamStore } = useStores();
  const { close } = teamStore.getState();

  async function switchTeam() {
    const question = {
      title: t('settings.team.switchQuestion'),
      text: t('settings.team.switchBody', { team: team.name }),
      confirmLabel: t('settings.team.switch'),
    };
    if (!alarms.getState().scheduled?.length || (await confirm(question))) await close();
  }

  return (
    <Section title={t(isPractice ? 'settings.practice.title' : 'settings.team.title')}>
      <ListGroup>
        {isPractice && (
          <ListRow
            icon="school-outline"
            tone="info"
            title={t('settings.practice.options')}
            detail={t('settings.practice.optionsDetail')}
            onPress={() => navigate('Practice')}
          />
        )}
        {canEditRace && (
          <ListRow
            icon="flag-outline"
            title={t('settings.team.setup')}
            detail={t('settings.team.setupDetail')}
            onPress={() => navigate('RaceSetup')}
          />
        )}
        <ListRow
          icon="history"
          tone="accent"
          title={t('settings.team.log')}
          detail={t('settings.team.logDetail')}
          onPress={() => navigate('RaceLog')}
        />
        {!isPractice && (
          <ListRow
            icon="sync"
            tone="info"
            title={t('settings.team.sync')}
            detail={t('settings.team.syncDetail')}
            onPress={() => navigate('Sync')}
          />
        )}
        {canEditRace && !isPractice && (
          <ListRow
            icon="replay"
            tone="accent"
            title={t('teams.again.title')}
            detail={t('teams.again.detail')}
            onPress={() => navigate('RaceAgain')}
          />
        )}
        {isPractice ? (
          <ListRow
            icon="exit-to-app"
            title={t('settings.practice.leave')}
            detail={t(isSignedIn ? 'settings.practice.leaveToTeams' : 'settings.practice.leaveToSignIn')}
            onPress={close}
          />
        ) : (
          <ListRow
            icon="swap-horizontal"
            title={t('settings.team.switch')}
            detail={t('settings.team.switchDetail', { team: team.name })}
            onPress={switchTeam}
          />
        )}
      </ListGroup>
    </Section>
  );
}
