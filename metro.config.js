const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The solver tables in generated/.
config.resolver.assetExts.push('table');
// Evaluates each module on first use, so that start-up does not wait for Skia or other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
