import { i18n } from '@/i18n';
import type { Services } from '@/services';
import type { CoreStores } from '../coreStores';
import { createStatusStore } from './statusStore';

export async function createCloudStores(_services: Services, core: CoreStores) {
  async function refuse(): Promise<boolean> {
    core.notices.getState().show({ text: i18n.t('cloud.fault.practice') });
    return false;
  }
  return {
    cloudStatus: createStatusStore(),
    online: {
      syncNow: refuse,
      claim: (_entryId: string) => refuse(),
      link: (_entryId: string, _memberId: string) => refuse(),
      unclaim: (_entryId: string) => refuse(),
      replaceInviteCode: refuse,
      refreshForecast: refuse,
    },
  };
}
