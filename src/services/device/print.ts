// Turns a page into a PDF and hands it to the share sheet, which can print, save or send it.
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { logAndReturn } from './log';
import { shareFileAt, type ShareOutcome } from './share';

const MARGIN_PT = 34;

/** For the page's `@page` rule. iOS takes its margins from the options instead. */
export const pageMargin = Platform.OS === 'ios' ? '0' : `${MARGIN_PT}pt`;

export const printPage = (title: string, html: string): Promise<ShareOutcome> =>
  printToFileAsync({
    html,
    // Android would otherwise print at the phone's text size, and overflow the columns.
    textZoom: 100,
    margins: { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT },
  }).then(({ uri }) => shareFileAt(title, 'pdf', uri), logAndReturn('device.printFailed', 'failed'));
