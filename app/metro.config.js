const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web app serves the chart engine, canvaskit.wasm, as one of its own assets.
config.resolver.assetExts.push('wasm');
// A module is evaluated at its first use, so a screen pays only for its own schemas and styles.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// Terser's compress pass would save 3% of the script and nearly double the time of a cold build.
config.transformer.minifierConfig.compress = false;

module.exports = config;
