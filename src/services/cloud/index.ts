import type { ServerSettings } from '@/config/server';

export type CloudService = object;

export function createCloudService(_server: ServerSettings): CloudService | null {
  return null;
}
