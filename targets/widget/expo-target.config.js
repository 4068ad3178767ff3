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
  // The values of src/theme/colors.ts.
  colors: {
    $accent: '#EF7725',
    $widgetBackground: { light: '#FFFFFF', dark: '#2B2D31' },
    accentEnd: '#FBBF24',
    onAccent: '#1A1A1A',
    accentText: { light: '#B04A08', dark: '#F58A3F' },
    textPrimary: { light: '#1A1A1A', dark: '#F2F3F5' },
    textMuted: { light: '#666666', dark: '#B5BAC1' },
    lockScreenBackground: '#1E1F22',
  },
});
