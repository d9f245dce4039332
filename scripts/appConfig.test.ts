import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { difference, uniq } from 'es-toolkit';

// Introspection runs the config plugins and returns the native files that they would write.
const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

// expo-dev-launcher adds this key, and removes it from release builds.
const DEV_LAUNCHER_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

function listPurposeKeys(strings) {
  return Object.keys(strings)
    .filter((key) => key.includes('UsageDescription') && key !== DEV_LAUNCHER_PURPOSE_KEY)
    .sort();
}

function listAndroidPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function listLibraryPermissions() {
  const pattern = '../node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml';
  const permissions = globSync(join(import.meta.dirname, pattern)).flatMap((path) =>
    [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)].map(
      ([, name]) => name.replace('android.permission.', ''),
    ),
  );
  return uniq(permissions).sort();
}

function getGradleProperty(name) {
  return android.gradleProperties.find(({ key }) => key === name)?.value;
}

test('the Android manifest requests only the permissions that the app uses', () => {
  assert.deepEqual(listAndroidPermissions({ isBlocked: false }), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
});

test('the Android manifest blocks the unused permissions that libraries add', () => {
  assert.deepEqual(listAndroidPermissions({ isBlocked: true }), [
    'DOWNLOAD_WITHOUT_NOTIFICATION',
    'READ_APP_BADGE',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ]);
});

test("the libraries' own manifests add only network, boot and wake lock permissions", () => {
  const declaredPermissions = [true, false].flatMap((isBlocked) =>
    listAndroidPermissions({ isBlocked }),
  );

  assert.deepEqual(difference(listLibraryPermissions(), declaredPermissions), [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ]);
});

test('Android backup is disabled', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('the AsyncStorage limit on Android is 200 MB', () => {
  assert.equal(getGradleProperty('AsyncStorage_db_size_in_MB'), '200');
});

test('the barcode scanner is excluded from the build', () => {
  assert.equal(getGradleProperty('expo.camera.barcode-scanner-enabled'), 'false');
  assert.equal(ios.podfileProperties['expo.camera.barcode-scanner-enabled'], 'false');
});

test('Info.plist has purpose strings only for the capabilities that the app uses', () => {
  // The picker never prompts, but App Store review requires the string of any app that links it.
  assert.deepEqual(listPurposeKeys(ios.infoPlist), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('every purpose string has a Korean translation', () => {
  assert.deepEqual(listPurposeKeys(config.locales.ko.ios), listPurposeKeys(ios.infoPlist));
});

test('Info.plist declares no background mode', () => {
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
});

test('iOS allows plain HTTP only on the local network', () => {
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});
