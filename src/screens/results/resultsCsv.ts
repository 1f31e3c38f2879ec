// One row a leg. Every length of time has hours, since a spreadsheet reads "39:28" as 39 hours.
import type { Team } from '@/domain/entities';
import { getExchange } from '@/domain/exchange';
import { getStartingRunner } from '@/domain/race';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { joinWithDots } from '@/i18n/roster';
import { type CsvCell, writeCsv } from '@/lib/csv';
import { formatClock, formatDuration } from '@/lib/duration';
import { roundTo } from '@/lib/number';
import { toWallTime } from '@/lib/time';
import { fromMetric } from '@/lib/units';
import { type ScheduledLeg, listScheduledLegs } from '@/raceDay/schedule';

const { t } = i18n;

const duration = (sec: number | null) => (sec === null ? null : formatDuration(sec, true));

function getNote(team: Team, { leg, estimatedAt }: ScheduledLeg, format: Format): CsvCell {
  if (leg.skipped) return t('pace.skipped');
  const firstPart = {
    name: format.name(getStartingRunner(team, leg)),
    distance: format.distance(leg.firstRunnerKm),
  };
  return joinWithDots(
    leg.firstRunnerId !== null && t('results.csv.shared', firstPart),
    estimatedAt !== null && t('results.csv.estimated'),
  );
}

export function buildResultsCsv(team: Team, format: Format): string {
  const { units, unit, timeZone: zone } = format;
  const height = (metres: number) => roundTo(fromMetric('height', metres, units));
  function moment(at: number | null): CsvCell {
    const wall = at === null ? null : toWallTime(at, zone);
    return wall && `${wall.day} ${formatClock(wall.secondOfDay, true)}`;
  }
  const columns: [string, (row: ScheduledLeg) => CsvCell][] = [
    [t('results.csv.leg'), ({ leg }) => leg.number],
    [t('results.csv.runner'), ({ runner }) => runner && runner.name],
    [t('results.csv.van'), ({ runner }) => runner && runner.van],
    [t('results.csv.from'), ({ leg }) => getExchange(team, leg.number - 1).name],
    [t('results.csv.to'), ({ leg }) => getExchange(team, leg.number).name],
    [
      t('results.csv.distance', { unit: unit.distance }),
      ({ leg }) => leg.distanceKm && roundTo(fromMetric('distance', leg.distanceKm, units), 2),
    ],
    [t('results.csv.gain', { unit: unit.height }), ({ leg }) => height(leg.gainM)],
    [t('results.csv.loss', { unit: unit.height }), ({ leg }) => height(leg.lossM)],
    [
      t('results.csv.start', { zone }),
      ({ times }) => moment(times.isStartKnown && !times.skipped ? times.startAt : null),
    ],
    [
      t('results.csv.arrival', { zone }),
      ({ times, estimatedAt }) => moment(times.actualArrivalAt ?? estimatedAt),
    ],
    [t('results.csv.actual'), ({ times }) => duration(times.actualSec)],
    [t('results.csv.best'), ({ times }) => duration(times.bestSec)],
    [t('results.csv.variance'), ({ times }) => times.varianceSec && roundTo(times.varianceSec)],
    [
      t('results.csv.pace', { unit: unit.pace }),
      ({ times: { actualPaceSecPerKm: pace } }) => duration(pace && fromMetric('pace', pace, units)),
    ],
    [t('results.csv.note'), (row) => getNote(team, row, format)],
  ];
  return writeCsv([
    columns.map(([heading]) => heading),
    ...listScheduledLegs(team).map((row) => columns.map(([, cell]) => cell(row))),
  ]);
}
