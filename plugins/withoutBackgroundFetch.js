const { withInfoPlist } = require('expo/config-plugins');

/**
 * expo-task-manager adds the `fetch` mode, and App Review rejects a background mode that is unused.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

module.exports = withoutBackgroundFetch;
