// Size limits, progress and cancellation, which are common to every file format.
import type { PickedFile } from '@/lib/files';
import { getRejection, ImportError, rejectInput, type Rejection } from './rejection';

export const BYTES_PER_MB = 1024 * 1024;

/** `document` applies to what a library parses in large parts: KML, GeoJSON and the inflated XML of a workbook. */
export const fileLimitsMB = { file: 25, document: 10, table: 2 } as const;

export interface ReadOptions {
  /** Awaited between units of work, with the progress from 0 to 1. */
  pause?(progress: number): Promise<void>;
  signal?: { aborted: boolean };
  onError?(error: unknown, rejection: Rejection): void;
}

/** How long a reader may block frames and touches before it yields. */
const TIME_SLICE_MS = 20;

/** A `pause` that calls `yieldControl` the first time, and then once for each time slice. */
export function createTimeSlicedPause(
  clock: { uptime(): number },
  yieldControl: (progress: number) => Promise<void>,
) {
  let resumedAt = -Infinity;
  return async (progress: number): Promise<void> => {
    if (clock.uptime() - resumedAt < TIME_SLICE_MS) return;
    await yieldControl(progress);
    resumedAt = clock.uptime();
  };
}

export async function reportProgress({ pause, signal }: ReadOptions, progress: number): Promise<void> {
  await pause?.(progress);
  if (signal?.aborted) rejectInput('cancelled');
}

export function assertSize(sizeBytes: number, limitMB: number): void {
  if (sizeBytes > limitMB * BYTES_PER_MB) throw new ImportError({ cause: 'tooLarge', limitMB });
}

/** Runs `parse` on the file's bytes. A file over the limit is rejected before it is read. */
export async function parseFile<Content>(
  file: PickedFile,
  options: ReadOptions,
  parse: (bytes: Uint8Array) => Promise<Content>,
): Promise<Content | Rejection> {
  try {
    assertSize(file.sizeBytes, fileLimitsMB.file);
    const bytes = await file.read().catch((error) => rejectInput('unreadable', error));
    // A content provider may report no size.
    assertSize(bytes.length, fileLimitsMB.file);
    return bytes.length > 0 ? await parse(bytes) : rejectInput('emptyFile');
  } catch (error) {
    const rejection = getRejection(error);
    options.onError?.(error, rejection);
    return rejection;
  }
}
