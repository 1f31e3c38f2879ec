// A stand-in for the app's native peripheral module.
import { EventEmitter } from 'node:events';
import type { Unsubscribe } from '@/lib/ports';
import type { PeripheralModule } from '@/services/bluetooth/peripheral';
import type { App } from './app';
import type { Connection } from './connection';
import { android, INTERVAL_MS, ios } from './facts';
import { isUsable, type Medium, type Served, type Station } from './medium';

export function createFakeModule(medium: Medium, station: Station, app: App): PeripheralModule {
  const events = new EventEmitter();
  const emit: Served['emit'] = (event, ...payload) =>
    void (app.isRunning() && events.emit(event, ...payload));
  const unsent = new Map<Promise<unknown>, Connection>();
  let wanted: Served | null = null;
  let stopBuilding: Unsubscribe | undefined;
  let stopTicking: Unsubscribe | undefined;

  function rebuild(): void {
    if (!app.isRunning()) return;
    station.served = null;
    stopBuilding?.();
    stopBuilding = app.nativeClock.after(INTERVAL_MS, () => {
      if (!wanted) return;
      if (!isUsable(station)) return emit('onState', { state: station.isPermitted ? 'off' : 'denied' });
      if (station.advertsToFail-- > 0) return emit('onState', { state: 'failed' });
      station.served = { ...wanted };
      emit('onState', { state: station.canAdvertise ? 'on' : 'unsupported' });
    });
  }
  app.onPower(rebuild);

  function keepTicking(): void {
    stopTicking?.();
    if (!wanted || station.platform !== 'android') return;
    stopTicking = app.nativeClock.after(android.tickMs, () => {
      keepTicking();
      emit('onTick');
    });
  }

  async function serve(service: Served | null): Promise<void> {
    wanted = service;
    rebuild();
    keepTicking();
  }

  return {
    start: (uuid, writeUuid, notifyUuid) => serve({ uuid, writeUuid, notifyUuid, emit }),
    stop: () => serve(null),

    /** Android answers when the frame has gone. iOS answers when its queue, which all centrals share, has room. */
    async notify(centralId, value) {
      const connection = [...medium.connections].find(
        (open) => open.peripheral === station && open.centralId === centralId && open.isSubscribed(),
      );
      if (!connection || !app.isRunning()) throw new Error('That central is not subscribed');
      if (station.platform === 'android' && [...unsent.values()].includes(connection)) {
        medium.misuses.push('two notifications at once on an Android link');
        throw new Error('A notification is still being sent');
      }
      while (station.platform === 'ios' && unsent.size >= ios.notifyQueue) await Promise.race(unsent.keys());
      const sent: Promise<unknown> = connection.notify(value).then(() => unsent.delete(sent));
      unsent.set(sent, connection);
      if (station.platform === 'android') await sent;
    },

    addListener(event, listener) {
      events.on(event, listener);
      return { remove: () => void events.off(event, listener) };
    },
  };
}
