// Who may do what. Screens hide controls by this table, phones judge changes by it, and the server's policies match it.
import type { Patch, Role, Row, Table, Van } from '@shared/tables';
import type { Team } from './entities';
import { getCurrentOwnership, isOwnRow, type Ownership } from './ownership';

const rank: Record<Role, number> = { runner: 0, vanLead: 1, captain: 2 };

const MIN_ROLES = {
  recordHandoff: 'runner',
  editOwn: 'runner',
  editAnyFitness: 'vanLead',
  correctTimes: 'vanLead',
  editLog: 'captain',
  editCourse: 'captain',
  editRoster: 'captain',
  editRace: 'captain',
} as const satisfies Record<string, Role>;

export type Capability = keyof typeof MIN_ROLES;

export const outranks = (role: Role, other: Role): boolean => rank[role] > rank[other];

export const can = (role: Role, capability: Capability): boolean => !outranks(MIN_ROLES[capability], role);

/** `unlessOwn` is needed for other people's rows, and `unlessInVan` by anyone who does not ride in `van`. */
type Need = Capability | 'server' | { unlessOwn: Capability } | { unlessInVan: Capability; van: Van };

const vanDriveNeeds = {
  van1DriveMin: { unlessInVan: 'editCourse', van: 1 },
  van2DriveMin: { unlessInVan: 'editCourse', van: 2 },
} as const;

const needs: { [T in Table]: { rest: Need } & Partial<Record<keyof Row<T>, Need>> } = {
  team: { rest: 'editRace', inviteCode: 'server' },
  race: { rest: 'editRace', delayedStartAt: 'correctTimes', ...vanDriveNeeds },
  members: { rest: 'editRoster', hasAccount: 'server', claimedBy: 'server' },
  names: { rest: { unlessOwn: 'editRoster' } },
  fitness: { rest: { unlessOwn: 'editAnyFitness' } },
  contacts: { rest: { unlessOwn: 'editRoster' } },
  preferences: { rest: { unlessOwn: 'editRoster' } },
  legs: {
    rest: 'editCourse',
    runnerId: 'editRoster',
    paceSecPerKm: { unlessOwn: 'editAnyFitness' },
    outOfForm: { unlessOwn: 'editAnyFitness' },
    leftAt: 'correctTimes',
    holdEndsAt: 'correctTimes',
    forecastTempC: 'server',
    forecastFetchedAt: 'server',
    ...vanDriveNeeds,
  },
  handoffs: {
    rest: 'recordHandoff',
    legId: { unlessOwn: 'correctTimes' },
    deleted: { unlessOwn: 'editLog' },
    reopened: 'editRace',
  },
  devices: { rest: 'server' },
  voids: { rest: 'server' },
  summaries: { rest: 'recordHandoff' },
};

/** Only leads type times, and only a captain brings back a deleted record. */
function getRecordCapability({ set }: Patch<'handoffs'>): Capability {
  if (set.deleted === false) return 'editLog';
  return set.kind === 'correction' || set.kind === 'heard' ? 'correctTimes' : 'recordHandoff';
}

export interface Author {
  id: string;
  role: Role;
}

function isNeedMet(need: Need, { id, role }: Author, patch: Patch, ownership: Ownership): boolean {
  if (need === 'server') return false;
  if (typeof need === 'string') return can(role, need);
  if ('van' in need) return can(role, need.unlessInVan) || ownership.isInVan(id, need.van);
  return can(role, need.unlessOwn) || isOwnRow(ownership, id, patch);
}

export function isPatchAllowed(author: Author, patch: Patch, ownership: Ownership): boolean {
  const { role } = author;
  if (patch.table === 'handoffs' && !can(role, getRecordCapability(patch))) return false;
  if (patch.table === 'summaries' && outranks(patch.set.role ?? 'captain', role)) return false;
  const table: { rest: Need } & Partial<Record<string, Need>> = needs[patch.table];
  const set: Record<string, unknown> = patch.set;
  for (const field in set)
    if (set[field] !== undefined && !isNeedMet(table[field] ?? table.rest, author, patch, ownership))
      return false;
  return true;
}

/** Whether `author` may save `patch` to the team as it stands. */
export const canWrite = (team: Team, author: Author, patch: Patch): boolean =>
  isPatchAllowed(author, patch, getCurrentOwnership(team));

export const canEditFitness = (team: Team, editor: Author, runnerId: string): boolean =>
  canWrite(team, editor, { table: 'fitness', id: runnerId, set: { deleted: false } });
