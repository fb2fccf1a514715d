const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.SCHEDULE_EXACT_ALARM';

/**
 * Declares SCHEDULE_EXACT_ALARM up to API 32; USE_EXACT_ALARM replaces it from API 33. Without
 * either, reminders are silently inexact. app.json cannot express `maxSdkVersion`.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLegacyAlarmPermission(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== PERMISSION_NAME,
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      { $: { 'android:name': PERMISSION_NAME, 'android:maxSdkVersion': '32' } },
    ];
    return modConfig;
  });
};
