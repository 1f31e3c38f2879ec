// What the parts of the simulator share: the phones' radios, the connections between them and the rules of sight.
import type { Clock } from '@/lib/ports';
import type { PeripheralEvents } from '@/services/bluetooth/peripheral';
import type { Seeded } from '../testing/seeded';
import type { Connection } from './connection';
import { android, type Platform } from './facts';

/** A GATT service as its app added it. Adding it again makes another, which old connections do not reach. */
export interface Served {
  uuid: string;
  writeUuid: string;
  notifyUuid: string;
  emit<E extends keyof PeripheralEvents>(event: E, ...payload: Parameters<PeripheralEvents[E]>): void;
}

/** One phone's radio and the state around it. */
export interface Station {
  platform: Platform;
  mtu: number;
  canAdvertise: boolean;
  /** How many of the next adverts the system refuses to start. */
  advertsToFail: number;
  places: readonly string[];
  isOn: boolean;
  isPermitted: boolean;
  isLocationOn: boolean;
  isLocked: boolean;
  served: Served | null;
  address(): string;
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
  /** Gives what arrives in a frame's place. */
  carry(frame: Frame): Uint8Array[];
  /** Each time that an app broke a rule of its platform. */
  misuses: string[];
}

export const isUsable = ({ isOn, isPermitted }: Station): boolean => isOn && isPermitted;

export const canReach = (a: Station, b: Station): boolean =>
  a !== b && isUsable(a) && isUsable(b) && a.places.some((place) => b.places.includes(place));

export const isAdvertising = ({ served, canAdvertise }: Station): boolean => served !== null && canAdvertise;

/** A locked iPhone hides its service in a part of the advert that only an iPhone in use can read. */
export const canDiscover = (scanner: Station, other: Station): boolean =>
  isAdvertising(other) &&
  canReach(scanner, other) &&
  (!(other.platform === 'ios' && other.isLocked) || (scanner.platform === 'ios' && !scanner.isLocked));

export const connectionsOf = ({ connections }: Medium, station: Station): Connection[] =>
  [...connections].filter(({ central, peripheral }) => central === station || peripheral === station);

export const isFull = (medium: Medium, station: Station): boolean =>
  station.platform === 'android' && connectionsOf(medium, station).length >= android.links;
