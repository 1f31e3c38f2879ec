import { blankContact } from '@/domain/blanks';
import { canWrite } from '@/domain/roles';
import { useMe, useTeam } from '@/hooks/useTeam';

/** Whether the user may edit the phone number, notes and wishes of `memberId`. */
export const useCanEditMember = (memberId: string): boolean =>
  canWrite(useTeam(), useMe(), { table: 'contacts', id: memberId, set: blankContact });
