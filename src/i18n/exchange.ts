// An exchange, said whole. Vans drive to the wrong one when it is only a number.
import type { Member, Team } from '@/domain/entities';
import { type Exchange, getExchange } from '@/domain/exchange';
import { getStartingRunner, getLegRunner } from '@/domain/race';
import { getLegPlan } from '@/raceDay';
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

function getRunnerName(runner: Member | null): string {
  if (!runner) return i18n.t('race.exchange.noRunner');
  return runner.name || i18n.t(runner.hasLeft ? 'format.formerMember' : 'format.unnamed');
}

function getEvent(team: Team, { number, incoming, outgoing }: Exchange) {
  const hasArrival = !!incoming && !incoming.skipped;
  const start = getLegPlan(team, number + 1)?.start;
  if (!outgoing) return hasArrival ? 'finish' : 'unused';
  if (!start) return hasArrival ? 'beforeSkip' : 'startsElsewhere';
  return start.isContinuation ? 'continuation' : start.reason;
}

export function getExchangeLabels(team: Team, number: number): ExchangeText {
  const exchange = getExchange(team, number);
  const { name: place, incoming, outgoing } = exchange;
  const kind = number === 0 ? 'start' : outgoing ? 'between' : 'finish';
  const nextLeg = outgoing?.number ?? 1;
  const startPlace = getExchange(team, nextLeg - 1).name;
  return {
    short: i18n.t(`race.exchange.${kind}.short`, { number }),
    title: i18n.t(`race.exchange.${kind}.title`, { number }),
    place,
    runners: i18n.t(`race.exchange.runners.${getEvent(team, exchange)}`, {
      incoming: getRunnerName(getLegRunner(team, incoming)),
      outgoing: getRunnerName(getStartingRunner(team, outgoing)),
      number,
      nextLeg,
      startExchange: [nextLeg - 1, startPlace].filter(Boolean).join(', '),
    }),
  };
}
