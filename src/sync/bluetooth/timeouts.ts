// iOS suspends a background app about 10 seconds after its last Bluetooth event. Each timeout, plus one tick, is
// shorter than that, so that a locked iPhone detects a failure and reconnects before it is suspended.

export const TICK_MS = 1000;

export const TIMEOUT_MS = {
  /** For connecting to a phone that is in range, and again for service discovery. */
  connect: 7000,
  /** For Android's one attempt at a lost peer, which blocks all other attempts. */
  reconnect: 2000,
  /** For the handshake and authentication together. */
  authentication: 8000,
  response: 7000,
  /** For an idle link in `closing` mode. It outlasts the 5 seconds in which a finish tap can be undone. */
  idle: 7000,
};
