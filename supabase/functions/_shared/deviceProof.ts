// A phone's signed statement that it belongs to an account. It links the two again after a restore has lost the link.
import { ed25519 } from '@noble/curves/ed25519.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

const getProofText = (teamId: string, userId: string) => utf8ToBytes(`legwork account ${teamId} ${userId}`);

export const signDeviceProof = (teamId: string, userId: string, secretKey: Uint8Array): Uint8Array =>
  ed25519.sign(getProofText(teamId, userId), secretKey);

export const isValidDeviceProof = (
  proof: Uint8Array,
  teamId: string,
  userId: string,
  publicKey: Uint8Array,
): boolean => ed25519.verify(proof, getProofText(teamId, userId), publicKey, { zip215: false });
