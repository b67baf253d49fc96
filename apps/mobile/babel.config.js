module.exports = (api) => {
  const onWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: !onWeb, reanimated: !onWeb }]],
    // A phone keeps each worklet twice, once as text for the UI thread. A browser has no such thread.
    plugins: onWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : [],
  };
};
