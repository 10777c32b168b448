// Renders every icon from assets/logo.svg: node apps/mobile/scripts/render-icons.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BLUE = '#2563EB';
const CLEAR = '#FFFFFF00';

const asset = (name) => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));

async function render(name, size, logoShare, background) {
  const logo = await sharp(asset('logo.svg'), { density: 720 })
    .resize(Math.round(size * logoShare))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: logo }])
    .png({ palette: true })
    .toFile(asset(name));
}

await render('icon.png', 1024, 0.66, BLUE);
await render('adaptive-icon.png', 1024, 0.48, CLEAR);
await render('logo.png', 384, 1, CLEAR);
await render('favicon.png', 48, 0.8, BLUE);
