// What the headless core needs from the device that it runs on.
import type { Diagnostics } from './diagnostics';

export type Unsubscribe = () => void;

export interface Clock {
  now(): number;
  /** Milliseconds that setting the clock does not move. They may stand still while the phone sleeps. */
  uptime(): number;
  after(ms: number, run: () => void): Unsubscribe;
}

export type RandomBytes = (length: number) => Uint8Array;

/** A write of several entries may be cut short between any two of them, but never inside one. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  keys(prefix: string): Promise<string[]>;
  entries(prefix: string): Promise<[key: string, value: string][]>;
  set(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** Secrets that stay on this device and out of its backups. */
export interface Vault {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Foreground {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Host {
  platform: 'ios' | 'android' | 'web';
  clock: Clock;
  randomBytes: RandomBytes;
  storage: KeyValueStore;
  vault: Vault;
  foreground: Foreground;
  diagnostics: Diagnostics;
  /** Lets touches and frames through between slices of heavy work. Needs no timer in the background. */
  yieldToEventLoop(): Promise<void>;
}
