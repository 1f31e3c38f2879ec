// The link is `legwork://u/` and base64url of a team tag, a version and an encrypted batch of changes. The cipher
// authenticates the whole batch, so a link that is cut short or damaged yields no change at all.
import { gcmsiv } from '@noble/ciphers/aes.js';
import { equalBytes } from '@noble/curves/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { packBatch, unpackBatch } from '../bluetooth/batches';
import type { Credentials } from '../credentials';

const LINK_PREFIX = 'legwork://u/';
/** A browser that opens the link puts its own origin in place of the scheme. */
const TOKEN_PATTERN = /(?:legwork:\/|^https?:\/\/[^/\s]+)\/u\/([\w-]{1,4000})/gi;
const TEAM_TAG_BYTES = 2;
const LINK_VERSION = 2;
const HEADER_BYTES = TEAM_TAG_BYTES + 1;
/** With AES-GCM-SIV, a repeated nonce reveals only that two links are identical, so the link need not carry one. */
const FIXED_NONCE = new Uint8Array(12);

type TeamIdentity = Pick<Credentials, 'teamId' | 'teamSecret'>;

const getTeamTag = ({ teamId }: TeamIdentity) => sha256(utf8ToBytes(teamId)).subarray(0, TEAM_TAG_BYTES);

const getHeader = (team: TeamIdentity) => Uint8Array.of(...getTeamTag(team), LINK_VERSION);

const createCipher = ({ teamId, teamSecret }: TeamIdentity) =>
  gcmsiv(hkdf(sha256, teamSecret, utf8ToBytes(teamId), utf8ToBytes('legwork update'), 32), FIXED_NONCE);

export function encodeLink(changes: readonly Uint8Array[], team: TeamIdentity): string {
  const ciphertext = createCipher(team).encrypt(packBatch(changes));
  return LINK_PREFIX + base64urlnopad.encode(concatBytes(getHeader(team), ciphertext));
}

export const findLinkTokens = (text: string): string[] =>
  [...text.matchAll(TOKEN_PATTERN)].map(([, token = '']) => token);

export const hasUpdateLink = (text: string): boolean => findLinkTokens(text).length > 0;

export function decodeLinkToken(token: string, team: TeamIdentity): Uint8Array[] | 'damaged' | 'otherTeam' {
  let hasOwnTag = true;
  try {
    const bytes = base64urlnopad.decode(token);
    if (bytes.length <= HEADER_BYTES) return 'damaged';
    hasOwnTag = equalBytes(bytes.subarray(0, TEAM_TAG_BYTES), getTeamTag(team));
    const batch = createCipher(team).decrypt(bytes.slice(HEADER_BYTES));
    // If this team's key decrypts the link, a different header is damage.
    return equalBytes(bytes.subarray(0, HEADER_BYTES), getHeader(team)) ? unpackBatch(batch) : 'damaged';
  } catch {
    return hasOwnTag ? 'damaged' : 'otherTeam';
  }
}
