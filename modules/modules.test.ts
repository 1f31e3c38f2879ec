// What can be known of the native modules without a compiler: they parse, they link, and their names agree.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listSyntaxErrors, listSyntaxNodes } from '@dev/testing/syntaxTree';

const read = (file) => readFileSync(file, 'utf8');
const sourcesIn = (folder, extension) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith(extension) && !file.includes('build'))
    .map((file) => join(folder, file));

test.each([...sourcesIn('modules', '.swift'), ...sourcesIn('modules', '.kt')])('%s parses', (file) => {
  expect(listSyntaxErrors(file)).toEqual([]);
  expect(listSyntaxErrors(file, read(file).replace(/(func? \w+\([^)]*)\)/, '$1'))).not.toEqual([]);
});

const quoted = (text) => [...text.matchAll(/["'](\w+)["']/g)].map((match) => match[1]);
const unique = (items) => [...new Set(items)].sort();
const signature = (name, parameters) =>
  `${name}(${[...parameters.matchAll(/(\w+): (\w+)/g)].filter((match) => match[2] !== 'Promise').map((match) => `${match[1]}: ${match[2].replace('Double', 'number').toLowerCase()}`)})`;

function nativeSurface(folder, extension) {
  const text = sourcesIn(folder, extension).map(read).join('\n');
  const all = (pattern) => [...text.matchAll(pattern)].map((match) => match.slice(1));
  return {
    name: text.match(/\bName\("(\w+)"\)/)[1],
    functions: unique(
      all(/AsyncFunction(?:<[\w<>]+>)?\("(\w+)"\) \{(?: (.*?) (?:->|in\b))?/g).map(
        ([name, parameters = '']) => signature(name, parameters),
      ),
    ),
    events: unique(
      all(/\bEvents\((.*)\)/g)
        .flat()
        .flatMap(quoted),
    ),
    sent: unique(all(/\b(?:emit|sendEvent)\((".*)\)/g).map(([call]) => quoted(call).join(' '))),
    states: unique(
      all(/\breport\((.*)\)/g)
        .flat()
        .flatMap(quoted),
    ),
  };
}

function scriptSurface(...files) {
  const nodes = files.flatMap((file) => listSyntaxNodes(file));
  const methodsOf = (typeName) =>
    nodes
      .filter((node) => node.kind() === 'method_signature')
      .filter((node) => typeName.test(node.parent().parent().field('name')?.text()))
      .map((node) => [node.field('name').text(), node.field('parameters').text()]);
  const events = methodsOf(/Events$/);
  return {
    name: read(files[0]).match(/NativeModule<\w+>\('(\w+)'\)/)[1],
    functions: unique(
      methodsOf(/Module$/)
        .filter(([name]) => name !== 'addListener')
        .map(([name, parameters]) => signature(name, parameters)),
    ),
    events: unique(events.map(([name]) => name)),
    sent: unique(events.map(([name, body]) => [name, ...(body.match(/\w+(?=: \w)/g) ?? [])].join(' '))),
  };
}

describe('the peripheral', () => {
  const script = scriptSurface('src/services/bluetooth/native.ts', 'src/services/bluetooth/peripheral.ts');
  const states = unique(
    quoted(
      read('src/sync/bluetooth/radio.ts')
        .match(/type (Radio|Advertising)State.*/g)
        .join(),
    ),
  );

  test('has the functions, events, fields and states in Kotlin that TypeScript declares', () => {
    expect(script.functions).toContain('notify(centralId: string,value: string)');
    expect(nativeSurface('modules/ble-peripheral', '.kt')).toEqual({ ...script, states });
  });

  test('has the same in Swift', () => {
    expect(nativeSurface('modules/ble-peripheral', '.swift')).toEqual({ ...script, states });
  });

  test('opts in to state restoration on iOS, as the simulator assumes', () => {
    const source = read('modules/ble-peripheral/ios/GattServer.swift');
    expect(source).toMatch(/CBPeripheralManagerOptionRestoreIdentifierKey[^]*willRestoreState/);
  });
});

test('the race service has the functions and events in Kotlin that TypeScript declares', () => {
  const script = scriptSurface('src/services/raceService.ts');
  expect(nativeSurface('modules/race-service', '.kt')).toEqual({ ...script, states: [] });
});

describe('the alarm module', () => {
  const script = { ...scriptSurface('src/services/alarms/nativeModule.ts'), states: [] };
  const kotlinSource = sourcesIn('modules/exact-alarms', '.kt').map(read).join('\n');
  const androidXml = sourcesIn('modules/exact-alarms', '.xml').map(read).join('\n');
  const findAll = (text, pattern) => unique([...text.matchAll(pattern)].map((match) => match[1]));

  test('has the functions in Kotlin that TypeScript declares', () => {
    expect(nativeSurface('modules/exact-alarms', '.kt')).toEqual(script);
  });

  test('has the same in Swift, except those for full-screen notifications', () => {
    const functions = script.functions.filter((name) => !name.includes('FullScreen'));
    expect(nativeSurface('modules/exact-alarms', '.swift')).toEqual({ ...script, functions });
  });

  test('declares each of its Android components in the manifest', () => {
    const classNames = findAll(kotlinSource, /class (\w+) : (?:Activity|Service|BroadcastReceiver)\(/g);
    expect(classNames).toHaveLength(3);
    expect(findAll(androidXml, /android:name="\.(\w+)"/g)).toEqual(classNames);
  });

  test('can run all of its Android components before the first unlock', () => {
    expect(findAll(androidXml, /android:name="\.(\w+)"\s+android:directBootAware="true"/g)).toHaveLength(3);
    expect(androidXml).toContain('android.intent.action.LOCKED_BOOT_COMPLETED');
  });

  test('uses only the storage that Android can read before the first unlock', () => {
    expect(findAll(kotlinSource, /(\S*)getSharedPreferences/g)).toEqual([
      'context.createDeviceProtectedStorageContext().',
    ]);
  });

  test('uses exactly the view ids of its layout', () => {
    expect(findAll(kotlinSource, /R\.id\.(\w+)/g)).toEqual(findAll(androidXml, /@\+id\/(\w+)/g));
  });

  test('posts only to notification channels that TypeScript creates', () => {
    const createdIds = findAll(read('src/services/alarms/channels.ts'), /id: '(\w+)'/g);
    const usedIds = findAll(kotlinSource, /CHANNEL_ID = "(\w+)"/g);
    expect(usedIds).toHaveLength(2);
    expect(createdIds).toEqual(expect.arrayContaining(usedIds));
  });
});

function autolinked(platform) {
  const args = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
  const { modules } = JSON.parse(execFileSync('npx', args, { encoding: 'utf8' }));
  return modules.filter(({ packageName }) => readdirSync('modules').includes(packageName));
}

test('iOS links the peripheral and the alarms, by classes that exist', () => {
  const packages = autolinked('apple');
  expect(packages.map(({ pods }) => pods[0].podName).sort()).toEqual(['BlePeripheral', 'ExactAlarms']);
  for (const { pods, modules } of packages) {
    const [{ class: name }] = modules;
    expect(read(join(pods[0].podspecDir, `${name}.swift`))).toContain(`public final class ${name}: Module`);
  }
});

test('Android links the three modules, by classes that exist', () => {
  const projects = autolinked('android').flatMap((module) => module.projects);
  expect(projects.map(({ name }) => name).sort()).toEqual(['ble-peripheral', 'exact-alarms', 'race-service']);
  for (const { sourceDir, modules } of projects) {
    const path = modules[0].classifier.split('.');
    const source = read(`${join(sourceDir, 'src/main/java', ...path)}.kt`);
    expect(source).toContain(`class ${path.pop()} : Module()`);
    expect(source).toContain(`package ${path.join('.')}\n`);
  }
});
