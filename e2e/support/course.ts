// Steps on the Course tab that several tests share.
import { into } from '@dev/testing/teamAfter';
import { openTab, press } from './fixtures';
import { openTeam } from './openTeam';

const DAY_SEC = 86_400;

/** Takes the options of `openTeam`, and by default opens on the day before the race. */
export async function openCourse(openPhone, options) {
  const page = await openTeam(openPhone, { atSec: -DAY_SEC, ...options });
  await openTab(page, 'Course');
  return page;
}

export const drafts = (length) => Array.from({ length }, () => ({ distanceKm: null, runner: null }));

export const legCard = (page, number) => page.getByTestId(`course-leg-${number}`);

export async function openTool(page, name) {
  await press(page, 'Course tools');
  await press(page, name);
}

/** Presses a button and answers its file picker. `files` goes from names to contents. */
export async function chooseFiles(page, button, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Stops the clock, so that a notice and its Undo stay up however slow the machine is. */
export const holdNotices = (page) => page.clock.pauseAt(into(3600 - DAY_SEC));

export const stored = (page) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => !key.includes('/diagnostics/'))
      .sort(),
  );
