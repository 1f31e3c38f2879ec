// Keeps the diagnostics log across restarts. Each area is one storage entry, so a write covers only those that changed.
import type { Host, Unsubscribe } from '@/lib/ports';
import { STORAGE_ROOT } from '@/sync/logStorage';

const KEY_PREFIX = `${STORAGE_ROOT}diagnostics/`;
/** Long enough to batch a burst and to let a tap's own write go first; shorter than iOS's background wake window. */
const SAVE_DELAY_MS = 5000;

/** Returns a function that saves at once, and never rejects. */
export function persistDiagnostics({
  diagnostics,
  storage,
  clock,
  foreground,
}: Pick<Host, 'diagnostics' | 'storage' | 'clock' | 'foreground'>): () => Promise<void> {
  const unsavedAreas = new Set<string>();
  let cancelTimer: Unsubscribe | null = null;
  let hasLoggedFailure = false;

  const loaded = storage.entries(KEY_PREFIX).then(
    (entries) => {
      for (const [key, text] of entries)
        diagnostics.prependLines(key.slice(KEY_PREFIX.length), text.split('\n'));
    },
    (error) => diagnostics.logError('app.loadDiagnosticsFailed', error),
  );

  async function save(): Promise<void> {
    await loaded;
    cancelTimer?.();
    cancelTimer = null;
    const areas = [...unsavedAreas];
    unsavedAreas.clear();
    try {
      await storage.set(areas.map((area) => [KEY_PREFIX + area, diagnostics.getAreaLines(area).join('\n')]));
    } catch (error) {
      areas.forEach((area) => unsavedAreas.add(area));
      // Each new line schedules a save, so logging every failure would retry indefinitely on a full disk.
      if (!hasLoggedFailure) diagnostics.logError('app.saveDiagnosticsFailed', error);
      hasLoggedFailure = true;
    }
  }

  diagnostics.subscribe((area) => {
    unsavedAreas.add(area);
    cancelTimer ??= clock.after(SAVE_DELAY_MS, save);
  });
  foreground.subscribe((isForeground) => isForeground || save());
  return save;
}
