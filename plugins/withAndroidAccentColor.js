const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** A resource of modules/shift-activity, with a value for each theme. */
const ACCENT_COLOR = '@color/shift_accent_text';

/**
 * Without `colorAccent`, Android draws its date and time pickers and text handles in teal.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAndroidAccentColor = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: ACCENT_COLOR,
    });
    return modConfig;
  });

module.exports = withAndroidAccentColor;
