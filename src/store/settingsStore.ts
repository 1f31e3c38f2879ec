// This phone's own preferences. They are never synced.
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { i18n } from '@/i18n';
import { storedValue } from '@/lib/storedValue';
import type { Services } from '@/services';
import { STORAGE_ROOT } from '@/sync/logStorage';
import type { NoticeStore } from './noticeStore';

const schema = z.object({
  units: z.enum(['metric', 'imperial']),
  appearance: z.enum(['system', 'light', 'dark']),
  notifications: z.boolean(),
  /** How long before "Leave by" to wake the resting van. */
  wakeLeadMin: z.number(),
});

export type Settings = z.infer<typeof schema>;

interface SettingsState extends Settings {
  load(): Promise<void>;
  change(settings: Partial<Settings>): Promise<void>;
}

export function createSettingsStore({ storage, localUnits }: Services, notices: NoticeStore) {
  const stored = storedValue(storage, `${STORAGE_ROOT}settings`, schema.partial());
  return createStore<SettingsState>()((set, get) => ({
    units: localUnits,
    appearance: 'system',
    notifications: true,
    wakeLeadMin: 20,
    load: async () => set((await stored.read()) ?? {}),
    async change(settings) {
      set(settings);
      await stored
        .write(schema.parse(get()))
        .catch(() => notices.getState().show({ text: i18n.t('storage.error.storage'), isProblem: true }));
    },
  }));
}
