import { useTranslation } from 'react-i18next';
import { roleIcons } from '@/components/roster/choices';
import { Row, Tag, VanTag } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { listRunnerLegs } from '@/domain/roster/assignments';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useTeam } from '@/hooks/useTeam';
import { describeOutStatus } from '@/i18n/roster';

export function MemberTags({ member }: { member: Member }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const isMe = useMe().id === member.id;
  const { role, hasAccount, isDriver } = member;
  return (
    <Row wrap gap="xs">
      {team.race.vanCount === 2 && <VanTag van={member.van} />}
      {hasAccount && !(isDriver && role === 'runner') && (
        <Tag
          label={format.role(role)}
          icon={roleIcons[role]}
          tone={role === 'runner' ? 'secondary' : 'accent'}
        />
      )}
      {isDriver && <Tag label={t('roster.driver')} icon="steering" tone="info" />}
      {!hasAccount && <Tag label={t('roster.notJoined')} tone="secondary" />}
      {isMe && <Tag label={t('roster.you')} />}
      {!!member.outFromLeg && <Tag label={describeOutStatus(member)} tone="warning" icon="bandage" />}
      {!member.fitness && listRunnerLegs(team, member.id).length > 0 && (
        <Tag label={t('roster.noEffort')} tone="warning" icon="alert-outline" />
      )}
    </Row>
  );
}
