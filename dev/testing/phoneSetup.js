// Stand-ins for the native libraries that the phone presets leave out.
require('react-native-gesture-handler/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-sharing', () => ({
  ...jest.requireActual('expo-sharing'),
  getSharedPayloads: jest.fn(() => []),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: 'NavigationBar' }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

const { ScrollView, TextInput } = require('react-native');
TextInput.prototype.setSelection = jest.fn();
// Reanimated subscribes to scroll events by this view tag.
ScrollView.prototype.getScrollableNode = () => 1;

// A phone has no Buffer. Seeing Node's, this library would take Expo's UTF-8-only TextDecoder for a full one.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;

// What Node has and Hermes lacks, so that a library which needs one fails here as it would on a phone.
delete Array.prototype.toSorted;
delete globalThis.crypto;
const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
globalThis.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };
