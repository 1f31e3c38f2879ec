import type { Team } from '@/domain/entities';
import type { Host } from '@/lib/ports';
import { getRacePeriod } from '@/raceDay';
import type { RadioMode } from '@/sync/bluetooth/radio';

/** A suspended iPhone has no timer for the start or the end of race hours. Android's race service has. */
const backgroundModes = {
  ios: { upcoming: 'standby', running: 'active', justFinished: 'closing', none: 'off' },
  android: { upcoming: 'off', running: 'active', justFinished: 'active', none: 'off' },
} as const;

export function getRadioMode(
  { platform, foreground, clock }: Pick<Host, 'platform' | 'foreground' | 'clock'>,
  team: Team,
): RadioMode {
  if (platform === 'web' || foreground.isForeground()) return 'active';
  return backgroundModes[platform][getRacePeriod(team, clock.now())];
}
