/** Renders assets/icon.svg to every icon of both native projects. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SOURCE_FILE = 'assets/icon.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Kikir/Images.xcassets';

const BACKGROUND_COLOR = '#1F7A52';
const CANVAS_SIZE_DP = 108;
const VISIBLE_SIZE_DP = 72;
const CARD_BOUNDS_DP = 60;
const IOS_LAUNCH_ICON_SIZE_PT = 120;
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

async function cropCenter(canvas: Buffer, sizeDp: number): Promise<Buffer> {
  const { width } = await sharp(canvas).metadata();
  const size = (width * sizeDp) / CANVAS_SIZE_DP;
  const margin = (width - size) / 2;
  return sharp(canvas)
    .extract({ left: margin, top: margin, width: size, height: size })
    .toBuffer();
}

async function roundCorners(square: Buffer): Promise<Buffer> {
  const { width } = await sharp(square).metadata();
  const mask = `<svg width="${width}" height="${width}"><rect width="100%" height="100%" rx="22%"/></svg>`;
  return sharp(square)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

/** Android tints themed and notification icons by alpha, so dark areas become transparent. */
async function createSilhouette(image: Buffer): Promise<Buffer> {
  const mask = await sharp(image)
    .flatten()
    .threshold()
    .toColourspace('b-w')
    .toBuffer();
  return sharp(mask).joinChannel(mask).toBuffer();
}

async function writeIcon(
  image: Buffer,
  sizePx: number,
  outputFile: string,
): Promise<void> {
  await mkdir(path.dirname(outputFile), { recursive: true });
  await sharp(image)
    .resize(sizePx)
    .png({ compressionLevel: 9 })
    .toFile(outputFile);
}

const foreground = await sharp(SOURCE_FILE).png().toBuffer();
const silhouette = await createSilhouette(foreground);
const transparentIcon = await cropCenter(foreground, VISIBLE_SIZE_DP);
const squareIcon = await sharp(transparentIcon)
  .flatten({ background: BACKGROUND_COLOR })
  .toBuffer();
const roundedIcon = await roundCorners(squareIcon);
const notificationIcon = await cropCenter(silhouette, CARD_BOUNDS_DP);

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawable = `${ANDROID_RESOURCES}/drawable-${density}`;
  const layerSize = CANVAS_SIZE_DP * scale;
  await writeIcon(roundedIcon, 48 * scale, `${mipmap}/ic_launcher.png`);
  await writeIcon(
    foreground,
    layerSize,
    `${mipmap}/ic_launcher_foreground.png`,
  );
  await writeIcon(
    silhouette,
    layerSize,
    `${mipmap}/ic_launcher_monochrome.png`,
  );
  await writeIcon(
    notificationIcon,
    24 * scale,
    `${drawable}/ic_notification.png`,
  );
  await writeIcon(foreground, 240 * scale, `${drawable}/launch_icon.png`);
}

const appIconSet = `${IOS_ASSETS}/AppIcon.appiconset`;
await writeIcon(squareIcon, 1024, `${appIconSet}/AppIcon.png`);
await writeIcon(transparentIcon, 1024, `${appIconSet}/AppIconDark.png`);
for (const scale of IOS_SCALES) {
  await writeIcon(
    roundedIcon,
    IOS_LAUNCH_ICON_SIZE_PT * scale,
    `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
  );
}
