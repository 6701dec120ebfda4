import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { INTERFACE_LANGUAGES } from '../../src/types/language';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', SHELFPEEK_CONTACT: 'team@example.com' },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

function listNames(elements, toolsNode?: 'remove') {
  return elements.filter(({ $ }) => $['tools:node'] === toolsNode).map(({ $ }) => $['android:name']);
}

test('raises the storage limit on Android', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('excludes the data from cloud backups', () => {
  expect(application.$['android:allowBackup']).toBe('false');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('removes the microphone, external storage, overlay and push permissions', () => {
  expect(listNames(manifest['uses-permission']).sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
  expect(listNames(manifest['uses-permission'], 'remove').sort()).toEqual([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ]);
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});

test('has no iOS entitlement and no Firebase project', () => {
  expect(ios.entitlements).toEqual({});
  expect(config.android).not.toHaveProperty('googleServicesFile');
});

test('removes the metrics uploader of ML Kit', () => {
  expect(listNames(application.service, 'remove')).toEqual([
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
  ]);
  expect(listNames(application.receiver, 'remove')).toEqual([
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
  ]);
});

test('has a camera prompt in every interface language', () => {
  const prompts = INTERFACE_LANGUAGES.map(
    (language) => JSON.parse(readFileSync(config.locales[language], 'utf8')).ios.NSCameraUsageDescription,
  );
  expect(new Set(prompts).size).toBe(INTERFACE_LANGUAGES.length);
  // Expo writes the prompts into InfoPlist.strings between double quotes.
  prompts.forEach((prompt) => expect(prompt).toMatch(/^Shelfpeek[^"]+$/));
  expect(ios.infoPlist.NSCameraUsageDescription).toContain('For example');
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(INTERFACE_LANGUAGES);
});

test('reads the contact from SHELFPEEK_CONTACT', () => {
  expect(config.extra.contact).toBe('team@example.com');
});
