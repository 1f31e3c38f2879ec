// Everything that phones say once a link is encrypted. A message is its kind, then its fields, in MessagePack.
// The order of the kinds and of their fields is part of version 1.
import { decodeMulti, Encoder } from '@msgpack/msgpack';
import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { SIGNATURE_BYTES } from '@shared/change';
import { limits } from '@shared/limits';
import { insist } from './breach';

export const WIRE_VERSION = 1;
export const DIGEST_BYTES = 8;

const count = z.int().nonnegative();
const bytes = z.custom<Uint8Array>((value) => value instanceof Uint8Array);
const sized = (length: number) => bytes.refine((value) => value.length === length);

const parting = z.enum(['duplicate', 'crowded', 'leaving', 'refused', 'silent', 'broken']);
/** `isHidden` marks a locked iPhone, which another locked iPhone could not find again. */
const about = { clock: z.int(), links: count, isHidden: z.boolean() };

const shapes = {
  hello: z.object({ device: count, proof: sized(SIGNATURE_BYTES), ...about }),
  who: z.object({}),
  admission: z.object({ change: bytes }),
  about: z.object(about),
  goodbye: z.object({ parting }),
  digest: z.object({ digest: sized(DIGEST_BYTES) }),
  same: z.object({}),
  ranges: z.object({ isReply: z.boolean(), ranges: z.array(z.union([count, z.array(count)])) }),
  batch: z.object({ packed: bytes }),
  piece: z.object({ id: z.string().max(24), total: count, offset: count, part: bytes }),
  resume: z.object({ offset: count }),
  stored: z.object({}),
  unsaved: z.object({}),
};

type Kind = keyof typeof shapes;
type Fields<Shape> = { [F in keyof Shape]: z.output<Shape[F]> };
export type Message<K extends Kind = Kind> = {
  [T in K]: { kind: T } & Fields<(typeof shapes)[T]['shape']>;
}[K];
export type Send = (message: Message) => void;
export type Parting = z.output<typeof parting>;
export type About = z.output<typeof shapes.about>;

const kinds = Object.keys(shapes) as Kind[];
const encoder = new Encoder();

export function encodeMessage(message: Message): Uint8Array {
  const values: Record<string, unknown> = message;
  const fields = Object.keys(shapes[message.kind].shape);
  const sequence = [kinds.indexOf(message.kind), ...fields.map((field) => values[field])];
  return concatBytes(...sequence.map((value) => encoder.encode(value)));
}

/** Throws on anything but a well-formed message. */
export function decodeMessage(encoded: Uint8Array): Message {
  const [number, ...values] = decodeMulti(encoded, { maxArrayLength: 4 * limits.changes, maxMapLength: 0 });
  const kind = kinds.find((_, index) => index === number);
  insist(kind !== undefined, 'a message is of a known kind');
  const fields = Object.keys(shapes[kind].shape).map((field, index) => [field, values[index]]);
  return { ...shapes[kind].parse(Object.fromEntries(fields)), kind } as Message;
}
