import type { SharedFile } from '@/lib/files';
import { ClosingTimesScreen } from '../closing/ClosingTimesScreen';
import type { Screens } from '../screenTypes';
import { captainOnly } from './captainOnly';
import { ExchangeFormScreen } from './form/ExchangeFormScreen';
import { LegFormScreen } from './form/LegFormScreen';
import { LoopsScreen } from './form/LoopsScreen';
import { ImportScreen } from './import/ImportScreen';
import { ReorderScreen } from './reorder/ReorderScreen';
import { TemperaturesScreen } from './TemperaturesScreen';

export { CourseScreen } from './CourseScreen';

export type CourseRoutes = {
  /** With no leg, it adds one. */
  LegForm: { legId: string } | undefined;
  /** The exchange where the leg ends. */
  ExchangeForm: { legId: string };
  ClosingTimes: undefined;
  Loops: undefined;
  ReorderLegs: undefined;
  /** `files` are read at once, as if they had been picked. */
  ImportCourse: { files?: SharedFile[] } | undefined;
  Temperatures: undefined;
};

export const courseScreens: Screens<CourseRoutes> = {
  LegForm: captainOnly(LegFormScreen),
  ExchangeForm: captainOnly(ExchangeFormScreen),
  ClosingTimes: { screen: ClosingTimesScreen },
  Loops: captainOnly(LoopsScreen),
  ReorderLegs: captainOnly(ReorderScreen),
  ImportCourse: captainOnly(ImportScreen),
  Temperatures: captainOnly(TemperaturesScreen),
};
