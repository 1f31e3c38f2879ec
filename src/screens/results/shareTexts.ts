// The plain texts of the Share menu. Every time in them comes from the race-day model.
import type { Member, Team, Van } from '@/domain/entities';
import { getExchange } from '@/domain/exchange';
import { getFinishNumber, getRaceStartAt, getLegRunner } from '@/domain/race';
import { getRunnerTotalKm, isUnplanned, listRunnerLegs, sumDistanceKm } from '@/domain/roster/assignments';
import { canRun, listRosterMembers } from '@/domain/roster/rotation';
import { hasTwoVans } from '@/domain/roster/vans';
import { i18n } from '@/i18n';
import { getExchangeLabels } from '@/i18n/exchange';
import type { Format } from '@/i18n/format';
import { joinWithDots, describeLegNumbers, describeTerrain } from '@/i18n/roster';
import { describeDrive, describeTakeover, getLeaveByLabel } from '@/i18n/stops';
import { isNightLeg } from '@/projection';
import {
  clampMistimedRecords,
  getDepartureAt,
  type LegPlan,
  listActiveVans,
  listLegPlans,
  listRemainingLegs,
  listRemainingStops,
  type RacePosition,
} from '@/raceDay';
import { getReadiness } from '@/raceDay/readiness';
import { getRunnerName } from '../pace/legLook';

const { t } = i18n;

export interface TextContext {
  team: Team;
  now: number;
  format: Format;
}

type Line = string | false | null | undefined;

const joinLines = (...lines: Line[]): string => lines.filter(Boolean).join('\n');

const getHeading = (team: Team): string => joinWithDots(team.name, team.race.name);

/** The heading, then `paragraphs`, then the time zone for readers who are elsewhere. */
function buildMessage({ team, format }: TextContext, paragraphs: string[]): string {
  const zone = format.timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
  return [getHeading(team), ...paragraphs, t('share.zone', { zone })].join('\n\n');
}

function describeExchange(team: Team, exchangeNumber: number): string {
  const { short, place } = getExchangeLabels(team, exchangeNumber);
  return place ? `${short} (${place})` : short;
}

export function buildPositionText(context: TextContext, position: RacePosition): string {
  const { team, now, format } = context;
  const { current, heldUntil, isStale, latestUpdateAt } = position;
  const finish = listLegPlans(clampMistimedRecords(team, now)).at(-1);
  const describeArrival = ({ leg, times: { likely } }: LegPlan): Line =>
    likely &&
    likely.to > now &&
    t('share.position.arrival', {
      exchange: describeExchange(team, leg.number),
      range: format.range(Math.max(now, likely.from), likely.to, { weekday: true }),
    });
  const runningState = isStale ? 'estimated' : 'running';
  return buildMessage(context, [
    joinLines(
      t(`share.position.${heldUntil === null ? runningState : 'held'}`, {
        now: format.clock(now, { weekday: true }),
        name: getRunnerName(getLegRunner(team, current.leg), format),
        number: current.leg.number,
        total: team.legs.length,
        time: format.clock(heldUntil),
      }),
      isStale && t('share.position.latestUpdate', { time: format.clock(latestUpdateAt, { weekday: true }) }),
      describeArrival(current),
      finish && finish.leg.number > current.leg.number && describeArrival(finish),
    ),
  ]);
}

function describeMember({ team, now, format }: TextContext, member: Member): Line {
  const name = format.name(member);
  const legs = listRunnerLegs(team, member.id);
  if (legs.length === 0) return member.isDriver && t('share.plan.driver', { name });
  const nextStartAt = listRemainingLegs(team, member, now).find(({ state }) => state === 'upcoming')?.plan
    .start.expectedAt;
  return joinWithDots(
    t('share.plan.runner', {
      name,
      legs: describeLegNumbers(legs, format).toLowerCase(),
      distance: format.distance(getRunnerTotalKm(team, member.id)),
    }),
    !!nextStartAt && t('share.plan.nextStart', { time: format.clock(nextStartAt, { weekday: true }) }),
  );
}

/** The van's people, then its departure after each rest. */
function describeVan(context: TextContext, van: Van): string {
  const { team, now, format } = context;
  const members = listRosterMembers(team).filter((member) => member.van === van);
  const stops = listRemainingStops(team, van, now).filter(
    ({ endsRest, leaveByAt }) => endsRest && leaveByAt !== null,
  );
  return joinLines(
    hasTwoVans(team) && format.van(van),
    ...members.map((member) => describeMember(context, member)),
    ...stops.map((stop) =>
      joinWithDots(
        t('share.plan.stop', {
          label: getLeaveByLabel(stop),
          time: format.clock(getDepartureAt(stop), { weekday: true }),
          exchange: describeExchange(team, stop.exchange.number),
        }),
        describeDrive(stop),
      ),
    ),
  );
}

export function buildPlanText(context: TextContext): string {
  const { now, format } = context;
  const team = clampMistimedRecords(context.team, now);
  const startAt = getRaceStartAt(team);
  const plans = listLegPlans(team);
  const finishAt = plans.at(-1)?.times.bestArrivalAt;
  const start = t('share.plan.start', { time: format.clock(startAt), date: format.date(startAt) });
  const finish = t('share.plan.finish', {
    time: format.clock(finishAt, { weekday: true }),
    distance: format.distance(sumDistanceKm(plans.map(({ leg }) => leg))),
  });
  return buildMessage(context, [
    joinLines(
      joinWithDots(start, getExchange(team, 0).name),
      !!finishAt && joinWithDots(finish, getExchange(team, getFinishNumber(team)).name),
    ),
    ...listActiveVans(team).map((van) => describeVan(context, van)),
  ]);
}

export function buildRunnerText(context: TextContext, runner: Member): string {
  const { team, now, format } = context;
  const legs = listRemainingLegs(team, runner, now).map(({ plan, state }) => {
    const { leg, start } = plan;
    const isUpcoming = state === 'upcoming';
    return joinLines(
      joinWithDots(
        t('share.runner.leg', { number: leg.number }),
        leg.name,
        describeTerrain([leg], format),
        isNightLeg(clampMistimedRecords(team, now), leg.number) && t('share.runner.dark'),
      ),
      t('share.runner.route', {
        start: describeExchange(team, start.exchange.number),
        end: describeExchange(team, leg.number),
      }),
      isUpcoming &&
        start.expectedAt !== null &&
        t('share.runner.times', {
          time: format.clock(start.expectedAt, { weekday: true }),
          readyBy: format.clock(start.readyByAt, { weekday: true }),
        }),
      isUpcoming && describeTakeover(team, plan, format),
    );
  });
  return buildMessage(context, [t('share.runner.heading', { name: format.name(runner) }), ...legs]);
}

/** The runners whose missing effort leaves a gap, or before any leg is assigned, all who have no effort. */
export function listRunnersWithoutEffort(team: Team): Member[] {
  if (isUnplanned(team)) return team.members.filter((member) => canRun(member) && !member.fitness);
  return getReadiness(team).noFitness.flatMap(({ runnerId }) => team.membersById.get(runnerId ?? '') ?? []);
}

export function buildEffortRequestText({ team, format }: TextContext): string {
  const names = format.list(listRunnersWithoutEffort(team).map(format.name));
  return joinLines(getHeading(team), t('share.efforts.text', { names }));
}
