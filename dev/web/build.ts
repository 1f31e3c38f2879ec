// Exports the app for tests and benchmarks, and reuses the export until a source file changes.
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

const appSources = [
  'index.ts',
  'App.tsx',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
  'assets',
  'public',
  'modules',
  'src',
  'supabase/functions/_shared',
];

const builds = {
  release: { project: '.', platform: 'web', sources: appSources },
  ios: { project: '.', platform: 'ios', sources: appSources },
  android: { project: '.', platform: 'android', sources: appSources },
  development: {
    project: 'dev/app',
    platform: 'web',
    sources: [...appSources, 'dev/app', 'dev/radio', 'dev/alarms'],
  },
};

export type BuildName = keyof typeof builds;

/** No .env and no Supabase settings, whatever this shell has. */
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_SUPABASE_URL: '',
  EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY: '',
  NODE_ENV: 'production' as const,
};

function filesUnder(path: string): string[] {
  if (!existsSync(path) || /\.test\.|\.expo|\.cache|node_modules/.test(path)) return [];
  return statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesUnder(join(path, name)))
    : [path];
}

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Resolves with the export's folder. */
export async function exportApp(name: BuildName): Promise<string> {
  const { project, platform, sources } = builds[name];
  const folder = resolve(project, '.cache/export', name);
  const stampFile = `${folder}.sha256`;
  const stamp = fingerprint(sources);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return folder;
  await promisify(execFile)('npx', ['expo', 'export', '--platform', platform, '--output-dir', folder], {
    env,
    cwd: project,
  });
  writeFileSync(stampFile, stamp);
  return folder;
}
