// The text of the race service's notification: the van's next Leave by, and where to.
import type { Team, Van } from '@/domain/entities';
import { i18n } from '@/i18n';
import { getExchangeLabels } from '@/i18n/exchange';
import type { Format } from '@/i18n/format';
import { listRemainingStops, type VanStop } from '@/raceDay';

export interface ServiceNotification {
  title: string;
  text: string;
}

function buildTitle({ leaveByAt, saferLeaveAt, drive }: VanStop, now: number, format: Format): string {
  if (leaveByAt === null) return i18n.t('sync.service.syncing');
  const hasDrive = drive.minutes > 0;
  if (hasDrive && now >= leaveByAt) return i18n.t('sync.service.leaveNow');
  const time = format.clock(leaveByAt, { weekday: true });
  const title = i18n.t(hasDrive ? 'sync.service.leaveBy' : 'sync.service.beThereBy', { time });
  return saferLeaveAt === null
    ? title
    : i18n.t('sync.service.safer', { title, time: format.clock(saferLeaveAt) });
}

export function buildServiceNotification(
  team: Team,
  van: Van,
  now: number,
  format: Format,
): ServiceNotification {
  const [stop] = listRemainingStops(team, van, now);
  if (!stop) return { title: i18n.t('sync.service.syncing'), text: i18n.t('sync.service.noStop') };
  const { title: exchange, place } = getExchangeLabels(team, stop.exchange.number);
  return {
    title: buildTitle(stop, now, format),
    text: place ? i18n.t('sync.service.stop', { exchange, place }) : exchange,
  };
}
