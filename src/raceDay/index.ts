// The race-day model: team → projection → leg plans and van itineraries → status at an instant.
// The team's start and the race's status are `getRaceStartAt` and `getRaceStatus` in `@/domain/race`.
export { buildVanDrivePatch, hasOwnDrive, isDriveGuessed } from './drive';
export { clampMistimedRecords, listMistimedRecords } from './mistimedRecords';
export { getDepartureAt, getNextEvent, listActiveVans, listVanStops, type VanStop } from './itinerary';
export { getLegPlan, type LegPlan, listLegPlans } from './legPlans';
export { getLegStartAt, getRacePosition, hasLegBegun, listLegsAhead, type RacePosition } from './position';
export { getRaceHoursStartAt, getRacePeriod } from './raceHours';
export { listRemainingLegs } from './runnerLegs';
export {
  findConflictingRestart,
  findUnconfirmedDrop,
  getVanStatus,
  listRemainingStops,
  type VanStatus,
} from './vanStatus';
