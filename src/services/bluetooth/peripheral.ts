// The peripheral role, on the app's own native module: each central that subscribes becomes a pipe.
import { base64 } from '@scure/base';
import type { AdvertisingState, Peripheral, PipeListener } from '@/sync/bluetooth/radio';
import { NOTIFY_UUID, usableFrameBytes, WRITE_UUID } from './gatt';

/** `value` is padded base64 on one line. `frameBytes` is the most that a notification to that central holds. */
export type PeripheralEvents = {
  /** `on` means that the service is added and the advert is out. Any of `starting`, `off` and `denied` ends every subscription. */
  onState(event: { state: AdvertisingState }): void;
  onSubscribe(event: { centralId: string; frameBytes: number }): void;
  onMtu(event: { centralId: string; frameBytes: number }): void;
  onWrite(event: { centralId: string; value: string }): void;
  onUnsubscribe(event: { centralId: string }): void;
  /** Android sends this every 15 seconds between `start` and `stop`, since it stops timers in the background. */
  onTick(): void;
};

export interface PeripheralModule {
  /** Serves until `stop` or the next `start`, rebuilding after a Bluetooth toggle. How it fares is told by `onState`. */
  start(serviceUuid: string, writeUuid: string, notifyUuid: string): Promise<void>;
  stop(): Promise<void>;
  /** Resolves once the system has taken the frame, and rejects if the central has gone. One at a time for each central. */
  notify(centralId: string, value: string): Promise<void>;
  addListener<E extends keyof PeripheralEvents>(event: E, listener: PeripheralEvents[E]): { remove(): void };
}

interface Subscriber {
  frameBytes: number;
  listener?: PipeListener;
}

export function createPeripheral(module: PeripheralModule): Peripheral {
  /** Those of the newest `serve`. An older one that is still saying goodbye must not stop it. */
  let current: Map<string, Subscriber> | null = null;

  return {
    serve(service, { accept, onState, onTick }) {
      const subscribers = (current = new Map<string, Subscriber>());
      let hasFailed = false;
      let isLeaving = false;

      function report(state: AdvertisingState): void {
        hasFailed = state === 'failed';
        onState(state);
        if (state !== 'on' && !hasFailed) [...subscribers.keys()].forEach(lose);
      }

      const start = () => module.start(service, WRITE_UUID, NOTIFY_UUID).catch(() => report('failed'));

      /** The system never tells a central that a service has gone, so each pipe first gets to say goodbye. */
      function stopOnceAlone(): void {
        if (isLeaving && subscribers.size === 0 && current === subscribers) module.stop().catch(() => {});
      }

      function lose(centralId: string): void {
        const subscriber = subscribers.get(centralId);
        subscribers.delete(centralId);
        subscriber?.listener?.onClose();
      }

      function admit(centralId: string, subscriber: Subscriber): void {
        lose(centralId);
        subscribers.set(centralId, subscriber);
        subscriber.listener = accept({
          frameBytes: () => usableFrameBytes(subscriber.frameBytes),
          send: (frame) => module.notify(centralId, base64.encode(frame)),
          // iOS cannot drop a central. All that can be done is to stop listening to it.
          close() {
            if (subscribers.get(centralId) === subscriber) subscribers.delete(centralId);
            stopOnceAlone();
          },
        });
      }

      const subscriptions = [
        module.addListener('onState', ({ state }) => report(state)),
        module.addListener('onSubscribe', ({ centralId, frameBytes }) => admit(centralId, { frameBytes })),
        module.addListener('onMtu', ({ centralId, frameBytes }) => {
          const subscriber = subscribers.get(centralId);
          if (subscriber) subscriber.frameBytes = frameBytes;
        }),
        module.addListener('onWrite', ({ centralId, value }) =>
          subscribers.get(centralId)?.listener?.onFrame(base64.decode(value)),
        ),
        module.addListener('onUnsubscribe', ({ centralId }) => lose(centralId)),
        module.addListener('onTick', () => {
          if (hasFailed) void start();
          onTick();
        }),
      ];
      void start();

      return () => {
        subscriptions.forEach((subscription) => subscription.remove());
        isLeaving = true;
        stopOnceAlone();
      };
    },
  };
}
