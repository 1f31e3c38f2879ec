// Keeps the account in step with the server: its name, its list of teams, and the teams that are not open.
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

  async function refresh(): Promise<void> {
    const before = account();
    if (!before.identity) return;
    const [listed, displayName] = await Promise.all([server().teams(), server().displayName()]);
    const { identity, teams, isNameUnsent, update } = account();
    if (identity !== before.identity) return;
    const unsentIn = (teamId: string) => teams?.find((card) => card.teamId === teamId)?.unsentCount ?? 0;
    const isServersName = !isNameUnsent && account().displayName === before.displayName;
    await update({
      teams: listed.map((summary) => ({
        ...summary,
        unsentCount: unsentIn(summary.teamId),
      })),
      ...(isServersName && { displayName }),
    });

    const isListed = (teamId: string) => listed.some((summary) => summary.teamId === teamId);
    if (open.current && !isListed(open.current.teamId)) await open.current.checkMembership();
    await closed.syncAll(isListed, onOusted);
    if (account().isNameUnsent) await sendName();
  }

  const task = () =>
    refresh().then(
      () => context.account.setState({ listFault: null }),
      (error: unknown) => {
        if (account().identity) context.account.setState({ listFault: context.faultOf(error) });
        throw error;
      },
    );
  return createRoutine(context.host, task, () => REFRESH_EVERY_MS);
}
