// Sends one peer what it lacks, most urgent first. One small batch is out at a time and is stored before the next
// goes, so a cut loses about a second's work and a new tap never queues behind a backlog.
import { compareChanges, type Change } from '@shared/change';
import { getServerPatches } from '../changeLog';
import { MOST_BATCH_CHANGES, packBatch } from './batches';
import { insist } from './breach';
import { filledBy, type Holdings } from './holdings';
import type { Message, Send } from './messages';
import { includes, type Ranges, withNumbers } from './ranges';

/** At two 30 ms intervals for each write, this many frames take a second. */
const BATCH_FRAMES = 16;
const MOST_BATCH_BYTES = 4096;

/** Admissions and voids decide what the rest mean. Handoffs are what a van is waiting for. */
function urgency(change: Change): number {
  if (getServerPatches(change, 'devices').length + getServerPatches(change, 'voids').length > 0) return 2;
  return change.patches.some(({ table }) => table === 'handoffs') ? 1 : 0;
}

const mostUrgentLast = (changes: Change[]): Change[] =>
  changes
    .map((change) => ({ change, urgency: urgency(change) }))
    .sort((a, b) => a.urgency - b.urgency || compareChanges(b.change, a.change))
    .map(({ change }) => change);

/** A tap goes down every link, and a course goes in many pieces. Either is deflated once. */
const packedAlone = new WeakMap<Change, Uint8Array>();

function packAlone(change: Change): Uint8Array {
  const packed = packedAlone.get(change) ?? packBatch([change.bytes]);
  packedAlone.set(change, packed);
  return packed;
}

export function createOutbox(holdings: Holdings, send: Send, frameBytes: () => number) {
  /** What the peer is known to have stored. Null until it has said. */
  let theirs: Ranges | null = null;
  let backlog: { changes: Change[]; of: Ranges } | null = null;
  let unanswered: Change[] | null = null;
  let large: { change: Change; offset: number } | null = null;
  /** The peer could not store the last batch. The next comparison tries again. */
  let isPaused = false;

  function takeBatch(known: Ranges, mostBytes: number): Change[] {
    if (backlog?.of !== holdings.ranges())
      backlog = { changes: mostUrgentLast(holdings.lackedBy(known)), of: holdings.ranges() };
    const { changes } = backlog;
    const batch: Change[] = [];
    let room = mostBytes;
    for (let next = changes.at(-1); next && batch.length < MOST_BATCH_CHANGES; next = changes.at(-1)) {
      if (!includes(known, next)) {
        room -= next.bytes.length;
        if (room < 0 && batch.length > 0) break;
        batch.push(next);
      }
      changes.pop();
    }
    return batch;
  }

  function flush(): void {
    if (!theirs || unanswered || isPaused) return;
    const mostBytes = Math.min(BATCH_FRAMES * frameBytes(), MOST_BATCH_BYTES);
    const batch = takeBatch(theirs, mostBytes);
    const [change] = batch;
    if (!change) return;
    unanswered = batch;
    const packed = batch.length > 1 ? packBatch(batch.map(({ bytes }) => bytes)) : packAlone(change);
    if (batch.length > 1 || packed.length <= mostBytes) return send({ kind: 'batch', packed });
    if (large?.change !== change) large = { change, offset: 0 };
    const { offset } = large;
    const part = packed.subarray(offset, offset + mostBytes);
    send({ kind: 'piece', id: change.id, total: packed.length, offset, part });
    backlog?.changes.push(change);
  }

  function credit(changes: readonly Change[]): void {
    theirs &&= withNumbers(theirs, filledBy(changes));
  }

  return {
    flush,
    /** Notes that the peer holds these, so that they are not sent to it. */
    credit,
    theirs: (): Ranges | null => theirs,
    isWaiting: (): boolean => unanswered !== null,

    /** Takes the peer's own word for all that it holds. */
    reset(ranges: Ranges): void {
      theirs = ranges;
      backlog = null;
      isPaused = false;
    },

    hear(answer: Message<'stored' | 'resume' | 'unsaved'>): void {
      insist(unanswered !== null, 'an answer follows a batch');
      if (answer.kind === 'stored') credit(unanswered);
      if (answer.kind === 'resume' && large) large.offset = answer.offset;
      isPaused = answer.kind === 'unsaved';
      unanswered = null;
    },
  };
}
