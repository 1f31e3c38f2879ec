import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { memberOption } from '@/components/roster/options';
import { Unavailable } from '@/components/roster/Unavailable';
import { Field, FilterChips, PickerSheet, Segmented } from '@/components/ui';
import type { Leg } from '@/domain/entities';
import {
  type Cover,
  coverPatches,
  legsLeftFor,
  shareOut,
  shiftRotation,
  strandedLegs,
} from '@/domain/incidents/runnerOut';
import { legsOf, totalKm } from '@/domain/roster/assignments';
import { useFormat } from '@/hooks/useFormat';
import { hasBegun } from '@/projection/misfiled';
import { IncidentFrame, NothingToMend } from './IncidentFrame';
import { useLegsAhead, useOpenedAt, useIncidentTeam } from './useIncidentTeam';

const ways = ['share', 'shift'] as const;
const MOST_FIRST_LEGS = 6;

export function RunnerOutScreen({ route: { params } }: { route: { params: { memberId: string } } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useIncidentTeam();
  const now = useOpenedAt();
  const ahead = useLegsAhead();
  const [way, setWay] = useState<(typeof ways)[number]>('share');
  const [firstId, setFirstId] = useState<string>();
  const [chosen, setChosen] = useState<Record<string, string>>({});
  const [choosingFor, setChoosingFor] = useState<Leg>();
  const out = team.membersById.get(params.memberId);
  if (!out) return <Unavailable title={t('incidents.RunnerOut.title')} lost="member" />;

  const name = format.name(out);
  const title = t('incidents.RunnerOut.heading', { name });
  const legs = legsLeftFor(team, out.id);
  const first =
    legs.find(({ id }) => id === firstId) ??
    strandedLegs(team, out)[0] ??
    ahead.find((leg) => legs.includes(leg));
  if (!first) return <NothingToMend title={title} lacking="legsToRun" />;

  const withChoices = (cover: Cover) => new Map([...cover].map(([leg, id]) => [leg, chosen[leg.id] ?? id]));
  const cover =
    way === 'share' ? withChoices(shareOut(team, out, first.number)) : shiftRotation(team, out, first.number);
  const isUnderWay = hasBegun(team, first, now);
  const others = team.members
    .filter(({ id, outFromLeg }) => id !== out.id && !outFromLeg)
    .sort(
      (a, b) =>
        Number(a.van !== out.van) - Number(b.van !== out.van) ||
        totalKm(legsOf(team, a.id)) - totalKm(legsOf(team, b.id)),
    );

  return (
    <IncidentFrame
      incident="RunnerOut"
      title={title}
      intro={isUnderWay ? t('incidents.RunnerOut.underWay', { number: first.number }) : undefined}
      patches={coverPatches(out, cover, isUnderWay ? first : null)}
      doneText={t('incidents.RunnerOut.done', { name })}
      onPressLeg={way === 'share' && others.length > 0 ? setChoosingFor : undefined}
    >
      {legs.length > 1 && (
        <Field label={t('incidents.RunnerOut.from')}>
          <FilterChips
            label={t('incidents.RunnerOut.from')}
            options={legs
              .slice(0, MOST_FIRST_LEGS)
              .map(({ id, number }) => ({ value: id, label: t('roster.leg', { number }) }))}
            value={first.id}
            onChange={setFirstId}
          />
        </Field>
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
          options={others.map((member) => memberOption(team, member, format))}
          value={cover.get(choosingFor) ?? ''}
          onPick={(id) => setChosen({ ...chosen, [choosingFor.id]: id })}
          onClose={() => setChoosingFor(undefined)}
        />
      )}
    </IncidentFrame>
  );
}
