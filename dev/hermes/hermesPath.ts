import { resolve } from 'node:path';

const executables: Record<string, string> = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};

const executable = executables[`${process.platform} ${process.arch}`];

/** Null where hermes-engine-cli has no build. */
export const hermesPath = executable ? resolve('node_modules/hermes-engine-cli', executable) : null;
