// Everyone who is neither in the running order nor a driver.
import { useTranslation } from 'react-i18next';
import { Avatar, Icon, ListGroup, ListRow, Section } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { findMatchingEntry, shouldOfferClaim } from '@/domain/roster/claims';
import type { Rotation } from '@/domain/roster/rotation';
import { appendRunners } from '@/domain/roster/slotEdits';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { describeOutStatus } from '@/i18n/roster';

interface Props {
  rotation: Rotation;
  onChange(changes: Partial<Rotation>): void;
  onPick(member: Member): void;
}

export function UnslottedRunners({ rotation, onChange, onPick }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const members = team.members.filter(
    ({ id, isDriver }) => !isDriver && !rotation.slots.some(({ runnerId }) => runnerId === id),
  );
  if (members.length === 0) return null;

  /** Why `member` should not be added along with everyone. Empty if there is no reason. */
  function describeCaveat(member: Member): string {
    const entry = shouldOfferClaim(team, member) && findMatchingEntry(team, member);
    return entry ? t('roster.order.maybeListed', { name: entry.name }) : describeOutStatus(member);
  }

  const availableMembers = members.filter((member) => !describeCaveat(member));
  const addEveryone = {
    label: t('roster.order.addEveryone'),
    onPress: () => onChange({ slots: appendRunners(rotation, availableMembers) }),
  };
  return (
    <Section
      title={t('roster.order.unslotted')}
      action={availableMembers.length > 0 ? addEveryone : undefined}
    >
      <ListGroup>
        {members.map((member) => (
          <ListRow
            key={member.id}
            title={format.name(member)}
            detail={describeCaveat(member)}
            left={<Avatar name={member.name} size={40} />}
            right={<Icon name="plus" size={22} tone="primary" />}
            onPress={() => onPick(member)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
