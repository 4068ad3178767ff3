/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'ShiftjarWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: config.ios.deploymentTarget,
  frameworks: ['UserNotifications'],
  // Without this key the target gets no App Group, and prebuild still succeeds.
  entitlements: {
    'com.apple.security.application-groups':
      config.ios.entitlements['com.apple.security.application-groups'],
  },
  // `colors` would write sRGB values as Display P3, so the colour sets are in Assets.xcassets.
});
