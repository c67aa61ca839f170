const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The solver tables in generated/.
config.resolver.assetExts.push('table');

module.exports = config;
