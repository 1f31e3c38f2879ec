// Completes and mends the Android permissions of react-native-ble-plx's plugin. List it before that one: the
// plugin that is listed first edits the manifest last.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const named = (name) => `android.permission.${name}`;

const forPeripheral = [named('BLUETOOTH_ADVERTISE')];
const untilAndroid11 = ['BLUETOOTH', 'BLUETOOTH_ADMIN'].map(named);

module.exports = (config) =>
  withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, forPeripheral), (mod) => {
    const { manifest } = mod.modResults;
    // These repeat expo-location's permissions with a cap at API 30, and Google Play rejects the clash.
    delete manifest['uses-permission-sdk-23'];
    for (const { $ } of manifest['uses-permission'])
      if (untilAndroid11.includes($['android:name'])) $['android:maxSdkVersion'] = '30';
    return mod;
  });
