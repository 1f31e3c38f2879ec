// An exchange, said whole. Vans drive to the wrong one when it is only a number.
import type { Leg, Team } from '@/domain/entities';
import { getExchange } from '@/domain/exchange';
import { runnerOf } from '@/domain/race';
import { i18n } from '.';

export interface ExchangeText {
  /** "Exchange 18", "Start" or "Finish". */
  short: string;
  /** "Exchange 18 · end of leg 18". */
  title: string;
  /** Empty where the captain has named none. */
  place: string;
  /** "Ana hands to Ben". */
  runners: string;
}

export function exchangeText(team: Team, number: number): ExchangeText {
  const { name: place, incoming, outgoing } = getExchange(team, number);
  const kind = number === 0 ? 'start' : outgoing ? 'between' : 'finish';
  const runnerName = (leg: Leg | null) => {
    const runner = runnerOf(team, leg);
    return runner ? runner.name || i18n.t('format.unnamed') : i18n.t('race.exchange.noRunner');
  };
  return {
    short: i18n.t(`race.exchange.${kind}.short`, { number }),
    title: i18n.t(`race.exchange.${kind}.title`, { number: number || (outgoing?.number ?? 1) }),
    place,
    runners: i18n.t(`race.exchange.${kind}.runners`, {
      incoming: runnerName(incoming),
      outgoing: runnerName(outgoing),
    }),
  };
}
