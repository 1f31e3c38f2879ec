// What tests do to phones and look for on them.
import type { TestPhone } from '../testing/testTeam';

/** Hands over all that one phone holds, by the door through which Bluetooth and texts come in. */
export const passOn = (from: TestPhone, to: TestPhone) =>
  to.replica.receiveFromPeer(from.replica.log.changes.map(({ bytes }) => bytes));

/** All that a phone stores, with the log's entries decoded. */
export const storedBytes = ({ host }: TestPhone): Buffer =>
  Buffer.concat(
    [...host.storage.data, ...host.secrets].flatMap(([key, value]) => [
      Buffer.from(key + value),
      Buffer.from(value, 'base64'),
    ]),
  );
