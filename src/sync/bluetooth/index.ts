// Phone-to-phone sync for one open team. Timers run only intermittently in the background, so every rule is a
// deadline that `tick` checks, and a message, a discovery or a new change runs `tick` just as the timer does.
import type { Clock, Host, Unsubscribe } from '@/lib/ports';
import type { Replica } from '../replica';
import { type Curves, nobleCurves } from './curves';
import { selectScanMode } from './linkPolicy';
import { createMesh } from './mesh';
import { createPeerHistory } from './peerHistory';
import type { AdvertisingState, Radio, RadioMode, RadioState } from './radio';
import { createScanner } from './scanner';
import { type BluetoothStatus, initialStatus } from './status';
import { deriveTeamKeys } from './teamKeys';
import { TICK_MS } from './timeouts';

interface SyncOptions {
  replica: Replica;
  radio: Radio;
  host: Omit<Host, 'vault'>;
  /** Read at every tick. */
  getMode(): RadioMode;
  /** Called whenever the status differs from the previous one, which at first is `initialStatus`. */
  onStatus(status: BluetoothStatus): void;
  curves?: Curves;
}

/** Counts time in which the phone sleeps, as uptime may not, and ignores the clock being set back. */
function createStopwatch(clock: Clock): () => number {
  let previous = clock.now();
  let elapsedMs = 0;
  return () => {
    const now = clock.now();
    elapsedMs += Math.max(0, now - previous);
    previous = now;
    return elapsedMs;
  };
}

export function startBluetoothSync({
  replica,
  radio,
  host,
  getMode,
  onStatus,
  curves = nobleCurves,
}: SyncOptions) {
  const { central, peripheral } = radio;
  const { diagnostics, foreground } = host;
  const keys = deriveTeamKeys(replica.credentials);
  const getElapsedMs = createStopwatch(host.clock);
  const peerHistory = createPeerHistory(replica, host, getElapsedMs);
  const mesh = createMesh({ replica, central, keys, curves, host, getElapsedMs, requestTick, onPeerLost });
  const scanner = createScanner({ central, service: keys.service, host, getElapsedMs, onDiscovered });
  let radioState: RadioState = 'starting';
  let advertising: AdvertisingState = peripheral ? 'starting' : 'unsupported';
  let mode: RadioMode | null = null;
  let reportedJson = JSON.stringify(initialStatus);
  let cancelTimer: Unsubscribe | null = null;
  let isTickQueued = false;
  let isStopped = false;

  function requestTick(): void {
    if (isTickQueued) return;
    isTickQueued = true;
    void Promise.resolve().then(tick);
  }

  function restartScan(): void {
    scanner.requestRestart();
    requestTick();
  }

  function onDiscovered(address: string): void {
    if (mesh.recordDiscovery(address)) requestTick();
  }

  /** Except in a low-latency scan in the foreground, iOS reports each address once a scan. */
  function onPeerLost(): void {
    const reportsRepeatedly = scanner.getMode() === 'lowLatency' && foreground.isForeground();
    if (host.platform === 'ios' && !reportsRepeatedly) scanner.requestRestart();
    requestTick();
  }

  function tick(): void {
    isTickQueued = false;
    if (isStopped) return;
    const previousMode = mode;
    mode = getMode();
    if (mode !== previousMode) diagnostics.logEvent('radio.mode', { mode });

    if (radioState === 'on') {
      mesh.tick(mode);
      cancelTimer ??= host.clock.after(TICK_MS, () => {
        cancelTimer = null;
        requestTick();
      });
    }
    if (radioState === 'on' && mode !== 'off') scanner.tick(selectScanMode(mesh.listPeers()));
    else scanner.stop();
    server?.setEnabled(mode === 'active');
    reportStatus();
  }

  function reportStatus(): void {
    const peers = mesh.listPeers();
    peerHistory.recordPeers(peers);
    const status: BluetoothStatus = {
      radio: radioState,
      advertising,
      scan: scanner.getMode(),
      scanError: scanner.getError(),
      ...peerHistory.getStatus(peers, radioState === 'on'),
    };
    const json = JSON.stringify(status);
    if (json === reportedJson) return;
    reportedJson = json;
    onStatus(status);
  }

  const server = peripheral?.openServer(keys.service, {
    accept: mesh.accept,
    onState(state) {
      if (state !== advertising) diagnostics.logEvent('radio.advertising', { state });
      advertising = state;
      requestTick();
    },
  });

  const subscriptions = [
    replica.subscribe((update) => {
      mesh.applyUpdate(update);
      peerHistory.applyUpdate(update);
      // The screen shows a tap before any time is spent on sending it.
      void host.yieldToEventLoop().then(requestTick);
    }),
    foreground.subscribe((isForeground) => (isForeground ? restartScan() : requestTick())),
    central.watchState((state) => {
      diagnostics.logEvent('radio.state', { state });
      radioState = state;
      requestTick();
      if (state === 'on') return mesh.reconnectRestored();
      mesh.closeAll('lost');
      scanner.stop();
    }),
  ];
  void peerHistory.load().then(requestTick);

  return {
    restartScan,
    stop(): void {
      if (isStopped) return;
      isStopped = true;
      cancelTimer?.();
      scanner.stop();
      mesh.closeAll('leaving');
      server?.close();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
