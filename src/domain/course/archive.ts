import { unzipSync } from 'fflate';
import { BYTES_PER_MB } from './fileBytes';
import { ImportError, rejectInput } from './rejection';

/**
 * Inflates the entries whose path matches `pathPattern`. The declared sizes are summed before anything is inflated,
 * and fflate never writes past an entry's declared size, so memory stays within `limitMB`.
 */
export function extractEntries(
  bytes: Uint8Array,
  pathPattern: RegExp,
  limitMB: number,
): Record<string, Uint8Array> {
  let declaredBytes = 0;
  try {
    unzipSync(bytes, {
      filter({ name, size, originalSize }) {
        if (pathPattern.test(name)) declaredBytes += Math.max(size, originalSize);
        return false;
      },
    });
    if (declaredBytes <= limitMB * BYTES_PER_MB)
      return unzipSync(bytes, { filter: ({ name }) => pathPattern.test(name) });
  } catch (error) {
    rejectInput('damaged', error);
  }
  throw new ImportError({ cause: 'inflatesTooLarge', limitMB });
}
