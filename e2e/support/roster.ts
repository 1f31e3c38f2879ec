// Steps on the Roster tab that several tests share.
import { expect, press } from './fixtures';

export const getCard = (page, name) => page.getByRole('group', { name, exact: true });

export const chooseOption = (page, name) => page.getByRole('radio', { name }).click();

export const openMember = (page, name) => press(getCard(page, name), name);

export const expectLegs = (page, name, numbers) =>
  expect(getCard(page, name).getByText(/^Leg \d+$/)).toHaveText(numbers.map((number) => `Leg ${number}`));
