// Keeps the open team in step with the server.
import { getRaceStatus } from '@/domain/race';
import { i18n } from '@/i18n';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { type Belonging, createReconciler } from '@/sync/cloud/reconciler';
import { createRoutine } from '@/sync/cloud/routine';
import { CloudError } from '@/sync/cloud/server';
import type { Replica } from '@/sync/replica';
import { whileRealTeamOpen } from '../teamStore';
import type { CloudContext } from './context';
import { createForecaster } from './forecaster';
import { announceRefusals } from './refusals';
import { createStatusKeeper } from './statusKeeper';

const pullEveryMs = {
  inFront: { live: 2.5 * SECOND_MS, planning: 8 * SECOND_MS, finished: 30 * SECOND_MS },
  inPocket: { live: 30 * SECOND_MS, planning: 5 * MINUTE_MS, finished: 30 * MINUTE_MS },
};

export type OnOusted = (replica: Replica, belonging: Exclude<Belonging, 'member'>) => Promise<void>;
export type OpenTeam = ReturnType<typeof followOpenTeam>;

function startSyncing(
  context: CloudContext,
  replica: Replica,
  keeper: ReturnType<typeof createStatusKeeper>,
  onOusted: OnOusted,
) {
  const { host } = context;
  const reconciler = createReconciler(replica, context.server(), host);
  const forecaster = createForecaster(context, replica);
  let isInDoubt = false;
  let hasToldOfStorage = false;

  async function sync(): Promise<void> {
    try {
      const belonging = await reconciler.run(isInDoubt);
      if (belonging !== 'member') return await onOusted(replica, belonging);
    } catch (error) {
      keeper.failed();
      if (
        context.getErrorCode(error) === 'storage' &&
        !hasToldOfStorage &&
        context.team.getState().replica === replica
      ) {
        hasToldOfStorage = true;
        context.tell({ text: i18n.t('cloud.error.storage'), isProblem: true });
      }
      throw error;
    }
    keeper.succeeded();
    // A failed forecast leaves the old temperatures standing, and they are marked once they are stale.
    if (forecaster.isDue()) void context.attempt(async () => (await forecaster.refresh()) && routine.nudge());
  }

  const restMs = () =>
    pullEveryMs[host.foreground.isForeground() ? 'inFront' : 'inPocket'][
      getRaceStatus(replica.team, host.clock.now())
    ];
  const routine = createRoutine(host, sync, restMs);
  const unsubscribe = replica.subscribe(({ source }) => {
    // The screen shows a tap before any time goes on sending it.
    if (source !== 'server') void host.yieldToEventLoop().then(routine.nudge);
  });
  keeper.showBusy();
  routine.nudge();

  return {
    teamId: replica.credentials.teamId,
    sync: routine.run,
    showBusy: keeper.showBusy,
    wake(): void {
      keeper.woke();
      routine.nudge();
    },
    async checkMembership(): Promise<void> {
      isInDoubt = true;
      await routine.run();
      isInDoubt = false;
    },
    stop(): void {
      unsubscribe();
      routine.stop();
      reconciler.stop();
    },
  };
}

export function followOpenTeam(context: CloudContext, onOusted: OnOusted) {
  let current: ReturnType<typeof startSyncing> | null = null;

  whileRealTeamOpen(context.team, (replica) => {
    const keeper = createStatusKeeper(context, replica);
    const stopAnnouncing = announceRefusals(context, replica);
    current = context.host.cloud && startSyncing(context, replica, keeper, onOusted);
    return () => {
      current?.stop();
      current = null;
      stopAnnouncing();
      keeper.stop();
      void context.account.getState().noteTeam(replica);
    };
  });

  return {
    /** Null with no server or no real team open. */
    get current() {
      return current;
    },
    required() {
      if (!current) throw new CloudError(context.team.getState().isPractice ? 'practice' : 'noServer');
      return current;
    },
  };
}
