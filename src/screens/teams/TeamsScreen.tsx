import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamListCard } from '@/components/account/TeamListCard';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  HeroScreen,
  IconButton,
  ListGroup,
  ListRow,
  Loading,
  Row,
  Stack,
  Text,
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
  const { identity, displayName, teams, listErrorCode } = useAccount();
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
  const create = { icon: 'plus', onPress: () => navigation.navigate('CreateTeam') } as const;
  const join = { icon: 'key-outline', onPress: () => navigation.navigate('JoinTeam') } as const;
  const hasTeams = nearestFirst.length > 0;

  const header = (
    <Row>
      <Stack gap="none" grow>
        <Text tone="secondary" numberOfLines={1}>
          {displayName ? t('teams.greeting', { name: displayName }) : identity?.email}
        </Text>
        <Text role="heading" variant="title">
          {t('teams.title')}
        </Text>
      </Stack>
      <IconButton
        icon="cog-outline"
        label={t('teams.account')}
        variant="tonal"
        onPress={() => navigation.navigate('Account')}
      />
    </Row>
  );

  return (
    <HeroScreen header={header}>
      {!hasTeams && (
        <Card raised>
          {!teams && !listErrorCode && <Loading label={t('teams.loading')} />}
          {!teams && listErrorCode && (
            <EmptyState
              icon="cloud-off-outline"
              title={t('teams.unlisted')}
              text={getErrorText(listErrorCode)}
            >
              <Button label={t('teams.retry')} onPress={refreshTeams} />
            </EmptyState>
          )}
          {teams && (
            <EmptyState
              icon="account-group-outline"
              title={t('teams.empty.title')}
              text={t('teams.empty.body')}
            >
              <Button {...create} label={t('teams.create')} />
              <Button {...join} label={t('teams.join')} variant="tonal" />
            </EmptyState>
          )}
        </Card>
      )}
      {nearestFirst.map((card, index) => (
        <TeamListCard
          key={card.teamId}
          card={card}
          now={now}
          isFeatured={index === 0}
          isOpening={card.teamId === openingId}
          onPress={() => open(card.teamId)}
        />
      ))}
      <SignInEndedBanner />
      {teams && listErrorCode && listErrorCode !== 'signedOut' && (
        <Banner
          icon="cloud-off-outline"
          text={
            listErrorCode === 'offline'
              ? t(hasTeams ? 'teams.stale' : 'teams.offline')
              : getErrorText(listErrorCode)
          }
        />
      )}
      <ListGroup>
        {hasTeams && <ListRow {...create} title={t('teams.create')} />}
        {hasTeams && <ListRow {...join} tone="accent" title={t('teams.join')} />}
        <ListRow
          icon="school-outline"
          tone="info"
          title={t('teams.practice.title')}
          detail={t('teams.practice.detail')}
          disabled={isStarting}
          onPress={startPractice}
        />
      </ListGroup>
    </HeroScreen>
  );
}
