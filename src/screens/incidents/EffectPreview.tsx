// Who would run what, and how the next exchange and the finish would move.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLegOption } from '@/components/roster/options';
import { Button, ListGroup, ListRow, Section, Text } from '@/components/ui';
import type { Leg, Patch, Team } from '@/domain/entities';
import { getRunnerTotalKm, listAssignedLegs } from '@/domain/roster/assignments';
import { hasTwoVans } from '@/domain/roster/vans';
import { useFormat } from '@/hooks/useFormat';
import { getExchangeLabels } from '@/i18n/exchange';
import { joinWithDots, describeRunner } from '@/i18n/roster';
import { MINUTE_MS } from '@/lib/time';
import { type Effect, getEffect, type Shift } from '@/raceDay/effect';
import { useIncidentTeam, useOpenedAt, usePreview } from './useIncidentTeam';

const FIRST_LEGS_SHOWN = 4;

interface Props {
  patches: readonly Patch[];
  onPressLeg?(leg: Leg): void;
}

export function EffectPreview({ patches, onPressLeg }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useIncidentTeam();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const after = usePreview(patches);
  const { runners, forms, next, nextStops, finish } = getEffect(team, after, useOpenedAt());
  const shown = isUnfolded ? runners : runners.slice(0, FIRST_LEGS_SHOWN);

  function describeExchange(exchangeNumber: number) {
    const { short, place } = getExchangeLabels(after, exchangeNumber);
    return joinWithDots(short, place);
  }

  return (
    <Section title={t('incidents.effect.title')}>
      {runners.length > 0 && (
        <ListGroup>
          {shown.map((shift) => (
            <RunnerShift
              key={shift.to.id}
              after={after}
              {...shift}
              onPress={onPressLeg && (() => onPressLeg(shift.from))}
            />
          ))}
          {shown.length < runners.length && (
            <Button
              variant="text"
              label={t('incidents.effect.showAll', { count: runners.length })}
              onPress={() => setIsUnfolded(true)}
            />
          )}
        </ListGroup>
      )}
      <ListGroup>
        {forms.map(({ member, from, to }) => (
          <ListRow
            key={member.id}
            title={t('incidents.effect.form', { name: format.name(member) })}
            figures={
              <Outcome
                value={`×${to.toFixed(2)}`}
                note={t('incidents.effect.was', { value: `×${from.toFixed(2)}` })}
              />
            }
          />
        ))}
        {next && (
          <ListRow
            title={t('incidents.effect.next')}
            detail={describeExchange(next.exchangeNumber)}
            figures={<TimeShift {...next} />}
          />
        )}
        {team.race.vanCount > 0 &&
          nextStops.map((nextStop) => (
            <ListRow
              key={nextStop.van}
              title={
                hasTwoVans(team)
                  ? t('incidents.effect.leaveBy', { van: nextStop.van })
                  : t('race.stop.leaveBy')
              }
              detail={describeExchange(nextStop.to.exchange.number)}
              figures={<LeaveByShift {...nextStop} />}
            />
          ))}
        <ListRow
          title={t('incidents.effect.finish')}
          detail={getExchangeLabels(after, finish.exchangeNumber).place}
          figures={<TimeShift {...finish} />}
        />
      </ListGroup>
    </Section>
  );
}

function RunnerShift({ after, from, to, onPress }: Shift<Leg> & { after: Team; onPress?(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const legs = to.runnerId ? listAssignedLegs(after, to.runnerId) : [];
  const isBackToBack = legs.some(({ number }) => Math.abs(number - to.number) === 1);
  const lines = [
    from.runnerId &&
      t('incidents.effect.takesOver', { number: to.number, name: describeRunner(after, from, format) }),
    joinWithDots(
      to.runnerId &&
        t('incidents.effect.total', { distance: format.distance(getRunnerTotalKm(after, to.runnerId)) }),
      isBackToBack && t('roster.noRest'),
    ),
  ];
  return (
    <ListRow
      left={getLegOption(after, to, format).left}
      title={describeRunner(after, to, format)}
      detail={lines.filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}

/** Two times for different exchanges are neither sooner nor later than each other. */
function LeaveByShift({ to, from = to }: Effect['nextStops'][number]) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useIncidentTeam();
  if (from.exchange.number === to.exchange.number)
    return <TimeShift from={from.leaveByAt} to={to.leaveByAt} />;
  const note = t('incidents.effect.was', { value: getExchangeLabels(team, from.exchange.number).short });
  return <Outcome value={format.clock(to.leaveByAt, { weekday: true })} note={note} />;
}

function TimeShift({ from, to }: Shift) {
  const { t } = useTranslation();
  const format = useFormat();
  const value = format.clock(to, { weekday: true });
  if (from === null || to === null)
    return <Outcome value={value} note={t('incidents.effect.was', { value: format.clock(from) })} />;
  // Counted on the clock's minutes, so that it agrees with the two times as they are shown.
  const minutes = Math.floor(to / MINUTE_MS) - Math.floor(from / MINUTE_MS);
  const way = minutes === 0 ? 'same' : minutes > 0 ? 'later' : 'sooner';
  return (
    <Outcome
      value={value}
      note={t(`incidents.effect.${way}`, { span: format.span(minutes * 60) })}
      way={way}
    />
  );
}

const tones = { same: 'secondary', later: 'warning', sooner: 'success' } as const;

function Outcome({ value, note, way = 'same' }: { value: string; note: string; way?: keyof typeof tones }) {
  return (
    <>
      <Text variant="subheading">{value}</Text>
      <Text variant={way === 'same' ? 'small' : 'smallStrong'} tone={tones[way]}>
        {note}
      </Text>
    </>
  );
}
