// The pace engine, and the race-day rules that rest on it.
export type { Form } from './form';
export { type Breakdown, CLIMB_SEC_PER_M, HEAT_FROM_C, type RecentEffort } from './legTime';
export { isForecastStale, isOverdue, type Whereabouts, whereabouts } from './news';
export { isNightLeg, nightSpans } from './night';
export { projectTeam, projectWithEffort } from './projectTeam';
export { type Results, resultsOf, type RunnerResult } from './results';
export { type ScheduledLeg, scheduleOf } from './schedule';
export type { FormUse, Gap, GapCause, LegProjection, Projection, Span } from './types';
export { comingStops, type VanOutlook, vanOutlook, type VanStop, vanStops, wakeAt } from './vans';
