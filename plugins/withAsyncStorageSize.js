const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_SIZE_MB = 512;

/**
 * On Android, AsyncStorage refuses writes past 6 MB by default. The limit reserves no space.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAsyncStorageSize = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });

module.exports = withAsyncStorageSize;
