// An alarm's text: a title, then all that someone half asleep needs without unlocking the phone.
import type { Team } from '@/domain/entities';
import { getLegRunner } from '@/domain/race';
import { i18n } from '.';
import { getExchangeLabels } from './exchange';
import type { Format } from './format';
import { describeStartOverride } from './stops';
import { getDepartureAt, getNextEvent, isDriveGuessed, type LegPlan, type VanStop } from '@/raceDay';
import type { Alarm } from '@/raceDay/alarms';

const { t } = i18n;

type Sentences = (string | false)[];

function describeArrival(stop: VanStop, team: Team, format: Format): string {
  const { awaited, at } = getNextEvent(stop);
  const runner = awaited ? getLegRunner(team, awaited.leg) : stop.drop?.start.runner;
  if (!runner || at === null) return '';
  const values = { runner: format.name(runner), time: format.clock(at) };
  return t(awaited ? 'race.alarm.expected' : 'race.alarm.setsOff', values);
}

function describeStop(kind: 'wake' | 'leave', stop: VanStop, team: Team, format: Format): Sentences {
  const { drive, drop, reason, exchange, saferLeaveAt } = stop;
  const departureAt = getDepartureAt(stop);
  if (departureAt === null) return [t('race.alarm.untimedTitle'), t('race.alarm.untimed')];
  return [
    t(`race.alarm.${kind}.${drive.minutes === 0 ? 'noDrive' : 'drive'}`, { time: format.clock(departureAt) }),
    reason === 'skippedLeg' && t('race.alarm.skipped', { number: exchange.number }),
    describeArrival(stop, team, format),
    describeStartOverride(drop, format),
    saferLeaveAt !== null && t('race.alarm.ahead'),
    isDriveGuessed(drive) && t('race.alarm.guessedDrive', { minutes: drive.minutes }),
  ];
}

const describeLeg = (plan: LegPlan, format: Format): Sentences => [
  t('race.alarm.upNext', { number: plan.leg.number, distance: format.distance(plan.leg.distanceKm) }),
  describeStartOverride(plan, format) ||
    t('race.alarm.youSetOff', { time: format.clock(plan.start.expectedAt) }),
];

/** The title and the body, separated by a newline. */
export function formatAlarmText(alarm: Alarm, team: Team, format: Format): string {
  const { title, place } = getExchangeLabels(team, alarm.exchange.number);
  const [heading, ...sentences] =
    alarm.kind === 'upNext'
      ? describeLeg(alarm.plan, format)
      : describeStop(alarm.kind, alarm.stop, team, format);
  const location = t(place ? 'race.alarm.namedPlace' : 'race.alarm.place', { title, place });
  return `${heading}\n${[location, ...sentences].filter(Boolean).join(' ')}`;
}
