import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const name = 'colorAccent';
const { Colors, Styles } = AndroidConfig;

/** Sets the theme color of Android's date and time dialogs, text cursor and selection handles. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
  config = withAndroidColors(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name, value: colors.light });
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name, value: colors.dark });
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    const parent = Styles.getAppThemeGroup();
    Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent,
      name,
      value: `@color/${name}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
