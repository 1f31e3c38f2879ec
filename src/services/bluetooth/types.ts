import type { Radio } from '@/sync/bluetooth/radio';

export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface BluetoothService {
  /** Android 11 and older let only an app with the location permission scan. */
  needsLocation: boolean;
  /** Never prompts. iOS says yes here, and tells of a refusal through the radio's state. */
  isPermitted(): Promise<boolean>;
  askPermission(): Promise<void>;
  /** iOS prompts on the first call, so explain first. Throws where the native code is missing. */
  openRadio(): Radio;
  /** Keeps a phone in a pocket answering, under a notification on Android. Null ends that. */
  keepRunning(notice: { title: string; text: string } | null): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
}
