import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamListCard } from '@/components/account/TeamListCard';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  Loading,
  Stack,
  TabScreen,
} from '@/components/ui';
import { useAccount, useAccountActions } from '@/hooks/useAccount';
import { useBusy } from '@/hooks/useBusy';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useStores';
import { getErrorText } from '@/i18n/errorText';
import { MINUTE_MS } from '@/lib/time';
import { SignInEndedBanner } from '../auth/SignInEndedBanner';

export function TeamsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { practice, notices } = useStores();
  const { identity, teams, listErrorCode } = useAccount();
  const { refreshTeams, openTeam } = useAccountActions();
  const [isStarting, startPractice] = useBusy(practice.start);
  const [openingId, setOpeningId] = useState<string | null>(null);
  const now = useNow(MINUTE_MS);
  useFocusEffect(refreshTeams);

  async function open(teamId: string) {
    if (openingId) return;
    setOpeningId(teamId);
    const errorCode = await openTeam(teamId);
    setOpeningId(null);
    if (errorCode)
      notices
        .getState()
        .show({ text: errorCode === 'offline' ? t('teams.notOnPhone') : getErrorText(errorCode) });
  }

  const nearestFirst = [...(teams ?? [])].sort(
    (a, b) =>
      Number(a.isFinished) - Number(b.isFinished) || Math.abs(a.startAt - now) - Math.abs(b.startAt - now),
  );
  const ways = (
    <>
      <Button
        label={t('teams.create')}
        icon="plus"
        variant={teams?.length ? 'tonal' : 'filled'}
        onPress={() => navigation.navigate('CreateTeam')}
      />
      <Button
        label={t('teams.join')}
        icon="key-outline"
        variant="tonal"
        onPress={() => navigation.navigate('JoinTeam')}
      />
    </>
  );
  const accountButton = (
    <IconButton
      icon="cog-outline"
      label={t('teams.account')}
      variant="tonal"
      tone="primary"
      onPress={() => navigation.navigate('Account')}
    />
  );

  return (
    <TabScreen title={t('teams.title')} subtitle={identity?.email} action={accountButton}>
      <SignInEndedBanner />
      {teams && listErrorCode === 'offline' && (
        <Banner icon="cloud-off-outline" text={t(teams.length > 0 ? 'teams.stale' : 'teams.offline')} />
      )}
      {!teams && !listErrorCode && <Loading label={t('teams.loading')} />}
      {!teams && listErrorCode && (
        <EmptyState icon="cloud-off-outline" title={t('teams.unlisted')} text={getErrorText(listErrorCode)}>
          <Button label={t('teams.retry')} onPress={refreshTeams} />
        </EmptyState>
      )}
      {teams?.length === 0 && (
        <EmptyState icon="account-group-outline" title={t('teams.empty.title')} text={t('teams.empty.body')}>
          {ways}
        </EmptyState>
      )}
      {nearestFirst.map((card) => (
        <TeamListCard
          key={card.teamId}
          card={card}
          now={now}
          isOpening={card.teamId === openingId}
          onPress={() => open(card.teamId)}
        />
      ))}
      {nearestFirst.length > 0 && <Stack gap="sm">{ways}</Stack>}
      <ListGroup>
        <ListRow
          icon="school-outline"
          tone="info"
          title={t('teams.practice.title')}
          detail={t('teams.practice.detail')}
          disabled={isStarting}
          onPress={startPractice}
        />
      </ListGroup>
    </TabScreen>
  );
}
