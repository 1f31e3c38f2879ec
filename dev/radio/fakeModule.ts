// A stand-in for the app's native peripheral module.
import { EventEmitter } from 'node:events';
import type { Unsubscribe } from '@/lib/ports';
import type { PeripheralModule } from '@/services/bluetooth/peripheral';
import type { App } from './app';
import type { Connection } from './connection';
import { isUsable, type Medium, type Served, type Station } from './medium';
import { INTERVAL_MS, ios } from './model';

export function createFakeModule(medium: Medium, station: Station, app: App): PeripheralModule {
  const events = new EventEmitter();
  const emit: Served['emit'] = (event, ...payload) => app.deliverEvent(() => events.emit(event, ...payload));
  const unsent = new Map<Promise<unknown>, Connection>();
  /** The service that iOS kept for an evicted process. */
  const restored = station.served;
  let requested: Served | null = null;
  let cancelPublish: Unsubscribe | undefined;

  const listSubscribed = () =>
    [...medium.connections].filter(
      (connection) => connection.peripheral === station && connection.isSubscribed(),
    );

  function publishService(): void {
    station.served = null;
    cancelPublish?.();
    cancelPublish = app.nativeClock.after(INTERVAL_MS, () => {
      if (!requested) return;
      if (!isUsable(station)) return emit('onState', { state: station.isPermitted ? 'off' : 'denied' });
      if (station.advertsToFail-- > 0) return emit('onState', { state: 'failed' });
      station.served = { ...requested };
      emit('onState', { state: station.canAdvertise ? 'on' : 'unsupported' });
    });
  }
  app.onPowerChange(publishService);

  function adoptService(service: Served): void {
    service.emit = emit;
    app.nativeClock.after(INTERVAL_MS, () => {
      emit('onState', { state: 'on' });
      for (const connection of listSubscribed())
        emit('onSubscribe', { centralId: connection.centralId, frameBytes: connection.getFrameBytes() });
    });
  }

  return {
    async start(uuid, writeUuid, notifyUuid) {
      requested = { uuid, writeUuid, notifyUuid, emit };
      if (restored?.uuid === uuid && restored === station.served) adoptService(restored);
      else publishService();
    },

    async stop() {
      requested = null;
      publishService();
    },

    /** Android resolves when the frame is sent. iOS resolves when its queue, which all centrals share, has room. */
    async notify(centralId, value) {
      const connection = listSubscribed().find((subscribed) => subscribed.centralId === centralId);
      if (!connection || !app.isAlive()) throw new Error(`Central ${centralId} is not subscribed`);
      if (station.platform === 'android' && [...unsent.values()].includes(connection)) {
        medium.misuses.push('two notifications at once on an Android link');
        throw new Error(`A notification to central ${centralId} is still being sent`);
      }
      while (station.platform === 'ios' && unsent.size >= ios.notifyQueueLength)
        await Promise.race(unsent.keys());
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
