const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const tests = ['**/*.test.*', 'e2e/**', 'dev/testing/*.js'];
const shipped = [
  'index.ts',
  'App.tsx',
  'src/**',
  'modules/*/*.ts',
  'modules/*/src/**',
  'supabase/functions/_shared/**',
];

// Imports run one way: a folder may import from the rows below its own, never from those above or beside it.
const layers = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store', 'theme'],
  ['services'],
  ['i18n'],
  ['sync', 'raceDay'],
  ['projection'],
  ['domain'],
  ['lib', 'config'],
];
const zones = layers.slice(1).flatMap((row, above) =>
  row.map((folder) => ({
    target: `./src/${folder}`,
    from: layers
      .slice(0, above + 2)
      .flat()
      .filter((other) => other !== folder)
      .map((other) => `./src/${other}`),
  })),
);

const notOnHermes = (what) => ({ ...what, message: 'Phones do not have this, though browsers and Node do.' });
// The aria- props that React Native maps on both platforms.
const nativeAriaProps = [
  'label',
  'hidden',
  'busy',
  'checked',
  'disabled',
  'expanded',
  'selected',
  'value(min|max|now|text)',
];
const frameworks = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@supabase/*'];

module.exports = defineConfig([
  { ignores: ['dist', '**/.cache', '**/.expo', 'ios', 'android', 'test-results', 'supabase/.temp'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    // The compiler checks these, and far faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: tests, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: tests,
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: shipped,
    ignores: tests,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...zones, { target: '.', from: ['./dev', './e2e'] }] },
      ],
      'no-restricted-globals': ['error', ...['Buffer', 'crypto'].map((name) => notOnHermes({ name }))],
      'no-restricted-properties': [
        'error',
        notOnHermes({ property: 'toSorted' }),
        notOnHermes({ property: 'groupBy' }),
        notOnHermes({ object: 'Intl', property: 'supportedValuesOf' }),
        notOnHermes({ object: 'Intl', property: 'PluralRules' }),
        notOnHermes({ object: 'StyleSheet', property: 'absoluteFillObject' }),
        { object: 'Alert', message: 'Alert does nothing on the web. Use a dialog from the kit.' },
      ],
      'no-restricted-syntax': [
        'error',
        notOnHermes({
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]' +
            '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
        }),
        {
          selector: `JSXAttribute[name.name=/^aria-(?!(${nativeAriaProps.join('|')})$)/]`,
          message: 'VoiceOver or TalkBack ignores this prop. Use an accessibility prop, or useAnnouncement.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=/^(Switch|ScrollView|FlatList)$/] > JSXAttribute[name.name=/^aria-/]',
          message: 'On a phone this component ignores aria- props. Use accessibilityLabel and its relatives.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Modal'],
          message: 'Two native modals in one commit can freeze iOS. Use Dialog or PickerSheet from the kit.',
        },
        {
          name: 'react-native',
          importNames: ['KeyboardAvoidingView'],
          message: 'The kit’s screens handle the keyboard, with react-native-keyboard-controller.',
        },
      ],
    },
  },
  {
    files: ['src/{lib,domain,projection,raceDay,sync,store}/**/*.ts'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [...frameworks, '@/services', '@/services/*'],
              allowTypeImports: true,
              message: 'The core runs headless: take time, randomness and I/O as arguments.',
            },
          ],
        },
      ],
    },
  },
]);
