// The state that the parts of the simulator share: each phone's radio, the connections, and the rules of discovery.
import type { Clock, Unsubscribe } from '@/lib/ports';
import type { PeripheralEvents } from '@/services/bluetooth/peripheral';
import type { Seeded } from '../testing/seeded';
import type { Connection } from './connection';
import { android, lossPerBystander, type Platform, type RadioError } from './model';

/** A GATT service as its app added it. Adding it again makes another, which old connections do not reach. */
export interface Served {
  uuid: string;
  writeUuid: string;
  notifyUuid: string;
  emit<E extends keyof PeripheralEvents>(event: E, ...payload: Parameters<PeripheralEvents[E]>): void;
}

/** One phone's radio, and what its operating system holds for the app. It outlives the app's process. */
export interface Station {
  platform: Platform;
  mtu: number;
  canAdvertise: boolean;
  /** How many of the next adverts the system fails to start. */
  advertsToFail: number;
  places: readonly string[];
  isOn: boolean;
  isPermitted: boolean;
  isLocationOn: boolean;
  isLocked: boolean;
  served: Served | null;
  stopScan: Unsubscribe | null;
  /** The function that fails each connect in progress, by address. */
  attempts: Map<string, (error: RadioError) => void>;
  /** The connections in which this phone is the central, by address. */
  outgoing: Map<string, Connection>;
  /** The periods for which the radio is reserved, earliest first. */
  reservations: { startAt: number; endAt: number }[];
  getAddress(): string;
}

export interface Frame {
  connection: Connection;
  from: Station;
  bytes: Uint8Array;
}

export interface Medium {
  clock: Clock;
  random: Seeded;
  isHostile: boolean;
  stations: Station[];
  connections: Set<Connection>;
  /** How many phones of other teams advertise in each place. */
  bystanderCounts: Map<string, number>;
  /** Returns the frames that arrive when `frame` is sent. */
  carry(frame: Frame): Uint8Array[];
  /** Each time that an app broke a rule of its platform. */
  misuses: string[];
}

export const isUsable = ({ isOn, isPermitted }: Station): boolean => isOn && isPermitted;

export const canReach = (a: Station, b: Station): boolean =>
  a !== b && isUsable(a) && isUsable(b) && a.places.some((place) => b.places.includes(place));

export const isAdvertising = ({ served, canAdvertise }: Station): boolean => served !== null && canAdvertise;

/** A locked iPhone moves its service to a part of the advert that only an iPhone in use can read. */
export const canDiscover = (scanner: Station, other: Station): boolean =>
  isAdvertising(other) &&
  canReach(scanner, other) &&
  (!(other.platform === 'ios' && other.isLocked) || (scanner.platform === 'ios' && !scanner.isLocked));

export const listConnections = ({ connections }: Medium, station: Station): Connection[] =>
  [...connections].filter(({ central, peripheral }) => central === station || peripheral === station);

export const isFull = (medium: Medium, station: Station): boolean =>
  station.platform === 'android' && listConnections(medium, station).length >= android.maxLinks;

/** Draws whether other teams' adverts destroy all of `packetCount` packets sent to `receiver`. */
export function drawLoss(
  medium: Medium,
  receiver: Station,
  kind: 'advert' | 'frame',
  packetCount = 1,
): boolean {
  const bystanderCount = receiver.places.reduce(
    (sum, place) => sum + (medium.bystanderCounts.get(place) ?? 0),
    0,
  );
  const lossRate = 1 - (1 - lossPerBystander[kind]) ** bystanderCount;
  return lossRate > 0 && medium.random.fraction() < lossRate ** packetCount;
}
