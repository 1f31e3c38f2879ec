// A simulated Bluetooth radio for any number of phones. It stands beneath the shipped adapters, as ble-plx and the
// native module do on a phone, and on a virtual clock the same seed gives the same run.
import type { Clock } from '@/lib/ports';
import { createSignal } from '@/lib/signal';
import { seeded } from '../testing/seeded';
import { createHandset, type HandsetOptions } from './handset';
import type { Frame, Medium } from './medium';

export function createAir({
  clock,
  seed,
  hostile = false,
}: {
  clock: Clock;
  seed: number | string;
  hostile?: boolean;
}) {
  const frames = createSignal<Frame>();
  let tamper: Medium['carry'] | null = null;
  const medium: Medium = {
    clock,
    random: seeded(`air ${seed}`),
    isHostile: hostile,
    stations: [],
    connections: new Set(),
    bystanderCounts: new Map(),
    misuses: [],
    carry(frame) {
      frames.emit(frame);
      return tamper?.(frame) ?? [frame.bytes];
    },
  };

  return {
    connections: medium.connections,
    misuses: medium.misuses,
    addHandset: (options: HandsetOptions) => createHandset(medium, options),
    /** Sets how many phones of other teams advertise in `place`. */
    setBystanderCount: (place: string, count: number): void => void medium.bystanderCounts.set(place, count),

    /** The list fills with every frame that is sent from now on. */
    capture(): Frame[] {
      const captured: Frame[] = [];
      frames.subscribe((frame) => captured.push(frame));
      return captured;
    },

    /** Decides what arrives in each frame's place: nothing, something else, or more. Null ends it. */
    interfere: (carry: Medium['carry'] | null): void => void (tamper = carry),
  };
}
