// This phone's own preferences. They are never synced.
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { i18n } from '@/i18n';
import type { Services } from '@/services';
import { STORAGE_ROOT } from '@/sync/logStorage';
import type { NoticeStore } from './noticeStore';

const KEY = `${STORAGE_ROOT}settings`;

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
  return createStore<SettingsState>()((set, get) => ({
    units: localUnits,
    appearance: 'system',
    notifications: true,
    wakeLeadMin: 20,
    async load() {
      try {
        set(schema.partial().parse(JSON.parse((await storage.get(KEY)) ?? '{}')));
      } catch {
        // Unreadable preferences must not keep anyone from the race: the defaults stand.
      }
    },
    async change(settings) {
      set(settings);
      await storage
        .set([[KEY, JSON.stringify(schema.parse(get()))]])
        .catch(() => notices.getState().show({ text: i18n.t('storage.fault.storage'), isProblem: true }));
    },
  }));
}
