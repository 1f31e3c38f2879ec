// The stores that every other store builds on.
import type { Services } from '@/services';
import { createClockSkewStore } from './clockSkewStore';
import { createNoticeStore } from './noticeStore';
import { createSettingsStore } from './settingsStore';
import { createTeamStore } from './teamStore';

export type CoreStores = ReturnType<typeof createCoreStores>;

export function createCoreStores(services: Services) {
  const notices = createNoticeStore();
  const team = createTeamStore(services, notices);
  return {
    clock: services.clock,
    foreground: services.foreground,
    yieldToEventLoop: services.yieldToEventLoop,
    diagnostics: services.diagnostics,
    notices,
    settings: createSettingsStore(services, notices),
    team,
    clockSkews: createClockSkewStore(services, team),
  };
}
