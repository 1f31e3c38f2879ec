import type { ZodType } from 'zod';
import type { KeyValueStore } from './ports';

/** One JSON value under one key. It reads as null when it is missing, damaged or of another shape. */
export function storedValue<T>(storage: KeyValueStore, key: string, shape: ZodType<T>) {
  return {
    async read(): Promise<T | null> {
      try {
        return shape.parse(JSON.parse((await storage.get(key)) ?? ''));
      } catch {
        return null;
      }
    },
    write: (value: T): Promise<void> => storage.set([[key, JSON.stringify(value)]]),
    erase: (): Promise<void> => storage.remove([key]),
  };
}
