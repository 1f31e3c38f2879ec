// One person: how to reach them, what they run, and what they asked for.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getNameVariant } from '@/components/roster/nameVariant';
import { Unavailable } from '@/components/roster/Unavailable';
import { Avatar, Button, HeroScreen, IconButton, Row, Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { space, getVanTone } from '@/theme';
import { MemberTags } from '../MemberTags';
import { LoadCard } from './LoadCard';
import { MemberDetails } from './MemberDetails';
import { MembershipRows } from './MembershipRows';
import { useCanEditMember } from './useCanEditMember';

export function MemberScreen({ route: { params } }: { route: { params: { memberId: string } } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const member = useTeam().membersById.get(params.memberId);
  const canEdit = useCanEditMember(params.memberId);
  if (!member) return <Unavailable title={t('roster.title')} lost="member" />;

  const header = (
    <>
      <Row justify="space-between" style={styles.bar}>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
        {canEdit && (
          <Button
            size="small"
            variant="tonal"
            tone="text"
            icon="pencil-outline"
            label={t('roster.member.edit')}
            onPress={() => navigation.navigate('MemberForm', params)}
          />
        )}
      </Row>
      <Row gap="md">
        <Avatar name={member.name} tone={getVanTone(member.van)} size={56} />
        <Stack gap="xs" grow>
          <Text role="heading" variant={getNameVariant(member.name)}>
            {format.name(member)}
          </Text>
          <MemberTags member={member} />
        </Stack>
      </Row>
    </>
  );

  return (
    <HeroScreen header={header}>
      <LoadCard member={member} />
      <MemberDetails member={member} />
      <MembershipRows member={member} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ bar: { marginLeft: -space.md } });
