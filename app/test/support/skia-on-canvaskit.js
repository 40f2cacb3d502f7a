const { Mock } = require('@shopify/react-native-skia/lib/module/mock');

// Skia's published mock draws nothing offscreen, so the real functions replace its stubs.
module.exports = {
  ...Mock(global.CanvasKit),
  ...require('@shopify/react-native-skia/lib/module/renderer/Offscreen'),
};
