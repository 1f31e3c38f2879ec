// Generates both native projects in a temporary folder, and reads what the stores and the systems would.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { listSyntaxErrors } from '@dev/testing/syntaxTree';
import { palettes } from '@/theme/colors';

const folder = mkdtempSync(join(tmpdir(), 'legwork-prebuild-'));

function runPrebuild(directory, platform, appJson = readFileSync('app.json', 'utf8')) {
  for (const path of ['package.json', 'plugins', 'assets'])
    cpSync(path, join(directory, path), { recursive: true });
  writeFileSync(join(directory, 'app.json'), appJson);
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'), 'junction');
  const template = resolve('node_modules/expo/template.tgz');
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--platform', platform, '--template', template], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
    stdio: 'pipe',
  });
}

beforeAll(() => runPrebuild(folder, 'all'), 300_000);

afterAll(() => rmSync(folder, { recursive: true }));

const xml = (path) =>
  new DOMParser().parseFromString(readFileSync(resolve(folder, path), 'utf8')).documentElement;
const children = (node) => Array.from(node.childNodes).filter((child) => child.tagName);
const attributes = (node) =>
  Object.fromEntries(Array.from(node.attributes, (one) => [one.localName, one.value]));
const tagged = (path, tag) => Array.from(xml(path).getElementsByTagName(tag), attributes);

function plistValue(node) {
  const values = children(node).map(plistValue);
  if (node.tagName === 'dict')
    return Object.fromEntries(values.flatMap((key, i) => (i % 2 ? [] : [[key, values[i + 1]]])));
  return { plist: values[0], array: values, true: true, false: false }[node.tagName] ?? node.textContent;
}

