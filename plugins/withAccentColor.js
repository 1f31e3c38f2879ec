// Android draws its date and time pickers, cursors and selection handles in the theme's accent, which is teal unless set.
const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const name = 'colorAccent';

const edit = (assign, options) => (mod) => ({
  ...mod,
  modResults: assign(mod.modResults, { name, ...options }),
});

module.exports = (config, { light, dark }) => {
  const style = { add: true, parent: Styles.getAppThemeGroup(), value: `@color/${name}` };
  config = withAndroidColors(config, edit(Colors.assignColorValue, { value: light }));
  config = withAndroidColorsNight(config, edit(Colors.assignColorValue, { value: dark }));
  return withAndroidStyles(config, edit(Styles.assignStylesValue, style));
};
