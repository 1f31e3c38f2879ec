// Runs phone-to-phone sync for the open team, once the user has turned it on and the system allows it.
import { createStore } from 'zustand/vanilla';
import { i18n } from '@/i18n';
import { createQueue } from '@/lib/queue';
import type { Services } from '@/services';
import type { SettingsPage } from '@/services/bluetooth';
import { startBluetoothSync } from '@/sync/bluetooth';
import { type BluetoothStatus, startingStatus } from '@/sync/bluetooth/status';
import { STORAGE_ROOT } from '@/sync/logStorage';
import type { Replica } from '@/sync/replica';
import type { CoreStores } from '../coreStores';
import { whileRealTeamOpen } from '../teamStore';
import type { Access } from './condition';
import { keepRunningDuringRace } from './raceService';

const CHOICE_KEY = `${STORAGE_ROOT}bluetooth`;

interface BluetoothState {
  access: Access;
  status: BluetoothStatus;
  needsLocation: boolean;
  /** Brings up the system's prompt, so explain first. */
  turnOn(): Promise<void>;
  turnOff(): Promise<void>;
  searchNow(): void;
  openSettings(page: SettingsPage): void;
}

export function createBluetoothStore(services: Services, { team, notices }: CoreStores) {
  const { bluetooth, storage, foreground } = services;
  const complain = (text: string) => notices.getState().show({ text, isProblem: true });
  const inTurn = createQueue();
  let choice = storage.get(CHOICE_KEY).catch(() => null);
  let replica: Replica | null = null;
  let running: ReturnType<typeof startBluetoothSync> | null = null;

  const store = createStore<BluetoothState>()(() => ({
    access: bluetooth ? 'checking' : 'none',
    status: startingStatus,
    needsLocation: bluetooth?.needsLocation ?? false,
    turnOn: () => choose('on'),
    turnOff: () => choose('off'),
    searchNow() {
      running?.searchNow();
      notices.getState().show({ text: i18n.t('sync.bluetooth.searchingAgain') });
    },
    openSettings: (page) =>
      void bluetooth?.openSettings(page).catch(() => complain(i18n.t('sync.noSettings'))),
  }));

  function start(open: Replica): void {
    if (!bluetooth) return;
    try {
      const onStatus = (status: BluetoothStatus) => store.setState({ status });
      running = startBluetoothSync({ replica: open, radio: bluetooth.openRadio(), host: services, onStatus });
    } catch {
      store.setState({ access: 'broken' });
    }
  }

  function startOrStop(): void {
    if (replica && store.getState().access === 'granted') {
      if (!running) start(replica);
    } else if (running) {
      running.stop();
      running = null;
      store.setState({ status: startingStatus });
    }
  }

  async function findAccess(): Promise<Access> {
    if (!bluetooth) return 'none';
    const chosen = await choice;
    if (chosen !== 'on') return chosen === 'off' ? 'switchedOff' : 'unasked';
    return (await bluetooth.isPermitted()) ? 'granted' : 'denied';
  }

  async function review(): Promise<void> {
    store.setState({ access: await findAccess().catch((): Access => 'broken') });
    startOrStop();
  }

  function choose(chosen: 'on' | 'off'): Promise<void> {
    return inTurn(async () => {
      choice = Promise.resolve(chosen);
      await storage.set([[CHOICE_KEY, chosen]]).catch(() => complain(i18n.t('storage.error.storage')));
      // A prompt that fails leaves the permission missing, which the review then reports.
      if (chosen === 'on') await bluetooth?.askPermission().catch(() => {});
      await review();
    });
  }

  if (bluetooth) keepRunningDuringRace(bluetooth, foreground, store);
  whileRealTeamOpen(team, (opened) => {
    replica = opened;
    startOrStop();
    return () => {
      replica = null;
      startOrStop();
    };
  });
  // The user may be back from the system's settings.
  foreground.subscribe((isForeground) => isForeground && void inTurn(review));
  void inTurn(review);

  return store;
}
