// What the Sync screen and the badge are told.
import type { PackedRanges } from './ranges';
import type { AdvertisingState, RadioState, ScanFault, ScanPace } from './radio';

export interface PeerStatus {
  device: number;
  /** It proved its key, and was heard in the last 15 seconds. */
  isNear: boolean;
  /** It is linked now, and each phone holds all that the other does. */
  isInStep: boolean;
  /** By this phone's clock. */
  lastHeardAt: number;
  /** How far its clock is ahead of this phone's. Null if it has not been heard lately. */
  clockOffsetMs: number | null;
  /** It holds a different change under a number that this phone holds too. Only the server can settle that. */
  hasClash: boolean;
  /** The change numbers that it has confirmed storing, as of the last contact. */
  heldRanges: PackedRanges;
}

export interface BluetoothStatus {
  radio: RadioState;
  advertising: AdvertisingState;
  /** While it is, the phone searches from a pocket too. */
  isRaceOn: boolean;
  scan: ScanPace | 'off';
  scanFault: ScanFault | null;
  /** Every teammate's phone that this one has ever heard, by device number, less those since revoked. */
  peers: readonly PeerStatus[];
  /** The ids of this phone's own changes that neither a teammate nor the server is known to have stored. */
  unshared: readonly string[];
}

export const startingStatus: BluetoothStatus = {
  radio: 'starting',
  advertising: 'starting',
  isRaceOn: false,
  scan: 'off',
  scanFault: null,
  peers: [],
  unshared: [],
};
