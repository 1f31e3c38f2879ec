import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormMeasure } from '@/components/forms';
import { getMemberOption } from '@/components/roster/options';
import { Unavailable } from '@/components/roster/Unavailable';
import { Field, FilterChips, PickerSheet, Segmented } from '@/components/ui';
import type { Leg } from '@/domain/entities';
import {
  type Cover,
  buildCoverPatches,
  listUnrunLegs,
  shareOut,
  shiftRotation,
  listUncoveredLegs,
} from '@/domain/incidents/runnerOut';
import { listAssignedLegs, sumDistanceKm } from '@/domain/roster/assignments';
import { useFormat } from '@/hooks/useFormat';
import { hasLegBegun } from '@/raceDay';
import { IncidentFrame, EmptyIncident } from './IncidentFrame';
import { useLegsAhead, useIncidentTeam, useOpeningPosition } from './useIncidentTeam';
import { usePartialLeg } from './usePartialLeg';

const ways = ['share', 'shift'] as const;
const MAX_FIRST_LEGS = 6;

export function RunnerOutScreen({ route: { params } }: { route: { params: { memberId: string } } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useIncidentTeam();
  const position = useOpeningPosition();
  const ahead = useLegsAhead();
  const [way, setWay] = useState<(typeof ways)[number]>('share');
  const [firstId, setFirstId] = useState<string>();
  const [chosen, setChosen] = useState<Record<string, string>>({});
  const [choosingFor, setChoosingFor] = useState<Leg>();
  const out = team.membersById.get(params.memberId);
  const legs = listUnrunLegs(team, params.memberId);
  const first =
    legs.find(({ id }) => id === firstId) ??
    (out && listUncoveredLegs(team, out)[0]) ??
    ahead.find((leg) => legs.includes(leg));
  const isUnderWay = !!first && hasLegBegun(position, first);
  const { form, estimatedKm, distanceKm } = usePartialLeg(first, position);
  if (!out) return <Unavailable title={t('incidents.RunnerOut.title')} lost="member" />;

  const name = format.name(out);
  const title = t('incidents.RunnerOut.heading', { name });
  if (!first) return <EmptyIncident title={title} lacking="legsToRun" />;

  const isShared = first.firstRunnerKm !== null;
  const withChoices = (cover: Cover) => new Map([...cover].map(([leg, id]) => [leg, chosen[leg.id] ?? id]));
  const cover =
    way === 'share' ? withChoices(shareOut(team, out, first.number)) : shiftRotation(team, out, first.number);
  const others = team.members
    .filter(({ id, outFromLeg, isDriver }) => id !== out.id && !outFromLeg && !isDriver)
    .sort(
      (a, b) =>
        Number(a.van !== out.van) - Number(b.van !== out.van) ||
        sumDistanceKm(listAssignedLegs(team, a.id)) - sumDistanceKm(listAssignedLegs(team, b.id)),
    );

  return (
    <IncidentFrame
      incident="RunnerOut"
      title={title}
      intro={
        isUnderWay
          ? t(`incidents.RunnerOut.${isShared ? 'alreadyShared' : 'underWay'}`, { number: first.number })
          : undefined
      }
      patches={buildCoverPatches(out, cover, isUnderWay ? { leg: first, distanceKm } : null)}
      form={isUnderWay ? { handleSubmit: form.handleSubmit, isDirty: form.formState.isDirty } : undefined}
      doneText={t('incidents.RunnerOut.done', { name })}
      onPressLeg={way === 'share' && others.length > 0 ? setChoosingFor : undefined}
    >
      {legs.length > 1 && (
        <Field label={t('incidents.RunnerOut.from')}>
          <FilterChips
            label={t('incidents.RunnerOut.from')}
            options={legs
              .slice(0, MAX_FIRST_LEGS)
              .map(({ id, number }) => ({ value: id, label: t('roster.leg', { number }) }))}
            value={first.id}
            onChange={setFirstId}
          />
        </Field>
      )}
      {isUnderWay && !isShared && (
        <FormMeasure
          control={form.control}
          name="distanceKm"
          measure="distance"
          label={t('incidents.RunnerOut.distance')}
          placeholder={t('incidents.RunnerOut.about', {
            distance: format.distance(estimatedKm, { bare: true }),
          })}
          hint={t('incidents.RunnerOut.distanceHint', { total: format.distance(first.distanceKm) })}
        />
      )}
      <Field label={t('incidents.RunnerOut.how')} hint={t(`incidents.RunnerOut.${way}Hint`)}>
        <Segmented
          label={t('incidents.RunnerOut.how')}
          options={ways.map((value) => ({ value, label: t(`incidents.RunnerOut.${value}`) }))}
          value={way}
          onChange={setWay}
        />
      </Field>
      {choosingFor && (
        <PickerSheet
          title={t('roster.assign.title', { number: choosingFor.number })}
          options={others.map((member) => getMemberOption(team, member, format))}
          value={cover.get(choosingFor) ?? ''}
          onPick={(id) => setChosen({ ...chosen, [choosingFor.id]: id })}
          onClose={() => setChoosingFor(undefined)}
        />
      )}
    </IncidentFrame>
  );
}
