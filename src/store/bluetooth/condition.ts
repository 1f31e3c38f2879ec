// The one thing to tell the user about Bluetooth, out of all that the store and the engine know.
import { MINUTE_MS } from '@/lib/time';
import { LINK_COUNT } from '@/sync/bluetooth/linkPolicy';
import type { BluetoothStatus, PeerStatus } from '@/sync/bluetooth/status';

/** What stands between the user and a running engine. `broken` is native code that is missing or threw. */
export type Access = 'none' | 'checking' | 'unasked' | 'switchedOff' | 'denied' | 'broken' | 'granted';

export type Condition =
  | Exclude<Access, 'granted'>
  | 'unsupported'
  | 'radioOff'
  | 'locationOff'
  | 'scanFailed'
  | 'searching'
  | 'linked';

export const countNearPeers = ({ peers }: BluetoothStatus): number =>
  peers.filter((peer) => peer.isNear).length;

/** The phone has stopped connecting, so a teammate in the next seat may not be listed as near. */
export const hasEnoughLinks = (status: BluetoothStatus): boolean => countNearPeers(status) >= LINK_COUNT.min;

export function getCondition({ access, status }: { access: Access; status: BluetoothStatus }): Condition {
  if (access !== 'granted') return access;
  if (status.radio === 'starting') return 'checking';
  if (status.radio !== 'on') return status.radio === 'off' ? 'radioOff' : status.radio;
  if (countNearPeers(status) > 0) return 'linked';
  return status.scanError === 'failed' ? 'scanFailed' : (status.scanError ?? 'searching');
}

/** The phone still connects to others, but they cannot discover it. */
export const isUnfindable = ({ radio, advertising }: BluetoothStatus): boolean =>
  radio === 'on' && ['unsupported', 'failed', 'denied'].includes(advertising);

export const hasWrongClock = ({ clockOffsetMs }: PeerStatus): boolean =>
  Math.abs(clockOffsetMs ?? 0) > MINUTE_MS;
