const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

const assignColor = (value) => (modConfig) => {
  modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
    name: COLOR_NAME,
    value,
  });
  return modConfig;
};

/** Colours Android's date and time dialogs and text selection handles, which default to teal. */
module.exports = function withAccentColor(config, { light, dark }) {
  const coloredConfig = withAndroidColorsNight(
    withAndroidColors(config, assignColor(light)),
    assignColor(dark),
  );
  return withAndroidStyles(coloredConfig, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};
