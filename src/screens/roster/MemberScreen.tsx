// One person: a form for a captain, and a page to read for everyone else.
import { useTranslation } from 'react-i18next';
import { Unavailable } from '@/components/roster/Unavailable';
import { DetailScreen } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useCan, useTeam } from '@/hooks/useTeam';
import { dotted } from '@/i18n/roster';
import { MemberDetails } from './MemberDetails';
import { MemberForm } from './MemberForm';

export function MemberScreen({ route: { params } }: { route: { params?: { memberId: string } } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const canEdit = useCan('editRoster');
  const member = params && team.membersById.get(params.memberId);
  if (canEdit && (member || !params)) return <MemberForm key={member?.id} member={member} />;
  if (!member) return <Unavailable title={t('roster.title')} lost={params ? 'member' : 'role'} />;
  return (
    <DetailScreen
      exit="close"
      title={format.name(member)}
      subtitle={dotted(format.role(member.role), format.van(member.van))}
    >
      <MemberDetails member={member} />
    </DetailScreen>
  );
}
