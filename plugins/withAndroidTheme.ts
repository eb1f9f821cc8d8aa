import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} from "expo/config-plugins";

const { assignColorValue } = AndroidConfig.Colors;
const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const TEXT_STYLE = { name: "RillTextView", parent: "Widget.AppCompat.TextView" };

const STYLES = [
  // The system's date and time pickers, and the text cursor.
  { parent: getAppThemeGroup(), name: "colorAccent", value: "@color/accent" },
  // Android 15 breaks lines by their ink, React Native measures them by their advance, and a label
  // that fits by one but not the other loses its last word.
  { parent: getAppThemeGroup(), name: "android:textViewStyle", value: `@style/${TEXT_STYLE.name}` },
  { parent: TEXT_STYLE, name: "android:useBoundsForWidth", value: "false", targetApi: "35" },
];

const withStyles: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modded) => {
    for (const style of STYLES) {
      modded.modResults = assignStylesValue(modded.modResults, { add: true, ...style });
    }
    return modded;
  });

const withAccent =
  (withColors: typeof withAndroidColors, value: string): ConfigPlugin =>
  (config) =>
    withColors(config, (modded) => {
      modded.modResults = assignColorValue(modded.modResults, { name: "accent", value });
      return modded;
    });

const withAndroidTheme: ConfigPlugin<{ accent: string; darkAccent: string }> = (
  config,
  { accent, darkAccent },
) =>
  withPlugins(config, [
    withStyles,
    withAccent(withAndroidColors, accent),
    withAccent(withAndroidColorsNight, darkAccent),
  ]);

export default withAndroidTheme;
