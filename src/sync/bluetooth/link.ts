// One connection's life: the handshake, the greeting, the exchange, and the heartbeat that shows it still works.
import type { Host } from '@/lib/ports';
import { type ChannelSetting, type Ending, openChannel } from './channel';
import { createExchange, type ExchangeSetting } from './exchange';
import { createGreeting, type GreetingSetting } from './greeting';
import type { About, Message } from './messages';
import type { Pipe } from './radio';

const GREETING_MS = 10_000;
const ANSWER_MS = 10_000;
/** The lower device number asks first, so that a quiet link carries one question and not two. */
export const HEARTBEAT_MS = { leader: 5000, follower: 7000 };
const IDLE_MS = 1000;
/** Each side tells its clock, and asks for itself whether the two agree, this often. */
const REFRESH_MS = 30_000;

/** Room for an admission; and once the peer is proved, for the ranges of a full log with every other number missing. */
const MOST_MESSAGE_BYTES = { stranger: 2048, teammate: 128 * 1024 };

export interface LinkSetting extends ChannelSetting, GreetingSetting, ExchangeSetting {
  host: Pick<Host, 'clock' | 'randomBytes' | 'yieldToEventLoop'>;
  /** Milliseconds that never run backwards. */
  elapsed(): number;
}

interface LinkListener {
  onProved(device: number): void;
  onHeard(): void;
  onEnd(ending: Ending): void;
}

export type Link = ReturnType<typeof openLink>;

export function openLink(pipe: Pipe, isPeripheral: boolean, setting: LinkSetting, listener: LinkListener) {
  const { elapsed, host, replica } = setting;
  const openedAt = elapsed();
  /** `device` is null until it is proved. */
  const peer = {
    device: null as number | null,
    heardAt: openedAt,
    clockOffsetMs: 0,
    links: 0,
    isHidden: false,
  };
  let activeAt = openedAt;
  let refreshedAt = openedAt;
  let told: About | null = null;
  let isOpen = true;
  /** A peer that has accepted this phone may start before this phone has accepted it. */
  let earlyDigest: Message | null = null;

  const send = (message: Message) => channel.send(message);
  const exchange = createExchange(setting, send, pipe.frameBytes);
  const greeting = createGreeting({ ...setting, about: tell }, isPeripheral, send);
  const channel = openChannel(pipe, isPeripheral, setting, {
    mostMessageBytes: () => MOST_MESSAGE_BYTES[peer.device === null ? 'stranger' : 'teammate'],
    onActivity: () => void (activeAt = elapsed()),
    onSecure: greeting.sayHello,
    onMessage,
    onEnd(ending) {
      isOpen = false;
      listener.onEnd(ending);
    },
  });

  /** A hello counts the link that it is about to make. */
  function tell(): About {
    const about = setting.about();
    told = peer.device === null ? { ...about, links: about.links + 1 } : about;
    return told;
  }

  const isLeader = () => replica.credentials.device < (peer.device ?? 0);

  async function greet(message: Message): Promise<void> {
    const verdict = await greeting.hear(message);
    if (verdict === 'refused') return channel.close(verdict);
    if (verdict === null || !isOpen) return;
    peer.device = verdict;
    peer.heardAt = elapsed();
    listener.onProved(verdict);
    if (isLeader()) exchange.compare();
    if (earlyDigest) await exchange.hear(earlyDigest, verdict);
  }

  async function onMessage(message: Message): Promise<void> {
    peer.heardAt = elapsed();
    if (message.kind === 'hello' || message.kind === 'about') {
      const { clock, links, isHidden } = message;
      Object.assign(peer, { clockOffsetMs: clock - host.clock.now(), links, isHidden });
    }
    if (message.kind === 'who') greeting.showAdmission();
    else if (message.kind === 'digest' && peer.device === null) earlyDigest = message;
    else if (message.kind !== 'about')
      await (peer.device === null ? greet(message) : exchange.hear(message, peer.device));
    listener.onHeard();
  }

  return {
    peer: peer as Readonly<typeof peer>,
    openedAt,
    exchange,
    isLeader,
    pipeListener: channel.pipeListener,
    close: channel.close,

    /** Silence counts only while an answer is owed, so a link between two sleeping phones lasts. */
    tick(): void {
      const now = elapsed();
      if (peer.device === null) return now - openedAt > GREETING_MS ? channel.close('silent') : undefined;
      if (exchange.isWaiting() && now - activeAt > ANSWER_MS) return channel.close('silent');
      exchange.flush();
      const isStale = now - refreshedAt >= REFRESH_MS;
      const isQuiet = now - peer.heardAt >= HEARTBEAT_MS[isLeader() ? 'leader' : 'follower'];
      if (isStale) refreshedAt = now;
      // Never while a backlog is moving: with many gaps, the ranges alone could fill a slow link.
      const isIdle = now - activeAt >= IDLE_MS && !exchange.isWaiting();
      if ((isQuiet && isIdle) || (isStale && exchange.isLevel())) exchange.compare();
      const { links, isHidden } = setting.about();
      if (isStale || links !== told?.links || isHidden !== told.isHidden) send({ kind: 'about', ...tell() });
    },
  };
}
