// A test race in round numbers: 12 runners, and 36 legs of 8 km that take 40:00 at best and 36:48 early.
import type { Team } from '@/domain/entities';
import { MINUTE_MS } from '@/lib/time';
import { createTestTeam, RACE_START, type TeamPlan } from './testTeam';

type LegOverrides = Exclude<TeamPlan['legs'], number | undefined>[number];
type PersonOverrides = Exclude<TeamPlan['people'], number | undefined>[number];

interface EvenRace {
  /** By leg number. */
  legs?: Record<number, LegOverrides>;
  /** By runner number, from 1. */
  people?: Record<number, PersonOverrides>;
  race?: TeamPlan['race'];
  /** How many legs have been recorded exactly on plan. */
  done?: number;
  /** Further records: minutes into the race, by exchange number. */
  taps?: Record<number, number>;
}

const LEG_MIN = 40;

/** The instant that many minutes after the planned start, which is Friday 06:00. */
export const atMinute = (minutes: number): number => RACE_START + minutes * MINUTE_MS;

export function createEvenRace({ legs = {}, people = {}, race, done = 0, taps = {} }: EvenRace = {}) {
  const effort = { distanceKm: 8, durationSec: LEG_MIN * 60 };
  const plan = {
    people: Array.from({ length: 12 }, (_, index) => ({ effort, ...people[index + 1] })),
    legs: Array.from({ length: 36 }, (_, index) => legs[index + 1] ?? {}),
    race,
  };
  const fixture = createTestTeam(plan);
  const onPlan = Array.from({ length: done }, (_, index) => [index + 1, (index + 1) * LEG_MIN] as const);
  for (const [exchange, minutes] of [...onPlan, ...Object.entries(taps)]) {
    const record = fixture.record(Number(exchange), fixture.clock.now() + minutes * MINUTE_MS);
    fixture.signer.sign([record], fixture.credentials[0]);
  }
  return fixture;
}

export const deriveEvenRace = (race?: EvenRace): Team => createEvenRace(race).derive();
