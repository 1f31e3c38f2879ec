// Everyone who is neither in the running order nor a driver.
import { useTranslation } from 'react-i18next';
import { Avatar, Icon, ListGroup, ListRow, Section } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { appendRunners, canRun, type Rotation } from '@/domain/roster/rotation';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { outText } from '@/i18n/roster';

interface Props {
  rotation: Rotation;
  onChange(changes: Partial<Rotation>): void;
  onPick(member: Member): void;
}

export function UnslottedRunners({ rotation, onChange, onPick }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const members = useTeam().members.filter(
    ({ id, isDriver }) => !isDriver && !rotation.slots.some(({ runnerId }) => runnerId === id),
  );
  if (members.length === 0) return null;

  const addEveryone = {
    label: t('roster.order.addEveryone'),
    onPress: () => onChange({ slots: appendRunners(rotation, members.filter(canRun)) }),
  };
  return (
    <Section title={t('roster.order.notRunning')} action={members.some(canRun) ? addEveryone : undefined}>
      <ListGroup>
        {members.map((member) => (
          <ListRow
            key={member.id}
            title={format.name(member)}
            detail={outText(member)}
            left={<Avatar name={member.name} tone="secondary" size={40} />}
            right={<Icon name="plus" size={22} tone="primary" />}
            onPress={() => onPick(member)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
