import { requireOptionalNativeModule } from 'expo';
import type { PeripheralModule } from './peripheral';

interface BlePeripheralModule extends PeripheralModule {
  /** Android's foreground service. It can be started only while the app is in front. */
  startRaceService(title: string, text: string): Promise<void>;
  stopRaceService(): Promise<void>;
}

/** `modules/ble-peripheral`, or null in a build without it. */
export const blePeripheral = requireOptionalNativeModule<BlePeripheralModule>('BlePeripheral');
