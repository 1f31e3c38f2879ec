import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Segmented } from '@/components/ui';
import { buildLegStartPatches, findStartConflict } from '@/domain/incidents/adjustments';
import { useFormat } from '@/hooks/useFormat';
import { getLegStartAt } from '@/raceDay';
import { describeOrderConflict } from './describeOrderConflict';
import { DelayForm } from './DelayForm';
import { LegField } from './LegField';
import { EmptyIncident } from './IncidentFrame';
import { useLegsAhead, useOpenedAt, usePreview, useIncidentTeam } from './useIncidentTeam';

const START_KINDS = ['hold', 'restart'] as const;

type StartKind = (typeof START_KINDS)[number];

export function HoldScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useIncidentTeam();
  const openedAt = useOpenedAt();
  // A hold can also be entered once its leg is over, so those legs follow, latest first.
  const legs = [...new Set([...useLegsAhead(), ...team.legs.filter(({ skipped }) => !skipped).reverse()])];
  const [legId, setLegId] = useState(legs[0]?.id);
  const [selectedKind, setSelectedKind] = useState<StartKind>();
  const leg = legs.find(({ id }) => id === legId) ?? legs[0];
  const teamWithoutOverride = usePreview(leg ? buildLegStartPatches(leg, {}) : []);
  if (!leg) return <EmptyIncident title={t('incidents.Hold.title')} lacking="course" />;
  const { number } = leg;
  const dueAt = getLegStartAt(teamWithoutOverride, number, openedAt);

  /** The user's selection, else the saved kind, else 'hold' if `at` delays the leg. Null if the user must choose. */
  const getKind = (at: number): StartKind | null => {
    if (selectedKind) return selectedKind;
    if (leg.holdEndsAt !== null) return 'hold';
    if (leg.leftAt !== null) return 'restart';
    return dueAt !== null && at >= dueAt ? 'hold' : null;
  };

  const buildAdjustment = (at: number) => {
    const kind = getKind(at);
    if (!kind) return { patches: [], problem: t('incidents.Hold.kindRequired'), doneText: '' };
    return {
      patches: buildLegStartPatches(leg, kind === 'hold' ? { holdEndsAt: at } : { leftAt: at }),
      problem: describeOrderConflict(team, findStartConflict(team, leg, at), format),
      doneText: t(`incidents.Hold.${kind}.done`, { number, time: format.clock(at, { weekday: true }) }),
    };
  };

  const renderKindField = (at: number) => {
    const kind = getKind(at);
    return (
      <Field label={t('incidents.Hold.kind')} hint={kind ? t(`incidents.Hold.${kind}.hint`) : undefined}>
        <Segmented
          label={t('incidents.Hold.kind')}
          options={START_KINDS.map((value) => ({ value, label: t(`incidents.Hold.${value}.label`) }))}
          value={kind}
          onChange={setSelectedKind}
        />
      </Field>
    );
  };

  const selectLeg = (id: string) => {
    setLegId(id);
    setSelectedKind(undefined);
  };

  return (
    <DelayForm
      key={leg.id}
      incident="Hold"
      dueAt={dueAt}
      setAt={leg.holdEndsAt ?? leg.leftAt}
      delaysMin={[15, 30, 60]}
      adjustment={buildAdjustment}
      renderExtraFields={renderKindField}
    >
      <LegField legs={legs} value={leg.id} onChange={selectLeg} />
    </DelayForm>
  );
}
