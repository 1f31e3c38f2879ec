// The patches that add people to a roster, and edit them.
import { newRow, ONLY_ROW } from '@shared/ids';
import { blankContact } from '../blanks';
import type { Effort, Member, Patch, Team, Van } from '../entities';
import { isUnplanned } from './assignments';
import { getDefaultDriverVan, getDefaultVan } from './vans';

/** What a list or a form states about one person. A value that is null, empty or false leaves the stored one alone. */
export interface PersonInput {
  name: string;
  /** Null for someone who is not on the roster yet. */
  member: Member | null;
  van: Van | null;
  effort: Effort | null;
  phone: string;
  note: string;
  isDriver: boolean;
}

const getPersonId = ({ member }: PersonInput, index: number): string => member?.id ?? newRow(index);

/** Until a leg is assigned, `runnerIds` go to the end of the running order, and `driverIds` leave it. */
function updateRunningOrder(
  team: Team,
  runnerIds: readonly string[],
  driverIds: readonly string[],
): readonly string[] {
  if (!isUnplanned(team)) return team.race.runningOrder;
  const keptIds = team.race.runningOrder.filter((id) => !driverIds.includes(id));
  // A partial list, such as a few late efforts, does not reorder those who already have a slot.
  const isWholeOrder = keptIds.every((id) => runnerIds.includes(id));
  return isWholeOrder ? runnerIds : [...new Set([...keptIds, ...runnerIds])];
}

const buildOrderPatches = ({ race }: Team, runningOrder: readonly string[]): Patch[] =>
  runningOrder.join() === race.runningOrder.join()
    ? []
    : [{ table: 'race', id: ONLY_ROW, set: { runningOrder } }];

function buildPersonPatches(team: Team, person: PersonInput, id: string, van: Van): Patch[] {
  const { name, member, effort, phone, note } = person;
  const isDriver = (person.isDriver && !member?.isDriver) || undefined;
  const contact = member?.contact ?? blankContact;
  const patches: Patch[] = [
    { table: 'members', id, set: { van: van === member?.van ? undefined : van, isDriver } },
  ];
  if (!member) patches.push({ table: 'names', id, set: { name } });
  if (effort) patches.push({ table: 'fitness', id, set: effort });
  if (phone || note)
    patches.push({
      table: 'contacts',
      id,
      set: { phone: phone || contact.phone, note: note || contact.note },
    });
  return patches;
}

export function buildRosterPatches(team: Team, people: readonly PersonInput[]): Patch[] {
  const ids = people.map(getPersonId);
  const driverIds = ids.filter((_, index) => people[index]?.isDriver || people[index]?.member?.isDriver);
  const allDriverIds = [
    ...new Set([...team.members.filter(({ isDriver }) => isDriver).map(({ id }) => id), ...driverIds]),
  ];
  const runnerIds = ids.filter((id) => !driverIds.includes(id));
  const runningOrder = updateRunningOrder(team, runnerIds, driverIds);

  /** Only someone who enters the running order from van 1, which is everyone's default, is moved unasked. */
  function getVan({ van, member }: PersonInput, id: string): Van {
    if (van) return van;
    if (!member && driverIds.includes(id))
      return getDefaultDriverVan(allDriverIds.indexOf(id), runningOrder.length);
    if (member && (member.van === 2 || team.race.runningOrder.includes(id))) return member.van;
    return getDefaultVan(runningOrder.indexOf(id), runningOrder.length, team.race.vanCount);
  }

  return [
    ...people.flatMap((person, index) => {
      const id = getPersonId(person, index);
      return buildPersonPatches(team, person, id, team.race.vanCount === 2 ? getVan(person, id) : 1);
    }),
    ...buildOrderPatches(team, runningOrder),
  ];
}

type MemberEdit = Partial<Pick<Member, 'name' | 'van' | 'role' | 'isDriver'> & Member['contact']>;

/** Pass only the values that were changed. */
export function buildMemberEditPatches(team: Team, { id, contact }: Member, edit: MemberEdit): Patch[] {
  const { name, van, role, isDriver, phone = contact.phone, note = contact.note } = edit;
  const patches: Patch[] = [
    { table: 'names', id, set: { name } },
    ...buildOrderPatches(
      team,
      updateRunningOrder(team, isDriver === false ? [id] : [], isDriver ? [id] : []),
    ),
    // Last, because a captain who steps down loses the role that the other patches need.
    { table: 'members', id, set: { van, role, isDriver } },
  ];
  if (phone !== contact.phone || note !== contact.note)
    patches.push({ table: 'contacts', id, set: { phone, note } });
  return patches;
}
