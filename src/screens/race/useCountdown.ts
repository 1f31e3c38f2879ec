import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { DAY_MS, MINUTE_MS } from '@/lib/time';

/** What goes beside a large clock time: its day, and how far off it is. */
export function useCountdown(at: number | null, now: number): string[] {
  const { t } = useTranslation();
  const format = useFormat();
  if (at === null) return [t('race.notKnown')];
  const day = at - now > 2 * DAY_MS ? format.date(at, { year: false }) : format.weekday(at);
  // Whole clock minutes, so that it agrees with the time shown and the phone's own clock.
  const minutes = Math.floor(at / MINUTE_MS) - Math.floor(now / MINUTE_MS);
  if (minutes < 0) return [day, t('format.ago', { span: format.span(minutes * 60) })];
  return [day, minutes === 0 ? t('race.thisMinute') : t('race.within', { span: format.span(minutes * 60) })];
}
