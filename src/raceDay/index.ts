// The race-day model: team → projection → leg plans and van itineraries → status at an instant.
// The team's start and the race's status are `getRaceStartAt` and `getRaceStatus` in `@/domain/race`.
export { clampFutureRecords, listFutureRecords } from './futureRecords';
export { listActiveVans, listVanStops, type VanStop } from './itinerary';
export { getLegPlan, isLegOverdue, type LegPlan, listLegPlans } from './legPlans';
export { getRacePosition, type RacePosition } from './position';
export { listRemainingLegs, type RunnerLeg } from './runnerLegs';
export { getVanStatus, listPendingStops, listRemainingStops, type VanStatus } from './vanStatus';
