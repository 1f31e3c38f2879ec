// The pace engine, and the race-day rules that rest on it.
export { isForecastStale, isOverdue, type Whereabouts, whereabouts } from './news';
export { isNightLeg, nightSpans } from './night';
export { projectTeam, projectWithEffort } from './projectTeam';
export type { FormUse, Gap, GapCause, LegProjection, Projection, Span } from './types';
export { comingStops, type VanOutlook, vanOutlook, type VanStop, vanStops, wakeAt } from './vans';
