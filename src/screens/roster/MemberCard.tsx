import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Icon, Stack, Tappable, Text } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { useClampedTeam } from '@/hooks/useClampedTeam';
import { useFormat } from '@/hooks/useFormat';
import { getWorkload } from '@/projection/workload';
import { radius, space, getVanTone } from '@/theme';
import { DropTarget } from './drag/DragArea';
import { LegChips } from './LegChips';
import { MemberTags } from './MemberTags';
import { WorkloadFacts } from './WorkloadFacts';

export const MemberCard = memo(function MemberCard({ member }: { member: Member }) {
  const navigation = useNavigation();
  const format = useFormat();
  const workload = getWorkload(useClampedTeam(), member.id);
  const hasLegs = workload.legs.length > 0;
  const tone = getVanTone(member.van);
  const card = (
    <Card gap="md" accessibilityLabel={format.name(member)}>
      <Tappable style={styles.header} onPress={() => navigation.navigate('Member', { memberId: member.id })}>
        <Avatar name={member.name} tone={tone} size={48} />
        <Stack gap="xs" grow>
          <Text variant="subheading">{format.name(member)}</Text>
          <MemberTags member={member} />
        </Stack>
        <Icon name="chevron-right" size={22} tone="faint" />
      </Tappable>
      {hasLegs && <LegChips legs={workload.legs} tone={tone} />}
      {hasLegs && <WorkloadFacts workload={workload} show={['totals', 'rest']} />}
    </Card>
  );
  return member.isDriver ? card : <DropTarget runnerId={member.id}>{card}</DropTarget>;
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    margin: -space.sm,
    padding: space.sm,
    borderRadius: radius.md,
  },
});
