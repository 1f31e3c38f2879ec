import type { Screens } from '../screenTypes';

export type HandoffRoutes = {
  Recorder: { exchangeNumber: number } | undefined;
  CorrectTime: { exchangeNumber: number };
  TextUpdate: { link: string } | undefined;
};

export const handoffScreens: Partial<Screens<HandoffRoutes>> = {};
