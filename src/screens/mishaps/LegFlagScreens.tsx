// The two remedies that ask only "which leg?".
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { legOption } from '@/components/roster/options';
import type { Leg } from '@/domain/entities';
import { adjustPatches, mayAdjust } from '@/domain/mishaps/adjustments';
import { legsToRun } from '@/domain/roster/assignments';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useTeam';
import { projectTeam } from '@/projection';
import { MishapFrame, NothingToMend } from './MishapFrame';
import { PickField } from './PickField';
import { useRemedyTeam } from './useRemedyTeam';

const kinds = {
  SkipLeg: { flag: 'skipped', lacking: 'legsToRun' },
  OutOfForm: { flag: 'outOfForm', lacking: 'finished' },
} as const;

function FlagLeg({ mishap, legs }: { mishap: keyof typeof kinds; legs: readonly Leg[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useRemedyTeam();
  const [legId, setLegId] = useState(legs[0]?.id);
  const { flag, lacking } = kinds[mishap];
  if (legs.length === 0) return <NothingToMend title={t(`mishaps.${mishap}.title`)} lacking={lacking} />;
  const leg = legs.find(({ id }) => id === legId);
  return (
    <MishapFrame
      mishap={mishap}
      intro={t(`mishaps.${mishap}.intro`)}
      patches={leg ? adjustPatches(leg, flag, true) : []}
      doneText={t(`mishaps.${mishap}.done`, { number: leg?.number ?? 0 })}
    >
      <PickField
        label={t('mishaps.leg')}
        options={legs.map((other) => legOption(team, other, format))}
        value={legId}
        onChange={setLegId}
      />
    </MishapFrame>
  );
}

export function SkipLegScreen() {
  return <FlagLeg mishap="SkipLeg" legs={legsToRun(useRemedyTeam())} />;
}

export function OutOfFormScreen() {
  const me = useMe();
  const team = useRemedyTeam();
  const counted = team.legs.filter(
    (leg) => projectTeam(team).legs[leg.number - 1]?.formUse === 'counted' && mayAdjust(me, leg, 'outOfForm'),
  );
  return <FlagLeg mishap="OutOfForm" legs={counted.reverse()} />;
}
