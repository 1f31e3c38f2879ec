// Edits to legs, in plain words.
import { type ChangeNumber, isCreatedBy } from '@shared/ids';
import type { Row } from '@shared/tables';
import type { Patch, Team } from '@/domain/entities';
import { findPerson } from '@/domain/race';
import { i18n } from '.';
import type { Format } from './format';

/** More than this many are counted, not listed. */
export const MAX_LISTED_COUNT = 3;

export function describeFields(patches: readonly Patch<'legs' | 'race'>[], format: Format): string {
  const fields = new Set(
    patches.flatMap(({ set }) => Object.keys(set) as (keyof Row<'legs'> | keyof Row<'race'>)[]),
  );
  return format.list([...new Set([...fields].map((field) => i18n.t(`log.field.${field}`)))]);
}

function nameLegs(patches: readonly Patch<'legs'>[], team: Team, format: Format): string {
  const count = patches.length;
  const numbers =
    count > MAX_LISTED_COUNT
      ? []
      : team.legs.filter((leg) => patches.some(({ id }) => id === leg.id)).map(({ number }) => number);
  return numbers.length === count
    ? i18n.t('log.change.legNumbers', { count, numbers: format.list(numbers) })
    : i18n.t('log.change.legCount', { count });
}

/** "the start", "exchange 12" or "a deleted exchange", for the exchange at the end of `legId`. */
export function nameExchange(legId: string | null | undefined, team: Team): string {
  const number = team.legs.find((leg) => leg.id === legId)?.number;
  if (number) return i18n.t('log.change.exchange', { number });
  return i18n.t(legId === null ? 'log.change.start' : 'log.change.lostExchange');
}

export function describeVanDrives(set: Patch<'legs' | 'race'>['set'], exchange: string): string[] {
  return ([1, 2] as const).flatMap((van) => {
    const minutes = set[`van${van}DriveMin`];
    if (minutes === undefined) return [];
    if (minutes === null) return i18n.t('log.change.vanDriveCleared', { van, exchange });
    return i18n.t(minutes === 0 ? 'log.change.vanArrived' : 'log.change.vanDrive', {
      van,
      exchange,
      minutes,
    });
  });
}

/** The fields whose value is worth a sentence. Other edits only name their fields. */
const DETAILED_FIELDS: readonly string[] = [
  'deleted',
  'runnerId',
  'firstRunnerId',
  'firstRunnerKm',
  'skipped',
  'resumesAt',
  'leftAt',
  'holdEndsAt',
  'paceSecPerKm',
  'outOfForm',
  'closesAt',
  'van1DriveMin',
  'van2DriveMin',
  'reopenedAt',
] satisfies (keyof Row<'legs'>)[];

function describeValues(patch: Patch<'legs'>, team: Team, format: Format): string[] {
  const { t } = i18n;
  const { set } = patch;
  const legs = nameLegs([patch], team, format);
  const exchange = nameExchange(patch.id, team);
  const formatName = (id: string) => format.name(findPerson(team, id));
  const formatTime = (at: number) => format.clock(at, { weekday: true });
  const isStartCleared = (set.leftAt === null || set.holdEndsAt === null) && !set.leftAt && !set.holdEndsAt;
  const sentences = [
    set.deleted === false && t('log.change.legsRestored', { legs }),
    set.runnerId && t('log.change.runner', { legs, name: formatName(set.runnerId) }),
    set.runnerId === null && t('log.change.noRunner', { legs }),
    set.firstRunnerId &&
      t('log.change.shared', {
        legs,
        name: formatName(set.firstRunnerId),
        distance: format.distance(set.firstRunnerKm),
      }),
    set.firstRunnerId === null && t('log.change.unshared', { legs }),
    set.skipped !== undefined && t(set.skipped ? 'log.change.skipped' : 'log.change.unskipped', { legs }),
    set.resumesAt && t('log.change.resumesAt', { time: formatTime(set.resumesAt) }),
    set.leftAt && t('log.change.leftAt', { legs, time: formatTime(set.leftAt) }),
    set.holdEndsAt && t('log.change.holdEndsAt', { legs, time: formatTime(set.holdEndsAt) }),
    isStartCleared && set.skipped === undefined && t('log.change.startCleared', { legs }),
    set.paceSecPerKm && t('log.change.pace', { legs, pace: format.pace(set.paceSecPerKm) }),
    set.paceSecPerKm === null && t('log.change.paceCleared', { legs }),
    set.outOfForm !== undefined && t(set.outOfForm ? 'log.change.outOfForm' : 'log.change.inForm', { legs }),
    set.closesAt && t('log.change.closesAt', { exchange, time: formatTime(set.closesAt) }),
    set.closesAt === null && t('log.change.closingCleared', { exchange }),
    ...describeVanDrives(set, exchange),
    set.reopenedAt !== undefined && t(set.reopenedAt ? 'log.change.reopened' : 'log.change.reopeningUndone'),
  ];
  return sentences.flatMap((sentence) => sentence || []);
}

function describeEdits(patches: readonly Patch<'legs'>[], team: Team, format: Format): string[] {
  if (patches.some(({ set }) => 'forecastFetchedAt' in set || 'forecastTempC' in set))
    return [i18n.t('log.change.forecast')];
  // In a large edit, only a shared leg is still described by its values.
  const isDetailed = ({ set }: Patch<'legs'>) =>
    (patches.length <= MAX_LISTED_COUNT || !!set.firstRunnerId) &&
    Object.keys(set).every((field) => DETAILED_FIELDS.includes(field));
  const sentences = patches.filter(isDetailed).flatMap((patch) => describeValues(patch, team, format));
  const others = patches.filter((patch) => !isDetailed(patch));
  if (others.length === 0) return sentences;
  const summary = { fields: describeFields(others, format), legs: nameLegs(others, team, format) };
  return [...sentences, i18n.t('log.change.legs', summary)];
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
