// What a phone is given when it is registered with a team, and where it keeps that.
import { base64 } from '@scure/base';
import { z } from 'zod';
import { changeId, getOrigin } from '@shared/ids';
import type { Host } from '@/lib/ports';
import { SaveError } from './drafting';
import { getTeamPrefix, TEAMS_ROOT } from './logStorage';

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

const getCredentialsKey = (teamId: string) => `legwork.1.team.${teamId}`;
const getSequenceKey = (teamId: string) => `legwork.1.sequence.${teamId}`;
const getDeviceKey = (teamId: string) => `${getTeamPrefix(teamId)}device`;

export function createKeyring({
  storage,
  vault,
  diagnostics,
}: Pick<Host, 'storage' | 'vault' | 'diagnostics'>) {
  return {
    async save(credentials: Credentials): Promise<void> {
      try {
        await vault.set(getCredentialsKey(credentials.teamId), JSON.stringify(stored.encode(credentials)));
        await storage.set([[getDeviceKey(credentials.teamId), String(credentials.device)]]);
      } catch (cause) {
        throw new SaveError('storage', cause);
      }
    },

    /**
     * Null if the phone must be registered. The iOS keychain outlives a reinstall and the log does not, so a key is
     * valid only with its mark beside the log.
     */
    async load(teamId: string): Promise<Credentials | null> {
      const [secret, mark] = await Promise.all([
        vault.get(getCredentialsKey(teamId)),
        storage.get(getDeviceKey(teamId)),
      ]);
      try {
        return secret && mark ? stored.decode(JSON.parse(secret)) : null;
      } catch (error) {
        diagnostics.logError('log.credentialsDamaged', error);
        return null;
      }
    },

    /**
     * Call as a change numbered `seq` is stored. The keychain is a separate store from the log, so a log that loses its
     * last entries gets a gap, and no sequence number is used twice. The log alone is enough to save a tap, so this
     * write is not awaited: a keychain that is slow or unavailable neither delays nor rejects one.
     */
    reserveSeq({ teamId, device }: Credentials, seq: number): void {
      vault
        .set(getSequenceKey(teamId), changeId({ device, seq }))
        .catch((error) => diagnostics.logError('log.sequenceUnsaved', error));
    },

    async loadReservedSeq({ teamId, device }: Credentials): Promise<number> {
      const reservedId = await vault
        .get(getSequenceKey(teamId))
        .catch((error) => diagnostics.logError('log.sequenceUnreadable', error));
      const reserved = getOrigin(reservedId ?? '');
      return reserved.device === device ? reserved.seq : 0;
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
      await vault.remove(getCredentialsKey(teamId));
      await vault.remove(getSequenceKey(teamId));
      await storage.remove(await storage.keys(getTeamPrefix(teamId)));
    },
  };
}
