// Renders the garment PNGs, app icons and end-to-end test photos from their SVG sources.
import { Buffer } from 'node:buffer';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const LOGO_PATH = 'assets/drawings/logo.svg';
const FLOOR_PATH = 'e2e/photos/floor.svg';
const ACCENT_COLOR = '#F4C753';
const TRANSPARENT = '#00000000';
const GARMENT_SIZE = 640;
const ICON_SIZE = 1024;
// Android's launcher masks keep only a centred circle, 66/108 of the layer's width.
const ADAPTIVE_LOGO_SIZE = 680;

/** Renders each garment SVG in `sourceDirectory` as a PNG cropped to its visible pixels. */
async function renderGarments(sourceDirectory, outputDirectory) {
  await mkdir(outputDirectory, { recursive: true });
  for (const fileName of await readdir(sourceDirectory)) {
    const sourcePath = path.posix.join(sourceDirectory, fileName);
    if (!fileName.endsWith('.svg') || sourcePath === LOGO_PATH) continue;
    // Rendering above the output size anti-aliases the edges that the SVG filters displace.
    const rendering = await sharp(sourcePath, { density: 108 }).png().toBuffer();
    await sharp(rendering)
      .trim({ background: TRANSPARENT })
      .resize(GARMENT_SIZE, GARMENT_SIZE, { fit: 'inside' })
      .png({ palette: true, quality: 80, dither: 0, compressionLevel: 9 })
      .toFile(path.join(outputDirectory, fileName.replace('.svg', '.png')));
  }
}

/** Returns the logo as a PNG buffer, centred on a transparent square of `ICON_SIZE` pixels. */
function renderLogo(logoSize) {
  const margin = (ICON_SIZE - logoSize) / 2;
  return sharp(LOGO_PATH)
    .resize(logoSize)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: TRANSPARENT })
    .toBuffer();
}

async function renderIcons() {
  const adaptiveLogo = await renderLogo(ADAPTIVE_LOGO_SIZE);
  const whiteLogo = await sharp(adaptiveLogo).linear(0, 255).toBuffer();
  const splashCircle = `<svg viewBox="0 0 ${ICON_SIZE} ${ICON_SIZE}"><circle cx="50%" cy="50%" r="50%" fill="${ACCENT_COLOR}"/></svg>`;

  await sharp(LOGO_PATH).flatten({ background: ACCENT_COLOR }).toFile('assets/icon.png');
  await sharp(adaptiveLogo).toFile('assets/adaptive-icon.png');
  await sharp(whiteLogo).toFile('assets/adaptive-icon-monochrome.png');
  await sharp(Buffer.from(splashCircle))
    .composite([{ input: await renderLogo(920) }])
    .toFile('assets/splash-icon.png');
  await sharp(whiteLogo)
    .trim()
    .resize(96, 96, { fit: 'contain', background: TRANSPARENT })
    .toFile('assets/notification-icon.png');
}

/** Composites an illustration, rotated by `angleDegrees`, and its shadow on the floor drawing. */
async function renderPhoto(illustrationId, angleDegrees, outputPath) {
  const rotated = await sharp(`assets/illustrations/${illustrationId}.png`)
    .rotate(angleDegrees, { background: TRANSPARENT })
    .toBuffer();
  const garment = await sharp(rotated)
    .resize(680, 880, { fit: 'contain', background: TRANSPARENT })
    .extend({ top: 72, right: 44, bottom: 72, left: 44, background: TRANSPARENT })
    .toBuffer();
  const shadow = await sharp(garment).blur(9).linear([0, 0, 0, 0.5], [0, 0, 0, 0]).toBuffer();
  await sharp(FLOOR_PATH)
    .composite([{ input: shadow, left: 5, top: 8 }, { input: garment }])
    .toFile(outputPath);
}

await renderGarments('assets/drawings', 'assets/illustrations');
await renderGarments('dev/demo/drawings', 'dev/demo/images');
await renderIcons();
await renderPhoto('striped-shirt', -3, 'e2e/photos/shirt.jpg');
await renderPhoto('dark-jeans', 2, 'e2e/photos/trousers.jpg');
await renderPhoto('white-sneakers', -5, 'e2e/photos/shoes.jpg');
await sharp(FLOOR_PATH).toFile('e2e/photos/floor.jpg');
