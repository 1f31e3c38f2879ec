// Records a meeting in today's wire format, and prints it as the fixture for that format.
import { bytesToHex } from '@noble/hashes/utils.js';
import { getPublicKey, signChange } from '@shared/change';
import { newRow, SERVER_DEVICE } from '@shared/ids';
import type { Patch } from '@shared/tables';
import { NOTIFY_UUID, WRITE_UUID } from '@/services/bluetooth/gatt';
import { getCredentials, MEETING_AT, openEndpoint, ROLES, getSecret } from './ends';

const log = ROLES.map(getCredentials).map(({ teamId, device, secretKey }) => {
  const set = { memberId: newRow(), publicKey: getPublicKey(secretKey), platform: 'ios' } as const;
  const patches: Patch[] = [
    { table: 'members', id: newRow(), set: { role: 'captain', van: 1, hasAccount: true } },
    { table: 'devices', id: String(device), set },
  ];
  const draft = {
    device: SERVER_DEVICE,
    seq: device,
    logicalTimestamp: MEETING_AT - 1,
    createdAt: MEETING_AT - 1,
    patches,
  };
  return signChange(draft, teamId, getSecret('server')).bytes;
});

async function main(): Promise<void> {
  const ends = {
    peripheral: await openEndpoint('peripheral', log),
    central: await openEndpoint('central', log),
  };
  const frames: { from: string; hex: string }[] = [];
  while (ROLES.some((role) => ends[role].sentFrames.length > 0))
    for (const from of ROLES)
      for (const frame of ends[from].sentFrames.splice(0)) {
        frames.push({ from, hex: bytesToHex(frame) });
        await ends[from === 'central' ? 'peripheral' : 'central'].handleFrame(frame);
      }
  const uuids = { service: ends.central.service, write: WRITE_UUID, notify: NOTIFY_UUID };
  console.log(JSON.stringify({ uuids, log: log.map((bytes) => bytesToHex(bytes)), frames }));
}

void main();
