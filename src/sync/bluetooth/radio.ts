// What the protocol needs from a radio: scanning, connecting, advertising, and pipes that deliver frames in order.
import type { Unsubscribe } from '@/lib/ports';

export type RadioState = 'starting' | 'on' | 'off' | 'denied' | 'unsupported';
export type AdvertisingState = RadioState | 'failed';
export type ScanMode = 'lowLatency' | 'balanced';
/** Android 11 and older scan only while location services are on. */
export type ScanError = 'denied' | 'locationOff' | 'failed';
export type LinkRole = 'central' | 'peripheral';

export interface Pipe {
  /** The maximum frame size. It can grow while the pipe is open. */
  getFrameBytes(): number;
  /** Await each frame before sending the next. */
  send(frame: Uint8Array): Promise<void>;
  /** As `send`, but a central does not wait for a response. On iOS it may never resolve. */
  sendUnacknowledged(frame: Uint8Array): Promise<void>;
  /** The listener gets no call after this, not even `onClose`. */
  close(): void;
}

export interface PipeListener {
  onFrame(frame: Uint8Array): void;
  onClose(): void;
}

export type AcceptPipe = (pipe: Pipe) => PipeListener;

export interface ConnectListener {
  /** The radios have connected, and service discovery begins. */
  onConnected(): void;
  accept: AcceptPipe;
  onError(error: unknown): void;
}

export interface Central {
  watchState(onState: (state: RadioState) => void): Unsubscribe;
  scan(
    service: string,
    mode: ScanMode,
    listener: { onDiscovered(address: string): void; onError(error: ScanError): void },
  ): Unsubscribe;
  /** Has no timeout. Unless cancelled, it calls `accept` or `onError` at most once, and never synchronously. */
  connect(service: string, address: string, listener: ConnectListener): Unsubscribe;
  /**
   * Closes the connections and pending connects that iOS kept for an evicted process, whose session keys are lost,
   * and returns their addresses. Call it when the radio is on.
   */
  releaseRestoredConnections(): string[];
}

export interface GattServer {
  /** Disabling takes effect once every pipe is closed, because a central is not told that a service has gone. */
  setEnabled(isEnabled: boolean): void;
  /** Disables the server and removes its listener. */
  close(): void;
}

export interface Peripheral {
  openServer(
    service: string,
    listener: { accept: AcceptPipe; onState(state: AdvertisingState): void },
  ): GattServer;
}

export interface Radio {
  central: Central;
  /** Null where the native module is missing. The phone then connects to others, but cannot be discovered. */
  peripheral: Peripheral | null;
}

/**
 * - `active`: scan, connect and advertise.
 * - `closing`: as `active`, but release what a suspended iPhone could not release later.
 * - `standby`: only scan, so that a teammate's advert wakes a suspended iPhone.
 * - `off`: no radio use.
 */
export type RadioMode = 'active' | 'closing' | 'standby' | 'off';
