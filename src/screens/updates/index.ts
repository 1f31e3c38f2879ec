import type { Screens } from '../screenTypes';
import { ScanUpdateScreen } from './ScanUpdateScreen';
import { TextUpdateScreen } from './TextUpdateScreen';
import { UpdateCodeScreen } from './UpdateCodeScreen';

export type UpdateRoutes = {
  /** `link` is a message that was opened, shared or scanned. It is applied with no further tap. */
  TextUpdate: { link: string } | undefined;
  UpdateCode: undefined;
  ScanUpdate: undefined;
};

export const updateScreens: Screens<UpdateRoutes> = {
  TextUpdate: { screen: TextUpdateScreen },
  UpdateCode: { screen: UpdateCodeScreen },
  ScanUpdate: { screen: ScanUpdateScreen },
};
