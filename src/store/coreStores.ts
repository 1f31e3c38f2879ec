// The stores that every other store builds on.
import type { Services } from '@/services';
import { createNoticeStore } from './noticeStore';
import { createSettingsStore } from './settingsStore';
import { createTeamStore } from './teamStore';

export type CoreStores = ReturnType<typeof createCoreStores>;

export function createCoreStores(services: Services) {
  const notices = createNoticeStore();
  return {
    clock: services.clock,
    foreground: services.foreground,
    yieldToEventLoop: services.yieldToEventLoop,
    diagnostics: services.diagnostics,
    notices,
    settings: createSettingsStore(services, notices),
    team: createTeamStore(services, notices),
  };
}
