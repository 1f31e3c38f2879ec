// What a phone is given when it is admitted to a team, and where it keeps that.
import { base64 } from '@scure/base';
import { z } from 'zod';
import type { Host } from '@/lib/ports';
import { teamPrefix, TEAMS_ROOT } from './logStorage';

const bytes = z.codec(z.string(), z.custom<Uint8Array>(), {
  decode: (text) => base64.decode(text),
  encode: (value) => base64.encode(value),
});

const stored = z.object({
  teamId: z.string(),
  /** The public key that the server signs this team's changes with. */
  serverKey: bytes,
  /** Shared by the team's phones. Bluetooth discovery and encryption derive from it. */
  teamSecret: bytes,
  memberId: z.string(),
  device: z.number(),
  /** This phone's Ed25519 key. */
  secretKey: bytes,
});

export type Credentials = z.output<typeof stored>;

const vaultKey = (teamId: string) => `legwork.1.team.${teamId}`;
const deviceKey = (teamId: string) => `${teamPrefix(teamId)}device`;

export function createKeyring({ storage, vault }: Pick<Host, 'storage' | 'vault'>) {
  return {
    async save(credentials: Credentials): Promise<void> {
      await vault.set(vaultKey(credentials.teamId), JSON.stringify(stored.encode(credentials)));
      await storage.set([[deviceKey(credentials.teamId), String(credentials.device)]]);
    },

    /**
     * Null where the phone needs admitting. The iOS keychain outlives a reinstall and the log does not, and a key
     * without its log would use sequence numbers twice. So a key counts only with its mark beside the log.
     */
    async load(teamId: string): Promise<Credentials | null> {
      const [secret, mark] = await Promise.all([vault.get(vaultKey(teamId)), storage.get(deviceKey(teamId))]);
      try {
        return secret && mark ? stored.decode(JSON.parse(secret)) : null;
      } catch {
        return null;
      }
    },

    /** Every team that has anything stored on this phone. */
    async teamIds(): Promise<string[]> {
      const keys = await storage.keys(TEAMS_ROOT);
      return [
        ...new Set(keys.map((key) => key.slice(TEAMS_ROOT.length, key.indexOf('/', TEAMS_ROOT.length)))),
      ];
    },

    /** The key goes first, so that a kill half way never leaves it beside part of a log. */
    async erase(teamId: string): Promise<void> {
      await vault.remove(vaultKey(teamId));
      await storage.remove(await storage.keys(teamPrefix(teamId)));
    },
  };
}
