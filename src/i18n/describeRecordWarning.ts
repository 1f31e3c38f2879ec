import type { Handoff, Team } from '@/domain/entities';
import { getLatestRealHandoff, getScheduledStartAt } from '@/domain/race';
import { SECOND_MS } from '@/lib/time';
import { CLOCK_ERROR_MS } from '@/raceDay/recordBounds';
import type { RecordWarning } from '@/raceDay/recordChecks';
import { i18n } from '.';
import { getExchangeLabels } from './exchange';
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

const formatDateTime = (at: number, format: Format): string => `${format.date(at)}, ${format.clock(at)}`;

/** "Start is recorded on Tue 24 Aug 2027, 18:00, but your team is due to start on Fri 27 Aug 2027, 06:00." */
export const describeEarlyTime = (team: Team, { exchangeNumber, at }: Handoff, format: Format): string =>
  i18n.t('handoff.earlyTime', {
    exchange: getExchangeLabels(team, exchangeNumber).short,
    time: formatDateTime(at, format),
    start: formatDateTime(getScheduledStartAt(team.race), format),
  });

/** A question about the probable cause of `warning`, or null. `team` must not contain the tap. */
function getCauseQuestion({ kind, offsetMs }: RecordWarning, team: Team, format: Format): string | null {
  const isLargeOffset = Math.abs(offsetMs) >= CLOCK_ERROR_MS;
  // With no record, `offsetMs` is measured from the scheduled start.
  if (isLargeOffset && !getLatestRealHandoff(team))
    return i18n.t('handoff.checkStart', { start: formatDateTime(getScheduledStartAt(team.race), format) });
  if (isLargeOffset) return i18n.t('handoff.checkClock');
  return kind === 'longInterval' ? i18n.t('handoff.checkMissed') : null;
}

/** `describeRecordWarning` for a tap, with a question about its cause. `team` must not contain the tap. */
export function describeTapWarning(warning: RecordWarning, team: Team, tap: Handoff, format: Format): string {
  const exchange = getExchangeLabels(team, tap.exchangeNumber).short;
  const text = describeRecordWarning(warning, exchange, tap.at, format);
  const question = getCauseQuestion(warning, team, format);
  return question === null ? text : `${text} ${question}`;
}
