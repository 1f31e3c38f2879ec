import type { ClosingRisk } from '@/raceDay/closingTimes';
import type { Tone } from '@/theme';

export const RISK_TONES: Record<ClosingRisk, Tone> = {
  safe: 'success',
  tight: 'warning',
  atRisk: 'error',
  late: 'error',
  made: 'success',
  missed: 'secondary',
  passed: 'secondary',
  unrecorded: 'secondary',
  unknown: 'secondary',
};
