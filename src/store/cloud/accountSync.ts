// Keeps the account in sync with the server: its name, its list of teams, and the teams that are not open.
import { MINUTE_MS } from '@/lib/time';
import { createPoller, type Poller } from '@/sync/cloud/poller';
import type { ClosedTeams } from './closedTeams';
import type { CloudContext } from './context';
import type { OpenTeam, RemovalHandler } from './openTeam';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export function createAccountSync(
  context: CloudContext,
  open: OpenTeam,
  closed: ClosedTeams,
  handleRemoval: RemovalHandler,
): Poller {
  const { getServer } = context;
  const getAccount = context.account.getState;

  async function sendName(): Promise<void> {
    const { displayName } = getAccount();
    // The open team's log already has the name. If that change is not delivered first, the server writes a second one.
    await open.current?.sync();
    await getServer().runAction('rename', { displayName });
    if (getAccount().displayName === displayName) await getAccount().update({ isNameUnsent: false });
  }

  /** Resolves with the ids that the server lists, or with null if the account changed during the request. */
  async function refreshList(): Promise<Set<string> | null> {
    const before = getAccount();
    const [listed, displayName] = await Promise.all([getServer().listTeams(), getServer().getDisplayName()]);
    // The token of a deleted account reads as a new account until it expires.
    if (!displayName && before.displayName) await getServer().checkSignIn();
    const storedIds = await closed.listStoredTeamIds();
    const { identity, teams, isNameUnsent, update } = getAccount();
    if (identity !== before.identity) return null;

    const listedIds = new Set(listed.map(({ teamId }) => teamId));
    const getUnsentCount = (teamId: string) =>
      teams?.find((card) => card.teamId === teamId)?.unsentCount ?? 0;
    // A restored server may not list a team that this phone holds.
    const unlisted =
      teams?.filter(({ teamId }) => storedIds.includes(teamId) && !listedIds.has(teamId)) ?? [];
    const isNameUnedited = !isNameUnsent && getAccount().displayName === before.displayName;
    context.account.setState({ listErrorCode: null });
    await update({
      teams: [...listed.map((card) => ({ ...card, unsentCount: getUnsentCount(card.teamId) })), ...unlisted],
      ...(isNameUnedited && displayName && { displayName }),
    });
    return listedIds;
  }

  async function sync(): Promise<void> {
    if (!getAccount().identity) return;
    const listedIds = await refreshList().catch((error: unknown) => {
      const listErrorCode = context.reportError('listFailed', error);
      if (getAccount().identity) context.account.setState({ listErrorCode });
      throw error;
    });
    if (!listedIds) return;
    if (!open.current) context.clearTransientErrors();
    else if (listedIds.has(open.current.teamId)) open.current.resumeIfGone();
    const results = await Promise.allSettled([
      getAccount().isNameUnsent && sendName(),
      closed.syncAll(listedIds, handleRemoval),
    ]);
    const failure = results.find((result) => result.status === 'rejected');
    if (!failure) return;
    context.reportError('accountSyncFailed', failure.reason);
    throw failure.reason;
  }

  return createPoller(context.host, sync, () => REFRESH_INTERVAL_MS);
}
