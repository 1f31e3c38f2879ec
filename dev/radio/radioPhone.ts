// A teammate's phone reduced to what syncs: storage, the replica and the engine, on a simulated handset.
import type { Change } from '@shared/change';
import type { Patch } from '@/domain/entities';
import type { KeyValueStore } from '@/lib/ports';
import { startBluetoothSync } from '@/sync/bluetooth';
import { startingStatus } from '@/sync/bluetooth/status';
import type { Credentials } from '@/sync/credentials';
import { openReplica } from '@/sync/replica';
import { createMemoryHost } from '../testing/memoryHost';
import { CURVE_OPERATION_MS } from './facts';
import type { Handset } from './handset';
import { sharedVerify, toyCurves, vouchFor } from './quickCrypto';

interface PhonePlan {
  credentials: Credentials;
  /** What it had from the server before it lost signal. */
  download: readonly Change[];
  seed: string;
  /** Stands in for the curve arithmetic, for runs by the hundred. */
  quick: boolean;
  /** Spends virtual time on each curve operation, as a phone would. */
  slow: boolean;
}

export type RadioPhone = Awaited<ReturnType<typeof createRadioPhone>>;

export async function createRadioPhone(
  handset: Handset,
  { credentials, download, seed, quick, slow }: PhonePlan,
) {
  const memory = createMemoryHost(handset.host.clock, seed);

  async function launch(changes: readonly Change[]) {
    const { app, radio } = handset;
    const storage: KeyValueStore = {
      ...memory.storage,
      set: (entries) => (app.isRunning() ? memory.storage.set(entries) : new Promise(() => {})),
    };
    // The app takes a breath before each costly step, so that is where the time is charged.
    const yieldToEventLoop = slow
      ? () => new Promise<void>((resolve) => app.nativeClock.after(CURVE_OPERATION_MS, resolve))
      : memory.yieldToEventLoop;
    const host = {
      ...memory,
      ...handset.host,
      storage,
      yieldToEventLoop,
      verify: quick ? sharedVerify : undefined,
    };
    const replica = await openReplica(credentials, host);
    await replica.receiveFromServer(changes.map(({ bytes }) => bytes));
    const seen = { status: startingStatus };
    const curves = quick ? toyCurves : undefined;
    const sync = startBluetoothSync({
      replica,
      radio,
      host,
      curves,
      onStatus: (status) => (seen.status = status),
    });
    return { replica, sync, status: () => seen.status };
  }

  const phone = {
    ...(await launch(download)),
    handset,
    device: credentials.device,
    storage: memory.storage,
    near: (): number[] => phone.status().peers.flatMap(({ device, isNear }) => (isNear ? [device] : [])),
    holds: (...changes: Change[]): boolean => changes.every(({ id }) => phone.replica.log.get(id)),

    async save(...patches: Patch[]): Promise<Change> {
      const [change] = await phone.replica.commit(patches);
      if (!change) throw new Error('The patches set nothing');
      if (quick) vouchFor(change, credentials);
      return change;
    },

    /** Kills the app, with no goodbye, and opens it again from storage. */
    async restart(): Promise<void> {
      handset.kill();
      Object.assign(phone, await launch([]));
    },
  };
  return phone;
}
