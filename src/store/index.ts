// Builds one phone's stores from its services. Nothing here is global, so a test can hold twelve phones.
import { i18n } from '@/i18n';
import type { Services } from '@/services';
import { createAlarmStores } from './alarms';
import { createBluetoothStores } from './bluetooth';
import { createCloudStores } from './cloud';
import { createCoreStores } from './coreStores';
import { createPractice } from './practice';
import { startRaceService } from './raceService';

export type Stores = Awaited<ReturnType<typeof createStores>>;

/** Resolves with the last team open. It reads storage, and never waits on a network. */
export async function createStores(services: Services) {
  const core = createCoreStores(services);
  await core.settings.getState().load();
  const stores = {
    ...core,
    practice: createPractice(services, core),
    ...(await createCloudStores(services, core)),
    ...createBluetoothStores(services, core),
  };
  startRaceService(services, core);
  await core.team
    .getState()
    .openLast()
    .catch((error) => {
      services.diagnostics.logError('app.openTeamFailed', error);
      core.notices.getState().show({ text: i18n.t('storage.unreadable'), isProblem: true });
    });
  await core.clockSkews.getState().waitUntilLoaded();
  // Created last, because it cancels every alarm while no team is open.
  return { ...stores, ...createAlarmStores(services, core) };
}
