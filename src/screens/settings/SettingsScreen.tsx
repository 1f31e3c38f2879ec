import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getNameVariant } from '@/components/roster/nameVariant';
import { Card, HeroScreen, Icon, IconButton, IconDisc, Row, Stack, Tag, Text, VanTag } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useIsPractice, useMe, useTeam } from '@/hooks/useTeam';
import { describeEffort } from '@/i18n/roster';
import { AlarmSettings } from '../alarms/AlarmSettings';
import { SignInEndedBanner } from '../auth/SignInEndedBanner';
import { AccountSection } from './AccountSection';
import { Preferences } from './Preferences';
import { TeamSection } from './TeamSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const me = useMe();
  const { vanCount } = useTeam().race;
  const isPractice = useIsPractice();
  const effort = me.fitness ? describeEffort(me.fitness, format) : t('settings.fitness.none');

  const header = (
    <>
      <Row gap="md">
        <Stack gap="none" grow>
          <Text role="heading" variant="fieldName" tone="secondary">
            {t('settings.title')}
          </Text>
          <Text variant={getNameVariant(me.name)}>{format.name(me)}</Text>
        </Stack>
        <IconButton
          icon="pencil-outline"
          variant="tonal"
          label={t('settings.editName')}
          onPress={() => navigate('DisplayName')}
        />
      </Row>
      <Row wrap>
        <Tag label={format.role(me.role)} tone="text" />
        {vanCount === 2 && <VanTag van={me.van} />}
      </Row>
    </>
  );

  return (
    <HeroScreen header={header}>
      <Card raised onPress={() => navigate('Fitness')}>
        <Row gap="md">
          <IconDisc icon="heart-pulse" size={48} />
          <Stack gap="none" grow>
            <Text variant="fieldName" tone="secondary">
              {t('settings.fitness.title')}
            </Text>
            <Text variant="strong">{effort}</Text>
          </Stack>
          <Icon name="chevron-right" size={22} tone="faint" />
        </Row>
      </Card>
      <SignInEndedBanner />
      <TeamSection />
      <AlarmSettings />
      <Preferences />
      <AccountSection exitActions={isPractice ? [] : ['signOut', 'leaveTeam', 'deleteAccount']} />
    </HeroScreen>
  );
}
