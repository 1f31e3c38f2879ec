// A tap from a phone whose clock is fast, so that both its `at` and its `createdAt` are in the fixture's future.
import type { Change } from '@shared/change';
import { createVirtualClock } from './virtualClock';
import type { createTestTeam } from './testTeam';

const RECORDING_PERSON = 1;

/** The second person taps `exchangeNumber` now. Call it once for a fixture, since each call signs the same sequence number. */
export async function tapWithFastClock(
  fixture: ReturnType<typeof createTestTeam>,
  exchangeNumber: number,
  skewMs: number,
): Promise<Change> {
  const clock = createVirtualClock(fixture.clock.now() + skewMs);
  const phone = await fixture.phone(RECORDING_PERSON, { clock });
  const [change] = await phone.replica.commit([fixture.record(exchangeNumber, clock.now())]);
  if (!change) throw new Error(`The tap at exchange ${exchangeNumber} produced no change`);
  return change;
}
