import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Fact, Field, FilterChips } from '@/components/ui';
import { getExchange } from '@/domain/exchange';
import { buildSkipPatches } from '@/domain/incidents/adjustments';
import { getFinishNumber } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { getExchangeLabels } from '@/i18n/exchange';
import { joinWithDots } from '@/i18n/roster';
import { MINUTE_MS } from '@/lib/time';
import { getLegStartAt, hasLegBegun } from '@/raceDay';
import { LegField } from './LegField';
import { IncidentFrame, EmptyIncident } from './IncidentFrame';
import { useLegsAhead, useOpenedAt, useIncidentTeam, useOpeningPosition } from './useIncidentTeam';

const START_CHOICES = ['afterDrive', 'now', 'atHandoff'] as const;

export function SkipLegScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useIncidentTeam();
  const legs = useLegsAhead();
  const now = useOpenedAt();
  const position = useOpeningPosition();
  const [legId, setLegId] = useState(legs[0]?.id);
  const choices = START_CHOICES.filter((value) => value !== 'afterDrive' || team.race.vanCount > 0);
  const [choice, setChoice] = useState(choices[0] ?? 'now');
  if (legs.length === 0) return <EmptyIncident title={t('incidents.SkipLeg.title')} lacking="legsToRun" />;

  const leg = legs.find(({ id }) => id === legId);
  const { number = 0, driveMin = 0 } = leg ?? {};
  const isLast = number === getFinishNumber(team);
  // Otherwise the next runner would be timed from a handoff that may be long past.
  const asksRestart = !!leg && !isLast && hasLegBegun(position, leg);
  const restartAt = { now, afterDrive: now + driveMin * MINUTE_MS, atHandoff: undefined }[choice];
  const { short, place } = getExchangeLabels(team, (getExchange(team, number).outgoing?.number ?? 1) - 1);
  const values = {
    span: format.span(driveMin * 60),
    time: format.clock(getLegStartAt(team, number, now)),
  };
  return (
    <IncidentFrame
      incident="SkipLeg"
      intro={t('incidents.SkipLeg.intro')}
      patches={leg ? buildSkipPatches(leg, asksRestart ? restartAt : undefined) : []}
      doneText={t('incidents.SkipLeg.done', { number })}
    >
      <LegField legs={legs} value={legId} onChange={setLegId} />
      {isLast && (
        <Banner tone="warning" text={t(`incidents.SkipLeg.${legs.length === 1 ? 'ends' : 'last'}`)} />
      )}
      {leg && !isLast && (
        <Fact
          icon="map-marker-outline"
          text={t('incidents.SkipLeg.nextStart', { exchange: joinWithDots(short, place) })}
        />
      )}
      {asksRestart && (
        <Field label={t('incidents.SkipLeg.restart')}>
          <FilterChips
            label={t('incidents.SkipLeg.restart')}
            options={choices.map((value) => ({ value, label: t(`incidents.SkipLeg.${value}`, values) }))}
            value={choice}
            onChange={setChoice}
          />
        </Field>
      )}
    </IncidentFrame>
  );
}
