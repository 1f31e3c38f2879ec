import { useTranslation } from 'react-i18next';
import { orderClash, recordPatch } from '@/domain/handoffs';
import { realHandoff, teamStartAt } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { MINUTE_MS } from '@/lib/time';
import { clashText } from './clashText';
import { DelayForm } from './DelayForm';
import { useRemedyTeam } from './useRemedyTeam';

export function LateStartScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useRemedyTeam();
  const { clock } = useStores();
  return (
    <DelayForm
      mishap="LateStart"
      dueAt={teamStartAt(team.race)}
      setAt={realHandoff(team, 0)?.at ?? null}
      delaysMin={[5, 15, 30]}
      remedy={(at) => ({
        patches: [recordPatch(team, 0, at, 'correction')],
        problem:
          at > clock.now() + MINUTE_MS
            ? t('mishaps.LateStart.future')
            : clashText(team, orderClash(team, 0, at), format),
        doneText: t('mishaps.LateStart.done', { time: format.clock(at, { weekday: true }) }),
      })}
    />
  );
}
