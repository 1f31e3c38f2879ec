// The state machine of one connection: handshaking → authenticating → syncing → closed. Any error or timeout
// closes it, because a new link takes about two seconds and inherits no bad state.
import type { Host } from '@/lib/ports';
import { buildProofText, buildRegistrationMessage, storeRegistration, verifyHello } from './authentication';
import type { Curves } from './curves';
import { type CloseReason, decodeMessage, encodeMessage, type Message, WIRE_VERSION } from './messages';
import { createHandshake, KEY_BYTES, type NoiseSession } from './noise';
import { createPeer, type Peer, type PeerContext } from './peer';
import { assertProtocol } from './protocolError';
import type { LinkRole, Pipe, PipeListener } from './radio';
import type { TeamKeys } from './teamKeys';
import { TIMEOUT_MS } from './timeouts';
import { createTransport } from './transport';

/** Room for a registration; after authentication, for the ranges of a full log with every other number missing. */
const MAX_MESSAGE_BYTES = { unauthenticated: 2048, authenticated: 128 * 1024 };

type LinkState =
  | { status: 'handshaking'; handshake: ReturnType<typeof createHandshake> }
  | {
      status: 'authenticating';
      noise: NoiseSession;
      ownHello: Message<'hello'>;
      /** The hello of an unknown device, whose registration has been requested. */
      pendingHello?: Message<'hello'>;
      /** A peer that authenticates this phone first may already start to sync. */
      pendingDigest?: Message<'digest'>;
    }
  | { status: 'syncing'; noise: NoiseSession; peer: Peer }
  | { status: 'closed' };

type State<Status extends LinkState['status']> = Extract<LinkState, { status: Status }>;

export interface LinkContext extends PeerContext {
  host: PeerContext['host'] & Pick<Host, 'randomBytes' | 'yieldToEventLoop'>;
  keys: TeamKeys;
  curves: Curves;
}

interface LinkListener {
  onAuthenticated(peer: Peer): void;
  onMessage(): void;
  /** `peer` is null if the link closed before authentication. */
  onClosed(reason: CloseReason, peer: Peer | null): void;
}

export type Link = ReturnType<typeof openLink>;

