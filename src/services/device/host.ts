import { getRandomValues } from 'expo-crypto';
import { AppState, Platform } from 'react-native';
import type { Foreground, Host } from '@/lib/ports';
import { clock } from './clock';
import { diagnostics } from './log';
import { storage } from './storage';
import { vault } from './vault';

const foreground: Foreground = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
};

/** Android stops timers in the background, so leaving the screen also ends the wait. */
async function yieldToEventLoop(): Promise<void> {
  if (!foreground.isForeground()) return;
  await new Promise<void>((resolve) => {
    const stops = [clock.after(0, done), foreground.subscribe(done)];
    function done() {
      stops.forEach((stop) => stop());
      resolve();
    }
  });
}

export const host: Host = {
  platform: Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web',
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  clock,
  storage,
  vault,
  foreground,
  diagnostics,
  yieldToEventLoop,
};
