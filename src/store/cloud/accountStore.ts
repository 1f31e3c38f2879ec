// Who is signed in and their teams, kept on the phone so that nothing ever waits for Auth or a network.
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { getRaceStatus, getRaceStartAt } from '@/domain/race';
import type { Host } from '@/lib/ports';
import { createStoredValue } from '@/lib/storedValue';
import type { CloudErrorCode } from '@/sync/cloud/server';
import { STORAGE_ROOT } from '@/sync/logStorage';
import type { Replica } from '@/sync/replica';

const teamCardSchema = z.object({
  teamId: z.string(),
  teamName: z.string(),
  raceName: z.string(),
  startAt: z.number(),
  timeZone: z.string(),
  role: z.enum(['runner', 'vanLead', 'captain']),
  memberCount: z.number(),
  legCount: z.number(),
  isFinished: z.boolean(),
  unsentCount: z.number(),
});

const accountSchema = z.object({
  identity: z.object({ userId: z.string(), email: z.string() }).nullable(),
  /** The sign-in code that was e-mailed and has yet to be entered. */
  pendingCode: z.object({ email: z.string(), sentAt: z.number() }).nullable().default(null),
  displayName: z.string(),
  /** The name was changed here, and the server has yet to hear of it. */
  isNameUnsent: z.boolean(),
  /** The account's deletion was requested, and no reply came. */
  isDeletionUnconfirmed: z.boolean().default(false),
  /** Null until the server has first listed them. */
  teams: z.array(teamCardSchema).nullable(),
});

export type TeamCard = z.infer<typeof teamCardSchema>;
type Account = z.infer<typeof accountSchema>;

interface AccountState extends Account {
  /** Why the list of teams could not be refreshed, the last time that was tried. */
  listErrorCode: CloudErrorCode | null;
  update(changes: Partial<Account>): Promise<void>;
  /** The phone's own copy of a team may be ahead of the server's list. */
  noteTeam(replica: Replica): Promise<void>;
  dropTeam(teamId: string): Promise<void>;
}

export const noAccount: Account = {
  identity: null,
  pendingCode: null,
  displayName: '',
  isNameUnsent: false,
  isDeletionUnconfirmed: false,
  teams: null,
};

const buildTeamCard = ({ team, credentials, listUnsent }: Replica): TeamCard => ({
  teamId: credentials.teamId,
  teamName: team.name,
  raceName: team.race.name,
  startAt: getRaceStartAt(team),
  timeZone: team.race.timeZone,
  role: team.membersById.get(credentials.memberId)?.role ?? 'runner',
  memberCount: team.members.length,
  legCount: team.legs.length,
  isFinished: getRaceStatus(team, 0) === 'finished',
  unsentCount: listUnsent().length,
});

export async function createAccountStore({ storage, diagnostics }: Host) {
  const stored = createStoredValue({ storage, diagnostics }, `${STORAGE_ROOT}account`, accountSchema);
  const account = (await stored.read()) ?? noAccount;
  return createStore<AccountState>()((set, get) => {
    const otherTeams = (teamId: string) => get().teams?.filter((card) => card.teamId !== teamId) ?? [];
    return {
      ...account,
      listErrorCode: null,
      async update(changes) {
        set(changes);
        // On a full phone the account still works until the app is closed.
        await stored
          .write(accountSchema.parse(get()))
          .catch((error) => diagnostics.logError('cloud.accountUnsaved', error));
      },
      async noteTeam(replica) {
        if (get().identity)
          await get().update({ teams: [buildTeamCard(replica), ...otherTeams(replica.credentials.teamId)] });
      },
      async dropTeam(teamId) {
        if (get().teams) await get().update({ teams: otherTeams(teamId) });
      },
    };
  });
}
