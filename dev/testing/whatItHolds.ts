import type { TestPhone } from './testTeam';

/** All that a phone's user would miss if it were lost, as plain JSON. */
export function whatItHolds({ team, replica, stores }: TestPhone): unknown {
  const { name, inviteCode, race, members, legs, records, handoffs } = team;
  const { identity, displayName, teams } = stores.account.getState();
  return JSON.parse(
    JSON.stringify({
      team: { name, inviteCode, race, members, legs, records, handoffs },
      me: stores.team.getState().me.id,
      unsent: replica.pending().map(({ id }) => id),
      account: { identity, displayName, teamIds: teams?.map(({ teamId }) => teamId) },
      settings: stores.settings.getState(),
    }),
  );
}
