// The pace engine, and the race-day rules that rest on it.
export type { Form } from './form';
export { type Breakdown, CLIMB_SEC_PER_M, HEAT_FROM_C, type RecentEffort } from './legTime';
export { isForecastStale, whereabouts } from './news';
export { isNightLeg, nightSpans } from './night';
export { projectTeam, projectWithEffort } from './projectTeam';
export { type ScheduledLeg, scheduleOf } from './schedule';
export type { Gap, LegProjection, Projection, Span } from './types';
export { comingStops, type VanOutlook, vanOutlook, vanStops } from './vans';
