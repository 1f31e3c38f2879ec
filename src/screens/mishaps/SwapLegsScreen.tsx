import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { legOption } from '@/components/roster/options';
import { swapPatches } from '@/domain/mishaps/adjustments';
import { legsToRun } from '@/domain/roster/assignments';
import { useFormat } from '@/hooks/useFormat';
import { MishapFrame, NothingToMend } from './MishapFrame';
import { PickField } from './PickField';
import { useRemedyTeam } from './useRemedyTeam';

export function SwapLegsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useRemedyTeam();
  const [firstId, setFirstId] = useState<string>();
  const [secondId, setSecondId] = useState<string>();
  const legs = legsToRun(team);
  if (new Set(legs.map(({ runnerId }) => runnerId)).size < 2)
    return <NothingToMend title={t('mishaps.SwapLegs.title')} lacking="legsToRun" />;

  const first = legs.find(({ id }) => id === firstId);
  const others = legs.filter(({ runnerId }) => runnerId !== first?.runnerId);
  const second = others.find(({ id }) => id === secondId);
  return (
    <MishapFrame
      mishap="SwapLegs"
      patches={first && second ? swapPatches(first, second) : []}
      doneText={t('mishaps.SwapLegs.done', { first: first?.number ?? 0, second: second?.number ?? 0 })}
    >
      <PickField
        label={t('mishaps.SwapLegs.first')}
        options={legs.map((leg) => legOption(team, leg, format))}
        value={firstId}
        onChange={setFirstId}
      />
      <PickField
        label={t('mishaps.SwapLegs.second')}
        options={others.map((leg) => legOption(team, leg, format))}
        value={secondId}
        onChange={setSecondId}
      />
    </MishapFrame>
  );
}
