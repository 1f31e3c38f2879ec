import type { Services } from '@/services';
import type { CoreStores } from '../coreStores';
import { createAlarmStore } from './alarmStore';

export const createAlarmStores = (services: Services, core: CoreStores) => ({
  alarms: createAlarmStore(services, core),
});
