// The pace engine: leg times, arrivals and their likely range.
export type { Form } from './form';
export { type Breakdown, CLIMB_SEC_PER_M, HEAT_FROM_C, type RecentEffort } from './legTime';
export { isNightLeg, listNightSpans } from './night';
export { projectTeam, projectWithEffort } from './projectTeam';
export type { Gap, LegProjection, Projection, Span } from './types';