const COURSE_MIME_TYPES = [
  'application/gpx+xml',
  'application/vnd.google-earth.kml+xml',
  'application/vnd.google-earth.kmz',
  'application/geo+json',
  'text/csv',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

describe('Android', () => {
  const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
  const permissions = () =>
    tagged(MANIFEST, 'uses-permission')
      .filter(({ node }) => node !== 'remove')
      .map(({ name, maxSdkVersion, usesPermissionFlags }) =>
        [
          name.replace('android.permission.', ''),
          maxSdkVersion && `until ${maxSdkVersion}`,
          usesPermissionFlags,
        ]
          .filter(Boolean)
          .join(' '),
      );

  test('asks for what both Bluetooth roles, the race service, the alarms and QR codes need, and no more', () => {
    expect(permissions().sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH until 30',
      'BLUETOOTH_ADMIN until 30',
      'BLUETOOTH_ADVERTISE',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN neverForLocation',
      'CAMERA',
      // Android 14 needs this for a `connectedDevice` service when the Bluetooth permission is denied.
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('does not repeat the location permissions with a cap, which Google Play rejects', () => {
    expect(tagged(MANIFEST, 'uses-permission-sdk-23')).toEqual([]);
  });

  test('has a private foreground service with the types that a background scan needs', () => {
    const services = tagged(resolve('modules/race-service/android/src/main/AndroidManifest.xml'), 'service');
    expect(services).toMatchObject([
      { name: '.RaceService', exported: 'false', foregroundServiceType: 'connectedDevice|location' },
    ]);
  });

  test('keeps the log and its key out of backups and transfers', () => {
    expect(tagged(MANIFEST, 'application')).toMatchObject([
      { allowBackup: 'false', dataExtractionRules: '@xml/secure_store_data_extraction_rules' },
    ]);
  });

  test('gives the system’s pickers and cursors our green, by day and by night', () => {
    const resource = (path) => readFileSync(join(folder, 'android/app/src/main/res', path), 'utf8');
    expect(resource('values/styles.xml')).toContain('"colorAccent">@color/colorAccent');
    expect(resource('values/colors.xml')).toContain(`"colorAccent">${palettes.light.primary}`);
    expect(resource('values-night/colors.xml')).toContain(`"colorAccent">${palettes.dark.primary}`);
  });

  test('has a private service, receiver and lock-screen activity for a ringing alarm', () => {
    const path = resolve('modules/exact-alarms/android/src/main/AndroidManifest.xml');
    expect(tagged(path, 'service')).toMatchObject([
      { exported: 'false', foregroundServiceType: 'systemExempted' },
    ]);
    expect(tagged(path, 'receiver')).toMatchObject([{ exported: 'false' }]);
    expect(tagged(path, 'activity')).toMatchObject([{ exported: 'false', showWhenLocked: 'true' }]);
    expect(tagged(path, 'action')).toContainEqual({ name: 'android.intent.action.BOOT_COMPLETED' });
  });

  test.each([
    ['VIEW', COURSE_MIME_TYPES],
    ['SEND', ['text/plain', ...COURSE_MIME_TYPES]],
    ['SEND_MULTIPLE', COURSE_MIME_TYPES],
  ])('accepts the %s intent', (action, expected) => {
    const mimeTypes = Array.from(xml(MANIFEST).getElementsByTagName('intent-filter'))
      .map((filter) => children(filter).map(attributes))
      .filter((entries) => entries.some(({ name }) => name === `android.intent.action.${action}`))
      .flatMap((entries) => entries.map(({ mimeType }) => mimeType));
    expect(mimeTypes).toEqual(expect.arrayContaining(expected));
  });

  describe('MainActivity', () => {
    const path = join(folder, 'android/app/src/main/java/app/legwork/relay/MainActivity.kt');
    const readFunction = (name) => readFileSync(path, 'utf8').match(`fun ${name}\\([^]*?\n  }`)[0];

    test('parses', () => expect(listSyntaxErrors(path)).toEqual([]));

    test('discards the intent of a recreated activity before React Native reads it', () => {
      expect(readFunction('onCreate')).toMatch(
        /savedInstanceState != null[^]*setIntent[^]*super\.onCreate\(null\)/,
      );
    });

    test.each(['onCreate', 'onNewIntent'])(
      'normalizes a share in %s before expo-sharing reads it',
      (name) => {
        const [beforeSuperCall] = readFunction(name).split(`super.${name}(`);
        expect(beforeSuperCall).toContain('normalizeShareIntent(intent)');
      },
    );
  });

  test('has a transparent navigation bar', () => {
    const styles = readFileSync(join(folder, 'android/app/src/main/res/values/styles.xml'), 'utf8');
    expect(styles).toMatch(/"android:enforceNavigationBarContrast"[^>]*>false/);
  });

  test('opens update links and holds the wake-up sound', () => {
    expect(tagged(MANIFEST, 'data')).toContainEqual({ scheme: 'legwork' });
    expect(existsSync(join(folder, 'android/app/src/main/res/raw/wake.wav'))).toBe(true);
  });
});

describe('iOS', () => {
  const plist = (name) => plistValue(xml(`ios/Legwork/${name}`));

  test('keeps both Bluetooth roles running in the background, and nothing else', () => {
    expect(plist('Info.plist').UIBackgroundModes).toEqual(['bluetooth-central', 'bluetooth-peripheral']);
  });

  test('starts JavaScript at launch, since a relaunch for Bluetooth connects no scene', () => {
    const appDelegate = readFileSync(join(folder, 'ios/Legwork/AppDelegate.swift'), 'utf8');
    expect(appDelegate).toMatch(/didFinishLaunchingWithOptions[^}]*startReactNative/);
  });

  test('explains each permission in its own words, and asks for nothing else', () => {
    // The development launcher adds the local network's text, and strips it from release builds.
    const texts = Object.entries(plist('Info.plist')).filter(([key]) =>
      /(?<!LocalNetwork)UsageDescription$/.test(key),
    );
    expect(Object.fromEntries(texts)).toEqual({
      NSAlarmKitUsageDescription: expect.stringContaining('wake you'),
      NSBluetoothAlwaysUsageDescription: expect.stringContaining('handoffs'),
      NSCameraUsageDescription: expect.stringContaining('QR code'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('coordinates'),
      // expo-location links Core Motion, so Apple refuses an upload that lacks this.
      NSMotionUsageDescription: expect.stringContaining('never'),
    });
  });

  test('may break through a Focus, and has no push entitlement', () => {
    expect(plist('Legwork.entitlements')).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('needs no entitlement with timeSensitive off, so a free Apple account can sign it', () => {
    const directory = join(folder, 'free-account');
    const appJson = readFileSync('app.json', 'utf8').replace(
      '"timeSensitive": true',
      '"timeSensitive": false',
    );
    runPrebuild(directory, 'ios', appJson);
    expect(plistValue(xml(join(directory, 'ios/Legwork/Legwork.entitlements')))).toEqual({});
  });

  test('opens course files from other apps as copies, and declares the types that iOS lacks', () => {
    const info = plist('Info.plist');
    const declaredTypes = [
      'com.topografix.gpx',
      'com.google.earth.kml',
      'com.google.earth.kmz',
      'public.geojson',
    ];
    const systemTypes = ['public.comma-separated-values-text', 'org.openxmlformats.spreadsheetml.sheet'];
    expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
    expect(info.UTImportedTypeDeclarations.map((type) => type.UTTypeIdentifier)).toEqual(declaredTypes);
    expect(info.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual(
      expect.arrayContaining([...declaredTypes, ...systemTypes]),
    );
  });

  test('declares the data that it collects, none of it for tracking', () => {
    const { NSPrivacyTracking, NSPrivacyCollectedDataTypes: collected } = plist('PrivacyInfo.xcprivacy');
    const kinds = [
      'Name',
      'EmailAddress',
      'Health',
      'Fitness',
      'PreciseLocation',
      'UserID',
      'DeviceID',
      'OtherUserContent',
    ];
    expect(NSPrivacyTracking).toBe(false);
    expect(collected).toMatchObject(
      kinds.map((kind) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
      })),
    );
  });

  test('opens update links, declares its encryption, and holds the icon font and the wake-up sound', () => {
    const info = plist('Info.plist');
    expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('legwork');
    expect(info).toMatchObject({
      ITSAppUsesNonExemptEncryption: true,
      RCTAsyncStorageExcludeFromBackup: true,
      UIAppFonts: ['MaterialDesignIcons.ttf'],
    });
    expect(readFileSync(join(folder, 'ios/Legwork.xcodeproj/project.pbxproj'), 'utf8')).toContain(
      'wake.wav in Resources',
    );
  });
});
