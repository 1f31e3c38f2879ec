import { SECOND_MS } from '@/lib/time';
import type { RecordWarning } from '@/raceDay/recordChecks';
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
