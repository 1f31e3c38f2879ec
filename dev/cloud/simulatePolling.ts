// A whole race in virtual time, watched by one untouched phone: the app's stores against an in-memory log.
import { base64 } from '@scure/base';
import { getChecksum } from '@shared/change';
import { HOUR_MS, SECOND_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import type { CloudService } from '@/services/cloud';
import { seeded } from '../testing/seeded';
import { createTestTeam } from '../testing/testTeam';

/** Each leg takes its first projection, times a random factor within this fraction of 1. */
const MAX_LEG_ERROR = 0.12;

/** A handoff for which `isDelivered` is false never reaches the server. */
export async function simulatePolling(isDelivered = (_exchange: number) => true) {
  const { clock, signer, credentials, derive, record, phone: createPhone } = createTestTeam();
  let requestCount = 0;
  async function countRequest<T>(reply: T): Promise<T> {
    requestCount++;
    return reply;
  }
  const listRows = () => signer.changes.map(({ bytes }, index) => ({ position: index + 1, bytes }));
  const cloud: Partial<CloudService> = {
    getLogHead: () =>
      countRequest({ position: signer.changes.length, checksum: getChecksum(signer.changes) }),
    pull: (_teamId, after, limit) =>
      countRequest(
        listRows()
          .slice(after, after + limit)
          .map((row) => ({ ...row, bytes: base64.encode(row.bytes) })),
      ),
    listTeams: () => countRequest([]),
    getDisplayName: () => countRequest('Runner 2'),
    onNetworkChange: () => () => {},
  };
  const phone = await createPhone(1, { cloud: cloud as CloudService });
  await phone.stores.account.getState().update({ identity: { userId: 'user', email: 'user@example.com' } });

  const random = seeded('leg times');
  const startAt = clock.now();
  const delaysSec: number[] = [];
  let arrivalAt = startAt;
  for (const { number, bestSec } of projectTeam(derive()).legs) {
    const factor = 1 + MAX_LEG_ERROR * (random.below(2001) / 1000 - 1);
    arrivalAt += Math.round((bestSec ?? 0) * factor * SECOND_MS);
    await clock.advance(arrivalAt - clock.now());
    if (!isDelivered(number)) continue;
    const { id } = signer.sign([record(number, arrivalAt)], credentials[0]);
    await clock.advanceUntil(() => !!phone.replica.log.get(id), HOUR_MS);
    delaysSec.push((clock.now() - arrivalAt) / SECOND_MS);
  }
  return { requestsPerHour: requestCount / ((clock.now() - startAt) / HOUR_MS), delaysSec };
}
