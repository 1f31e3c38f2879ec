// The parameters of the simulated radio. The timings are a model, not measurements.

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const MTUS = [23, 185, 293, 517] as const;
export const MIN_MTU = 23;
export const getFrameLimit = (mtu: number): number => Math.min(mtu - 3, 512);

export const INTERVAL_MS = 30;
export const ADVERT_INTERVAL_MS = 250;
export const CONNECT_MS = 600;
export const SERVICE_DISCOVERY_ROUND_TRIPS = 15;
/** How long a phone takes to detect that the other end has gone. */
export const SUPERVISION_MS = 4000;
export const ADDRESS_LIFETIME_MS = { min: 5 * 60_000, max: 15 * 60_000 };
/** How long an app keeps running after it leaves the screen, and on iOS after each Bluetooth event. */
export const BACKGROUND_GRACE_MS = 10_000;

/** What one signature check or key agreement costs on Hermes. */
export const CURVE_OPERATION_MS = 24;

/** A frame occupies both radios for one connection event, plus each 27-byte packet and its acknowledgement. */
export const airtime = { eventMs: 7.5, packetMs: 0.7, packetBytes: 27, headerBytes: 7 };

/** The share of the time in which one advertiser is sending its 0.376 ms advert. */
const ADVERT_DUTY_CYCLE = 0.376 / ADVERT_INTERVAL_MS;
/** The loss caused by each phone of another team. Adverts share 3 channels, and frames 37. */
export const lossPerBystander = { advert: ADVERT_DUTY_CYCLE, frame: (ADVERT_DUTY_CYCLE * 3) / 37 };

/** A scan listens for `advertCount` adverts of each phone in every `periodMs`. */
export interface ScanTiming {
  periodMs: number;
  advertCount: number;
}

export const android = {
  apiLevel: 35,
  maxLinks: 7,
  /** When a connect that gets no response fails with status 133. */
  connectTimeoutMs: 30_000,
  /** How long a link stays up after `cancelDeviceConnection` has resolved. */
  teardownMs: 1000,
  scanStartLimit: { count: 5, windowMs: 30_000 },
  /** A scan reports nothing after this long. */
  scanLifetimeMs: 10 * 60_000,
  scan: { balanced: { periodMs: 4096, advertCount: 4 }, lowLatency: { periodMs: 1000, advertCount: 4 } },
  serviceTickMs: 5000,
};

export const ios = {
  notifyQueueLength: 3,
  /** From the Bluetooth event that relaunches an evicted app until its JavaScript runs. */
  relaunchMs: 3000,
  scan: { foreground: { periodMs: 1000, advertCount: 4 }, locked: { periodMs: 5000, advertCount: 1 } },
};

export const hostile = { mtu: MIN_MTU, failShare: 0.25, hangShare: 0.05, meanLinkLifeMs: 20_000 };

/** ble-plx's codes. */
const errorCodes = {
  cancelled: 2,
  busy: 4,
  unauthorized: 101,
  poweredOff: 102,
  status133: 200,
  disconnected: 201,
  alreadyConnected: 203,
  notConnected: 205,
  serviceNotFound: 302,
  writeFailed: 401,
  scanStartFailed: 600,
  locationOff: 601,
};

export type RadioError = ReturnType<typeof createRadioError>;

export const createRadioError = (name: keyof typeof errorCodes) => ({
  message: name,
  errorCode: errorCodes[name],
});
