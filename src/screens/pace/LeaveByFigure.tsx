import { useTranslation } from 'react-i18next';
import { hasTwoVans } from '@/domain/roster/vans';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { describeDrive } from '@/i18n/stops';
import type { VanStop } from '@/raceDay';
import { Figure } from '../race/Figures';

/** When the van leaves for `stop`. Renders nothing where there is no drive. */
export function LeaveByFigure({ stop, testID }: { stop: VanStop; testID: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const { van, drive, leaveByAt, saferLeaveAt } = stop;
  if (drive.minutes === 0 || leaveByAt === null) return null;
  const safer = saferLeaveAt !== null && t('race.stop.safer.drive', { time: format.clock(saferLeaveAt) });
  return (
    <Figure
      name={hasTwoVans(team) ? t('pace.why.vanLeavesBy', { van: format.van(van) }) : t('race.stop.leaveBy')}
      value={format.clock(leaveByAt, { weekday: true })}
      detail={[describeDrive(stop), safer].filter(Boolean).join('\n')}
      testID={testID}
    />
  );
}
