import type { ServerSettings } from '@/config/server';

/** Put on the page as `legworkDev` before the development entry loads. */
export interface DevSettings {
  server?: ServerSettings;
  /** The loopback address of the simulated radio. */
  radioUrl?: string;
}

declare global {
  var legworkDev: DevSettings | undefined;
}
