// Delivers the queue. Nothing is rolled back here: a refusal comes down as a void, like any other change.
import { base64 } from '@scure/base';
import { MOST_CHANGES_IN_PUSH } from '@shared/api';
import type { Change } from '@shared/change';
import { isTapOrUndo } from '@shared/patches';
import type { Clock } from '@/lib/ports';
import { MINUTE_MS } from '@/lib/time';
import type { Replica } from '../replica';
import type { Server } from './server';

/** What one bar of signal can carry before the request times out. A larger change travels alone. */
const MOST_BYTES_IN_PUSH = 24 * 1024;

function inBatches(changes: readonly Change[]): Change[][] {
  const batches: Change[][] = [];
  let bytes = 0;
  for (const change of changes) {
    const last = batches.at(-1);
    bytes += change.bytes.length;
    if (last && last.length < MOST_CHANGES_IN_PUSH && bytes <= MOST_BYTES_IN_PUSH) last.push(change);
    else {
      batches.push([change]);
      bytes = change.bytes.length;
    }
  }
  return batches;
}

export function createPusher(replica: Replica, server: Pick<Server, 'push'>, clock: Clock) {
  const { teamId } = replica.credentials;
  /** When each change that the server did not take was last sent. */
  const putOffAt = new Map<string, number>();

  /**
   * What was put off rests for a minute, and taps go past it. An edit takes it along, in order, since either may
   * be what the other needs.
   */
  function due(): Change[] {
    const pending = replica.pending();
    const ready = pending.filter(
      ({ id }) => Math.abs(clock.now() - (putOffAt.get(id) ?? -Infinity)) >= MINUTE_MS,
    );
    return ready.every(isTapOrUndo) ? ready : pending;
  }

  async function send(batch: readonly Change[]): Promise<void> {
    const { verdicts } = await server.push({
      teamId,
      changes: batch.map(({ bytes }) => base64.encode(bytes)),
    });
    const held = batch.flatMap(({ id, bytes }, index) => {
      const answer = verdicts[index];
      if (answer?.verdict === 'applied') return [bytes];
      if (answer?.verdict === 'displaced') return [base64.decode(answer.held)];
      putOffAt.set(id, clock.now());
      return [];
    });
    await replica.receiveFromServer(held);
  }

  return async function push(): Promise<void> {
    for (const batch of inBatches(due())) await send(batch);
  };
}
