import { SECOND_MS } from '@/lib/time';
import { CLOCK_ERROR_MS, type RecordWarning } from '@/raceDay/recordChecks';
import { i18n } from '.';
import type { Format } from './format';

/** "08:01 is 41 min late for Exchange 2." `exchange` is the exchange's short name. */
export const describeRecordWarning = (
  { kind, offsetMs }: RecordWarning,
  exchange: string,
  at: number,
  format: Format,
): string =>
  i18n.t(`handoff.warning.${kind}`, {
    exchange,
    time: format.clock(at),
    span: format.span(offsetMs / SECOND_MS),
  });

/** The same for a time that came from the phone's clock, which a large offset calls into question. */
export function describeTapWarning(
  warning: RecordWarning,
  exchange: string,
  at: number,
  format: Format,
): string {
  const text = describeRecordWarning(warning, exchange, at, format);
  return Math.abs(warning.offsetMs) < CLOCK_ERROR_MS ? text : `${text} ${i18n.t('handoff.checkClock')}`;
}
