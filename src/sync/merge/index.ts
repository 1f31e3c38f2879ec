import type { Change } from '@shared/change';
import type { Race, Team } from '@/domain/entities';
import { deriveCourse } from './course';
import { foldMigratedRows } from './format1';
import { deriveRoster, resolveRunner } from './roster';
import type { Rows } from './rows';
import { listEffectiveChanges } from './trust';

function deriveRace(rows: Rows): Race {
  const { finishName, finishLat, finishLon, ...race } = rows.race;
  const runnerIds = race.runningOrder.flatMap((id) => resolveRunner(rows, id) ?? []);
  return { ...race, runningOrder: [...new Set(runnerIds)] };
}

/** A team is a pure function of its changes. Pass them in logical timestamp order, less the voided ones. */
export function deriveTeam(held: readonly Change[]): Team {
  const changes = listEffectiveChanges(held);
  const rows = foldMigratedRows(changes);
  return {
    ...rows.team,
    race: deriveRace(rows),
    ...deriveRoster(rows),
    ...deriveCourse(rows),
    devices: new Map([...rows.devices].map(([number, device]) => [number, { ...device, number }])),
    changes,
  };
}