export function openLink(pipe: Pipe, role: LinkRole, context: LinkContext, listener: LinkListener) {
  const { replica, host, keys, curves, getElapsedMs } = context;
  const openedAt = getElapsedMs();
  // The peripheral initiates, because only it learns when the subscription is active.
  const isInitiator = role === 'peripheral';
  const ephemeralSecret = host.randomBytes(KEY_BYTES);
  let state: LinkState = {
    status: 'handshaking',
    handshake: createHandshake({ ...keys, curves, ephemeralSecret, isInitiator }),
  };

  const isClosed = (): boolean => state.status === 'closed';
  const getPeer = (): Peer | null => (state.status === 'syncing' ? state.peer : null);
  const getMaxMessageBytes = () => MAX_MESSAGE_BYTES[getPeer() ? 'authenticated' : 'unauthenticated'];
  const transport = createTransport(pipe, getElapsedMs, { isClosed, getMaxMessageBytes, handleBytes, close });

  function send(message: Message): void {
    if (state.status !== 'authenticating' && state.status !== 'syncing') return;
    const { noise } = state;
    transport.send(() => noise.seal(encodeMessage(message)));
  }

  async function sendHandshake({ handshake }: State<'handshaking'>): Promise<void> {
    await host.yieldToEventLoop();
    const bytes = handshake.write(Uint8Array.of(WIRE_VERSION));
    transport.send(() => bytes);
  }

  async function handleBytes(bytes: Uint8Array): Promise<void> {
    if (state.status === 'closed') return;
    if (state.status === 'handshaking') return completeHandshake(state, bytes);
    const message = decodeMessage(state.noise.open(bytes));
    if (message.kind === 'goodbye') return disconnect(message.reason);
    if (message.kind === 'registrationRequest') send(buildRegistrationMessage(replica));
    else if (state.status === 'authenticating') await authenticate(state, message);
    else await state.peer.handleMessage(message);
    listener.onMessage();
  }

  async function completeHandshake(current: State<'handshaking'>, bytes: Uint8Array): Promise<void> {
    await host.yieldToEventLoop();
    // Each side sends its highest version, and the lower of the two is used.
    const [peerVersion = 0] = current.handshake.read(bytes);
    assertProtocol(peerVersion >= WIRE_VERSION, 'unsupportedVersion');
    if (!isInitiator) await sendHandshake(current);
    await host.yieldToEventLoop();
    if (isClosed()) return;

    const noise = current.handshake.split();
    const { device, secretKey } = replica.credentials;
    const proof = curves.sign(buildProofText(noise.handshakeHash, role), secretKey);
    const info = context.getOwnInfo({ newLinkCount: 1 });
    const ownHello: Message<'hello'> = { kind: 'hello', device, proof, ...info };
    state = { status: 'authenticating', noise, ownHello };
    send(ownHello);
  }

  async function authenticate(current: State<'authenticating'>, message: Message): Promise<void> {
    if (message.kind === 'info') return;
    if (message.kind === 'digest') {
      state = { ...current, pendingDigest: message };
    } else if (current.pendingHello) {
      assertProtocol(message.kind === 'registration', 'registrationExpected');
      await storeRegistration(replica, current.pendingHello.device, message.change);
      await startSyncing(current, current.pendingHello);
    } else {
      assertProtocol(message.kind === 'hello', 'helloExpected');
      if (replica.team.devices.has(message.device)) return startSyncing(current, message);
      state = { ...current, pendingHello: message };
      send({ kind: 'registrationRequest' });
    }
  }

  async function startSyncing(current: State<'authenticating'>, hello: Message<'hello'>): Promise<void> {
    const { noise, ownHello, pendingDigest } = current;
    await host.yieldToEventLoop();
    if (isClosed()) return;
    const proofText = buildProofText(noise.handshakeHash, role === 'central' ? 'peripheral' : 'central');
    if (!verifyHello(replica, curves, hello, proofText)) return close('refused');

    const peer = createPeer(context, { hello, ownHello, transport, send, close });
    state = { status: 'syncing', noise, peer };
    host.diagnostics.logEvent('link.syncing', { ...describeLink(), frameBytes: pipe.getFrameBytes() });
    listener.onAuthenticated(peer);
    if (peer.isLeader) peer.syncSession.sendDigest();
    if (pendingDigest) await peer.handleMessage(pendingDigest);
  }

  const describeLink = () => ({ role, device: getPeer()?.device, ageMs: getElapsedMs() - openedAt });

  function enterClosedState(reason: CloseReason, error?: unknown): void {
    const peer = getPeer();
    host.diagnostics.logError('link.closed', error, { ...describeLink(), from: state.status, reason });
    state = { status: 'closed' };
    listener.onClosed(reason, peer);
  }

  /** Closes without a goodbye. */
  function disconnect(reason: CloseReason, error?: unknown): void {
    pipe.close();
    enterClosedState(reason, error);
  }

  /** An iOS peripheral cannot disconnect, so it always sends a goodbye. A central does if `reason` informs the peer. */
  function close(reason: CloseReason, error?: unknown): void {
    if (state.status === 'closed') return;
    const informsPeer = state.status !== 'handshaking' && reason !== 'silent' && reason !== 'broken';
    if (reason === 'lost' || (role === 'central' && !informsPeer)) return disconnect(reason, error);
    // Before the handshake completes, an empty message serves: it fails the peer's handshake.
    const noise = state.status === 'handshaking' ? null : state.noise;
    const encodeGoodbye = () => noise?.seal(encodeMessage({ kind: 'goodbye', reason })) ?? new Uint8Array();
    // The goodbye may be queued behind a write that never completes.
    const cancelTimeout = host.clock.after(TIMEOUT_MS.response, pipe.close);
    void transport.sendAndClose(encodeGoodbye).then(cancelTimeout);
    enterClosedState(reason, error);
  }

  if (isInitiator) void sendHandshake(state);

  const pipeListener: PipeListener = { onFrame: transport.handleFrame, onClose: () => close('lost') };
  return {
    pipeListener,
    getPeer,
    close,
    tick(): void {
      if (state.status === 'syncing') state.peer.tick();
      else if (getElapsedMs() - openedAt >= TIMEOUT_MS.authentication) close('silent');
    },
  };
}
