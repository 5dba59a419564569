// Expo's own settings, except that worklets leave out the copy of their source that only phones run.
module.exports = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};
