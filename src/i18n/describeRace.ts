// Edits to the race, in plain words.
import type { Patch, Team } from '@/domain/entities';
import { findPerson } from '@/domain/race';
import { i18n } from '.';
import { describeFields, describeVanDrives } from './describeLegs';
import type { Format } from './format';

function describeDelay(delayedStartAt: number | null, format: Format): string {
  if (delayedStartAt === null) return i18n.t('log.change.delayRemoved');
  return i18n.t('log.change.delayed', { time: format.clock(delayedStartAt, { weekday: true }) });
}

function describeRunningOrder(runnerIds: readonly string[], team: Team, format: Format): string {
  if (runnerIds.length === 0) return i18n.t('log.change.runningOrderCleared');
  const names = format.list(runnerIds.map((id) => format.name(findPerson(team, id))));
  return i18n.t('log.change.runningOrder', { names });
}

export function describeRace(patch: Patch<'race'>, team: Team, format: Format): string[] {
  const { delayedStartAt, runningOrder, legsPerTurn, vanCount, van1DriveMin, van2DriveMin, ...others } =
    patch.set;
  const sentences = describeVanDrives(patch.set, i18n.t('log.change.start'));
  if (Object.keys(others).length > 0)
    sentences.push(
      i18n.t('log.change.race', { fields: describeFields([{ ...patch, set: others }], format) }),
    );
  // An edit of the start time also clears the delay, whether or not there was one.
  else if (delayedStartAt !== undefined) sentences.push(describeDelay(delayedStartAt, format));
  if (runningOrder) sentences.push(describeRunningOrder(runningOrder, team, format));
  const formation = [
    vanCount !== undefined && i18n.t('log.change.vanCount', { count: vanCount }),
    legsPerTurn !== undefined && i18n.t('log.change.legsPerTurn', { count: legsPerTurn }),
  ].filter((part) => part !== false);
  if (formation.length > 0) sentences.push(i18n.t('log.change.formation', { parts: format.list(formation) }));
  return sentences;
}
