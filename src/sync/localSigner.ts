// Writes a team's history with no server: the practice race signs in the server's place with a key of its own.
import {
  type Change,
  getNextLogicalTimestamp,
  getPublicKey,
  SECRET_KEY_BYTES,
  signChange,
} from '@shared/change';
import { newRow, rowId, SERVER_DEVICE } from '@shared/ids';
import type { DevicePlatform, Patch, Role, Van } from '@shared/tables';
import type { RandomBytes } from '@/lib/ports';
import type { Credentials } from './credentials';

type Author = Pick<Credentials, 'device' | 'secretKey'>;

export interface NewMember {
  name: string;
  role: Role;
  van: Van;
  platform: DevicePlatform;
}

export function createLocalSigner(teamId: string, randomBytes: RandomBytes, now: () => number) {
  const server: Author = { device: SERVER_DEVICE, secretKey: randomBytes(SECRET_KEY_BYTES) };
  const shared = {
    teamId,
    serverKey: getPublicKey(server.secretKey),
    teamSecret: randomBytes(SECRET_KEY_BYTES),
  };
  const changes: Change[] = [];
  const lastSeqs = [0];

  function sign(patches: readonly Patch[], { device, secretKey } = server): Change {
    const seq = (lastSeqs[device] = (lastSeqs[device] ?? 0) + 1);
    const createdAt = now();
    const logicalTimestamp = getNextLogicalTimestamp(createdAt, changes.at(-1)?.logicalTimestamp ?? 0);
    const change = signChange({ device, seq, logicalTimestamp, createdAt, patches }, teamId, secretKey);
    changes.push(change);
    return change;
  }

  /** Adds a member together with their phone, in one change. */
  function registerMember({ role, van, platform }: Omit<NewMember, 'name'>): Credentials {
    const device = lastSeqs.push(0) - 1;
    const secretKey = randomBytes(SECRET_KEY_BYTES);
    const registration = sign([
      { table: 'members', id: newRow(), set: { role, van, hasAccount: true } },
      {
        table: 'devices',
        id: String(device),
        set: { memberId: newRow(), publicKey: getPublicKey(secretKey), platform },
      },
    ]);
    return { ...shared, memberId: rowId(registration), device, secretKey };
  }

  function addMember({ name, ...member }: NewMember): Credentials {
    const credentials = registerMember(member);
    sign([{ table: 'names', id: credentials.memberId, set: { name } }]);
    return credentials;
  }

  return { changes: changes as readonly Change[], sign, registerMember, addMember };
}
