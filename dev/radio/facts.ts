// The figures that the simulated radio runs on. The timings are a model, not measurements.

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const MTUS = [23, 185, 293, 517] as const;
export const LEAST_MTU = 23;
export const frameLimit = (mtu: number): number => Math.min(mtu - 3, 512);

export const INTERVAL_MS = 30;
export const CONNECT_MS = 600;
export const SERVICE_DISCOVERY_MS = 900;
/** How long a phone takes to notice that the other end has gone. */
export const SUPERVISION_MS = 4000;
export const ADDRESS_LIFE_MS = { least: 5 * 60_000, most: 15 * 60_000 };

/** What one signature check or key agreement costs on Hermes. */
export const CURVE_OPERATION_MS = 24;

export const android = {
  links: 7,
  /** When a connection that is getting nowhere fails with status 133. */
  giveUpMs: 30_000,
  scanStarts: { most: 5, withinMs: 30_000 },
  scanQuietAfterMs: 10 * 60_000,
  /** The longest wait for an advert in low power, balanced and low latency mode. */
  discoveryMs: [5120, 4096, 1000],
  tickMs: 15_000,
} as const;

export const ios = {
  notifyQueue: 3,
  discoveryMs: { inFront: 1000, locked: 5000 },
};

export const hostile = { mtu: LEAST_MTU, failShare: 0.25, hangShare: 0.05, meanLinkLifeMs: 20_000 };

/** ble-plx's codes. */
const errorCodes = {
  cancelled: 2,
  timedOut: 3,
  busy: 4,
  unauthorized: 101,
  poweredOff: 102,
  status133: 200,
  disconnected: 201,
  alreadyConnected: 203,
  notConnected: 205,
  serviceNotFound: 302,
  writeFailed: 401,
  locationOff: 601,
};

export type RadioError = ReturnType<typeof radioError>;

export const radioError = (name: keyof typeof errorCodes) => ({ message: name, errorCode: errorCodes[name] });
