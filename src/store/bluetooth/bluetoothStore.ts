// Runs phone-to-phone sync for the open team, once the user has turned it on and the system allows it.
import { createStore } from 'zustand/vanilla';
import { i18n } from '@/i18n';
import { createQueue } from '@/lib/queue';
import type { Services } from '@/services';
import type { SettingsPage } from '@/services/bluetooth';
import { startBluetoothSync } from '@/sync/bluetooth';
import { type BluetoothStatus, initialStatus } from '@/sync/bluetooth/status';
import { STORAGE_ROOT } from '@/sync/logStorage';
import type { Replica } from '@/sync/replica';
import type { CoreStores } from '../coreStores';
import { runWhileRealTeamOpen } from '../teamStore';
import type { Access } from './condition';
import { getRadioMode } from './radioMode';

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
  const { bluetooth, storage, foreground, diagnostics } = services;
  const showError = (text: string) => notices.getState().show({ text, isProblem: true });
  const enqueue = createQueue();
  let choice = storage
    .get(CHOICE_KEY)
    .catch((error) => diagnostics.logError('radio.readChoiceFailed', error));
  let replica: Replica | null = null;
  let running: ReturnType<typeof startBluetoothSync> | null = null;

  const store = createStore<BluetoothState>()(() => ({
    access: bluetooth ? 'checking' : 'none',
    status: initialStatus,
    needsLocation: bluetooth?.needsLocation ?? false,
    turnOn: () => saveChoice('on'),
    turnOff: () => saveChoice('off'),
    searchNow() {
      running?.restartScan();
      notices.getState().show({ text: i18n.t('sync.bluetooth.searchingAgain') });
    },
    openSettings: (page) =>
      void bluetooth?.openSettings(page).catch((error) => {
        diagnostics.logError('radio.openSettingsFailed', error);
        showError(i18n.t('sync.noSettings'));
      }),
  }));

  function startSync(open: Replica): void {
    if (!bluetooth) return;
    try {
      const onStatus = (status: BluetoothStatus) => store.setState({ status });
      running = startBluetoothSync({
        replica: open,
        radio: bluetooth.openRadio(),
        host: services,
        getMode: () => getRadioMode(services, open.team),
        onStatus,
      });
    } catch (error) {
      diagnostics.logError('radio.openFailed', error);
      store.setState({ access: 'broken' });
    }
  }

  function startOrStopSync(): void {
    if (replica && store.getState().access === 'granted') {
      if (!running) startSync(replica);
    } else if (running) {
      running.stop();
      running = null;
      store.setState({ status: initialStatus });
    }
  }

  async function findAccess(): Promise<Access> {
    if (!bluetooth) return 'none';
    const chosen = await choice;
    if (chosen !== 'on') return chosen === 'off' ? 'switchedOff' : 'unasked';
    return (await bluetooth.isPermitted()) ? 'granted' : 'denied';
  }

  async function refreshAccess(): Promise<void> {
    const access = await findAccess().catch((error): Access => {
      diagnostics.logError('radio.checkPermissionFailed', error);
      return 'broken';
    });
    if (access !== store.getState().access) diagnostics.logEvent('radio.access', { access });
    store.setState({ access });
    startOrStopSync();
  }

  function saveChoice(chosen: 'on' | 'off'): Promise<void> {
    return enqueue(async () => {
      choice = Promise.resolve(chosen);
      await storage.set([[CHOICE_KEY, chosen]]).catch((error) => {
        diagnostics.logError('radio.saveChoiceFailed', error);
        showError(i18n.t('storage.error.storage'));
      });
      // A prompt that fails leaves the permission missing, which `refreshAccess` then reports.
      if (chosen === 'on')
        await bluetooth?.askPermission().catch((error) => diagnostics.logError('radio.promptFailed', error));
      await refreshAccess();
    });
  }

  runWhileRealTeamOpen(team, (opened) => {
    replica = opened;
    startOrStopSync();
    return () => {
      replica = null;
      startOrStopSync();
    };
  });
  // The user may be back from the system's settings.
  foreground.subscribe((isForeground) => isForeground && void enqueue(refreshAccess));
  void enqueue(refreshAccess);

  return store;
}
