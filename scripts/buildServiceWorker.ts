import { generateSW } from 'workbox-build';

generateSW({
  swDest: 'dist/sw.js',
  globDirectory: 'dist',
  globPatterns: ['**'],
  // The default leaves out assets/node_modules, where the fonts are.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  // These carry their hash, so the copy that the page just fetched will do.
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  navigateFallback: '/index.html',
  // The first visit goes offline without a reload.
  clientsClaim: true,
  // An update waits until every window has closed, so it never disturbs a sign.
  skipWaiting: false,
  inlineWorkboxRuntime: true,
  sourcemap: false,
}).then(({ count, size }) =>
  console.log(`Kept offline: ${count} files, ${(size / 1e6).toFixed(1)} MB`),
);
