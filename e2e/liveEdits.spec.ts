// Edits of the course that would displace the leg being run.
import { legCard, openCourse, openTool } from './support/course';
import { expect, press, test } from './support/fixtures';

const duringLeg2 = { plan: { legs: 4 }, records: [[1, 2400]], atSec: 3000 };

test('race day: deleting the leg being run asks first', async ({ openPhone }) => {
  const page = await openCourse(openPhone, duringLeg2);
  await legCard(page, 2).click();
  await press(page, 'Delete this leg');
  await expect(page.getByRole('dialog')).toContainText('Leg 2 is being run now');
  await press(page, 'Change the course anyway');
  await expect(page.getByTestId(/^course-leg/)).toHaveCount(3);
});

test('race day: moving a leg ahead of the one being run asks first, and Cancel changes nothing', async ({
  openPhone,
}) => {
  const page = await openCourse(openPhone, duringLeg2);
  await openTool(page, /Drag them into place/);
  await press(page, 'Move leg 3 up');
  await expect(page.getByRole('dialog')).toContainText('Leg 2 is being run now');
  await press(page, 'Cancel');
  await expect(page.getByTestId('reorder-leg-2')).toContainText('Runner 2');
});
