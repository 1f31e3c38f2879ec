// On the web expo-print prints the app's own window, so the page goes into a hidden frame, which is printed instead.
import { logAndReturn } from './log';
import type { ShareOutcome } from './share';

export const pageMargin = '12mm';

/** Some browsers print after `print()` has returned, so a frame stays until the next one replaces it. */
let lastFrame: HTMLIFrameElement | undefined;

export function printPage(title: string, html: string): Promise<ShareOutcome> {
  lastFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), { title, srcdoc: html });
  lastFrame = frame;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  return new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  })
    .then(() => frame.contentWindow?.print())
    .then(() => 'offered', logAndReturn('device.printFailed', 'failed'));
}
