import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { logAndReturn } from './log';

/** False if the text could not be copied. */
export const copyText = (text: string): Promise<boolean> =>
  setStringAsync(text).catch(logAndReturn('device.copyFailed', false));

/** Empty if the clipboard holds no text, or the user does not let the app read it. iOS does not say which. */
export const pasteText = (): Promise<string> =>
  getStringAsync().catch(logAndReturn('device.pasteFailed', ''));
