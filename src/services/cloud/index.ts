import { addEventListener, configure } from '@react-native-community/netinfo';
import type { ServerSettings } from '@/config/server';
import type { Stop } from '@/lib/ports';
import type { Server } from '@/sync/cloud/server';
import { storage } from '../device/storage';
import { createSupabaseServer } from './supabaseServer';

export interface CloudService extends Server {
  /** The phone's network came, went or changed. That prompts a sync, and never prevents one. */
  onNetworkChange(listener: () => void): Stop;
}

export function createCloudService(settings: ServerSettings): CloudService {
  // Left on, netinfo polls an outside host on iOS and the web.
  configure({ reachabilityShouldRun: () => false });
  return {
    ...createSupabaseServer(settings, storage, (url, options) => fetch(url, options)),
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
