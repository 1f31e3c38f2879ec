// What the protocol needs from a radio: ways to find, dial and be dialled, and pipes that move frames in order.
import type { Unsubscribe } from '@/lib/ports';

export type RadioState = 'starting' | 'on' | 'off' | 'denied' | 'unsupported';
export type AdvertisingState = RadioState | 'failed';
export type ScanPace = 'hard' | 'gentle';
/** Android 11 and older scan only while location services are on. */
export type ScanFault = 'denied' | 'locationOff' | 'failed';

export interface Pipe {
  /** The most that one frame may hold. It can grow while the pipe is open. */
  frameBytes(): number;
  /** Await each frame before sending the next. */
  send(frame: Uint8Array): Promise<void>;
  /** The listener hears nothing after this, not even `onClose`. */
  close(): void;
}

export interface PipeListener {
  onFrame(frame: Uint8Array): void;
  onClose(): void;
}

export type Accept = (pipe: Pipe) => PipeListener;

export interface Central {
  watch(onState: (state: RadioState) => void): Unsubscribe;
  scan(
    service: string,
    pace: ScanPace,
    listener: { onSighting(address: string): void; onFault(fault: ScanFault): void },
  ): Unsubscribe;
  /** Calls back once, and never before it returns, unless the dial is stopped first. */
  dial(service: string, address: string, listener: { accept: Accept; onFail(): void }): Unsubscribe;
}

export interface Peripheral {
  /**
   * `onTick` comes from outside JavaScript now and then, even while its timers are stopped.
   * Stopping takes effect once every pipe is closed.
   */
  serve(
    service: string,
    listener: { accept: Accept; onState(state: AdvertisingState): void; onTick(): void },
  ): Unsubscribe;
}

export interface Radio {
  central: Central;
  /** Null where the native module is missing. The phone then dials, but cannot be found. */
  peripheral: Peripheral | null;
}
