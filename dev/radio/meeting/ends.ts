// The two phones of the recorded meeting: the shipped protocol on a bare pipe, with seeded keys and a stopped clock.
import { getPublicKey } from '@shared/change';
import { newRow } from '@shared/ids';
import { startBluetoothSync } from '@/sync/bluetooth';
import type { AcceptPipe, PipeListener, Radio } from '@/sync/bluetooth/radio';
import type { Credentials } from '@/sync/credentials';
import { openReplica } from '@/sync/replica';
import { createMemoryHost } from '../../testing/memoryHost';
import { seeded } from '../../testing/seeded';
import { createVirtualClock } from '../../testing/virtualClock';

export const ROLES = ['peripheral', 'central'] as const;
export const MEETING_AT = Date.UTC(2027, 7, 28, 10);
/** Small enough that a hello and the handoff each take more than one frame. */
const FRAME_BYTES = 64;

type Role = (typeof ROLES)[number];

export const getSecret = (name: string, length = 32): Uint8Array => seeded(`format 1 ${name}`).bytes(length);

export function getCredentials(role: Role): Credentials {
  const device = ROLES.indexOf(role) + 1;
  return {
    teamId: 'format-1',
    serverKey: getPublicKey(getSecret('server')),
    teamSecret: getSecret('team'),
    memberId: `0.${device}.0`,
    device,
    secretKey: getSecret(role),
  };
}

/** Both hold the `log`. The central has also recorded the start. */
export async function openEndpoint(role: Role, log: readonly Uint8Array[]) {
  const clock = createVirtualClock(MEETING_AT);
  const randomBytes = (length: number) => getSecret(`${role} ephemeral`, length);
  const host = { ...createMemoryHost(clock, role), randomBytes };
  const replica = await openReplica(getCredentials(role), host);
  await replica.receiveFromServer(log);
  if (role === 'central')
    await replica.commit([
      { table: 'handoffs', id: newRow(), set: { legId: null, at: MEETING_AT, kind: 'tap' } },
    ]);

  let listener: PipeListener | undefined;
  const end = {
    replica,
    service: '',
    sentFrames: [] as Uint8Array[],
    async handleFrame(frame: Uint8Array): Promise<void> {
      listener?.onFrame(frame);
      await clock.advance(0);
    },
  };
  const connect = (service: string, accept: AcceptPipe) =>
    clock.after(0, () => {
      end.service = service;
      const send = async (frame: Uint8Array) => void end.sentFrames.push(frame);
      listener = accept({ getFrameBytes: () => FRAME_BYTES, send, sendUnacknowledged: send, close() {} });
    });
  const radio: Radio = {
    central: {
      watchState: (onState) => clock.after(0, () => onState('on')),
      scan: (_service, _mode, { onDiscovered }) =>
        clock.after(0, () => role === 'central' && onDiscovered('peer')),
      connect: (service, _address, { accept }) => connect(service, accept),
      releaseRestoredConnections: () => [],
    },
    peripheral:
      role === 'peripheral'
        ? { openServer: (service, { accept }) => ({ setEnabled() {}, close: connect(service, accept) }) }
        : null,
  };
  startBluetoothSync({ replica, radio, host, getMode: () => 'active', onStatus() {} });
  await clock.advance(0);
  return end;
}
