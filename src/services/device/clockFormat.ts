import { getCalendars } from 'expo-localization';
import type { ClockFormat } from '@/lib/duration';

export const getSystemClockFormat = (): ClockFormat =>
  getCalendars()[0].uses24hourClock === false ? '12h' : '24h';
