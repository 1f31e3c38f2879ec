// The one thing to tell the user about Bluetooth, out of all that the store and the engine know.
import { MINUTE_MS } from '@/lib/time';
import { LINKS } from '@/sync/bluetooth/linkChoice';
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

export const nearCount = ({ peers }: BluetoothStatus): number => peers.filter((peer) => peer.isNear).length;

/** The phone has stopped dialling, so a teammate in the next seat may not be listed as near. */
export const hasEnoughLinks = (status: BluetoothStatus): boolean => nearCount(status) >= LINKS.least;

export function conditionOf({ access, status }: { access: Access; status: BluetoothStatus }): Condition {
  if (access !== 'granted') return access;
  if (status.radio === 'starting') return 'checking';
  if (status.radio !== 'on') return status.radio === 'off' ? 'radioOff' : status.radio;
  if (nearCount(status) > 0) return 'linked';
  return status.scanFault === 'failed' ? 'scanFailed' : (status.scanFault ?? 'searching');
}

/** The phone still dials others, but they cannot find it. */
export const isUnfindable = ({ radio, advertising }: BluetoothStatus): boolean =>
  radio === 'on' && ['unsupported', 'failed', 'denied'].includes(advertising);

export const hasWrongClock = ({ clockOffsetMs }: PeerStatus): boolean =>
  Math.abs(clockOffsetMs ?? 0) > MINUTE_MS;
