/** Writes dist/sw.js, which precaches the exported web app so that it starts with no network. */
import { generateSW } from 'workbox-build';

const { warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  // The default would leave out assets that were exported from node_modules, such as the fonts.
  globIgnores: [],
  swDest: 'dist/sw.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//],
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  // The chart engine is about 8 MB.
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
