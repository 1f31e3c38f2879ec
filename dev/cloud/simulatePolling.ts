// A whole race in virtual time, watched by one untouched phone: the app's stores against an in-memory server.
import { base64 } from '@scure/base';
import { getChecksum } from '@shared/change';
import { HOUR_MS, SECOND_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import type { CloudService } from '@/services/cloud';
import { seeded } from '../testing/seeded';
import { createTestTeam, type TeamPlan } from '../testing/testTeam';

const MAX_LEG_ERROR = 0.12;
/** A token refresh and a forecast, which the in-memory server is not asked for. */
const OTHER_REQUESTS_PER_HOUR = 2;

interface PollingPlan extends TeamPlan {
  /** By default each leg's first projection, times a random factor within `MAX_LEG_ERROR` of 1. */
  legDurationsSec?: readonly number[];
  /** If false, no handoff reaches the server. */
  areHandoffsDelivered?: boolean;
}

/** `delaysSec` are the times from each handoff reaching the server to the phone having it. */
export async function simulatePolling({
  legDurationsSec,
  areHandoffsDelivered = true,
  ...plan
}: PollingPlan = {}) {
  const { clock, signer, credentials, derive, record, phone: createPhone } = createTestTeam(plan);
  let requestCount = 0;
  async function countRequest<T>(reply: T): Promise<T> {
    requestCount++;
    return reply;
  }
  const getPage = (after: number, limit: number) =>
    signer.changes
      .slice(after, after + limit)
      .map(({ bytes }, index) => ({
        position: after + index + 1,
        bytes: base64.encode(bytes),
        acceptanceToken: null,
      }));
  const cloud: Partial<CloudService> = {
    getLogHead: () =>
      countRequest({ position: signer.changes.length, checksum: getChecksum(signer.changes) }),
    pull: (_teamId, after, limit) => countRequest(getPage(after, limit)),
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
    arrivalAt += Math.round((legDurationsSec?.[number - 1] ?? (bestSec ?? 0) * factor) * SECOND_MS);
    await clock.advance(arrivalAt - clock.now());
    if (!areHandoffsDelivered) continue;
    const { id } = signer.sign([record(number, arrivalAt)], credentials[0]);
    await clock.advanceUntil(() => !!phone.replica.log.get(id), HOUR_MS);
    delaysSec.push((clock.now() - arrivalAt) / SECOND_MS);
  }
  const hours = (clock.now() - startAt) / HOUR_MS;
  return { requestsPerHour: requestCount / hours + OTHER_REQUESTS_PER_HOUR, delaysSec };
}
