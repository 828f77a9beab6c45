import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/**
 * Writes the worker that keeps the build's files for offline use. It has no
 * other route, so no photo or API reply can enter its cache.
 */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,wasm,tflite,webmanifest}'],
    // The default would drop the icon fonts, which lie under assets/node_modules/.
    globIgnores: [],
    // The face check's runtime is over 9 MB.
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    ignoreURLParametersMatching: [/./],
    clientsClaim: true,
    // An open tab still needs the old build's chunks, so an update waits to be accepted.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // Workbox only warns when it leaves a file out, and the app would then fail offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
