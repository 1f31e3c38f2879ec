// Turns a pipe into encrypted messages between two holders of the team's secret. Messages are handled one at a
// time, in order, and any fault closes the channel: a fresh link costs two seconds and trusts nothing old.
import type { Host } from '@/lib/ports';
import { createQueue } from '@/lib/queue';
import { insist } from './breach';
import type { Curves } from './curves';
import { createAssembler, toFrames } from './framing';
import { decodeMessage, encodeMessage, type Message, type Parting, WIRE_VERSION } from './messages';
import { createHandshake, KEY_BYTES, type Session } from './noise';
import type { Pipe, PipeListener } from './radio';
import type { TeamKeys } from './teamKeys';

/** An honest peer waits for answers, so it never has more than a few messages outstanding. */
const MOST_QUEUED = 32;

/** `lost` is the radio's doing; the rest are said in a goodbye. */
export type Ending = Parting | 'lost';

export interface ChannelSetting {
  keys: TeamKeys;
  curves: Curves;
  host: Pick<Host, 'randomBytes' | 'yieldToEventLoop'>;
}

interface ChannelListener {
  mostMessageBytes(): number;
  /** A frame has come or gone, or is about to go. */
  onActivity(): void;
  onSecure(handshakeHash: Uint8Array): Promise<void>;
  /** A rejection closes the channel. */
  onMessage(message: Message): Promise<void>;
  onEnd(ending: Ending): void;
}

/** The peripheral starts the handshake, because only it learns when the subscription is live. */
export function openChannel(
  pipe: Pipe,
  isPeripheral: boolean,
  { keys, curves, host }: ChannelSetting,
  listener: ChannelListener,
) {
  const ephemeralSecret = host.randomBytes(KEY_BYTES);
  const handshake = createHandshake({ ...keys, curves, ephemeralSecret, isInitiator: isPeripheral });
  const assemble = createAssembler();
  const inbound = boundedQueue('broken');
  const outbound = boundedQueue('lost');
  let session: Session | null = null;
  let isOpen = true;

  function boundedQueue(onFault: Ending) {
    const inTurn = createQueue();
    let length = 0;
    return {
      last: inTurn,
      add(task: () => Promise<void>): void {
        if (++length > MOST_QUEUED) return close('broken');
        void inTurn(async () => {
          if (isOpen) await task().catch(() => close(onFault));
          length--;
        });
      },
    };
  }

  async function transmit(bytes: Uint8Array): Promise<void> {
    for (const frame of toFrames(bytes, pipe.frameBytes())) {
      await pipe.send(frame);
      listener.onActivity();
    }
  }

  /** Before there is a session, an empty message does for a goodbye: it fails the other side's handshake. */
  const say = (message: Message) => transmit(session?.seal(encodeMessage(message)) ?? new Uint8Array());

  /** What is still queued is dropped. A central just hangs up, unless its reason changes what the peer does. */
  function close(ending: Ending, isMutual = false): void {
    if (!isOpen) return;
    isOpen = false;
    const isWorthSaying = isPeripheral || (ending !== 'silent' && ending !== 'broken');
    if (ending === 'lost' || isMutual || !isWorthSaying) pipe.close();
    else outbound.last(() => say({ kind: 'goodbye', parting: ending })).then(pipe.close, pipe.close);
    listener.onEnd(ending);
  }

  async function offerKey(): Promise<void> {
    await host.yieldToEventLoop();
    const offer = handshake.write(Uint8Array.of(WIRE_VERSION));
    outbound.add(() => transmit(offer));
  }

  async function receive(bytes: Uint8Array): Promise<void> {
    if (session) {
      const message = decodeMessage(session.open(bytes));
      return message.kind === 'goodbye' ? close(message.parting, true) : listener.onMessage(message);
    }
    await host.yieldToEventLoop();
    // Each side offers its newest version, and the older of the two is spoken.
    const [version = 0] = handshake.read(bytes);
    insist(version >= WIRE_VERSION, 'a version is shared');
    if (!isPeripheral) await offerKey();
    session = handshake.split();
    await listener.onSecure(session.handshakeHash);
  }

  const pipeListener: PipeListener = {
    onFrame(frame) {
      if (!isOpen) return;
      listener.onActivity();
      try {
        const bytes = assemble(frame, listener.mostMessageBytes());
        if (bytes) inbound.add(() => receive(bytes));
      } catch {
        close('broken');
      }
    },
    onClose: () => close('lost'),
  };

  if (isPeripheral) inbound.add(offerKey);

  return {
    pipeListener,
    close: (ending: Ending): void => close(ending),
    send(message: Message): void {
      listener.onActivity();
      outbound.add(() => say(message));
    },
  };
}
