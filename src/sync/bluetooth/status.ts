// The state that the Sync screen and the badge display.
import type { AdvertisingState, RadioState, ScanError, ScanMode } from './radio';
import type { PackedRanges } from './ranges';

export interface PeerStatus {
  device: number;
  /** It sent an authenticated message in the last 15 seconds. */
  isNear: boolean;
  /** It is linked now, and each phone holds all that the other does. */
  isSynced: boolean;
  /** The time of its last message, by this phone's clock. */
  lastSeenAt: number;
  /** How far its clock is ahead of this phone's. Null if the measurement has expired. */
  clockOffsetMs: number | null;
  /** It holds a different change under a number that this phone holds too. Only the server can resolve that. */
  hasConflict: boolean;
  /** The change numbers that it has confirmed storing, as of the last contact. */
  heldRanges: PackedRanges;
}

export interface BluetoothStatus {
  radio: RadioState;
  advertising: AdvertisingState;
  scan: ScanMode | 'off';
  scanError: ScanError | null;
  /** Every unrevoked phone that this one has ever authenticated, by device number. */
  peers: readonly PeerStatus[];
  /** The ids of this phone's own changes that neither a teammate nor the server is known to have stored. */
  unshared: readonly string[];
}

export const initialStatus: BluetoothStatus = {
  radio: 'starting',
  advertising: 'starting',
  scan: 'off',
  scanError: null,
  peers: [],
  unshared: [],
};
