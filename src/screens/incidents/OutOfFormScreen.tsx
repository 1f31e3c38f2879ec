import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildAdjustPatches, canAdjustLeg } from '@/domain/incidents/adjustments';
import { useMe } from '@/hooks/useTeam';
import { projectTeam } from '@/projection';
import { clampMistimedRecords } from '@/raceDay';
import { LegField } from './LegField';
import { IncidentFrame, EmptyIncident } from './IncidentFrame';
import { useIncidentTeam, useOpenedAt } from './useIncidentTeam';

export function OutOfFormScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const team = clampMistimedRecords(useIncidentTeam(), useOpenedAt());
  const legs = team.legs
    .filter(
      (leg) =>
        projectTeam(team).legs[leg.number - 1]?.formUse === 'counted' &&
        canAdjustLeg(team, me, leg, 'outOfForm'),
    )
    .reverse();
  const [legId, setLegId] = useState(legs[0]?.id);
  if (legs.length === 0) return <EmptyIncident title={t('incidents.OutOfForm.title')} lacking="finished" />;
  const leg = legs.find(({ id }) => id === legId);
  return (
    <IncidentFrame
      incident="OutOfForm"
      intro={t('incidents.OutOfForm.intro')}
      patches={leg ? buildAdjustPatches(leg, 'outOfForm', true) : []}
      doneText={t('incidents.OutOfForm.done', { number: leg?.number ?? 0 })}
    >
      <LegField legs={legs} value={legId} onChange={setLegId} />
    </IncidentFrame>
  );
}
