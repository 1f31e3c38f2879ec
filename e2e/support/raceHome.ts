import { createEvenRace } from '@dev/testing/evenRace';
import { MINUTE_MS } from '@/lib/time';
import { expect, shown } from './fixtures';

/** Opens Race home on one person's phone, `minute` minutes into the race of `createEvenRace`. */
export async function openRace(
  openPhone,
  { person = 0, minute, legs, people, race, done, taps, ...options },
) {
  const fixture = createEvenRace({ legs, people, race, done, taps });
  const time = fixture.clock.now() + minute * MINUTE_MS;
  const page = await openPhone({ phone: await fixture.phone(person), time, ...options });
  await expect(page.getByRole('tab', { name: 'Race' })).toBeVisible();
  return page;
}

export async function expectShown(page, ...texts) {
  for (const text of texts) await expect(shown(page, text, { exact: true })).toBeVisible();
}

/** `values` maps test ids to their expected text. */
export async function expectValues(page, values) {
  for (const [id, text] of Object.entries(values)) await expect(page.getByTestId(id)).toHaveText(text);
}
