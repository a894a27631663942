const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'tflite', 'txt');
config.resolver.sourceExts.push('po');
config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
// A module runs when it is first used, so the launch runs only what the first screen needs.
// That takes a call at each use of an import, which the domain's loops are spared.
const domain = join(__dirname, 'src/domain');
const blockList = Object.fromEntries(
  readdirSync(domain, { recursive: true }).map((file) => [join(domain, file), true]),
);
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});
// The gesture library loads Reanimated if it can find it. The router's peers install it, but the
// app runs no worklet, so it would only delay the first photo that is opened.
config.resolver.resolveRequest = (context, name, platform) => {
  const isFromGestures = context.originModulePath.includes('react-native-gesture-handler');
  if (isFromGestures && /^react-native-(reanimated|worklets)/.test(name)) {
    throw new Error(`${name} is left out of the app.`);
  }
  // In a browser react-native-svg gives every stroke of an icon a component with touch handling.
  const isFromIcons = context.originModulePath.includes('lucide-react-native');
  if (isFromIcons && name === 'react-native-svg' && platform === 'web') {
    return { type: 'sourceFile', filePath: require.resolve('./src/ui/plainSvg.web.ts') };
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
