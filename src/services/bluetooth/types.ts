import type { Permission } from 'react-native';
import type { Radio } from '@/sync/bluetooth/radio';
import type { CreateManager } from './central';
import type { PeripheralModule } from './peripheral';

export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface BluetoothService {
  /** Android 11 and older let only an app with the location permission scan. */
  needsLocation: boolean;
  /** Never prompts. Always true on iOS, which reports a denial as the radio's state. */
  isPermitted(): Promise<boolean>;
  askPermission(): Promise<void>;
  /** iOS prompts on the first call, so explain first. Throws where the native code is missing. */
  openRadio(): Radio;
  openSettings(page: SettingsPage): Promise<void>;
}

/** Every native API that the service calls. */
export interface NativeBluetooth {
  /** Null on iOS. */
  androidApiLevel: number | null;
  permissions: {
    check(permission: Permission): Promise<boolean>;
    requestMultiple(permissions: Permission[]): Promise<unknown>;
  };
  linking: { openSettings(): Promise<void>; sendIntent(action: string): Promise<void> };
  createManager: CreateManager;
  /** `modules/ble-peripheral`, or null in a build without it. */
  peripheralModule: PeripheralModule | null;
}
