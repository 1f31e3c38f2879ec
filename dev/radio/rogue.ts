// A simulated phone that violates the protocol, for the tests of what is rejected.
import type { Change } from '@shared/change';
import { buildProofText } from '@/sync/bluetooth/authentication';
import { packBatch } from '@/sync/bluetooth/batches';
import { nobleCurves as curves } from '@/sync/bluetooth/curves';
import {
  type CloseReason,
  decodeMessage,
  encodeMessage,
  type Message,
  WIRE_VERSION,
} from '@/sync/bluetooth/messages';
import { createHandshake, KEY_BYTES, type NoiseSession } from '@/sync/bluetooth/noise';
import type { AcceptPipe } from '@/sync/bluetooth/radio';
import { deriveTeamKeys } from '@/sync/bluetooth/teamKeys';
import { createTransport, type Transport } from '@/sync/bluetooth/transport';
import type { Credentials } from '@/sync/credentials';
import { seeded } from '../testing/seeded';
import type { RadioPhone } from './radioPhone';
import type { Scene } from './scene';

const CONNECT_WAIT_MS = 2500;
const RESPONSE_WAIT_MS = 1000;

/** Needs no secret, because the service's UUID is in the advert. */
export async function connectRaw(
  { air, clock }: Scene,
  victim: RadioPhone,
  accept: AcceptPipe,
): Promise<void> {
  const { central } = air.addHandset({ platform: 'ios', mtu: 517 }).host.bluetooth.openRadio();
  const { service } = deriveTeamKeys(victim.replica.credentials);
  central.connect(service, victim.handset.station.getAddress(), { accept, onConnected() {}, onError() {} });
  await clock.advance(CONNECT_WAIT_MS);
}

/** Completes the handshake and sends a hello, with the team secret, device number and key of `credentials`. */
export async function connectAs(scene: Scene, victim: RadioPhone, credentials: Credentials) {
  const ephemeralSecret = seeded('rogue').bytes(KEY_BYTES);
  const handshake = createHandshake({
    ...deriveTeamKeys(credentials),
    curves,
    ephemeralSecret,
    isInitiator: false,
  });
  let transport: Transport;
  let noise: NoiseSession;
  const enqueueMessage = (message: Message) => transport.send(() => noise.seal(encodeMessage(message)));

  const rogue = {
    received: [] as Message[],
    closeReason: null as CloseReason | null,
    async send(...messages: Message[]): Promise<void> {
      messages.forEach(enqueueMessage);
      await scene.clock.advance(RESPONSE_WAIT_MS);
    },
    sendChanges: (...changes: Change[]) =>
      rogue.send({ kind: 'batch', packed: packBatch(changes.map(({ bytes }) => bytes)) }),
  };

  function completeHandshake(bytes: Uint8Array): void {
    handshake.read(bytes);
    const response = handshake.write(Uint8Array.of(WIRE_VERSION));
    transport.send(() => response);
    noise = handshake.split();
    const proof = curves.sign(buildProofText(noise.handshakeHash, 'central'), credentials.secretKey);
    enqueueMessage({
      kind: 'hello',
      device: credentials.device,
      proof,
      clock: 0,
      linkCount: 1,
      isHidden: false,
      requestsOffers: undefined,
    });
  }

  await connectRaw(scene, victim, (pipe) => {
    function close(reason: CloseReason): void {
      rogue.closeReason ??= reason;
      pipe.close();
    }
    transport = createTransport(pipe, scene.clock.now, {
      close,
      isClosed: () => rogue.closeReason !== null,
      getMaxMessageBytes: () => Infinity,
      async handleBytes(bytes) {
        if (!noise) return completeHandshake(bytes);
        const message = decodeMessage(noise.open(bytes));
        if (message.kind === 'goodbye') close(message.reason);
        else rogue.received.push(message);
      },
    });
    return { onFrame: transport.handleFrame, onClose: () => close('lost') };
  });
  return rogue;
}
