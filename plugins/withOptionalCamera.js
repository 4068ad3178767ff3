const { withAndroidManifest } = require('expo/config-plugins');

const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/**
 * The CAMERA permission implies these features, and Google Play hides an app from a phone that
 * lacks a required feature.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withOptionalCamera = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-feature'] ??= [];
    for (const name of CAMERA_FEATURES) {
      manifest['uses-feature'].push({ $: { 'android:name': name, 'android:required': 'false' } });
    }
    return modConfig;
  });

module.exports = withOptionalCamera;
