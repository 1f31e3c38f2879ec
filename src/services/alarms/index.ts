import type { Host } from '@/lib/ports';
import { createNotifier } from './notifier';
import { findObstacles, openSettings } from './obstacles';
import type { AlarmService } from './types';

export type { AlarmDelivery, AlarmObstacle, AlarmService } from './types';

export const createAlarmService = (host: Pick<Host, 'clock' | 'diagnostics'>): AlarmService | null => ({
  ...createNotifier(host),
  findObstacles,
  openSettings,
});
