// Identifies the peer. The team's secret only establishes encryption: each side then signs the handshake hash with
// its device key, and sends the server's registration of that key to a peer that lacks it.
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { readChange } from '@shared/change';
import { registersDevice } from '../changeLog';
import type { Replica } from '../replica';
import type { Curves } from './curves';
import type { Message } from './messages';
import type { LinkRole } from './radio';

/** Includes `signerRole`, so that a proof cannot be reflected to its signer. */
export const buildProofText = (handshakeHash: Uint8Array, signerRole: LinkRole): Uint8Array =>
  concatBytes(utf8ToBytes(`legwork link ${signerRole} `), handshakeHash);

/** True if `hello` is from another registered, unrevoked device, whose key signed `proofText`. */
export function verifyHello(
  replica: Replica,
  curves: Curves,
  hello: Message<'hello'>,
  proofText: Uint8Array,
): boolean {
  const device = replica.team.devices.get(hello.device);
  if (!device || device.revoked || hello.device === replica.credentials.device) return false;
  return curves.verify(hello.proof, proofText, device.publicKey);
}

export function buildRegistrationMessage({ log, credentials }: Replica): Message {
  const registration = log.changes.find((change) => registersDevice(change, credentials.device));
  return { kind: 'registration', change: registration?.bytes ?? new Uint8Array() };
}

/** Ignores `bytes` unless they register `device`, since the sender is not yet authenticated. */
export async function storeRegistration(replica: Replica, device: number, bytes: Uint8Array): Promise<void> {
  const change = readChange(bytes);
  if (change && registersDevice(change, device)) await replica.receiveFromPeer([bytes]);
}
