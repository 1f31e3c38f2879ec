// The messages of an encrypted link. A message is its kind's index, then its fields, in MessagePack. The order of
// the kinds and of their fields, and the goodbye reasons, are part of version 1. A reader ignores extra fields, so a
// message's last field may be optional.
import { decodeMulti, Encoder } from '@msgpack/msgpack';
import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { SIGNATURE_BYTES } from '@shared/change';
import { limits } from '@shared/limits';
import { assertProtocol } from './protocolError';

export const WIRE_VERSION = 1;
export const DIGEST_BYTES = 8;

const count = z.int().nonnegative();
const bytes = z.custom<Uint8Array>((value) => value instanceof Uint8Array);
const defineFixedBytes = (length: number) => bytes.refine((value) => value.length === length);

const goodbyeReason = z.enum(['duplicate', 'crowded', 'leaving', 'refused', 'silent', 'broken']);
const senderInfo = {
  clock: z.int(),
  linkCount: count,
  /** Marks a locked iPhone, which only an iPhone in use can discover. */
  isHidden: z.boolean(),
  requestsOffers: z.literal(true).optional(),
};

export const packedRangesSchema = z.array(z.union([count, z.array(count)]));

const schemas = {
  hello: z.object({ device: count, proof: defineFixedBytes(SIGNATURE_BYTES), ...senderInfo }),
  registrationRequest: z.object({}),
  registration: z.object({ change: bytes }),
  info: z.object(senderInfo),
  goodbye: z.object({ reason: goodbyeReason }),
  digest: z.object({ digest: defineFixedBytes(DIGEST_BYTES) }),
  digestMatch: z.object({}),
  ranges: z.object({ isFinal: z.boolean(), ranges: packedRangesSchema }),
  batch: z.object({ packed: bytes }),
  chunk: z.object({ id: z.string().max(24), total: count, offset: count, part: bytes }),
  resume: z.object({ offset: count }),
  stored: z.object({}),
  storeFailed: z.object({}),
  offer: z.object({ runs: z.array(count) }),
  accept: z.object({ index: count, count }),
  acceptedBatch: z.object({ packed: bytes }),
};

type Kind = keyof typeof schemas;
type Fields<Shape> = { [F in keyof Shape]: z.output<Shape[F]> };
export type Message<K extends Kind = Kind> = {
  [T in K]: { kind: T } & Fields<(typeof schemas)[T]['shape']>;
}[K];
export type SendMessage = (message: Message) => void;
export type SenderInfo = Fields<typeof senderInfo>;
/** `lost` means that the radio connection ended. The other reasons are sent in a goodbye. */
export type CloseReason = z.output<typeof goodbyeReason> | 'lost';

const kinds = Object.keys(schemas) as Kind[];
const encoder = new Encoder();

export function encodeMessage(message: Message): Uint8Array {
  const values: Record<string, unknown> = message;
  const fields = Object.keys(schemas[message.kind].shape);
  const sequence = [kinds.indexOf(message.kind), ...fields.map((field) => values[field])];
  return concatBytes(
    ...sequence.filter((value) => value !== undefined).map((value) => encoder.encode(value)),
  );
}

/** Throws on anything but a well-formed message. */
export function decodeMessage(encoded: Uint8Array): Message {
  const [number, ...values] = decodeMulti(encoded, { maxArrayLength: 4 * limits.changes, maxMapLength: 0 });
  const kind = kinds.find((_, index) => index === number);
  assertProtocol(kind !== undefined, 'unknownMessageKind');
  const fields = Object.keys(schemas[kind].shape).map((field, index) => [field, values[index]]);
  return { ...schemas[kind].parse(Object.fromEntries(fields)), kind } as Message;
}
