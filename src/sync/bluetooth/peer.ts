// A link in its `syncing` state: the authenticated phone, its sync session, and the heartbeat.
import type { Host } from '@/lib/ports';
import { isSmallFrame } from './framing';
import type { CloseReason, Message, SenderInfo, SendMessage } from './messages';
import { createSyncSession, type SyncContext } from './syncSession';
import { TIMEOUT_MS } from './timeouts';
import type { Transport } from './transport';

/** The leader's interval is shorter, so that an idle link carries one heartbeat and not two. */
export const HEARTBEAT_MS = { leader: 5000, follower: 7000 };
const MIN_IDLE_MS = 1000;
/** The interval at which each side resends its clock and its own digest. */
const REFRESH_MS = 30_000;

export interface PeerContext extends SyncContext {
  host: Pick<Host, 'clock' | 'foreground' | 'diagnostics'>;
  /** Milliseconds that never decrease. */
  getElapsedMs(): number;
  getOwnInfo(options?: { newLinkCount?: number }): SenderInfo;
  /** This phone is receiving a backlog, and all its links have small frames. */
  isCongested(): boolean;
}

interface AuthenticatedLink {
  hello: Message<'hello'>;
  ownHello: Message<'hello'>;
  transport: Pick<Transport, 'getFrameBytes' | 'getIdleMs' | 'isSending'>;
  send: SendMessage;
  close(reason: CloseReason): void;
}

export type Peer = ReturnType<typeof createPeer>;

export function createPeer(
  context: PeerContext,
  { hello, ownHello, transport, send, close }: AuthenticatedLink,
) {
  const { host, getElapsedMs, getOwnInfo } = context;
  const syncSession = createSyncSession(context, hello.device, send, transport.getFrameBytes);
  const authenticatedAt = getElapsedMs();
  const isLeader = ownHello.device < hello.device;
  const readInfo = ({ clock, linkCount, isHidden, requestsOffers }: SenderInfo) => ({
    clockOffsetMs: clock - host.clock.now(),
    linkCount,
    isHidden,
    requestsOffers,
  });
  let info = readInfo(hello);
  let sentInfo: SenderInfo = ownHello;
  let lastMessageAt = authenticatedAt;
  let refreshedAt = authenticatedAt;

  function sendInfo(): void {
    sentInfo = getOwnInfo();
    send({ kind: 'info', ...sentInfo });
  }

  /** Sends no digest during a backlog: with many gaps, the ranges alone could saturate a slow link. */
  function sendHeartbeatIfDue(): void {
    const now = getElapsedMs();
    const isIdle = transport.getIdleMs() >= MIN_IDLE_MS && !syncSession.isAwaitingResponse();
    if (isIdle && now - lastMessageAt >= HEARTBEAT_MS[isLeader ? 'leader' : 'follower'])
      syncSession.sendDigest();
    if (now - refreshedAt < REFRESH_MS) return;
    refreshedAt = now;
    if (syncSession.isSynced()) syncSession.sendDigest();
    sendInfo();
  }

  return {
    device: hello.device,
    /** This phone has the lower device number, so it starts the sync session and closes duplicate links. */
    isLeader,
    authenticatedAt,
    syncSession,
    close,
    hasSmallFrames: (): boolean => isSmallFrame(transport.getFrameBytes()),
    isDeliveringBacklog: (): boolean => syncSession.listAcceptedRanges().length > 0,
    getIdleMs: transport.getIdleMs,
    getInfo: () => info,
    getLastMessageAt: (): number => lastMessageAt,

    async handleMessage(message: Message): Promise<void> {
      lastMessageAt = getElapsedMs();
      if (message.kind === 'info') info = readInfo(message);
      else await syncSession.handleMessage(message);
    },

    /** Silence is a timeout only while a write or a response is due, so two suspended phones stay linked. */
    tick(): void {
      const isWaiting = transport.isSending() || syncSession.isAwaitingResponse();
      if (isWaiting && transport.getIdleMs() >= TIMEOUT_MS.response) return close('silent');
      syncSession.flush({ shouldOffer: info.requestsOffers === true, isCongested: context.isCongested() });
      // Each frame wakes a locked iPhone, so background heartbeats would keep two of them awake indefinitely.
      if (host.foreground.isForeground()) sendHeartbeatIfDue();
      const { linkCount, isHidden } = getOwnInfo();
      if (linkCount !== sentInfo.linkCount || isHidden !== sentInfo.isHidden) sendInfo();
    },
  };
}
