import { execFileSync } from 'node:child_process';

import notices from '@/assets/notices.json';
import manifest from '@/package.json';
import lockfile from '@/package-lock.json';

let android;
let ios;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  ({ android, ios } = JSON.parse(output)._internal.modResults);
});

function listPermissions(predicate) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => predicate($))
    .map(({ $ }) => $['android:name'].replace(/^android\.permission\./, ''))
    .sort();
}

function getApplication() {
  return android.manifest.manifest.application[0];
}

describe('the Android configuration', () => {
  it('declares only the permissions that features need', () => {
    expect(listPermissions((attributes) => attributes['tools:node'] !== 'remove')).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_CONTACTS',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('blocks the unused permissions that libraries add', () => {
    expect(listPermissions((attributes) => attributes['tools:node'] === 'remove')).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CONTACTS',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  it('limits the legacy permissions to API 32', () => {
    expect(listPermissions((attributes) => attributes['android:maxSdkVersion'] === '32')).toEqual([
      'SCHEDULE_EXACT_ALARM',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('opts out of cloud backup', () => {
    expect(getApplication().$['android:allowBackup']).toBe('false');
  });

  it.each([
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'expo.modules.updates.ENABLED',
  ])('sets %s to false', (name) => {
    expect(getApplication()['meta-data']).toContainEqual({
      $: { 'android:name': name, 'android:value': 'false' },
    });
  });

  it('keeps a left-to-right layout, which the time grid assumes', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  it('raises the AsyncStorage limit to 512 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });
});

describe('the iOS configuration', () => {
  it('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('keeps a left-to-right layout, which the time grid assumes', () => {
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  it('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('states the purpose of each permission', () => {
    const purposes = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('photo of a client'),
      NSContactsUsageDescription: expect.stringContaining('as clients'),
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('save the place'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('save the place'),
      NSMicrophoneUsageDescription: expect.stringContaining('voice notes'),
      NSMotionUsageDescription: expect.stringContaining('does not read'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('for a client'),
    });
  });

  it('can query the navigation apps', () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual([
      'comgooglemaps',
      'waze',
      'citymapper',
      'om',
    ]);
  });

  it('includes the records in the device backup, like the media', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('hides the document directory from the Files app', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });
});

describe('the dependencies', () => {
  it('include no update, analytics or crash reporting package', () => {
    const reportingPackage =
      /\/expo-(updates|insights|observe)$|analytics|amplitude|bugsnag|firebase|mixpanel|posthog|sentry/;

    expect(Object.keys(lockfile.packages).filter((key) => reportingPackage.test(key))).toEqual([]);
  });

  it('each have a notice from `npm run notices`', () => {
    const noticeIds = notices.map(({ id }) => id);

    expect(Object.keys(manifest.dependencies).filter((name) => !noticeIds.includes(name))).toEqual(
      [],
    );
  });
});
