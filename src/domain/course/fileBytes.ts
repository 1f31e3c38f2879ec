import type { PickedFile } from '@/lib/files';

export const BYTES_PER_MB = 1024 * 1024;

export const fileLimitsMB = { gpx: 25, table: 2 } as const;

export type FileRefusal = { cause: 'tooLarge'; limitMB: number } | { cause: 'unreadable' | 'emptyFile' };

/** A file past the limit is refused before it is read. */
export async function readBytes(file: PickedFile, limitMB: number): Promise<Uint8Array | FileRefusal> {
  if (file.sizeBytes > limitMB * BYTES_PER_MB) return { cause: 'tooLarge', limitMB };
  try {
    const bytes = await file.read();
    return bytes.length > 0 ? bytes : { cause: 'emptyFile' };
  } catch {
    return { cause: 'unreadable' };
  }
}
