import type { Screens } from '../screenTypes';
import { FitnessScreen } from './FitnessScreen';

export type FitnessRoutes = { Fitness: { memberId: string } | undefined };

export const fitnessScreens: Screens<FitnessRoutes> = {
  Fitness: { screen: FitnessScreen, options: { animation: 'slide_from_bottom' } },
};
