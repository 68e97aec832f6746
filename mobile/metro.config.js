const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { resolveLighter } = require('./lighterModules.config');

const config = getDefaultConfig(__dirname);
config.resolver.resolveRequest = resolveLighter;

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
