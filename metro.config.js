const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'tflite', 'txt');
config.resolver.sourceExts.push('po');
config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
// A module runs when it is first used, so the launch runs only what the first screen needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// The gesture library loads Reanimated if it can find it. The router's peers install it, but the
// app runs no worklet, so it would only delay the first photo that is opened.
config.resolver.resolveRequest = (context, name, platform) => {
  const isFromGestures = context.originModulePath.includes('react-native-gesture-handler');
  if (isFromGestures && /^react-native-(reanimated|worklets)/.test(name)) {
    throw new Error(`${name} is left out of the app.`);
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
