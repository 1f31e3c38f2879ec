// The team that is open, and the one way in which screens change it.
import { createStore } from 'zustand/vanilla';
import { type Change, getPublicKey } from '@shared/change';
import { limits } from '@shared/limits';
import { createBlankMember } from '@/domain/blanks';
import type { Member, Patch, Team } from '@/domain/entities';
import { redirectToClaimedEntries } from '@/domain/roster/claims';
import { i18n } from '@/i18n';
import type { Host, Unsubscribe } from '@/lib/ports';
import { createQueue } from '@/lib/queue';
import { createKeyring, type Credentials } from '@/sync/credentials';
import { SaveError } from '@/sync/drafting';
import { STORAGE_ROOT } from '@/sync/logStorage';
import { deriveTeam } from '@/sync/merge';
import { openReplica, type Replica } from '@/sync/replica';
import { buildUndoPatches } from '@/sync/revert';
import type { NoticeStore } from './noticeStore';

export const PRACTICE_TEAM_ID = 'practice';

const LAST_TEAM_KEY = `${STORAGE_ROOT}lastTeam`;
const WARM_UP_AFTER_MS = 300;

/** How the user came to the team, which decides the tab that it opens on. */
type Arrival = 'returned' | 'created' | 'joined';

interface TeamState {
  /** Null while no team is open. `team` and `me` are then blank, so that a closing screen needs no guard. */
  replica: Replica | null;
  team: Team;
  me: Member;
  isPractice: boolean;
  arrival: Arrival;
  /** Opens a team from storage alone. False where this phone has yet to be registered with it. */
  open(teamId: string): Promise<boolean>;
  openLast(): Promise<boolean>;
  /** Keeps a new registration and the server's changes that came with it, then opens the team. */
  enter(credentials: Credentials, changes: readonly Uint8Array[], arrival?: Arrival): Promise<void>;
  close(): Promise<void>;
  /** Clears a team from this phone, unsent changes included. */
  forget(teamId: string): Promise<void>;
  /**
   * Saves one user action, all or nothing. False means that it failed and the user has been told. `change` is the
   * action's first, which creates its new rows. With `undoText`, a notice offers to undo the whole action.
   */
  save(patches: readonly Patch[], undoText?: string): Promise<false | { change: Change | null }>;
}

export type TeamStore = ReturnType<typeof createTeamStore>;

function buildView(replica: Replica | null) {
  const team = replica?.team ?? deriveTeam([]);
  const id = replica?.credentials.memberId ?? '';
  const me = team.membersById.get(id) ?? createBlankMember(id);
  return { replica, team, me, isPractice: replica?.credentials.teamId === PRACTICE_TEAM_ID };
}

export function createTeamStore(host: Host, notices: NoticeStore) {
  const keyring = createKeyring(host);
  const { show, dismissActions, dismissByText } = notices.getState();
  // Two replicas of one team must never write at once.
  const enqueue = createQueue();

  /** The notice lasts until every damaged change has been replaced. */
  function announceDamage(replica: Replica): void {
    const count = replica.countDamaged();
    if (count === 0) return;
    const text = i18n.t('storage.damaged', { count });
    show({ text, isProblem: true });
    replica.subscribe(() => replica.countDamaged() === 0 && dismissByText(text));
  }

  return createStore<TeamState>()((set, get) => {
    async function closeReplica(): Promise<void> {
      const { replica } = get();
      set(buildView(null));
      dismissActions();
      await replica?.close();
    }

    async function openTeam(
      credentials: Credentials,
      arrival: Arrival,
      prepare?: (replica: Replica) => Promise<void>,
    ): Promise<void> {
      await get().replica?.close();
      try {
        const replica = await openReplica(credentials, host);
        await prepare?.(replica);
        replica.subscribe(() => get().replica === replica && set(buildView(replica)));
        // A full phone still opens the race; it only fails to remember which one was open.
        await host.storage
          .set([[LAST_TEAM_KEY, credentials.teamId]])
          .catch((error) => host.diagnostics.logError('log.lastTeamUnsaved', error));
        set({ ...buildView(replica), arrival });
        announceDamage(replica);
      } catch (error) {
        await closeReplica();
        throw error;
      }
      // The signer's first use takes about 60 ms on Hermes. Spend that now, not on the first tap.
      host.clock.after(WARM_UP_AFTER_MS, () => getPublicKey(credentials.secretKey));
    }

    async function close(): Promise<void> {
      await closeReplica();
      await host.storage.remove([LAST_TEAM_KEY]);
    }

    return {
      ...buildView(null),
      arrival: 'returned',

      open: (teamId) =>
        enqueue(async () => {
          const credentials = await keyring.load(teamId);
          if (credentials) await openTeam(credentials, 'returned');
          return credentials !== null;
        }),

      async openLast() {
        const teamId = await host.storage.get(LAST_TEAM_KEY);
        return teamId !== null && get().open(teamId);
      },

      enter: (credentials, changes, arrival = 'returned') =>
        enqueue(async () => {
          // The key is kept last, so that a team never reopens with only part of its first download.
          await openTeam(credentials, arrival, async (replica) => {
            await replica.receiveFromServer(changes);
            await keyring.save(credentials);
          });
        }),

      close: () => enqueue(close),

      forget: (teamId) =>
        enqueue(async () => {
          if (get().replica?.credentials.teamId === teamId) await close();
          await keyring.erase(teamId);
        }),

      async save(patches, undoText) {
        const { replica } = get();
        if (!replica) return false;
        try {
          const changes = await replica.commit(redirectToClaimedEntries(replica.team, patches));
          const [change = null] = changes;
          if (change) dismissByText(i18n.t('storage.error.storage'));
          if (change && undoText) {
            const run = () =>
              get().replica === replica && void get().save(buildUndoPatches(replica.team, changes));
            show({ text: undoText, action: { label: i18n.t('storage.undo'), run } });
          }
          return { change };
        } catch (error) {
          host.diagnostics.logError('log.saveFailed', error);
          if (!(error instanceof SaveError)) throw error;
          show({ text: i18n.t(`storage.error.${error.errorCode}`, limits), isProblem: true });
          return false;
        }
      },
    };
  });
}

/** Runs `start` for each real team while it is open. The practice race never reaches a radio or a server. */
export function runWhileRealTeamOpen(store: TeamStore, start: (replica: Replica) => Unsubscribe): void {
  let stop: Unsubscribe | null = null;
  store.subscribe(({ replica, isPractice }, previous) => {
    if (replica === previous.replica) return;
    stop?.();
    stop = replica && !isPractice ? start(replica) : null;
  });
}
