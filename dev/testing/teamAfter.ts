import type { HandoffKind, Team } from '@/domain/entities';
import { SECOND_MS } from '@/lib/time';
import { createTestTeam, RACE_START, type TeamPlan } from './testTeam';

/** The instant that many seconds into the test race. */
export const into = (sec: number): number => RACE_START + sec * SECOND_MS;

export type TimedRecord = [exchange: number, secIntoRace: number, kind?: HandoffKind];

/** A test team whose captain has recorded these handoffs. */
export function createTestTeamAfter(plan: TeamPlan, records: TimedRecord[] = []) {
  const team = createTestTeam(plan);
  for (const [exchange, sec, kind] of records)
    team.signer.sign([team.record(exchange, into(sec), kind)], team.credentials[0]);
  return team;
}

export const deriveTeamAfter = (plan: TeamPlan, records?: TimedRecord[]): Team =>
  createTestTeamAfter(plan, records).derive();
