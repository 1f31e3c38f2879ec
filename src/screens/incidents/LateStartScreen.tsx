import { useTranslation } from 'react-i18next';
import { findOrderConflict } from '@/domain/handoffs';
import { buildRaceStartPatches } from '@/domain/incidents/times';
import { getLatestRealHandoff, getRealHandoff, getPlannedStartAt } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { MINUTE_MS } from '@/lib/time';
import { describeOrderConflict } from './describeOrderConflict';
import { DelayForm } from './DelayForm';
import { usePreview, useIncidentTeam } from './useIncidentTeam';

export function LateStartScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useIncidentTeam();
  const { clock } = useStores();
  const teamWithoutOverride = usePreview(buildRaceStartPatches(team, getPlannedStartAt(team.race), false));
  const started = getRealHandoff(team, 0);

  function adjustment(at: number) {
    const isInFuture = at > clock.now() + MINUTE_MS;
    return {
      patches: buildRaceStartPatches(team, at, isInFuture),
      problem:
        isInFuture && getLatestRealHandoff(team)
          ? t('incidents.LateStart.future')
          : describeOrderConflict(team, findOrderConflict(teamWithoutOverride, 0, at), format),
      doneText: t('incidents.LateStart.done', { time: format.clock(at, { weekday: true }) }),
    };
  }

  return (
    <DelayForm
      incident="LateStart"
      dueAt={getPlannedStartAt(team.race)}
      setAt={started?.at ?? team.race.delayedStartAt}
      delaysMin={[5, 15, 30]}
      adjustment={adjustment}
    />
  );
}
