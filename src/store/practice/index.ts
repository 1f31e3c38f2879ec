// The practice race: the real machinery on a made-up team, whose every key this phone holds.
import { base64 } from '@scure/base';
import { i18n } from '@/i18n';
import type { Services } from '@/services';
import { getTeamPrefix } from '@/sync/logStorage';
import type { CoreStores } from '../coreStores';
import { PRACTICE_TEAM_ID } from '../teamStore';
import { writePracticeHistory } from './history';
import { getStageSchedule, type PracticeStage } from './stages';

const getStorageKey = (device: number) => `${getTeamPrefix(PRACTICE_TEAM_ID)}keys/${device}`;

export function createPractice(services: Services, { team, notices }: CoreStores) {
  const { storage, clock, localTimeZone, diagnostics } = services;
  const { open, enter, forget } = team.getState();

  function showError(error: unknown): void {
    diagnostics.logError('practice.failed', error);
    notices.getState().show({ text: i18n.t('practice.failed'), isProblem: true });
  }

  async function createRace(stage: PracticeStage): Promise<void> {
    const schedule = getStageSchedule(stage, clock.now(), localTimeZone);
    const { changes, people, captain } = await writePracticeHistory(schedule, services);
    await forget(PRACTICE_TEAM_ID);
    await storage.set(
      people.map(({ device, secretKey }) => [getStorageKey(device), base64.encode(secretKey)]),
    );
    await enter(
      captain,
      changes.map(({ bytes }) => bytes),
    );
  }

  async function switchMember(memberId: string): Promise<void> {
    const { replica } = team.getState();
    const device = [...(replica?.team.devices.values() ?? [])].find(
      (phone) => phone.memberId === memberId,
    )?.number;
    const key = device && (await storage.get(getStorageKey(device)));
    if (replica && device && key)
      await enter({ ...replica.credentials, memberId, device, secretKey: base64.decode(key) }, []);
  }

  return {
    /** Carries on where the practice was left, or begins it. */
    start: (): Promise<void> =>
      open(PRACTICE_TEAM_ID)
        .then((resumed) => (resumed ? undefined : createRace('underWay')))
        .catch(showError),
    reset: (stage: PracticeStage = 'underWay'): Promise<void> => createRace(stage).catch(showError),
    /** Takes over one teammate's phone, with their role and van. */
    viewAs: (memberId: string): Promise<void> => switchMember(memberId).catch(showError),
  };
}
