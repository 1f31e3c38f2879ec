// What derives from the team's secret. The service UUID is public, and tells nothing of the key.
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Credentials } from '../credentials';

export type TeamKeys = ReturnType<typeof deriveTeamKeys>;

export function deriveTeamKeys({ teamId, teamSecret }: Pick<Credentials, 'teamId' | 'teamSecret'>) {
  const prologue = utf8ToBytes(`legwork bluetooth ${teamId}`);
  const derive = (use: string, length: number) =>
    hkdf(sha256, teamSecret, prologue, utf8ToBytes(use), length);
  return {
    service: bytesToHex(derive('service', 16)).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    prologue,
    sharedKey: derive('handshake', 32),
  };
}
