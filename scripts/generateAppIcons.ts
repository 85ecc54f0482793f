import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const BRAND_DIRECTORY = 'src/assets/brand';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Daybird/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

/** A square canvas with the bird at its centre, in dp or points. */
interface Layout {
  canvasSize: number;
  birdSize: number;
}

// The bird lies within the circle inscribed in its own square, so `birdSize`
// is also the diameter that a mask must leave visible.
/** The safe zone of an adaptive icon is a 66 dp circle, and its mask is 72 dp wide. */
const ADAPTIVE_LAYOUT: Layout = { canvasSize: 108, birdSize: 56 };
/** Android 12 and later mask a splash icon to a 192 dp circle. */
const LAUNCH_LAYOUT: Layout = { canvasSize: 288, birdSize: 160 };
const LEGACY_LAYOUT: Layout = { canvasSize: 48, birdSize: 36 };
const NOTIFICATION_LAYOUT: Layout = { canvasSize: 24, birdSize: 24 };
const IOS_ICON_LAYOUT: Layout = { canvasSize: 1024, birdSize: 800 };

const ADAPTIVE_ICON_XML = `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@mipmap/ic_launcher_background" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <monochrome android:drawable="@mipmap/ic_launcher_monochrome" />
</adaptive-icon>
`;

async function writeOutput(
  relativePath: string,
  content: string | Buffer,
): Promise<void> {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, content);
}

async function writePng(relativePath: string, image: Sharp): Promise<void> {
  await writeOutput(
    relativePath,
    await image.png({ compressionLevel: 9 }).toBuffer(),
  );
}

async function writeAssetContents(
  directory: string,
  images: Record<string, string>[],
): Promise<void> {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await writeOutput(
    `${directory}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

function renderSvg(name: string, pixelSize: number): Sharp {
  return sharp(
    path.join(ROOT_DIRECTORY, BRAND_DIRECTORY, `${name}.svg`),
  ).resize(pixelSize, pixelSize);
}

/** Renders the SVG `name` centred on a transparent canvas. */
function renderLayer(
  name: string,
  { canvasSize, birdSize }: Layout,
  scale: number,
): Sharp {
  const margin = Math.round(((canvasSize - birdSize) * scale) / 2);
  return renderSvg(name, canvasSize * scale - 2 * margin).extend({
    top: margin,
    bottom: margin,
    left: margin,
    right: margin,
    background: TRANSPARENT,
  });
}

async function renderIcon(layout: Layout, scale: number): Promise<Buffer> {
  const bird = await renderLayer('bird', layout, scale).toBuffer();
  return renderSvg('iconBackground', layout.canvasSize * scale)
    .composite([{ input: bird }])
    .toBuffer();
}

/** Renders the icon of Android 7, whose launchers apply no mask. `cornerRadius` is in dp. */
async function renderLegacyIcon(
  scale: number,
  cornerRadius: number,
): Promise<Sharp> {
  const pixelSize = LEGACY_LAYOUT.canvasSize * scale;
  const mask = `<svg width="${pixelSize}" height="${pixelSize}" viewBox="0 0 48 48"><rect x="2" y="2" width="44" height="44" rx="${cornerRadius}"/></svg>`;
  return sharp(await renderIcon(LEGACY_LAYOUT, scale)).composite([
    { input: Buffer.from(mask), blend: 'dest-in' },
  ]);
}

async function writeAndroidIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const mipmaps = {
      ic_launcher: await renderLegacyIcon(scale, 9),
      ic_launcher_round: await renderLegacyIcon(scale, 22),
      ic_launcher_background: renderSvg(
        'iconBackground',
        ADAPTIVE_LAYOUT.canvasSize * scale,
      ),
      ic_launcher_foreground: renderLayer('bird', ADAPTIVE_LAYOUT, scale),
      ic_launcher_monochrome: renderLayer(
        'birdSilhouette',
        ADAPTIVE_LAYOUT,
        scale,
      ),
    };
    for (const [name, image] of Object.entries(mipmaps)) {
      await writePng(
        `${ANDROID_DIRECTORY}/mipmap-${density}/${name}.png`,
        image,
      );
    }
    const drawableDirectory = `${ANDROID_DIRECTORY}/drawable-${density}`;
    await writePng(
      `${drawableDirectory}/ic_notification.png`,
      renderLayer('birdSilhouette', NOTIFICATION_LAYOUT, scale),
    );
    await writePng(
      `${drawableDirectory}/launch_bird.png`,
      renderLayer('bird', LAUNCH_LAYOUT, scale),
    );
  }
  for (const name of ['ic_launcher', 'ic_launcher_round']) {
    await writeOutput(
      `${ANDROID_DIRECTORY}/mipmap-anydpi-v26/${name}.xml`,
      ADAPTIVE_ICON_XML,
    );
  }
}

async function writeIosAppIcon(): Promise<void> {
  const directory = `${IOS_DIRECTORY}/AppIcon.appiconset`;
  const filename = 'AppIcon.png';
  // App Store Connect rejects an icon that has an alpha channel.
  const icon = sharp(await renderIcon(IOS_ICON_LAYOUT, 1)).removeAlpha();
  await writePng(`${directory}/${filename}`, icon);
  await writeAssetContents(directory, [
    { filename, idiom: 'universal', platform: 'ios', size: '1024x1024' },
  ]);
}

async function writeIosLaunchImage(): Promise<void> {
  const directory = `${IOS_DIRECTORY}/LaunchBird.imageset`;
  const images = [];
  for (const scale of IOS_SCALES) {
    const filename = `LaunchBird@${scale}x.png`;
    await writePng(
      `${directory}/${filename}`,
      renderSvg('bird', LAUNCH_LAYOUT.birdSize * scale),
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeAssetContents(directory, images);
}

async function generateAppIcons(): Promise<void> {
  await writePng(`${BRAND_DIRECTORY}/bird.png`, renderSvg('bird', 256));
  await writeAndroidIcons();
  await writeIosAppIcon();
  await writeIosLaunchImage();
}

generateAppIcons();
