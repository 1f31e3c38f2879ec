// Who is at the other end. The team's secret only opens the channel: each side then signs the handshake's hash
// with its device key, and shows the server's admission of that key to a teammate who has not heard of it.
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { type Change, readChange } from '@shared/change';
import type { Host } from '@/lib/ports';
import { getServerPatches } from '../changeLog';
import type { Replica } from '../replica';
import { insist } from './breach';
import type { Curves } from './curves';
import type { About, Message, Send } from './messages';

export interface GreetingSetting {
  replica: Replica;
  curves: Curves;
  host: Pick<Host, 'yieldToEventLoop'>;
  about(): About;
}

/** The signer's role is covered, so that a proof cannot be sent back to its maker. */
export const proofText = (handshakeHash: Uint8Array, isPeripheral: boolean): Uint8Array =>
  concatBytes(utf8ToBytes(`legwork link ${isPeripheral ? 'peripheral' : 'central'} `), handshakeHash);

const admits = (change: Change, device: number) =>
  getServerPatches(change, 'devices').some(({ id, set }) => Number(id) === device && set.publicKey);

export function createGreeting(
  { replica, curves, host, about }: GreetingSetting,
  isPeripheral: boolean,
  send: Send,
) {
  const { device: ownDevice, secretKey } = replica.credentials;
  let theirText: Uint8Array;
  let claim: Message<'hello'> | null = null;

  async function judge({ device, proof }: Message<'hello'>): Promise<number | 'refused'> {
    await host.yieldToEventLoop();
    const known = replica.team.devices.get(device);
    const isWelcome = known && !known.revoked && device !== ownDevice;
    return isWelcome && curves.verify(proof, theirText, known.publicKey) ? device : 'refused';
  }

  return {
    async sayHello(handshakeHash: Uint8Array): Promise<void> {
      theirText = proofText(handshakeHash, !isPeripheral);
      await host.yieldToEventLoop();
      const proof = curves.sign(proofText(handshakeHash, isPeripheral), secretKey);
      send({ kind: 'hello', device: ownDevice, proof, ...about() });
    },

    showAdmission(): void {
      const admission = replica.log.changes.find((change) => admits(change, ownDevice));
      send({ kind: 'admission', change: admission?.bytes ?? new Uint8Array() });
    },

    /** Gives the peer's device number once it is proved, and null while the question is open. */
    async hear(message: Message): Promise<number | 'refused' | null> {
      if (!claim) {
        insist(message.kind === 'hello', 'a peer first says hello');
        claim = message;
        if (replica.team.devices.has(claim.device)) return judge(claim);
        send({ kind: 'who' });
        return null;
      }
      insist(message.kind === 'admission', 'an unknown peer shows its admission');
      const change = readChange(message.change);
      if (change && admits(change, claim.device)) await replica.receiveFromPeer([change.bytes]);
      return judge(claim);
    },
  };
}
