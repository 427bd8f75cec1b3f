const { withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

// expo-notifications adds the push entitlement, but every notification here is local.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

// expo-task-manager adds background fetch, but the only task here is the location task.
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

/** List this plugin first: Expo applies the changes of earlier plugins after those of later ones. */
module.exports = function withoutUnusedCapabilities(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetch]);
};
