// A change in plain words, for the race log and for the notice that follows a refusal.
import type { Change } from '@shared/change';
import { isCreatedBy, SERVER_DEVICE } from '@shared/ids';
import { failsPrecondition } from '@shared/patches';
import type { Table } from '@shared/tables';
import type { Patch, Team } from '@/domain/entities';
import { getDeviceOwner, findPerson } from '@/domain/race';
import { i18n } from '.';
import { describeLegs, MAX_LISTED_COUNT, nameExchange } from './describeLegs';
import { describeRace } from './describeRace';
import type { Format } from './format';

function describeMember(
  { id, set }: Patch<'members'>,
  change: Change,
  team: Team,
  format: Format,
): string | null {
  const name = format.name(findPerson(team, set.claimedBy ?? id));
  if (set.hasAccount) return i18n.t('log.change.joined', { name });
  if (isCreatedBy(id, change) || set.deleted === false) return i18n.t('log.change.memberAdded', { name });
  if (set.deleted)
    return i18n.t(change.device === SERVER_DEVICE ? 'log.change.memberLeft' : 'log.change.memberRemoved', {
      name,
    });
  if (set.claimedBy !== undefined)
    return i18n.t(set.claimedBy ? 'log.change.claimed' : 'log.change.unclaimed', { name });
  if (set.outFromLeg !== undefined)
    return i18n.t(set.outFromLeg ? 'incidents.RunnerOut.heading' : 'incidents.RunnerOut.back', { name });
  return set.role ? i18n.t('log.change.role', { name, role: format.role(set.role).toLowerCase() }) : null;
}

/** A new member's flags are described only if they are set. */
function describeMemberFlags(
  { id, set }: Patch<'members'>,
  change: Change,
  team: Team,
  format: Format,
): string[] {
  const name = format.name(findPerson(team, id));
  return (['isDriver', 'isPinned'] as const)
    .filter((flag) => set[flag] || (set[flag] === false && !isCreatedBy(id, change)))
    .map((flag) => i18n.t(`log.change.${flag}.${set[flag] ? 'on' : 'off'}`, { name }));
}

function describeVans(patches: Patch<'members'>[], team: Team, format: Format): string[] {
  return [1, 2].flatMap((van) => {
    const moved = patches
      .filter(({ set }) => set.van === van)
      .map(({ id }) => format.name(findPerson(team, id)));
    if (moved.length === 0) return [];
    const names =
      moved.length > MAX_LISTED_COUNT
        ? i18n.t('log.change.people', { count: moved.length })
        : format.list(moved);
    return i18n.t('log.change.van', { names, van });
  });
}

function describeRecord(patch: Patch<'handoffs'>, team: Team, format: Format): string {
  const { id, set } = patch;
  const record = team.records.find((candidate) => candidate.id === id);
  if (record && failsPrecondition(patch, record)) return i18n.t('log.change.recordUnchanged');
  const exchange = nameExchange('legId' in set ? set.legId : record?.legId, team);
  if (set.kind) {
    const time = format.clock(set.at, { seconds: true });
    return i18n.t(set.kind === 'correction' ? 'log.change.corrected' : 'log.change.recorded', {
      exchange,
      time,
    });
  }
  if (set.reopened) return i18n.t('log.change.reopened');
  if ('legId' in set) return i18n.t('log.change.recordMoved', { exchange });
  return i18n.t(set.deleted ? 'log.change.recordDeleted' : 'log.change.recordRestored', { exchange });
}

function describeDevice({ id, set }: Patch<'devices'>, team: Team, format: Format): string {
  if (set.revoked) return i18n.t('log.change.phoneRevoked');
  return i18n.t('log.change.phone', { name: format.name(getDeviceOwner(team, Number(id))) });
}

/** One or more sentences with no closing stop, such as "Gave leg 20 to Ana". */
export function describeChange(change: Change, team: Team, format: Format): string {
  const to = <T extends Table>(table: T) =>
    change.patches.filter((patch) => patch.table === table) as Patch<T>[];
  if (change.device === SERVER_DEVICE && to('race').length > 0) return i18n.t('log.change.created');
  const members = to('members');
  const sentences = [
    ...to('team').map(({ set: { name } }) =>
      name === undefined ? i18n.t('log.change.inviteCode') : i18n.t('log.change.team', { name }),
    ),
    ...to('race').flatMap((patch) => describeRace(patch, team, format)),
    ...members.map((patch) => describeMember(patch, change, team, format)),
    ...members.flatMap((patch) => describeMemberFlags(patch, change, team, format)),
    ...describeVans(
      members.filter(({ id }) => !isCreatedBy(id, change)),
      team,
      format,
    ),
    ...to('names').map(({ set }) => i18n.t('log.change.name', { name: set.name ?? '' })),
    ...to('fitness').map(({ id, set }) =>
      i18n.t(set.deleted ? 'log.change.fitnessDeleted' : 'log.change.fitness', {
        name: format.name(findPerson(team, id)),
        distance: format.distance(set.distanceKm),
        time: format.duration(set.durationSec),
      }),
    ),
    ...to('contacts').map(({ id }) =>
      i18n.t('log.change.contact', { name: format.name(findPerson(team, id)) }),
    ),
    ...to('preferences').map(({ id }) =>
      i18n.t('log.change.preferences', { name: format.name(findPerson(team, id)) }),
    ),
    ...describeLegs(to('legs'), change, team, format),
    ...to('handoffs').map((patch) => describeRecord(patch, team, format)),
    ...(members.length > 0 ? [] : to('devices').map((patch) => describeDevice(patch, team, format))),
    ...to('voids').map(({ set }) =>
      i18n.t(set.reason === 'erased' ? 'log.change.erased' : 'log.change.refused'),
    ),
  ];
  return [...new Set(sentences)].filter(Boolean).join('. ');
}

/** Who made a change, and on which device. */
export function describeAuthor(device: number, team: Team, format: Format): string {
  const platform = team.devices.get(device)?.platform;
  if (!platform) return i18n.t('log.server');
  return i18n.t('log.author', {
    name: format.name(getDeviceOwner(team, device)),
    device: i18n.t(`log.device.${platform}`, { number: device }),
  });
}
