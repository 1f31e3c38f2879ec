// Repeatable randomness for tests and benchmarks.
import { createCipheriv, createHash } from 'node:crypto';

export type Seeded = ReturnType<typeof seeded>;

export function seeded(seed: number | string) {
  const stream = createCipheriv(
    'aes-256-ctr',
    createHash('sha256').update(String(seed)).digest(),
    Buffer.alloc(16),
  );
  const fraction = () => stream.update(Buffer.alloc(4)).readUInt32BE() / 2 ** 32;
  const below = (limit: number) => Math.floor(fraction() * limit);
  return {
    fraction,
    below,
    bytes: (length: number) => Uint8Array.from(stream.update(Buffer.alloc(length))),
    pick: <T>(items: readonly T[]) => items[below(items.length)] as T,
    shuffled: <T>(items: readonly T[]) =>
      items
        .map((item) => ({ item, order: fraction() }))
        .sort((a, b) => a.order - b.order)
        .map(({ item }) => item),
  };
}
