import type { Screens } from '../screenTypes';

export type FitnessRoutes = { Fitness: { memberId: string } | undefined };

export const fitnessScreens: Partial<Screens<FitnessRoutes>> = {};
