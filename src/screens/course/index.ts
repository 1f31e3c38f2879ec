import type { SharedFile } from '@/lib/files';
import { ClosingTimesScreen } from '../closing/ClosingTimesScreen';
import type { Screens } from '../screenTypes';
import { captainOnly } from './captainOnly';
import { ExchangeFormScreen } from './form/ExchangeFormScreen';
import { LegFormScreen } from './form/LegFormScreen';
import { LoopsScreen } from './form/LoopsScreen';
import { ImportGpxScreen } from './gpx/ImportGpxScreen';
import { ReorderScreen } from './reorder/ReorderScreen';
import { ImportTableScreen } from './table/ImportTableScreen';
import { TemperaturesScreen } from './TemperaturesScreen';

export { CourseScreen } from './CourseScreen';

export type CourseRoutes = {
  /** With no leg, it adds one. */
  LegForm: { legId: string } | undefined;
  ExchangeForm: { exchangeNumber: number };
  ClosingTimes: undefined;
  Loops: undefined;
  ReorderLegs: undefined;
  /** `files` are read at once, as if they had been picked. */
  ImportCourse: { files?: SharedFile[] } | undefined;
  ImportGpx: undefined;
  Temperatures: undefined;
};

export const courseScreens: Screens<CourseRoutes> = {
  LegForm: captainOnly(LegFormScreen),
  ExchangeForm: captainOnly(ExchangeFormScreen),
  ClosingTimes: { screen: ClosingTimesScreen },
  Loops: captainOnly(LoopsScreen),
  ReorderLegs: captainOnly(ReorderScreen),
  ImportCourse: captainOnly(ImportTableScreen),
  ImportGpx: captainOnly(ImportGpxScreen),
  Temperatures: captainOnly(TemperaturesScreen),
};
