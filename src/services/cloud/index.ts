import { addEventListener, configure } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import type { ServerSettings } from '@/config/server';
import type { Unsubscribe } from '@/lib/ports';
import type { Server } from '@/sync/cloud/server';
import { clock } from '../device/clock';
import { storage } from '../device/storage';
import { createSupabaseServer } from './supabaseServer';

export interface CloudService extends Server {
  /** The phone's network came, went or changed. That prompts a sync, and never prevents one. */
  onNetworkChange(listener: () => void): Unsubscribe;
}

/**
 * A reply left in the system's HTTP cache would outlive an erasure or a sign-out. A phone's fetch ignores the `cache`
 * option, and a browser needs the server's leave to send the header.
 */
const fetchUncached: typeof fetch = (url, options) => {
  if (Platform.OS === 'web') return fetch(url, { ...options, cache: 'no-store' });
  const headers = new Headers(options?.headers);
  headers.set('Cache-Control', 'no-store');
  return fetch(url, { ...options, headers });
};

export function createCloudService(settings: ServerSettings): CloudService {
  // Left on, netinfo polls an outside host on iOS and the web.
  configure({ reachabilityShouldRun: () => false });
  return {
    ...createSupabaseServer(settings, { storage, clock }, fetchUncached),
    onNetworkChange(listener) {
      let last: string | null = null;
      // netinfo also reports on subscription, and on Android for each change of signal strength.
      return addEventListener(({ type, isConnected, isInternetReachable }) => {
        const network = `${type} ${isConnected} ${isInternetReachable}`;
        if (last !== null && network !== last) listener();
        last = network;
      });
    },
  };
}
