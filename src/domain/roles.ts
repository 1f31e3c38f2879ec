// Who may do what. Screens hide controls by this table, phones judge changes by it, and the server's policies match it.
import type { Patch, Role, Row, Table } from '@shared/tables';

const rank: Record<Role, number> = { runner: 0, vanLead: 1, captain: 2 };

const leastRoleFor = {
  recordHandoff: 'runner',
  editOwn: 'runner',
  editAnyFitness: 'vanLead',
  correctTimes: 'vanLead',
  editLog: 'captain',
  editCourse: 'captain',
  editRoster: 'captain',
  editRace: 'captain',
} as const satisfies Record<string, Role>;

export type Capability = keyof typeof leastRoleFor;

export const outranks = (role: Role, other: Role): boolean => rank[role] > rank[other];

export const can = (role: Role, capability: Capability): boolean => !outranks(leastRoleFor[capability], role);

/** Also decides who may set a pace for one of the runner's legs, or leave one out of form. */
export const canEditFitness = (editor: { id: string; role: Role }, runnerId: string | null): boolean =>
  can(editor.role, editor.id === runnerId ? 'editOwn' : 'editAnyFitness');

/** `unlessOwn` is needed for other people's rows; anyone may set that field on their own. */
type Need = Capability | 'server' | { unlessOwn: Capability };

const needs: { [T in Table]: { rest: Need } & Partial<Record<keyof Row<T>, Need>> } = {
  team: { rest: 'editRace', inviteCode: 'server' },
  race: { rest: 'editRace' },
  members: { rest: 'editRoster', hasAccount: 'server', claimedBy: 'server' },
  names: { rest: { unlessOwn: 'editRoster' } },
  fitness: { rest: { unlessOwn: 'editAnyFitness' } },
  legs: {
    rest: 'editCourse',
    runnerId: 'editRoster',
    paceSecPerKm: { unlessOwn: 'editAnyFitness' },
    outOfForm: { unlessOwn: 'editAnyFitness' },
    leftAt: 'correctTimes',
    holdEndsAt: 'correctTimes',
    forecastTempC: 'server',
    forecastFetchedAt: 'server',
  },
  handoffs: {
    rest: 'recordHandoff',
    legId: { unlessOwn: 'correctTimes' },
    deleted: { unlessOwn: 'editLog' },
    reopened: 'editRace',
  },
  devices: { rest: 'server' },
  voids: { rest: 'server' },
};

/** Only leads type times, and only a captain brings back a deleted record. */
function neededForValues({ set }: Patch<'handoffs'>): Capability {
  if (set.deleted === false) return 'editLog';
  return set.kind === 'correction' || set.kind === 'heard' ? 'correctTimes' : 'recordHandoff';
}

/** `isOwn` says whether a row is the author's: their name, their fitness, a leg they run or a record they made. */
export function mayWrite(role: Role, patch: Patch, isOwn: (patch: Patch) => boolean): boolean {
  if (patch.table === 'handoffs' && !can(role, neededForValues(patch))) return false;
  const table: { rest: Need } & Partial<Record<string, Need>> = needs[patch.table];
  return Object.keys(patch.set).every((field) => {
    const need = table[field] ?? table.rest;
    if (need === 'server') return false;
    return typeof need === 'string' ? can(role, need) : can(role, need.unlessOwn) || isOwn(patch);
  });
}
