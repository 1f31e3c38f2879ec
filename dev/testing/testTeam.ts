// A planned team whose admissions come from a local signer, and phones on the real stores to put in its hands.
import { newRow, ONLY_ROW, rowId } from '@shared/ids';
import type { Effort, HandoffKind, Leg, Patch, Race } from '@/domain/entities';
import type { Services } from '@/services';
import { createStores } from '@/store';
import { createLocalSigner, type NewMember } from '@/sync/localSigner';
import { deriveTeam } from '@/sync/merge';
import { createMemoryHost, type MemoryHost } from './memoryHost';
import { seeded } from './seeded';
import { createVirtualClock } from './virtualClock';

/** Friday 06:00 in the test race's zone. */
export const RACE_START = Date.UTC(2027, 7, 27, 13);

export interface TeamPlan {
  seed?: number;
  /** By default the first is captain, the second half ride in van 2 under its first as lead, and all run 10 km in 50:00. */
  people?: number | (Partial<NewMember> & { effort?: Partial<Effort> | null })[];
  /** By default flat, 8 km and in rotation. `runner` is an index into `people`. */
  legs?: number | (Partial<Leg> & { runner?: number | null })[];
  race?: Partial<Race>;
}

const listed = <T extends object>(items: number | Partial<T>[]): Partial<T>[] =>
  typeof items === 'number' ? Array.from({ length: items }, () => ({})) : items;

export type TestPhone = Awaited<ReturnType<typeof bootPhone>>;

/** Starts the app's stores on a host. Booting the same host again is a restart. */
export async function bootPhone(host: MemoryHost) {
  const stores = await createStores(host);
  const state = stores.team.getState;
  return {
    host,
    stores,
    save: state().save,
    get team() {
      return state().team;
    },
    get replica() {
      const { replica } = state();
      if (!replica) throw new Error('No team is open on this phone');
      return replica;
    },
    noticeTexts: () => stores.notices.getState().notices.map(({ text }) => text),
  };
}

export function createTestTeam({ seed = 1, people = 12, legs = 36, race }: TeamPlan = {}) {
  const startAt = race?.startAt ?? RACE_START;
  const clock = createVirtualClock(startAt);
  const signer = createLocalSigner(`team-${seed}`, seeded(`team ${seed}`).bytes, clock.now);
  signer.sign([
    { table: 'team', id: ONLY_ROW, set: { name: 'Night Owls', inviteCode: 'K7QX2M' } },
    {
      table: 'race',
      id: ONLY_ROW,
      set: { name: 'Test Relay', timeZone: 'America/Los_Angeles', ...race, startAt },
    },
  ]);

  const credentials = listed(people).map(({ effort, ...person }, index, { length }) => {
    const half = Math.ceil(length / 2);
    const role = index === 0 ? 'captain' : index === half ? 'vanLead' : 'runner';
    const admitted = signer.addMember({
      name: `Runner ${index + 1}`,
      role,
      van: index < half ? 1 : 2,
      platform: 'ios',
      ...person,
    });
    const set = { distanceKm: 10, durationSec: 3000, runDate: '2026-12-01', ...effort };
    if (effort !== null) signer.sign([{ table: 'fitness', id: admitted.memberId, set }], admitted);
    return admitted;
  });

  const course = listed(legs).map(({ runner, ...leg }, index): Patch<'legs'> => {
    const runnerId = runner === null ? null : credentials[runner ?? index % credentials.length]?.memberId;
    return {
      table: 'legs',
      id: newRow(index),
      set: { position: index + 1, distanceKm: 8, runnerId, ...leg },
    };
  });
  const runningOrder = [...new Set(course.flatMap(({ set }) => set.runnerId ?? []))];
  const orderPatch: Patch = { table: 'race', id: ONLY_ROW, set: { runningOrder } };
  const courseChange = course.length > 0 ? signer.sign([...course, orderPatch], credentials[0]) : null;
  const legId = (number: number) => (courseChange && number > 0 ? rowId(courseChange, number - 1) : null);

  return {
    /** Starts at the race's start. */
    clock,
    signer,
    credentials,
    legId,
    /** The team as the signer has written it so far. */
    derive: () => deriveTeam(signer.changes),
    /** The patch for one handoff record. */
    record: (exchange: number, at: number, kind: HandoffKind = 'tap'): Patch => ({
      table: 'handoffs',
      id: newRow(),
      set: { legId: legId(exchange), at, kind },
    }),
    /** One person's phone, holding all that the signer has written so far. */
    async phone(person: number, services: Partial<Omit<Services, 'storage'>> = {}): Promise<TestPhone> {
      const admitted = credentials[person];
      if (!admitted) throw new Error(`The team has no person ${person}`);
      const phone = await bootPhone({ ...createMemoryHost(clock, `${seed} phone ${person}`), ...services });
      await phone.stores.team.getState().enter(
        admitted,
        signer.changes.map(({ bytes }) => bytes),
      );
      return phone;
    },
  };
}
