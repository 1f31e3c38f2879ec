import { into, createTestTeamAfter } from '@dev/testing/teamAfter';

/** Opens one person's phone `atSec` into a test race, once `records` are in and the server has said `server`. */
export async function openTeam(
  openPhone,
  { plan = {}, records, server, person = 0, atSec = 60, units, ...options } = {},
) {
  const fixture = createTestTeamAfter(plan, records);
  if (server) fixture.signer.sign(server(fixture));
  const phone = await fixture.phone(person);
  await phone.stores.settings.getState().change({ units: units ?? 'metric' });
  return openPhone({ phone, time: into(atSec), ...options });
}
