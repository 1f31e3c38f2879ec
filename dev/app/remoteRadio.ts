// A BleManager and a native module whose every call goes to the radio server.
import type { CentralManager } from '@/services/bluetooth/central';
import type { PeripheralModule } from '@/services/bluetooth/peripheral';
import type { NativeBluetooth } from '@/services/bluetooth/types';
import { grantedPermissions } from '../radio/grantedPermissions';
import { type FromPage, LISTENER, type Target, type ToPage } from './radioMessages';

type Callback = (...args: unknown[]) => void;

const isCallback = (arg: unknown): arg is Callback => typeof arg === 'function';

export function connectRadio(url: string): NativeBluetooth {
  const socket = new WebSocket(url);
  const opened = new Promise((resolve) => socket.addEventListener('open', resolve));
  const send = (message: FromPage) => void opened.then(() => socket.send(JSON.stringify(message)));
  const calls = new Map<number, Record<ToPage['type'], Callback | undefined>>();
  let lastId = 0;

  socket.addEventListener('message', ({ data }) => {
    const { id, type, args }: ToPage = JSON.parse(data);
    const call = calls.get(id);
    if (!call?.listener) calls.delete(id);
    call?.[type]?.(...args);
  });

  /** Some methods return a promise and the rest a subscription, so the result is both. */
  function invoke(target: Target, method: string, args: unknown[]) {
    const id = ++lastId;
    const outcome = new Promise((resolve, reject) =>
      calls.set(id, { resolve, reject, listener: args.find(isCallback) }),
    );
    send({ id, type: 'call', target, method, args: args.map((arg) => (isCallback(arg) ? LISTENER : arg)) });
    function remove() {
      calls.delete(id);
      send({ id, type: 'remove' });
    }
    return Object.assign(outcome, { remove });
  }

  const remote = <T extends object>(target: Target) =>
    new Proxy({} as T, {
      get:
        (_, method: string) =>
        (...args: unknown[]) =>
          invoke(target, method, args),
    });

  return {
    ...grantedPermissions,
    androidApiLevel: null,
    createManager: () => remote<CentralManager>('manager'),
    peripheralModule: remote<PeripheralModule>('module'),
  };
}
