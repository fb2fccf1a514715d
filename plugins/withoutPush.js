const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withoutFirebaseAutoInit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    addMetaDataItemToMainApplication(application, 'firebase_analytics_collection_enabled', 'false');
    return modConfig;
  });
}

/**
 * Removes the remote push setup of expo-notifications; reminders are local. Mods run in reverse
 * order, so app.json must list this plugin before expo-notifications.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPush(config) {
  return withoutFirebaseAutoInit(withoutPushEntitlement(config));
};
