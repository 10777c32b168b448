import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { getConfig } from 'expo/config/index.js';
import sharp from 'sharp';
import { generateSW } from 'workbox-build';
import { mobileDir } from './run';

const ICON_PIXELS = 512;
/** Workbox silently leaves out larger files, and its own limit is below the app's bundle. */
const LARGEST_FILE_BYTES = 20_000_000;

/** Makes an exported web app installable, and able to start with no network. */
export async function addOfflineSupport(webDir: string): Promise<void> {
  await sharp(path.join(mobileDir, 'assets/icon.png'))
    .resize(ICON_PIXELS)
    .toFile(path.join(webDir, 'icon.png'));
  const app = getConfig(mobileDir, { skipPlugins: true }).exp;
  const manifest = {
    name: app.name,
    short_name: 'Parts CRM',
    start_url: '/',
    display: 'standalone',
    theme_color: app.web?.themeColor,
    background_color: app.web?.themeColor,
    icons: [{ src: '/icon.png', sizes: `${ICON_PIXELS}x${ICON_PIXELS}`, type: 'image/png' }],
  };
  writeFileSync(path.join(webDir, 'manifest.json'), JSON.stringify(manifest));
  await writeServiceWorker(webDir);
}

export async function writeServiceWorker(webDir: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // The default ignores node_modules, under which Expo puts the fonts.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    swDest: path.join(webDir, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    // The app is one bundle, so an open tab needs nothing more of its own version.
    skipWaiting: true,
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
