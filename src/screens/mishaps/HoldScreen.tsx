import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Segmented } from '@/components/ui';
import { buildLegStartPatches, holdClash } from '@/domain/mishaps/adjustments';
import { useFormat } from '@/hooks/useFormat';
import { projectTeam } from '@/projection';
import { clashText } from './clashText';
import { DelayForm } from './DelayForm';
import { LegField } from './LegField';
import { NothingToMend } from './MishapFrame';
import { useLegsAhead, usePreview, useRemedyTeam } from './useRemedyTeam';

const START_KINDS = ['hold', 'restart'] as const;

type StartKind = (typeof START_KINDS)[number];

export function HoldScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useRemedyTeam();
  // A hold can also be entered once its leg is over, so those legs follow, latest first.
  const legs = [...new Set([...useLegsAhead(), ...team.legs.filter(({ skipped }) => !skipped).reverse()])];
  const [legId, setLegId] = useState(legs[0]?.id);
  const [selectedKind, setSelectedKind] = useState<StartKind>();
  const leg = legs.find(({ id }) => id === legId) ?? legs[0];
  const teamWithoutOverride = usePreview(leg ? buildLegStartPatches(leg, {}) : []);
  if (!leg) return <NothingToMend title={t('mishaps.Hold.title')} lacking="course" />;
  const { number } = leg;
  const dueAt = projectTeam(teamWithoutOverride).legs[number - 1]?.startAt ?? null;

  /** The user's selection, else the saved kind, else a hold if `at` delays the leg. */
  const getKind = (at: number): StartKind => {
    if (selectedKind) return selectedKind;
    if (leg.holdEndsAt !== null) return 'hold';
    if (leg.leftAt !== null) return 'restart';
    return dueAt !== null && at < dueAt ? 'restart' : 'hold';
  };

  return (
    <DelayForm
      key={leg.id}
      mishap="Hold"
      dueAt={dueAt}
      setAt={leg.holdEndsAt ?? leg.leftAt}
      delaysMin={[15, 30, 60]}
      remedy={(at) => ({
        patches: buildLegStartPatches(leg, getKind(at) === 'hold' ? { holdEndsAt: at } : { leftAt: at }),
        problem: clashText(team, holdClash(team, leg, at), format),
        doneText: t(`mishaps.Hold.${getKind(at)}.done`, {
          number,
          time: format.clock(at, { weekday: true }),
        }),
      })}
      renderExtraFields={(at) => (
        <Field label={t('mishaps.Hold.kind')} hint={t(`mishaps.Hold.${getKind(at)}.hint`)}>
          <Segmented
            label={t('mishaps.Hold.kind')}
            options={START_KINDS.map((value) => ({ value, label: t(`mishaps.Hold.${value}.label`) }))}
            value={getKind(at)}
            onChange={setSelectedKind}
          />
        </Field>
      )}
    >
      <LegField legs={legs} value={leg.id} onChange={setLegId} />
    </DelayForm>
  );
}
