// Sentences about a van's stop and a leg's start, shared by Race home, the alarms and the van sheet.
import type { Team } from '@/domain/entities';
import { getLegRunner } from '@/domain/race';
import type { LegPlan, VanStop } from '@/raceDay';
import { i18n } from '.';
import type { Format } from './format';

const { t } = i18n;

/** The hold or restart on the leg's start, or an empty string. */
export function describeStartOverride(plan: LegPlan | null, format: Format): string {
  const at = plan && (plan.start.holdEndsAt ?? plan.start.restartAt);
  if (!plan || at === null) return '';
  const kind = plan.start.holdEndsAt === null ? 'restart' : 'hold';
  return t(`race.stop.${kind}`, { number: plan.leg.number, time: format.clock(at) });
}

/** "20 min drive", "74 min drive (estimate)", or an empty string for a team with no vans. */
export function describeDrive({ drive: { source, minutes } }: VanStop): string {
  if (source === 'none') return '';
  return t(`race.drive.short.${minutes === 0 ? 'zero' : source}`, { minutes });
}

/** What `leaveByAt` is called: "Leave by", or with no drive "Be there by". */
export const getLeaveByLabel = ({ drive }: VanStop): string =>
  t(drive.minutes === 0 ? 'race.stop.beThereBy' : 'race.stop.leaveBy');

/** How the leg begins, from its runner's side: "You take over from Ana". */
export function describeTakeover(team: Team, { leg, start }: LegPlan, format: Format): string {
  const previousRunner = getLegRunner(team, start.previousLeg);
  const name = previousRunner ? format.name(previousRunner) : t('race.exchange.noRunner');
  const reason = start.isContinuation ? 'continuation' : start.reason;
  return t(`race.mine.takeover.${reason}`, { name, previous: leg.number - 1 });
}
