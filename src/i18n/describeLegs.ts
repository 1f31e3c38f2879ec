// Edits to legs, in plain words.
import { type ChangeNumber, isCreatedBy } from '@shared/ids';
import type { Row } from '@shared/tables';
import type { Patch, Team } from '@/domain/entities';
import { personOf } from '@/domain/race';
import { i18n } from '.';
import type { Format } from './format';

/** More than this many are counted, not listed. */
export const MOST_LISTED = 3;

export function describeFields(patches: readonly Patch<'legs' | 'race'>[], format: Format): string {
  const fields = new Set(
    patches.flatMap(({ set }) => Object.keys(set) as (keyof Row<'legs'> | keyof Row<'race'>)[]),
  );
  return format.list([...new Set([...fields].map((field) => i18n.t(`log.field.${field}`)))]);
}

function nameLegs(patches: readonly Patch<'legs'>[], team: Team, format: Format): string {
  const count = patches.length;
  const numbers =
    count > MOST_LISTED
      ? []
      : team.legs.filter((leg) => patches.some(({ id }) => id === leg.id)).map(({ number }) => number);
  return numbers.length === count
    ? i18n.t('log.change.legNumbers', { count, numbers: format.list(numbers) })
    : i18n.t('log.change.legCount', { count });
}

/** The race-day edits, which are worth a sentence with their value in it. */
function describeDecision(patch: Patch<'legs'>, team: Team, format: Format): string | null {
  if (patch.set.reopenedAt) return i18n.t('log.change.reopened');
  const { runnerId, skipped, leftAt, holdEndsAt, paceSecPerKm, outOfForm, deleted, ...others } = patch.set;
  if (Object.keys(others).length > 0) return null;
  const legs = nameLegs([patch], team, format);
  if (deleted === false) return i18n.t('log.change.legsRestored', { legs });
  if (runnerId) return i18n.t('log.change.runner', { legs, name: format.name(personOf(team, runnerId)) });
  if (runnerId === null) return i18n.t('log.change.noRunner', { legs });
  if (skipped !== undefined) return i18n.t(skipped ? 'log.change.skipped' : 'log.change.unskipped', { legs });
  if (leftAt) return i18n.t('log.change.leftAt', { legs, time: format.clock(leftAt, { weekday: true }) });
  if (holdEndsAt)
    return i18n.t('log.change.holdEndsAt', { legs, time: format.clock(holdEndsAt, { weekday: true }) });
  if (paceSecPerKm) return i18n.t('log.change.pace', { legs, pace: format.pace(paceSecPerKm) });
  return outOfForm === undefined
    ? null
    : i18n.t(outOfForm ? 'log.change.outOfForm' : 'log.change.inForm', { legs });
}

function describeEdits(patches: readonly Patch<'legs'>[], team: Team, format: Format): string[] {
  if (patches.some(({ set }) => 'forecastFetchedAt' in set || 'forecastTempC' in set))
    return [i18n.t('log.change.forecast')];
  const decisions =
    patches.length > MOST_LISTED ? [null] : patches.map((patch) => describeDecision(patch, team, format));
  if (decisions.every((decision) => decision !== null)) return decisions;
  return [
    i18n.t('log.change.legs', {
      fields: describeFields(patches, format),
      legs: nameLegs(patches, team, format),
    }),
  ];
}

export function describeLegs(
  patches: readonly Patch<'legs'>[],
  change: ChangeNumber,
  team: Team,
  format: Format,
): string[] {
  const existing = patches.filter(({ id }) => !isCreatedBy(id, change));
  const edited = existing.filter(({ set }) => !set.deleted);
  const added = patches.length - existing.length;
  const deleted = existing.length - edited.length;
  return [
    ...(added > 0 ? [i18n.t('log.change.legsAdded', { count: added })] : []),
    ...describeEdits(edited, team, format),
    ...(deleted > 0 ? [i18n.t('log.change.legsDeleted', { count: deleted })] : []),
  ];
}
