// Measures the clock skews of the open team's records as they arrive, and keeps them across restarts.
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Team } from '@/domain/entities';
import type { Host } from '@/lib/ports';
import { createQueue } from '@/lib/queue';
import { createStoredValue } from '@/lib/storedValue';
import { attachClockSkews, measureClockSkews, type MeasuredSkews } from '@/raceDay/clockSkews';
import { getTeamPrefix } from '@/sync/logStorage';
import type { Replica } from '@/sync/replica';
import type { TeamStore } from './teamStore';

const NO_SKEWS: MeasuredSkews = new Map();
const storedSchema = z.array(z.tuple([z.string(), z.number().nonnegative()]));

interface ClockSkewState {
  measuredSkews: MeasuredSkews;
  /** `team` as the race-day model takes it on this phone. */
  attachTo(team: Team): Team;
  /** For when the user states that this phone's clock was the wrong one. */
  clearSkews(): Promise<void>;
  /** Resolves once the open team's stored skews are in `measuredSkews`. */
  waitUntilLoaded(): Promise<void>;
}

export function createClockSkewStore(host: Host, teamStore: TeamStore) {
  // A write must not precede the read of the same team.
  const enqueue = createQueue();
  let isDirty = false;

  const store = createStore<ClockSkewState>()((set, get) => ({
    measuredSkews: NO_SKEWS,
    attachTo: (team) => attachClockSkews(team, get().measuredSkews),
    async clearSkews() {
      set({ measuredSkews: NO_SKEWS });
      isDirty = true;
      await updateSkews();
    },
    waitUntilLoaded: () => enqueue(async () => {}),
  }));

  const isOpen = (replica: Replica) => teamStore.getState().replica === replica;

  const getStoredSkews = ({ credentials }: Replica) =>
    createStoredValue(host, `${getTeamPrefix(credentials.teamId)}clockSkews`, storedSchema);

  /** A record's largest measurement is kept, since later ones are smaller by the time that has passed. */
  async function loadSkews(replica: Replica): Promise<void> {
    const storedEntries = await getStoredSkews(replica).read();
    if (!storedEntries || !isOpen(replica)) return;
    const entries = [...store.getState().measuredSkews, ...storedEntries];
    store.setState({ measuredSkews: new Map(entries.sort(([, aMs], [, bMs]) => aMs - bMs)) });
  }

  async function saveSkews(replica: Replica): Promise<void> {
    if (!isDirty || !isOpen(replica)) return;
    isDirty = false;
    try {
      await getStoredSkews(replica).write([...store.getState().measuredSkews]);
    } catch (error) {
      isDirty = true;
      host.diagnostics.logError('storage.clockSkewsUnsaved', error);
    }
  }

  async function updateSkews(): Promise<void> {
    const { replica, team } = teamStore.getState();
    if (!replica) return;
    const knownSkews = store.getState().measuredSkews;
    const measuredSkews = measureClockSkews(team, host.clock.now(), knownSkews);
    if (measuredSkews !== knownSkews) {
      store.setState({ measuredSkews });
      isDirty = true;
    }
    await enqueue(() => saveSkews(replica));
  }

  teamStore.subscribe(({ replica }, previous) => {
    if (replica !== previous.replica) {
      store.setState({ measuredSkews: NO_SKEWS });
      isDirty = false;
      if (replica) void enqueue(() => loadSkews(replica));
    }
    void updateSkews();
  });
  // This phone's own fast clock may have been corrected in the system's settings.
  host.foreground.subscribe(() => void updateSkews());
  return store;
}
