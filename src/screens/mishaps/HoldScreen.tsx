import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { adjustPatches, clearPatches, holdClash } from '@/domain/mishaps/adjustments';
import { useFormat } from '@/hooks/useFormat';
import { projectTeam } from '@/projection';
import { clashText } from './clashText';
import { DelayForm } from './DelayForm';
import { LegField } from './LegField';
import { NothingToMend } from './MishapFrame';
import { useLegsAhead, usePreview, useRemedyTeam } from './useRemedyTeam';

export function HoldScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useRemedyTeam();
  // A hold can also be entered once its leg is over, so those legs follow, latest first.
  const legs = [...new Set([...useLegsAhead(), ...team.legs.filter(({ skipped }) => !skipped).reverse()])];
  const [legId, setLegId] = useState(legs[0]?.id);
  const leg = legs.find(({ id }) => id === legId) ?? legs[0];
  const unheld = usePreview(leg ? clearPatches(leg, 'leftAt') : []);
  if (!leg) return <NothingToMend title={t('mishaps.Hold.title')} lacking="course" />;
  const { number } = leg;
  return (
    <DelayForm
      key={leg.id}
      mishap="Hold"
      dueAt={projectTeam(unheld).legs[number - 1]?.startAt ?? null}
      setAt={leg.leftAt}
      delaysMin={[15, 30, 60]}
      remedy={(at) => ({
        patches: adjustPatches(leg, 'leftAt', at),
        problem: clashText(team, holdClash(team, leg, at), format),
        doneText: t('mishaps.Hold.done', { number, time: format.clock(at, { weekday: true }) }),
      })}
    >
      <LegField legs={legs} value={leg.id} onChange={setLegId} />
    </DelayForm>
  );
}
