// Draws the icons and the splash in assets/ from the app's own mark. Run it with `npx tsx dev/icons/draw.ts`.
import { chromium } from '@playwright/test';
import { markShape } from '@/components/ui/markShape';
import { palettes } from '@/theme/colors';
import { launchOptions } from '../web/chromium';

const { light, header } = palettes;

interface Picture {
  pixels: number;
  /** The mark's share of the width. Android may crop an adaptive icon to a circle of 61%. */
  share: number;
  /** The green ground's corner radius, in percent. With none, the ground is clear. */
  groundRadius?: number;
  isMonochrome?: boolean;
}

const pictures: Record<string, Picture> = {
  icon: { pixels: 1024, share: 0.66, groundRadius: 0 },
  'adaptive-icon': { pixels: 1024, share: 0.44 },
  'adaptive-icon-monochrome': { pixels: 1024, share: 0.44, isMonochrome: true },
  'notification-icon': { pixels: 96, share: 1, isMonochrome: true },
  'splash-icon': { pixels: 640, share: 0.8 },
  favicon: { pixels: 48, share: 0.76, groundRadius: 22 },
};

function drawing({ share, groundRadius, isMonochrome }: Picture): string {
  const ground =
    groundRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${groundRadius}" fill="${light.primary}"/>`;
  const ink = isMonochrome ? header.text : light.page;
  const margin = 50 * (1 - share);
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${ground}
    <g transform="translate(${margin} ${margin}) scale(${share})" fill="none"
      stroke-width="${markShape.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${markShape.moon}" fill="${ink}"/>
      <path d="${markShape.road}" stroke="${ink}"/>
      <path d="${markShape.nextLeg}" stroke="${isMonochrome ? ink : header.glow}"/>
    </g></svg>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const [name, picture] of Object.entries(pictures)) {
    await page.setViewportSize({ width: picture.pixels, height: picture.pixels });
    await page.setContent(drawing(picture));
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: picture.groundRadius !== 0 });
  }
  await browser.close();
}

void main();
