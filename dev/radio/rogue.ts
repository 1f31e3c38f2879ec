// A phone that breaks the protocol on purpose, for the tests of what is refused. It dials on the simulated radio.
import type { Change } from '@shared/change';
import { packBatch } from '@/sync/bluetooth/batches';
import { type Ending, openChannel } from '@/sync/bluetooth/channel';
import { nobleCurves as curves } from '@/sync/bluetooth/curves';
import { proofText } from '@/sync/bluetooth/greeting';
import type { Message } from '@/sync/bluetooth/messages';
import type { Accept } from '@/sync/bluetooth/radio';
import { teamKeys } from '@/sync/bluetooth/teamKeys';
import type { Credentials } from '@/sync/credentials';
import { createMemoryHost } from '../testing/memoryHost';
import type { RadioPhone } from './radioPhone';
import type { Scene } from './scene';

const CONNECTED_WITHIN_MS = 2500;
const ANSWERED_WITHIN_MS = 1000;

/** Anyone can do this much: the service's UUID is in the advert. */
export async function dialRaw({ air, clock }: Scene, victim: RadioPhone, accept: Accept): Promise<void> {
  const { central } = air.addHandset({ platform: 'ios', mtu: 517 }).radio;
  const { service } = teamKeys(victim.replica.credentials);
  central.dial(service, victim.handset.station.address(), { accept, onFail() {} });
  await clock.advance(CONNECTED_WITHIN_MS);
}

/** Shakes hands with the secret given, and says hello as the device given, with the key given. */
export async function dialAs(scene: Scene, victim: RadioPhone, credentials: Credentials) {
  const setting = { keys: teamKeys(credentials), curves, host: createMemoryHost(scene.clock, 'rogue') };
  let channel: ReturnType<typeof openChannel>;
  const rogue = {
    heard: [] as Message[],
    ending: null as Ending | null,
    async say(...messages: Message[]): Promise<void> {
      messages.forEach(channel.send);
      await scene.clock.advance(ANSWERED_WITHIN_MS);
    },
    offer: (...changes: Change[]) =>
      rogue.say({ kind: 'batch', packed: packBatch(changes.map(({ bytes }) => bytes)) }),
  };

  await dialRaw(scene, victim, (pipe) => {
    channel = openChannel(pipe, false, setting, {
      mostMessageBytes: () => Infinity,
      onActivity() {},
      onMessage: async (message) => void rogue.heard.push(message),
      onEnd: (ending) => void (rogue.ending = ending),
      async onSecure(handshakeHash) {
        const { device, secretKey } = credentials;
        const proof = curves.sign(proofText(handshakeHash, false), secretKey);
        channel.send({ kind: 'hello', device, proof, clock: 0, links: 1, isHidden: false });
      },
    });
    return channel.pipeListener;
  });
  return rogue;
}
