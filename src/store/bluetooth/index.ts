import type { Services } from '@/services';
import type { CoreStores } from '../coreStores';
import { createBluetoothStore } from './bluetoothStore';

export const createBluetoothStores = (services: Services, core: CoreStores) => ({
  bluetooth: createBluetoothStore(services, core),
});
