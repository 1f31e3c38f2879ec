import type { Handoff, Team } from '@/domain/entities';
import { i18n } from '@/i18n';
import { exchangeText } from '@/i18n/exchange';
import type { Format } from '@/i18n/format';

export const clashText = (team: Team, clash: Handoff | null, format: Format): string | null =>
  clash &&
  i18n.t('incidents.clash', {
    exchange: exchangeText(team, clash.exchangeNumber).short,
    time: format.clock(clash.at, { weekday: true, seconds: true }),
  });
