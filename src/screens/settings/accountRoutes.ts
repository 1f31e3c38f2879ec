// The screens that can be reached both inside a team and from the team list.
import { SignInAgainScreen } from '../auth/SignInAgainScreen';
import type { Screens } from '../screenTypes';
import { DisplayNameScreen } from './DisplayNameScreen';
import { YourDataScreen } from './YourDataScreen';

export type AccountRoutes = { DisplayName: undefined; YourData: undefined; SignInAgain: undefined };

export const accountScreens: Screens<AccountRoutes> = {
  DisplayName: { screen: DisplayNameScreen, options: { animation: 'slide_from_bottom' } },
  YourData: { screen: YourDataScreen },
  SignInAgain: { screen: SignInAgainScreen },
};
