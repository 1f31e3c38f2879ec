// Which changes another phone may lack. Every phone is assumed to hold the plan that the server had before race day.
import type { Change } from '@shared/change';
import { isCreatedBy, SERVER_DEVICE } from '@shared/ids';
import { isPersonalPatch } from '@shared/patches';
import type { Patch, Table } from '@shared/tables';
import { getPlannedStartAt } from '@/domain/race';
import { HOUR_MS } from '@/lib/time';
import type { Replica } from '../replica';

/** A van may have been without signal for this long before the start. */
const TRAVEL_WINDOW_MS = 12 * HOUR_MS;

const IRRELEVANT_TABLES: readonly Table[] = ['team', 'contacts', 'preferences', 'summaries'];

/** A forecast is large, needs the server's own signature, and moves an arrival by seconds. */
const canMoveTimes = ({ table, set }: Patch): boolean =>
  !IRRELEVANT_TABLES.includes(table) && !('forecastTempC' in set);

const isPlanningChange = (change: Change): boolean =>
  change.device === SERVER_DEVICE ||
  change.patches.some(
    (patch) => isPersonalPatch(patch) || (patch.table === 'legs' && isCreatedBy(patch.id, change)),
  );

/** Whether other changes may depend on `patch` for their effect: a registration, a promotion or a claim. */
const isGrantPatch = ({ table, set }: Patch): boolean =>
  table === 'devices' || (table === 'members' && ('role' in set || 'claimedBy' in set));

/** Of the changes from the travel window that the server has, only those that pass `isRelevant` are listed. */
function listRecentChanges({ team, log }: Replica, isRelevant: (change: Change) => boolean): Change[] {
  const startAt = getPlannedStartAt(team.race);
  return team.changes.filter((change) => {
    if (!change.patches.some(canMoveTimes)) return false;
    const isOnServer = log.get(change.id) !== undefined && !log.unconfirmed.has(change.id);
    if (!isOnServer || change.createdAt > startAt) return true;
    return change.logicalTimestamp >= startAt - TRAVEL_WINDOW_MS && isRelevant(change);
  });
}

/** In logical timestamp order. */
export const listRaceDayChanges = (replica: Replica): Change[] =>
  listRecentChanges(replica, (change) => !isPlanningChange(change));

/** The registrations, promotions and claims that another phone may lack. */
export const listRecentGrants = (replica: Replica): Change[] =>
  listRecentChanges(replica, () => true).filter(({ patches }) => patches.some(isGrantPatch));
