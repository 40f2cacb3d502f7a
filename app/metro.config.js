const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web app serves the chart engine, canvaskit.wasm, as one of its own assets.
config.resolver.assetExts.push('wasm');

module.exports = config;
