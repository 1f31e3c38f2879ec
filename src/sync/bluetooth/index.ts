// Phone-to-phone sync for one open team.
import type { Host } from '@/lib/ports';
import type { Replica } from '../replica';
import type { Radio } from './radio';
import { type BluetoothStatus, startingStatus } from './status';

export interface SyncOptions {
  replica: Replica;
  radio: Radio;
  host: Pick<Host, 'clock' | 'randomBytes' | 'foreground' | 'storage' | 'breathe'>;
  /** Called whenever the status differs from the last one, which at first is `startingStatus`. */
  onStatus(status: BluetoothStatus): void;
}

export function startBluetoothSync({ radio, onStatus }: SyncOptions) {
  const stop = radio.central.watch((state) => onStatus({ ...startingStatus, radio: state }));
  return { stop, searchNow(): void {} };
}
