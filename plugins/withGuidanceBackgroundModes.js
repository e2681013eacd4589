const { withInfoPlist } = require('expo/config-plugins');

/**
 * Declares the iOS background modes of guidance: location updates and spoken prompts. It replaces
 * the list, because expo-task-manager adds `fetch`, which the app does not use.
 */
module.exports = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['audio', 'location'];
    return plistConfig;
  });
