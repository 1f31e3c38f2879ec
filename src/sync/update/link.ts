// The link is `legwork://u/` and base64url of a team tag, a version, a nonce and the encrypted changes. The cipher
// authenticates all the changes at once, so a link that is cut short or damaged yields none.
import { decode, encode } from '@msgpack/msgpack';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { equalBytes } from '@noble/curves/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { deflateSync, inflateSync } from 'fflate';
import { z } from 'zod';
import type { RandomBytes } from '@/lib/ports';
import type { Credentials } from '../credentials';

const LINK_PREFIX = 'legwork://u/';
/** The length limit bounds what a token can inflate to. A browser shows the link as a path, without its scheme. */
const TOKEN_PATTERN = /(?:legwork:\/|^https?:\/\/[^/\s]+)\/u\/([\w-]{1,4000})/gi;
const TEAM_TAG_BYTES = 2;
const LINK_VERSION = 2;
const HEADER_BYTES = TEAM_TAG_BYTES + 1;
const NONCE_BYTES = 12;

const payloadSchema = z.array(z.instanceof(Uint8Array));

type TeamIdentity = Pick<Credentials, 'teamId' | 'teamSecret'>;

const getTeamTag = ({ teamId }: TeamIdentity) => sha256(utf8ToBytes(teamId)).subarray(0, TEAM_TAG_BYTES);

const getHeader = (team: TeamIdentity) => Uint8Array.of(...getTeamTag(team), LINK_VERSION);

const createCipher = ({ teamId, teamSecret }: TeamIdentity, nonce: Uint8Array) =>
  chacha20poly1305(hkdf(sha256, teamSecret, utf8ToBytes(teamId), utf8ToBytes('legwork update'), 32), nonce);

export const compressPayload = (parts: readonly Uint8Array[]): Uint8Array => deflateSync(encode(parts));

export function encodeLink(
  changes: readonly Uint8Array[],
  team: TeamIdentity,
  randomBytes: RandomBytes,
): string {
  const nonce = randomBytes(NONCE_BYTES);
  const ciphertext = createCipher(team, nonce).encrypt(compressPayload(changes));
  return LINK_PREFIX + base64urlnopad.encode(concatBytes(getHeader(team), nonce, ciphertext));
}

export const findLinkTokens = (text: string): string[] =>
  [...text.matchAll(TOKEN_PATTERN)].map(([, token = '']) => token);

export const hasUpdateLink = (text: string): boolean => findLinkTokens(text).length > 0;

export function decodeLinkToken(token: string, team: TeamIdentity): Uint8Array[] | 'damaged' | 'otherTeam' {
  let hasOwnTag = true;
  try {
    const bytes = base64urlnopad.decode(token);
    const ciphertextStart = HEADER_BYTES + NONCE_BYTES;
    if (bytes.length <= ciphertextStart) return 'damaged';
    hasOwnTag = equalBytes(bytes.subarray(0, TEAM_TAG_BYTES), getTeamTag(team));
    const cipher = createCipher(team, bytes.slice(HEADER_BYTES, ciphertextStart));
    const payload = cipher.decrypt(bytes.subarray(ciphertextStart));
    // If this team's key decrypts the link, a different header is damage.
    if (!equalBytes(bytes.subarray(0, HEADER_BYTES), getHeader(team))) return 'damaged';
    return payloadSchema.parse(decode(inflateSync(payload)));
  } catch {
    return hasOwnTag ? 'damaged' : 'otherTeam';
  }
}
