// The results in words, for the screen and for a group chat.
import type { Team } from '@/domain/entities';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { dotted } from '@/i18n/roster';
import { projectTeam, resultsOf, type RunnerResult } from '@/projection';
import { againstText, runnerName } from '../pace/legLook';

const { t } = i18n;

export function progressText(team: Team, format: Format): string {
  const { finish, reached } = projectTeam(team);
  return resultsOf(team).isFinal
    ? t('results.finishedAt', { time: format.clock(finish?.actualArrivalAt, { weekday: true }) })
    : t('results.afterLeg', { number: reached, total: team.legs.length });
}

const runText = (km: number | null, sec: number | null, format: Format) =>
  t('results.text.run', { distance: format.distance(km), time: format.duration(sec) });

function runnerLine(result: RunnerResult, format: Format): string {
  const { runner, timedKm, actualSec, paceSecPerKm, varianceSec, untimedLegs } = result;
  const figures = [
    actualSec !== null && `${runText(timedKm, actualSec, format)} (${format.pace(paceSecPerKm)})`,
    varianceSec !== null && againstText(varianceSec, format).toLowerCase(),
    untimedLegs > 0 && t('results.untimed', { count: untimedLegs }),
  ];
  return t('results.text.runner', {
    name: runnerName(runner, format),
    figures: figures.filter(Boolean).join(', '),
  });
}

export function resultsText(team: Team, format: Format): string {
  const { elapsedSec, distanceKm, againstPlanSec, runners } = resultsOf(team);
  return [
    dotted(team.name, team.race.name),
    dotted(progressText(team, format), runText(distanceKm, elapsedSec, format)),
    ...(againstPlanSec === null ? [] : [againstText(againstPlanSec, format)]),
    '',
    ...runners.map((result) => runnerLine(result, format)),
  ].join('\n');
}
