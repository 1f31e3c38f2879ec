// What the van sheet says, as plain text, for both the page and its preview.
import type { Team, Van } from '@/domain/entities';
import { getExchange } from '@/domain/exchange';
import { totalKm } from '@/domain/roster/assignments';
import { i18n } from '@/i18n';
import { type ExchangeText, exchangeText } from '@/i18n/exchange';
import type { Format } from '@/i18n/format';
import { dotted } from '@/i18n/roster';
import { SECOND_MS } from '@/lib/time';
import { projectTeam, type ScheduledLeg, scheduleOf, vanStops } from '@/projection';
import { runnerName, terrainText } from '../pace/legLook';

const { t } = i18n;

export type SheetScope = Van | 'team';

/** Whatever is unknown or does not apply is empty. */
export interface SheetRow {
  number: number;
  /** How long the van has no runner out, where it comes to this exchange only to drop one. */
  breakBefore: string;
  isNight: boolean;
  van: Van | null;
  runner: string;
  vanName: string;
  terrain: string;
  exchange: ExchangeText;
  coordinates: string;
  note: string;
  leaveBy: string;
  drive: string;
  expected: string;
  /** The same two from the leg's own start, which still hold once the race has drifted from the clock times. */
  leaveAfter: string;
  expectedAfter: string;
  actual: string;
}

export interface VanSheet {
  fileName: string;
  scopeName: string;
  teamName: string;
  raceLine: string;
  stats: { value: string; label: string }[];
  rows: SheetRow[];
  key: string;
  printed: string;
}

function fromStart(sec: number | null, lessMin = 0): string {
  if (sec === null) return '';
  const minutes = Math.floor(sec / 60) - lessMin;
  return t(minutes < 0 ? 'results.sheet.beforeStart' : 'results.sheet.afterStart', {
    minutes: Math.abs(minutes),
  });
}

function breakText(previous: ScheduledLeg | undefined, { leg, times }: ScheduledLeg, format: Format): string {
  const freeFrom = previous && (previous.times.actualArrivalAt ?? previous.times.bestArrivalAt);
  if (!freeFrom || times.bestArrivalAt === null) return '';
  return t('results.sheet.break', {
    number: leg.number,
    span: format.span((times.bestArrivalAt - freeFrom) / SECOND_MS),
  });
}

function rowOf(team: Team, { leg, runner, times, isNight }: ScheduledLeg, format: Format) {
  const { lat, lon } = getExchange(team, leg.number);
  return {
    number: leg.number,
    isNight,
    van: runner && runner.van,
    runner: runnerName(runner, format),
    vanName: runner ? format.van(runner.van) : '',
    terrain: terrainText(leg, format),
    exchange: exchangeText(team, leg.number),
    coordinates: lat === null || lon === null ? '' : `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    note: leg.note,
    leaveBy: format.clock(times.leaveByAt, { weekday: true }),
    drive: t('results.sheet.drive', { minutes: leg.driveMin }),
    expected: format.clock(times.bestArrivalAt, { weekday: true }),
    leaveAfter: fromStart(times.earlySec, leg.driveMin),
    expectedAfter: fromStart(times.bestSec),
    actual: times.actualArrivalAt === null ? '' : format.clock(times.actualArrivalAt),
  };
}

/** A van's sheet has every leg at whose end it collects or drops a runner. */
export function vanSheet(team: Team, scope: SheetScope, format: Format, now: number): VanSheet {
  const { startAt, finish } = projectTeam(team);
  const stops =
    scope === 'team' ? null : new Set(vanStops(team, scope).map(({ exchange }) => exchange.number));
  const legs = scheduleOf(team).filter(({ leg }) => stops?.has(leg.number) ?? !leg.skipped);
  const own = legs.filter(({ runner }) => scope === 'team' || runner?.van === scope);
  const scopeName = scope === 'team' ? t('results.sheet.team') : format.van(scope);
  const { place } = exchangeText(team, 0);
  const sentences = [
    place && t('results.sheet.startsAt', { place }),
    t('results.sheet.key', { percent: team.race.bufferPct }),
    t('results.sheet.zone', { zone: team.race.timeZone.replace(/.*\//, '').replaceAll('_', ' ') }),
  ];
  return {
    fileName: t('results.sheet.fileName', { team: team.name, scope: scopeName }),
    scopeName,
    teamName: team.name,
    raceLine: dotted(team.race.name, format.date(startAt)),
    stats: [
      { value: format.clock(startAt, { weekday: true }), label: t('results.sheet.start') },
      {
        value: format.clock(finish?.actualArrivalAt ?? finish?.bestArrivalAt, { weekday: true }),
        label: t(finish?.actualArrivalAt ? 'results.sheet.finished' : 'results.sheet.finish'),
      },
      {
        value: format.distance(totalKm(own.map(({ leg }) => leg))),
        label: t('results.distance'),
      },
      { value: `${own.length}`, label: t('results.legs') },
      { value: `${own.filter(({ isNight }) => isNight).length}`, label: t('results.sheet.nightLegs') },
    ],
    rows: legs.map((leg, index) => ({
      ...rowOf(team, leg, format),
      breakBefore: own.includes(leg) ? '' : breakText(legs[index - 1], leg, format),
    })),
    key: sentences.filter(Boolean).join(' '),
    printed: t('results.sheet.printed', { date: format.date(now), time: format.clock(now) }),
  };
}
