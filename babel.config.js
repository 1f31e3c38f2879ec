// A browser runs worklets as ordinary functions, so its bundle omits their source text, which is about 0.4 MB.
const webConfig = {
  presets: [['babel-preset-expo', { reanimated: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

const nativeConfig = { presets: ['babel-preset-expo'] };

module.exports = (api) => ({
  ...(api.caller((caller) => caller?.platform === 'web') ? webConfig : nativeConfig),
  env: { production: { plugins: ['react-native-paper/babel'] } },
});
