import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSwapPatches } from '@/domain/incidents/adjustments';
import { LegField } from './LegField';
import { IncidentFrame, EmptyIncident } from './IncidentFrame';
import { useLegsAhead } from './useIncidentTeam';

export function SwapLegsScreen() {
  const { t } = useTranslation();
  const [firstId, setFirstId] = useState<string>();
  const [secondId, setSecondId] = useState<string>();
  const legs = useLegsAhead();
  if (new Set(legs.map(({ runnerId }) => runnerId)).size < 2)
    return <EmptyIncident title={t('incidents.SwapLegs.title')} lacking="legsToRun" />;

  const first = legs.find(({ id }) => id === firstId);
  const others = legs.filter(({ runnerId }) => runnerId !== first?.runnerId);
  const second = others.find(({ id }) => id === secondId);
  return (
    <IncidentFrame
      incident="SwapLegs"
      intro={t('incidents.SwapLegs.intro')}
      patches={first && second ? buildSwapPatches(first, second) : []}
      doneText={t('incidents.SwapLegs.done', { first: first?.number ?? 0, second: second?.number ?? 0 })}
    >
      <LegField label={t('incidents.SwapLegs.first')} legs={legs} value={firstId} onChange={setFirstId} />
      <LegField
        label={t('incidents.SwapLegs.second')}
        legs={others}
        value={secondId}
        onChange={setSecondId}
      />
    </IncidentFrame>
  );
}
