import type { ClosingTime } from '@/raceDay/closingTimes';
import type { Tone } from '@/theme';

export const RISK_TONES: Record<ClosingTime['risk'], Tone> = {
  safe: 'success',
  tight: 'warning',
  late: 'error',
  made: 'success',
  missed: 'secondary',
  passed: 'secondary',
  unknown: 'secondary',
};
