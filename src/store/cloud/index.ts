import type { Services } from '@/services';
import type { CoreStores } from '../coreStores';

export async function createCloudStores(_services: Services, _core: CoreStores) {
  return {};
}
