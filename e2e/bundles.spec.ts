// What ships: the web export and both Hermes bundles.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { exportApp } from '@dev/web/build';

// One export at a time, each with as long as a cold Hermes build takes.
test.describe.configure({ mode: 'default', timeout: 900_000 });

const textOf = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => pattern.test(file) && !/\.cache|\.test\./.test(file))
    .map((file) => readFileSync(join(folder, file), 'latin1'))
    .join('\n');

const bundleOf = async (build) => textOf(await exportApp(build), /\.(js|hbc|html)$/);

/** Metro keeps the names of exports, so the distinctive ones give away any module from dev/. */
function devMarks() {
  const dev = textOf('dev', /\.(ts|json|sql)$/);
  const shipped = textOf('src', /\.tsx?$/) + textOf('supabase/functions/_shared', /\.ts$/);
  const names = dev
    .match(/(?<=export (async )?(function|const) )\w{12,}/g)
    .filter((name) => !shipped.includes(name));
  const logins = dev.match(/\b[\w.]+@[a-z][\w-]*\.[a-z]+/g) ?? [];
  return [...names, ...logins, 'legworkDev'];
}

const SECRETS = [
  /sb_(secret|publishable)_[\w-]{20}/,
  /eyJ[\w-]{10,}\.eyJ/,
  /service_role/,
  /SERVICE_ROLE/,
  /PRIVATE KEY/,
  /:54321/,
];

for (const build of ['release', 'ios', 'android'])
  test(`the ${build} bundle exports, with nothing from dev/, no secret key and no test login`, async () => {
    const bundle = await bundleOf(build);
    expect(bundle.includes('Handoff now')).toBe(true);
    expect(bundle.includes('BlePeripheral')).toBe(build !== 'release');
    expect(devMarks().filter((mark) => bundle.includes(mark))).toEqual([]);
    expect(SECRETS.filter((secret) => secret.test(bundle))).toEqual([]);
  });

test('the same search does find dev/ in the development entry', async () => {
  const bundle = await bundleOf('development');
  expect(devMarks().filter((mark) => bundle.includes(mark))).toEqual(
    expect.arrayContaining(['createFakeAlarms', 'connectRadio', 'legworkDev']),
  );
});
