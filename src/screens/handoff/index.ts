import type { Screens } from '../screenTypes';
import { FixTimeScreen } from './fixTime/FixTimeScreen';
import { RecorderScreen } from './RecorderScreen';

export type HandoffRoutes = {
  Recorder: undefined;
  /** `pressedAt` is when a long press began, in case it was meant as a tap. */
  FixTime:
    { exchangeNumber?: number; wasHeard?: boolean; pressedAt?: number; isOverRecorder?: boolean } | undefined;
};

export const handoffScreens: Screens<HandoffRoutes> = {
  // A swipe here moves between exchanges, so it must not also close the screen.
  Recorder: { screen: RecorderScreen, options: { animation: 'fade', gestureEnabled: false } },
  FixTime: { screen: FixTimeScreen },
};
