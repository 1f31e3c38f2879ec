// The van sheet's rows: the stops of an itinerary, as plain text.
import type { Team, Van } from '@/domain/entities';
import { getLegRunner } from '@/domain/race';
import { hasTwoVans } from '@/domain/roster/vans';
import { i18n } from '@/i18n';
import { type ExchangeText, getExchangeLabels } from '@/i18n/exchange';
import type { Format } from '@/i18n/format';
import { describeDrive, describeStartOverride, getLeaveByLabel } from '@/i18n/stops';
import { SECOND_MS } from '@/lib/time';
import { isNightLeg } from '@/projection';
import { getLegPlan, listVanStops, type VanStop } from '@/raceDay';
import { getRunnerName, describeTerrain } from '../pace/legLook';

const { t } = i18n;

/** Whatever is unknown or does not apply is empty. */
export interface SheetRow {
  /** The exchange's number. */
  number: number;
  /** How long the van has no runner out before this stop. */
  breakBefore: string;
  isNight: boolean;
  /** These four describe the leg that ends at the exchange. */
  van: Van | null;
  runner: string;
  vanName: string;
  terrain: string;
  exchange: ExchangeText;
  coordinates: string;
  note: string;
  /** A hold or restart, a closing time, a safer time to leave, and on the team's sheet the other van's Leave by. */
  alerts: string[];
  drive: string;
  leaveByLabel: string;
  leaveBy: string;
  /** Leave by measured from the leg's own start, which still holds once the race has drifted from the clock times. */
  leaveWithin: string;
  /** `leaveBy` precedes the previous runner's expected arrival, so `leaveWithin` is the one to follow. */
  leadsWithRelative: boolean;
  expected: string;
  expectedAfter: string;
  actual: string;
}

/** Empty unless the van follows the course from its previous stop, and no restart sets its Leave by. */
function describeLeaveWithin({ incoming, collects, drop, drive, dueAt }: VanStop): string {
  if (drive.source !== 'course') return '';
  if (drop?.start.reason === 'skippedLeg' && (drop.start.restartAt ?? drop.start.holdEndsAt) === null)
    return t('vanSheet.straightAfter.handoff');
  const earlySec = collects ? incoming?.times.earlySec : null;
  if (!incoming || !earlySec || dueAt !== incoming.times.earlyArrivalAt) return '';
  const { reason, holdEndsAt } = incoming.start;
  const event = reason === 'handoff' && holdEndsAt === null ? 'handoff' : 'start';
  const minutes = Math.floor(earlySec / 60) - drive.minutes;
  return t(`vanSheet.${minutes > 0 ? 'within' : 'straightAfter'}.${event}`, { minutes });
}

function describeBreak(team: Team, stop: VanStop, format: Format): string {
  const stops = listVanStops(team, stop.van);
  const previous = stops[stops.indexOf(stop) - 1];
  const freeFrom = previous?.incoming?.times.arrivedAt ?? previous?.expectedAt;
  if (stop.collects || !freeFrom || stop.expectedAt === null || stop.expectedAt <= freeFrom) return '';
  const span = format.span((stop.expectedAt - freeFrom) / SECOND_MS);
  return t(stop.drop ? 'vanSheet.break' : 'vanSheet.lastBreak', { number: stop.exchange.number, span });
}

const describeOtherVan = (stop: VanStop, format: Format): string =>
  t('vanSheet.otherVan', {
    van: format.van(stop.van),
    label: getLeaveByLabel(stop),
    time: format.clock(stop.leaveByAt, { weekday: true }),
    drive: describeDrive(stop),
  });

function buildRow(team: Team, stop: VanStop, otherStop: VanStop | undefined, format: Format) {
  const { exchange, incoming, leaveByAt, saferLeaveAt } = stop;
  const { number, lat, lon, note, closesAt } = exchange;
  const { bestSec = null, actualArrivalAt = null } = incoming?.times ?? {};
  const leaveWithin = describeLeaveWithin(stop);
  const alerts = [
    describeStartOverride(getLegPlan(team, number + 1), format),
    closesAt === null ? '' : t('closing.short', { time: format.clock(closesAt, { weekday: true }) }),
    saferLeaveAt === null ? '' : t('vanSheet.safer', { time: format.clock(saferLeaveAt) }),
    otherStop ? describeOtherVan(otherStop, format) : '',
  ];
  return {
    number,
    isNight: isNightLeg(team, number),
    van: incoming && incoming.van,
    runner: incoming ? getRunnerName(getLegRunner(team, incoming.leg), format) : '',
    vanName: incoming?.van && hasTwoVans(team) ? format.van(incoming.van) : '',
    terrain: incoming ? describeTerrain(incoming.leg, format) : '',
    exchange: getExchangeLabels(team, number),
    coordinates: lat === null || lon === null ? '' : `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    note,
    alerts: alerts.filter(Boolean),
    drive: describeDrive(stop),
    leaveByLabel: getLeaveByLabel(stop),
    leaveBy: format.clock(leaveByAt, { weekday: true }),
    leaveWithin,
    leadsWithRelative: !!leaveWithin && (leaveByAt ?? 0) < (incoming?.start.expectedAt ?? Infinity),
    expected: format.clock(stop.expectedAt, { weekday: true }),
    expectedAfter: bestSec === null ? '' : t('vanSheet.runTime', { span: format.span(bestSec) }),
    actual: actualArrivalAt === null ? '' : format.clock(actualArrivalAt),
  };
}

/** One row for each exchange where any of `vans` stops. Where both do, it is that of the van that collects. */
export function buildSheetRows(team: Team, vans: readonly Van[], format: Format): SheetRow[] {
  const stops = vans
    .flatMap((van) => listVanStops(team, van))
    .sort((a, b) => a.exchange.number - b.exchange.number || Number(b.collects) - Number(a.collects));
  return stops.flatMap((stop, index) => {
    if (stops[index - 1]?.exchange.number === stop.exchange.number) return [];
    const next = stops[index + 1];
    const otherStop = next?.exchange.number === stop.exchange.number ? next : undefined;
    const breakBefore = vans.length === 1 ? describeBreak(team, stop, format) : '';
    return { ...buildRow(team, stop, otherStop, format), breakBefore };
  });
}
