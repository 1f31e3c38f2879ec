// Runs Android's race service for the open team. Cloud sync, Bluetooth and alarm updates all rely on it while the
// phone is locked.
import type { Services } from '@/services';
import type { CoreStores } from '../coreStores';
import { createUserFormat } from '../settingsStore';
import { runWhileRealTeamOpen } from '../teamStore';
import { controlRaceService } from './controller';
import { buildServiceNotification } from './notification';

export function startRaceService(services: Services, core: CoreStores): void {
  function getNotification() {
    const { team, me } = core.team.getState();
    const { attachTo } = core.clockSkews.getState();
    const format = createUserFormat(core.settings.getState(), team.race.timeZone);
    return buildServiceNotification(attachTo(team), me.van, services.clock.now(), format);
  }
  runWhileRealTeamOpen(core.team, (replica) => controlRaceService(services, replica, getNotification));
}
