const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * With the default `singleTask`, a return from a bank's app closes Google Play's purchase sheet,
 * which cancels the purchase.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withSingleTopLaunchMode = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity.$['android:launchMode'] = 'singleTop';
    return modConfig;
  });

module.exports = withSingleTopLaunchMode;
