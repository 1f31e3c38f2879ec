import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Icon, Row, Stack, Tag, Tappable, Text, VanTag } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useTeam } from '@/hooks/useTeam';
import { outText } from '@/i18n/roster';
import { workloadOf } from '@/projection/workload';
import { radius, space, vanTone } from '@/theme';
import { DropTarget } from './drag/DragArea';
import { LegChips } from './LegChips';
import { roleIcons } from './choices';
import { WorkloadFacts } from './WorkloadFacts';

export const MemberCard = memo(function MemberCard({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isMe = useMe().id === member.id;
  const workload = workloadOf(useTeam(), member.id);
  const hasLegs = workload.legs.length > 0;
  const { role, van } = member;
  return (
    <DropTarget runnerId={member.id}>
      <Card gap="md" accessibilityLabel={format.name(member)}>
        <Tappable
          style={styles.header}
          onPress={() => navigation.navigate('Member', { memberId: member.id })}
        >
          <Avatar name={member.name} tone={vanTone(van)} />
          <Stack gap="xs" grow>
            <Text variant="subheading">{format.name(member)}</Text>
            <Row wrap gap="xs">
              <VanTag van={van} />
              {member.hasAccount ? (
                <Tag
                  label={format.role(role)}
                  icon={roleIcons[role]}
                  tone={role === 'runner' ? 'secondary' : 'accent'}
                />
              ) : (
                <Tag label={t('roster.noAccount')} icon={roleIcons.runner} tone="secondary" />
              )}
              {isMe && <Tag label={t('roster.you')} />}
              {!!member.outFromLeg && <Tag label={outText(member)} tone="warning" icon="bandage" />}
              {hasLegs && !member.fitness && (
                <Tag label={t('roster.noEffort')} tone="warning" icon="alert-outline" />
              )}
            </Row>
          </Stack>
          <Icon name="chevron-right" size={22} tone="faint" />
        </Tappable>
        {hasLegs && <LegChips legs={workload.legs} tone={vanTone(van)} />}
        {hasLegs && <WorkloadFacts {...workload} />}
      </Card>
    </DropTarget>
  );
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
