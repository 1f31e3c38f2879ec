import type { Services } from '@/services';
import type { CoreStores } from '../coreStores';

export function createBluetoothStores(_services: Services, _core: CoreStores) {
  return {};
}
