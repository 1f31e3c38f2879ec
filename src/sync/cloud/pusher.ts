// Delivers the queue. Nothing is rolled back here: a refusal comes down as a void, like any other change.
import { base64 } from '@scure/base';
import { MAX_CHANGES_PER_PUSH } from '@shared/api';
import type { Change } from '@shared/change';
import { isTapOrUndo } from '@shared/patches';
import type { Clock } from '@/lib/ports';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { Replica } from '../replica';
import type { Server } from './server';

/** What one bar of signal can carry before the request times out. A larger change travels alone. */
const MOST_BYTES_IN_PUSH = 24 * 1024;

/** Takes at least one change off the front of the queue. */
function takeBatch(queue: Change[], mostChanges: number): Change[] {
  let bytes = 0;
  const fitting = queue
    .slice(0, mostChanges)
    .filter((change) => (bytes += change.bytes.length) <= MOST_BYTES_IN_PUSH);
  return queue.splice(0, Math.max(1, fitting.length));
}

const grantsARight = ({ patches }: Change) => patches.some(({ set }) => 'role' in set || 'runnerId' in set);

export function createPusher(replica: Replica, server: Pick<Server, 'push'>, clock: Clock) {
  const { teamId } = replica.credentials;
  /** The changes that the server did not take. Each rests twice as long every time, up to a minute. */
  const putOff = new Map<string, { at: number; restMs: number }>();

  function isRested({ id }: Change): boolean {
    const last = putOff.get(id);
    return !last || Math.abs(clock.now() - last.at) >= last.restMs;
  }

  /** Taps go past what is resting. An edit takes it along, in order, since either may be what the other needs. */
  function due(): Change[] {
    const pending = replica.listUnsent();
    const ready = pending.filter(isRested);
    return ready.every(isTapOrUndo) ? ready : pending;
  }

  /** Resolves with the changes that were answered "not yet". */
  async function send(batch: readonly Change[]): Promise<Change[]> {
    const { verdicts } = await server.push({
      teamId,
      changes: batch.map(({ bytes }) => base64.encode(bytes)),
    });
    const held = batch.flatMap(({ id, bytes }, index) => {
      const answer = verdicts[index];
      if (answer?.verdict === 'applied') return [bytes];
      if (answer?.verdict === 'displaced') return [base64.decode(answer.held)];
      const restMs = Math.min(2 * (putOff.get(id)?.restMs ?? SECOND_MS), MINUTE_MS);
      putOff.set(id, { at: clock.now(), restMs });
      return [];
    });
    await replica.receiveFromServer(held);
    return batch.filter((_, index) => verdicts[index]?.verdict === 'notYet');
  }

  return async function push(): Promise<void> {
    // The server holds back the edits made under a promotion that it has put off, but only within one batch.
    let carried: Change[] = [];
    for (const queue = due(); queue.length > 0;) {
      const waiting = await send([...carried, ...takeBatch(queue, MAX_CHANGES_PER_PUSH - carried.length)]);
      carried = waiting.filter(grantsARight).slice(0, MAX_CHANGES_PER_PUSH / 2);
    }
  };
}
