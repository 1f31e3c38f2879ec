import type { ZodType } from 'zod';
import type { Host } from './ports';

/** One JSON value under one key. It reads as null when it is missing, damaged or of another shape. */
export function createStoredValue<T>(
  { storage, diagnostics }: Pick<Host, 'storage' | 'diagnostics'>,
  key: string,
  shape: ZodType<T>,
) {
  return {
    async read(): Promise<T | null> {
      try {
        const json = await storage.get(key);
        return json === null ? null : shape.parse(JSON.parse(json));
      } catch (error) {
        diagnostics.logError('storage.readValueFailed', error, { name: key.split('/').at(-1) });
        return null;
      }
    },
    write: (value: T): Promise<void> => storage.set([[key, JSON.stringify(value)]]),
    erase: (): Promise<void> => storage.remove([key]),
  };
}
