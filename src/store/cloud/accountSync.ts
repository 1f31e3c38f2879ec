// Keeps the account in step with the server: its name, its list of teams, and the teams that are not open.
import type { TeamSummary } from '@shared/api';
import { MINUTE_MS } from '@/lib/time';
import { createRoutine, type Routine } from '@/sync/cloud/routine';
import type { ClosedTeams } from './closedTeams';
import type { CloudContext } from './context';
import type { OnOusted, OpenTeam } from './openTeam';

const REFRESH_EVERY_MS = 15 * MINUTE_MS;

export function createAccountSync(
  context: CloudContext,
  open: OpenTeam,
  closed: ClosedTeams,
  onOusted: OnOusted,
): Routine {
  const { server } = context;
  const account = context.account.getState;

  async function sendName(): Promise<void> {
    const { displayName } = account();
    // The open team already has the name, and the server writes it again unless it has heard.
    await open.current?.sync();
    await server().ask('rename', { displayName });
    if (account().displayName === displayName) await account().update({ isNameUnsent: false });
  }

  /** Null if the account changed while it was being asked. */
  async function refreshList(): Promise<TeamSummary[] | null> {
    const before = account();
    const [listed, displayName] = await Promise.all([server().teams(), server().displayName()]);
    const { identity, teams, isNameUnsent, update } = account();
    if (identity !== before.identity) return null;
    const unsentIn = (teamId: string) => teams?.find((card) => card.teamId === teamId)?.unsentCount ?? 0;
    const isServersName = !isNameUnsent && account().displayName === before.displayName;
    context.account.setState({ listErrorCode: null });
    await update({
      teams: listed.map((summary) => ({ ...summary, unsentCount: unsentIn(summary.teamId) })),
      ...(isServersName && { displayName }),
    });
    return listed;
  }

  async function sync(): Promise<void> {
    if (!account().identity) return;
    const listed = await refreshList().catch((error: unknown) => {
      if (account().identity) context.account.setState({ listErrorCode: context.getErrorCode(error) });
      throw error;
    });
    if (!listed) return;
    const isListed = (teamId: string) => listed.some((summary) => summary.teamId === teamId);
    if (open.current && !isListed(open.current.teamId)) await open.current.checkMembership();
    if (account().isNameUnsent) await sendName();
    await closed.syncAll(isListed, onOusted);
  }

  return createRoutine(context.host, sync, () => REFRESH_EVERY_MS);
}
