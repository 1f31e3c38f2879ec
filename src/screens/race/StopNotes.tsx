// What is unusual about a stop: a hold or restart, and the stop before or after it where no tap confirms the handoff.
import { useTranslation } from 'react-i18next';
import { Button, Fact } from '@/components/ui';
import { buildLegStartPatches } from '@/domain/incidents/adjustments';
import { useFormat } from '@/hooks/useFormat';
import { useCan, useSave, useTeam } from '@/hooks/useTeam';
import { getExchangeLabels } from '@/i18n/exchange';
import { describeStartOverride, getLeaveByLabel } from '@/i18n/stops';
import { findUnconfirmedDrop, type VanStatus, type VanStop } from '@/raceDay';

interface Props {
  vanStatus: VanStatus;
  now: number;
  omitsOverride?: boolean;
}

function UnconfirmedDrop({ nextStop }: { nextStop: VanStop }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const drop = findUnconfirmedDrop(team, nextStop)?.drop;
  if (!drop?.start.runner) return null;
  const { short, place } = getExchangeLabels(team, drop.start.exchange.number);
  const text = t('race.stop.unconfirmedDrop', {
    name: format.name(drop.start.runner),
    number: drop.leg.number,
    exchange: [short, place].filter(Boolean).join(', '),
  });
  return <Fact icon="map-marker-question-outline" tone="warning" text={text} />;
}

export function StopNotes({ vanStatus: { state, stop, laterStops }, now, omitsOverride }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const save = useSave();
  const canSetStart = useCan('correctTimes');
  const { drop, reason, incoming } = stop;
  const override = omitsOverride ? '' : describeStartOverride(drop, format);
  const following = state === 'overdue' || !incoming ? laterStops[0] : undefined;
  return (
    <>
      <UnconfirmedDrop nextStop={stop} />
      {!!override && <Fact icon="pause-circle-outline" tone="warning" text={override} />}
      {following && following.leaveByAt !== null && (
        <Fact
          icon="arrow-right-bottom"
          text={t('race.stop.following', {
            exchange: getExchangeLabels(team, following.exchange.number).short,
            label: getLeaveByLabel(following),
            time: format.clock(following.leaveByAt),
          })}
        />
      )}
      {drop && reason === 'skippedLeg' && state === 'leaving' && canSetStart && (
        <Button
          variant="tonal"
          size="small"
          icon="run"
          label={t('race.stop.hasSetOff', { number: drop.leg.number })}
          onPress={() =>
            save(
              buildLegStartPatches(drop.leg, { leftAt: now }),
              t('incidents.Hold.restart.done', { number: drop.leg.number, time: format.clock(now) }),
            )
          }
        />
      )}
    </>
  );
}
