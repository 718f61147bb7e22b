const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});

// As an absolute path this is hashed into the cache key, and every checkout would build from cold.
config.transformer.cssInterop_transformerPath =
  '@expo/metro-config/build/transform-worker/transform-worker';

module.exports = config;
