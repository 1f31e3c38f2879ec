// Four suites: the headless core, the same screens under each phone's preset, and a real local Supabase.
const esmOnly = ['@noble', '@scure', '@exodus', 'd3-', 'internmap', 'msgpackr', 'suncalc'];
const native = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
];
const allBut = (packages) => [`/node_modules/(?!${packages.join('|')})`];

const common = {
  modulePathIgnorePatterns: ['/\\.cache/', '<rootDir>/dist'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@shared/(.*)$': '<rootDir>/supabase/functions/_shared/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
};

const headless = {
  ...common,
  transform: { '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: allBut(esmOnly),
  // Looking up a global through Jest's sandbox is slow, and the backtest calls `Math` millions of times.
  sandboxInjectedGlobals: ['Math'],
};

const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [...allBut([...esmOnly, ...native]), '/@react-native/babel-preset/', '/plugin/'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/phoneSetup.js'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...headless, displayName: 'core', testMatch: ['**/*.test.ts', '!**/*.cloud.test.ts'] },
    phone('ios'),
    phone('android'),
    {
      ...headless,
      displayName: 'cloud',
      testMatch: ['**/*.cloud.test.ts'],
      globalSetup: '<rootDir>/dev/supabase/jestSetup.ts',
      globalTeardown: '<rootDir>/dev/supabase/jestTeardown.ts',
    },
  ],
};
