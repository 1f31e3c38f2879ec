// Keeps the open team in sync with the server.
import { getErrorText } from '@/i18n/errorText';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { createPoller } from '@/sync/cloud/poller';
import { createReconciler, type MembershipStatus } from '@/sync/cloud/reconciler';
import { CloudError, isTeamGoneCode, isTeamGoneError } from '@/sync/cloud/server';
import type { Replica } from '@/sync/replica';
import { runWhileRealTeamOpen } from '../teamStore';
import type { CloudContext } from './context';
import { createForecaster } from './forecaster';
import { getPollIntervalMs } from './pollInterval';
import { announceRejections } from './rejections';
import { createStatusTracker, type StatusTracker } from './statusTracker';

const ACTIVE_AFTER_TOUCH_MS = 2 * MINUTE_MS;
const ACTIVE_AFTER_CHANGE_MS = 20 * SECOND_MS;

export type RemovalHandler = (replica: Replica, status: Exclude<MembershipStatus, 'member'>) => Promise<void>;
export type OpenTeam = ReturnType<typeof followOpenTeam>;

function startSyncing(
  context: CloudContext,
  replica: Replica,
  tracker: StatusTracker,
  handleRemoval: RemovalHandler,
) {
  const { host } = context;
  const reconciler = createReconciler(replica, context.getServer(), host, context.getUserId);
  const forecaster = createForecaster(context, replica);
  let touchedAt = host.clock.now();
  let changedAt = -Infinity;

  const isActive = () =>
    Math.abs(host.clock.now() - touchedAt) < ACTIVE_AFTER_TOUCH_MS ||
    Math.abs(host.clock.now() - changedAt) < ACTIVE_AFTER_CHANGE_MS;

  function handleSyncError(error: unknown): void {
    if (context.team.getState().replica !== replica) return;
    const errorCode = context.reportError('syncFailed', error);
    const needsNotice = errorCode === 'storage' || isTeamGoneError(error);
    if (needsNotice && context.status.getState().errorCode !== errorCode)
      context.showNotice({ text: getErrorText(errorCode), isProblem: true });
    tracker.recordFailure(errorCode);
  }

  async function sync(): Promise<void> {
    try {
      const membershipStatus = await reconciler.run();
      if (membershipStatus !== 'member') return await handleRemoval(replica, membershipStatus);
    } catch (error) {
      handleSyncError(error);
      throw error;
    }
    tracker.recordSuccess();
    // If the forecast fails, the old temperatures remain, and are marked once they are stale.
    if (forecaster.isDue())
      void context.tryAction(async () => (await forecaster.refresh()) && poller.trigger());
  }

  const getIntervalMs = () =>
    getPollIntervalMs(replica.team, host.clock.now(), {
      isForeground: host.foreground.isForeground(),
      isActive: isActive(),
    });
  const poller = createPoller(host, sync, getIntervalMs, isTeamGoneError);
  const unsubscribe = replica.subscribe(({ source }) => {
    changedAt = host.clock.now();
    // The screen shows a tap before any time goes on sending it.
    if (source !== 'server') void host.yieldToEventLoop().then(poller.trigger);
  });
  tracker.showBusy();
  poller.trigger();

  return {
    teamId: replica.credentials.teamId,
    sync: poller.run,
    showBusy: tracker.showBusy,
    /** For when the app comes to the foreground, or the network changes. */
    resume(): void {
      tracker.expireLastSync();
      poller.trigger();
    },
    /** For when the server lists the team. Polling stops for one that it lacked, as during a restore. */
    resumeIfGone(): void {
      if (isTeamGoneCode(context.status.getState().errorCode)) poller.trigger();
    },
    recordTouch(): void {
      if (!isActive()) void host.yieldToEventLoop().then(poller.trigger);
      touchedAt = host.clock.now();
    },
    stop(): void {
      unsubscribe();
      poller.stop();
      reconciler.stop();
    },
  };
}

export function followOpenTeam(context: CloudContext, handleRemoval: RemovalHandler) {
  let current: ReturnType<typeof startSyncing> | null = null;

  runWhileRealTeamOpen(context.team, (replica) => {
    const tracker = createStatusTracker(context, replica);
    const stopAnnouncing = announceRejections(context, replica);
    current = context.host.cloud && startSyncing(context, replica, tracker, handleRemoval);
    return () => {
      current?.stop();
      current = null;
      stopAnnouncing();
      tracker.stop();
      void context.account.getState().noteTeam(replica);
    };
  });

  return {
    /** Null with no server or no real team open. */
    get current() {
      return current;
    },
    requireCurrent() {
      if (!current) throw new CloudError(context.team.getState().isPractice ? 'practice' : 'noServer');
      return current;
    },
  };
}
