// The ribbon, the projected finish and how much is left.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Ribbon } from '@/components/race/Ribbon';
import { getRibbonShape } from '@/components/race/ribbonShape';
import { Card, Fact, Row, Stack, StatTile, StatTiles, Text } from '@/components/ui';
import { listLegsToRun, sumDistanceKm } from '@/domain/roster/assignments';
import { useFormat } from '@/hooks/useFormat';
import { SECOND_MS } from '@/lib/time';
import { isNightLeg, projectTeam } from '@/projection';
import { isForecastStale } from '@/raceDay/forecast';
import { Figure } from './Figures';
import type { RaceNow } from './useRaceNow';

const tilesWhen = {
  planning: ['legs', 'inAll', 'time'],
  live: ['legsDone', 'toGo', 'time'],
  finished: ['legs', 'inAll', 'atNight'],
} as const;

export function WholeRace({ now, team, status, position }: RaceNow) {
  const { t } = useTranslation();
  const format = useFormat();
  const { startAt, finish } = projectTeam(team);
  const shape = useMemo(() => getRibbonShape(team), [team]);
  const legs = team.legs.filter(({ skipped }) => !skipped);
  if (!finish) return null;

  const left = listLegsToRun(team);
  const counts = {
    done: legs.length - left.length,
    total: legs.length,
    night: legs.filter(({ number }) => isNightLeg(team, number)).length,
  };
  const running = shape.legs.find(({ number }) => number === position?.current.leg.number);
  const endAt = status === 'finished' ? finish.actualArrivalAt : finish.bestArrivalAt;
  const { at: likelyAt = null, from, to } = finish.likely ?? {};
  const figures = {
    legs: `${counts.total}`,
    legsDone: t('race.whole.doneOf', counts),
    atNight: `${counts.night}`,
    inAll: format.distance(sumDistanceKm(legs)),
    toGo: format.distance(sumDistanceKm(left)),
    time: format.span(endAt === null ? null : (endAt - startAt) / SECOND_MS),
  };
  const clock = (at: number | null) => format.clock(at, { weekday: true });
  return (
    <Stack gap="sm">
      <Card gap="md">
        <Ribbon
          shape={shape}
          mark={position && running ? running.from + (running.to - running.from) * position.progress : null}
          label={t('race.whole.ribbon', counts)}
        />
        {status === 'finished' ? (
          <Row wrap>
            <Figure name={t('race.whole.started')} value={clock(startAt)} />
            <Figure name={t('race.whole.ended')} value={clock(endAt)} />
          </Row>
        ) : (
          <>
            <Row wrap align="flex-start">
              <Figure name={t('race.whole.finish')} value={clock(endAt)} testID="projected-finish" />
              <Figure
                name={t('race.whole.likely')}
                value={clock(likelyAt)}
                detail={finish.likely ? `(${format.range(from, to, { bare: true })})` : ''}
                testID="likely-finish"
              />
            </Row>
            <Text variant="small" tone="secondary">
              {t('race.whole.key')}
            </Text>
          </>
        )}
        {left.some((leg) => isForecastStale(team, leg, now)) && (
          <Fact icon="weather-cloudy-clock" tone="warning" text={t('race.whole.stale')} />
        )}
      </Card>
      <StatTiles>
        {tilesWhen[status].map((tile) => (
          <StatTile
            key={tile}
            value={figures[tile]}
            label={t(`race.whole.${tile}`, { count: counts.total })}
          />
        ))}
      </StatTiles>
    </Stack>
  );
}
