// A teammate's phone reduced to what syncs: storage, the replica, Bluetooth sync and the race service.
import type { Change } from '@shared/change';
import type { Patch } from '@/domain/entities';
import type { KeyValueStore } from '@/lib/ports';
import { getRadioMode } from '@/store/bluetooth/radioMode';
import { controlRaceService } from '@/store/raceService/controller';
import { startBluetoothSync } from '@/sync/bluetooth';
import { initialStatus } from '@/sync/bluetooth/status';
import type { Credentials } from '@/sync/credentials';
import { openReplica } from '@/sync/replica';
import { createMemoryHost } from '../testing/memoryHost';
import type { Handset } from './handset';
import { CURVE_OPERATION_MS } from './model';
import { sharedVerify, fakeCurves, markVerified } from './quickCrypto';

interface PhoneOptions {
  credentials: Credentials;
  /** What it had from the server before it lost signal. */
  download: readonly Change[];
  seed: string;
  /** Replaces the curve arithmetic, for runs by the hundred. */
  quick: boolean;
  /** Spends virtual time on each curve operation, as a phone would. */
  slow: boolean;
}

export type RadioPhone = Awaited<ReturnType<typeof createRadioPhone>>;

export async function createRadioPhone(
  handset: Handset,
  { credentials, download, seed, quick, slow }: PhoneOptions,
) {
  const memory = createMemoryHost(handset.host.clock, seed);

  async function launch(changes: readonly Change[]) {
    const { app } = handset;
    const storage: KeyValueStore = {
      ...memory.storage,
      set: (entries) => (app.isAlive() ? memory.storage.set(entries) : new Promise(() => {})),
    };
    const baseHost = { ...memory, ...handset.host, storage };
    let isOpen = false;
    // Once its log is open, the app yields before each curve operation, so that is where the time is charged.
    const yieldToEventLoop = async () => {
      if (slow && isOpen)
        await new Promise<void>((resolve) => app.nativeClock.after(CURVE_OPERATION_MS, resolve));
    };
    const host = { ...baseHost, yieldToEventLoop, verify: quick ? sharedVerify : undefined };
    const replica = await openReplica(credentials, host);
    await replica.receiveFromServer(changes.map(({ bytes }) => bytes));
    isOpen = true;

    let status = initialStatus;
    controlRaceService(baseHost, replica, () => ({ title: '', text: '' }));
    const sync = startBluetoothSync({
      replica,
      host,
      radio: host.bluetooth.openRadio(),
      curves: quick ? fakeCurves : undefined,
      getMode: () => getRadioMode(host, replica.team),
      onStatus: (next) => (status = next),
    });
    return { replica, sync, getStatus: () => status };
  }

  let relaunch: Promise<unknown> = Promise.resolve();
  handset.onRelaunch(() => (relaunch = launch([]).then((process) => Object.assign(phone, process))));

  const phone = {
    ...(await launch(download)),
    handset,
    device: credentials.device,
    storage: memory.storage,
    listNearDevices: (): number[] =>
      phone.getStatus().peers.flatMap(({ device, isNear }) => (isNear ? [device] : [])),
    holds: (...changes: Change[]): boolean => changes.every(({ id }) => phone.replica.log.get(id)),

    async save(...patches: Patch[]): Promise<Change> {
      const [change] = await phone.replica.commit(patches);
      if (!change) throw new Error('The patches set nothing');
      if (quick) markVerified(change, credentials);
      return change;
    },

    /** Unlocks the phone, and waits for the app if it had been evicted. */
    async open(): Promise<void> {
      handset.setLocked(false);
      await relaunch;
    },

    /** Kills the app, with no goodbye, and opens it again from storage. */
    async restart(): Promise<void> {
      await phone.open();
      handset.kill();
      Object.assign(phone, await launch([]));
    },
  };
  return phone;
}
