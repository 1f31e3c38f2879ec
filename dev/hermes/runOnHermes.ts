// Runs the app's core on the Hermes command-line VM. That VM is older than the one in the app, so the bundle is lowered
// to the syntax that it parses, and its times are indicative.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { transformAsync } from '@babel/core';
import { transform } from '@swc/core';
import { build, type Plugin } from 'esbuild';
import { hermesPath } from './hermesPath';
import type { WorkloadInput, WorkloadResults } from './workloads';

const OUTPUT_DIRECTORY = '.cache/hermes';
const UNSUPPORTED_REGEXP_SYNTAX = /\\p\{|\(\?<\w/i;

const lowerRegExps: Plugin = {
  name: 'lower-regexps',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      if (!UNSUPPORTED_REGEXP_SYNTAX.test(source)) return null;
      const lowered = await transformAsync(source, {
        configFile: false,
        parserOpts: { plugins: ['typescript'] },
        plugins: [
          '@babel/plugin-transform-unicode-regex',
          '@babel/plugin-transform-named-capturing-groups-regex',
        ],
      });
      return { contents: lowered?.code ?? '', loader: 'ts' };
    });
  },
};

async function buildScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: ['dev/hermes/main.ts'],
    bundle: true,
    write: false,
    format: 'iife',
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'module', 'main'],
    plugins: [lowerRegExps],
  });
  const { code } = await transform(outputFiles[0]?.text ?? '', {
    isModule: false,
    env: {
      targets: { chrome: '80' },
      include: ['classes', 'block-scoping', 'async-to-generator', 'arrow-functions', 'parameters'].map(
        (feature) => `transform-${feature}`,
      ),
    },
  });
  return code;
}

/** Each run is a new process, so nothing is warm. */
export async function createHermesRunner(input: WorkloadInput) {
  if (!hermesPath) throw new Error(`hermes-engine-cli has no VM for ${process.platform} on ${process.arch}`);
  const vmPath = hermesPath;
  const script = await buildScript();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  return function runWorkload<Name extends keyof WorkloadResults>(name: Name): WorkloadResults[Name] {
    const scriptPath = `${OUTPUT_DIRECTORY}/${name}.js`;
    writeFileSync(scriptPath, `var request = ${JSON.stringify(JSON.stringify({ name, input }))};\n${script}`);
    const output = execFileSync(vmPath, ['-w', '-O', scriptPath], { encoding: 'utf8', maxBuffer: 2 ** 26 });
    // The VM exits with 0 on an unhandled rejection, so only the last line shows success.
    const result = /^result (.*)\n$/m.exec(output)?.[1];
    if (!result) throw new Error(`Workload ${name} printed no result on Hermes: ${output}`);
    return JSON.parse(result);
  };
}
