// An alarm's text: a title, then all that someone half asleep needs without unlocking the phone.
import type { Team } from '@/domain/entities';
import { runnerOf } from '@/domain/race';
import { i18n } from '@/i18n';
import { exchangeText } from '@/i18n/exchange';
import type { Format } from '@/i18n/format';
import type { Alarm } from '@/projection/alarms';

export function alarmText(
  { kind, exchange, leaveByAt, expectedAt, setsOffAt, holdEndsAt }: Alarm,
  team: Team,
  format: Format,
): string {
  const { number, incoming, outgoing } = exchange;
  const { title, place } = exchangeText(team, number);
  const text = i18n.t(`alarms.ring.${kind === 'wake' && leaveByAt === null ? 'wakeUntimed' : kind}`, {
    place: place ? i18n.t('alarms.place', { title, place }) : title,
    leaveBy: format.clock(leaveByAt),
    expected: format.clock(expectedAt),
    runner: format.name(runnerOf(team, incoming)),
    leg: number + 1,
    distance: format.distance(outgoing?.distanceKm),
  });
  const startAt = holdEndsAt ?? setsOffAt;
  if (!startAt || !outgoing) return text;
  const startKind = holdEndsAt ? 'hold' : 'restart';
  const startText = i18n.t(`incidents.Hold.${startKind}.done`, {
    number: outgoing.number,
    time: format.clock(startAt),
  });
  return `${text} ${startText}`;
}
