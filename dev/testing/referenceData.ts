// Real courses and splits belong to other people, so they are read in place and never committed.
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

export const getDataPath = (...parts: string[]): string =>
  resolve(process.env.LEGWORK_DATA ?? '../shared/data', ...parts);

/** Whether suites that need the data should run. With REQUIRE_ALL they run regardless, and fail without it. */
export const runsWithData = existsSync(getDataPath()) || process.env.REQUIRE_ALL === '1';
