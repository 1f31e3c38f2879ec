import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fixture from '@/store/fixtures/midRace.format1.json';
import { inspect } from './phone';

const directory = mkdtempSync(join(tmpdir(), 'legwork-phone-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function inspectContents(contents) {
  const file = join(directory, 'phone.json');
  writeFileSync(file, JSON.stringify(contents));
  const [result] = await inspect(file, {});
  return result;
}

test('a format 1 phone in mid-race prints its unsent changes and its arrivals', async () => {
  const [stored] = fixture.phones;
  const { unsent, legs } = await inspectContents(stored);
  expect(unsent).toBe(stored.holds.unsent.length);
  expect(legs.map(({ bestArrivalAt }) => bestArrivalAt)).toEqual(stored.derived.bestArrivalsAt);
});

test('both vans’ stops end at the finish', async () => {
  const { legs, vans } = await inspectContents(fixture.phones[0]);
  const expected = { exchange: legs.length, driveMin: expect.any(Number), leaveByAt: expect.any(Number) };
  expect([vans[1].at(-1), vans[2].at(-1)]).toEqual([expected, expected]);
});

test.each([
  [[], 'is not a stored phone'],
  [{ storage: {}, keychain: {} }, 'No team is open'],
])('%j is rejected with its cause', async (contents, message) => {
  expect(await inspectContents(contents)).toEqual({ error: expect.stringContaining(message) });
});
