import type { Screens } from '../screenTypes';
import { SignInScreen } from './SignInScreen';

export type AuthRoutes = { SignIn: undefined };

export const authScreens: Screens<AuthRoutes> = { SignIn: { screen: SignInScreen } };
