// Phone-to-phone sync for one open team. Timers stop on a phone in a pocket, so nothing here waits on one: every
// rule is a deadline that `tick` checks, and a frame, a sighting or a tap runs it just as the timer does.
import type { Clock, Host, Unsubscribe } from '@/lib/ports';
import type { Replica } from '../replica';
import { createContacts } from './contacts';
import { type Curves, nobleCurves } from './curves';
import { paceFor } from './linkChoice';
import { createMesh } from './mesh';
import { isRaceOn } from './raceHours';
import type { AdvertisingState, Radio, RadioState } from './radio';
import { createScanner } from './scanner';
import { type BluetoothStatus, startingStatus } from './status';
import { teamKeys } from './teamKeys';

const TICK_MS = 1000;

interface SyncOptions {
  replica: Replica;
  radio: Radio;
  host: Omit<Host, 'vault'>;
  /** Called whenever the status differs from the last one, which at first is `startingStatus`. */
  onStatus(status: BluetoothStatus): void;
  curves?: Curves;
}

/** Setting the phone's clock back must not put off every deadline. Setting it forward only brings them early. */
function createStopwatch(clock: Clock): () => number {
  let last = clock.now();
  let total = 0;
  return () => {
    const now = clock.now();
    total += Math.max(0, now - last);
    last = now;
    return total;
  };
}

export function startBluetoothSync({ replica, radio, host, onStatus, curves = nobleCurves }: SyncOptions) {
  const { central, peripheral } = radio;
  const keys = teamKeys(replica.credentials);
  const elapsed = createStopwatch(host.clock);
  const contacts = createContacts(replica, host, elapsed);
  const mesh = createMesh({ replica, central, keys, curves, host, elapsed, onEvent: wake, onLoss });
  const scanner = createScanner(central, keys.service, { elapsed, uptime: host.clock.uptime }, (address) => {
    if (mesh.sight(address) || elapsed() - tickedAt >= TICK_MS) wake();
  });
  let state: RadioState = 'starting';
  let advertising: AdvertisingState = peripheral ? 'starting' : 'unsupported';
  let reported = JSON.stringify(startingStatus);
  let tickedAt = 0;
  let stopTimer: Unsubscribe | null = null;
  let isAwake = false;
  let isStopped = false;

  function wake(): void {
    if (isAwake) return;
    isAwake = true;
    void Promise.resolve().then(tick);
  }

  function searchNow(): void {
    scanner.renew();
    wake();
  }

  /** Unless it is scanning hard in front, an iPhone reports each phone once, and must start again to hear of it. */
  function onLoss(): void {
    if (host.platform === 'ios' && !(scanner.pace() === 'hard' && host.foreground.isForeground()))
      scanner.renew();
    wake();
  }

  function tick(): void {
    isAwake = false;
    if (isStopped) return;
    tickedAt = elapsed();
    const isRacing = isRaceOn(replica.team, host.clock.now());
    const isSeeking = state === 'on' && (isRacing || host.foreground.isForeground());
    mesh.tick(isSeeking);
    scanner.tick(isSeeking ? paceFor(mesh.proved()) : 'off');
    report(isRacing);
    if (state !== 'on') return;
    stopTimer ??= host.clock.after(TICK_MS, () => {
      stopTimer = null;
      wake();
    });
  }

  function report(isRacing: boolean): void {
    const links = mesh.proved();
    contacts.observe(links);
    const status: BluetoothStatus = {
      radio: state,
      advertising,
      isRaceOn: isRacing,
      scan: scanner.pace(),
      scanFault: scanner.fault(),
      ...contacts.status(links, state === 'on'),
    };
    const text = JSON.stringify(status);
    if (text === reported) return;
    reported = text;
    onStatus(status);
  }

  const stops = [
    replica.subscribe((update) => {
      mesh.follow(update);
      contacts.follow(update);
      // The screen shows a tap before any time goes on sending it.
      void host.yieldToEventLoop().then(wake);
    }),
    host.foreground.subscribe((isForeground) => (isForeground ? searchNow() : wake())),
    central.watch((next) => {
      state = next;
      wake();
      if (state === 'on') return;
      mesh.closeAll('lost');
      scanner.tick('off');
    }),
    peripheral?.serve(keys.service, {
      accept: mesh.accept,
      onTick: wake,
      onState(next) {
        advertising = next;
        wake();
      },
    }),
  ];
  void contacts.loaded.then(wake);

  return {
    searchNow,
    stop(): void {
      if (isStopped) return;
      isStopped = true;
      stopTimer?.();
      scanner.tick('off');
      mesh.closeAll('leaving');
      stops.forEach((stop) => stop?.());
    },
  };
}
