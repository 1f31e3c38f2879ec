// The peripheral role, on the app's own native module: each central that subscribes becomes a pipe.
import { base64 } from '@scure/base';
import type { Host, Unsubscribe } from '@/lib/ports';
import type { AdvertisingState, Peripheral, PipeListener } from '@/sync/bluetooth/radio';
import { clampFrameBytes, NOTIFY_UUID, WRITE_UUID } from './gatt';

/** `value` is padded base64 on one line. `frameBytes` is the most that a notification to that central holds. */
export type PeripheralEvents = {
  /** `on` means that the service is added and the advert is out. Any of `starting`, `off` and `denied` ends every subscription. */
  onState(event: { state: AdvertisingState }): void;
  onSubscribe(event: { centralId: string; frameBytes: number }): void;
  onMtu(event: { centralId: string; frameBytes: number }): void;
  onWrite(event: { centralId: string; value: string }): void;
  onUnsubscribe(event: { centralId: string }): void;
};

export interface PeripheralModule {
  /**
   * Serves until `stop` or the next `start`, also after a Bluetooth toggle. `onState` reports the result. On iOS it
   * adopts the service of an evicted process, and sends `onSubscribe` for each central that is still subscribed.
   */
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

const RETRY_MS = 15_000;

export function createPeripheral(
  module: PeripheralModule,
  { clock, diagnostics }: Pick<Host, 'clock' | 'diagnostics'>,
): Peripheral {
  /** A closed server that is still sending goodbyes must not stop its successor. */
  let latestServerId = 0;

  return {
    openServer(service, { accept, onState }) {
      const serverId = ++latestServerId;
      const subscribers = new Map<string, Subscriber>();
      /** `unknown` at first, because iOS may still be serving for an evicted process. */
      let status: 'unknown' | 'started' | 'draining' | 'stopped' = 'unknown';
      let cancelRetry: Unsubscribe | null = null;

      function startModule(): void {
        module.start(service, WRITE_UUID, NOTIFY_UUID).catch((error) => {
          diagnostics.logError('radio.startServerFailed', error);
          handleState('failed');
        });
      }

      function stopModuleIfDrained(): void {
        if (status !== 'draining' || subscribers.size > 0) return;
        status = 'stopped';
        cancelRetry?.();
        if (serverId === latestServerId)
          module.stop().catch((error) => diagnostics.logError('radio.stopServerFailed', error));
      }

      function setEnabled(isEnabled: boolean): void {
        if (isEnabled) {
          if (status === 'unknown' || status === 'stopped') startModule();
          status = 'started';
        } else if (status !== 'stopped') {
          status = 'draining';
          stopModuleIfDrained();
        }
      }

      function handleState(state: AdvertisingState): void {
        onState(state);
        cancelRetry?.();
        if (state === 'failed' && status === 'started') cancelRetry = clock.after(RETRY_MS, startModule);
        if (state !== 'on' && state !== 'failed') [...subscribers.keys()].forEach(removeSubscriber);
      }

      function removeSubscriber(centralId: string): void {
        const subscriber = subscribers.get(centralId);
        subscribers.delete(centralId);
        subscriber?.listener?.onClose();
      }

      function addSubscriber(centralId: string, subscriber: Subscriber): void {
        removeSubscriber(centralId);
        subscribers.set(centralId, subscriber);
        const send = (frame: Uint8Array) => module.notify(centralId, base64.encode(frame));
        subscriber.listener = accept({
          getFrameBytes: () => clampFrameBytes(subscriber.frameBytes),
          send,
          sendUnacknowledged: send,
          // iOS cannot disconnect a central, so its later writes are ignored.
          close() {
            if (subscribers.get(centralId) === subscriber) subscribers.delete(centralId);
            stopModuleIfDrained();
          },
        });
      }

      const subscriptions = [
        module.addListener('onState', ({ state }) => handleState(state)),
        module.addListener('onSubscribe', ({ centralId, frameBytes }) =>
          addSubscriber(centralId, { frameBytes }),
        ),
        module.addListener('onMtu', ({ centralId, frameBytes }) => {
          const subscriber = subscribers.get(centralId);
          if (subscriber) subscriber.frameBytes = frameBytes;
        }),
        module.addListener('onWrite', ({ centralId, value }) =>
          subscribers.get(centralId)?.listener?.onFrame(base64.decode(value)),
        ),
        module.addListener('onUnsubscribe', ({ centralId }) => removeSubscriber(centralId)),
      ];

      return {
        setEnabled,
        close() {
          subscriptions.forEach((subscription) => subscription.remove());
          setEnabled(false);
        },
      };
    },
  };
}
