// The results in words. The shared text compares nobody with their projection.
import type { Team } from '@/domain/entities';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { joinWithDots } from '@/i18n/roster';
import { projectTeam } from '@/projection';
import { getResults, type RunnerResult } from '@/raceDay/results';
import { getRunnerName } from '../pace/legLook';

const { t } = i18n;

export function describeProgress(team: Team, format: Format): string {
  const { finish, reached } = projectTeam(team);
  return getResults(team).isFinal
    ? t('results.finishedAt', { time: format.clock(finish?.actualArrivalAt, { weekday: true }) })
    : t('results.afterLeg', { number: reached, total: team.legs.length });
}

function describeRun(distanceKm: number | null, durationSec: number | null, format: Format): string {
  const distance = format.distance(distanceKm);
  return durationSec === null
    ? distance
    : t('results.text.run', { distance, time: format.elapsed(durationSec) });
}

function describeRunnerResult(result: RunnerResult, format: Format): string {
  const { runner, legs, distanceKm, actualSec, paceSecPerKm, timedLegCount } = result;
  return t(paceSecPerKm === null ? 'results.text.runner' : 'results.text.runnerWithPace', {
    name: getRunnerName(runner, format),
    run: describeRun(distanceKm, timedLegCount === legs.length ? actualSec : null, format),
    pace: format.pace(paceSecPerKm),
  });
}

export function buildResultsText(team: Team, format: Format): string {
  const { elapsedSec, distanceKm, runners } = getResults(team);
  return [
    joinWithDots(team.name, team.race.name),
    joinWithDots(describeProgress(team, format), describeRun(distanceKm, elapsedSec, format)),
    '',
    ...runners.map((result) => describeRunnerResult(result, format)),
  ].join('\n');
}
