import type { Screens } from '../screenTypes';

export type CourseRoutes = {
  LegForm: { legId: string } | undefined;
  ImportTable: undefined;
  Temperatures: undefined;
};

export const courseScreens: Partial<Screens<CourseRoutes>> = {};
export const CourseScreen = () => null;
