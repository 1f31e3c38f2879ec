import type { Handoff, Team } from '@/domain/entities';
import { i18n } from '@/i18n';
import { getExchangeLabels } from '@/i18n/exchange';
import type { Format } from '@/i18n/format';

export const describeOrderConflict = (team: Team, conflict: Handoff | null, format: Format): string | null =>
  conflict &&
  i18n.t('incidents.orderConflict', {
    exchange: getExchangeLabels(team, conflict.exchangeNumber).short,
    time: format.clock(conflict.at, { weekday: true, seconds: true }),
  });
