// This phone's own preferences. They are never synced.
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { i18n } from '@/i18n';
import { createFormat, type Format } from '@/i18n/format';
import type { ClockFormat } from '@/lib/duration';
import { createStoredValue } from '@/lib/storedValue';
import type { Services } from '@/services';
import { STORAGE_ROOT } from '@/sync/logStorage';
import type { NoticeStore } from './noticeStore';

const schema = z.object({
  units: z.enum(['metric', 'imperial']),
  clockFormat: z.enum(['system', '12h', '24h']),
  appearance: z.enum(['system', 'light', 'dark']),
  notifications: z.boolean(),
  /** How long before "Leave by" to wake the resting van. */
  wakeLeadMin: z.number(),
});

export type Settings = z.infer<typeof schema>;

interface SettingsState extends Settings {
  /** The phone's own setting, which applies while `clockFormat` is `system`. */
  systemClockFormat: ClockFormat;
  load(): Promise<void>;
  change(settings: Partial<Settings>): Promise<void>;
}

export const getClockFormat = ({ clockFormat, systemClockFormat }: SettingsState): ClockFormat =>
  clockFormat === 'system' ? systemClockFormat : clockFormat;

/** The formatter for text that a store shows to the user. Screens call `useFormat`. */
export const createUserFormat = (settings: SettingsState, timeZone: string): Format =>
  createFormat(settings.units, timeZone, getClockFormat(settings));

export function createSettingsStore(services: Services, notices: NoticeStore) {
  const { storage, foreground, diagnostics, localUnits, getSystemClockFormat } = services;
  const stored = createStoredValue({ storage, diagnostics }, `${STORAGE_ROOT}settings`, schema.partial());
  const store = createStore<SettingsState>()((set, get) => ({
    units: localUnits,
    clockFormat: 'system',
    systemClockFormat: getSystemClockFormat(),
    appearance: 'system',
    notifications: true,
    wakeLeadMin: 20,
    load: async () => set((await stored.read()) ?? {}),
    async change(settings) {
      set(settings);
      await stored.write(schema.parse(get())).catch((error) => {
        diagnostics.logError('settings.write', error);
        notices.getState().show({ text: i18n.t('storage.error.storage'), isProblem: true });
      });
    },
  }));

  // The system setting can change while the app is in the background.
  foreground.subscribe(() => {
    const systemClockFormat = getSystemClockFormat();
    if (systemClockFormat !== store.getState().systemClockFormat) store.setState({ systemClockFormat });
  });
  return store;
}
