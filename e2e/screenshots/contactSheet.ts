import sharp, { type OverlayOptions } from 'sharp';

const ROW_HEIGHT = 560;
const GAP = 16;
const BACKGROUND = '#7a7a80';

/** Writes one picture with a row for each array of PNG files in `rows`. */
export async function writeContactSheet(
  rows: string[][],
  outputPath: string,
): Promise<void> {
  const tiles: OverlayOptions[] = [];
  let width = 0;
  for (const [rowIndex, paths] of rows.entries()) {
    let left = GAP;
    for (const path of paths) {
      const { data, info } = await sharp(path)
        .resize({ width: 720, height: ROW_HEIGHT, fit: 'inside' })
        .toBuffer({ resolveWithObject: true });
      tiles.push({
        input: data,
        left,
        top: GAP + rowIndex * (ROW_HEIGHT + GAP),
      });
      left += info.width + GAP;
    }
    width = Math.max(width, left);
  }
  const height = GAP + rows.length * (ROW_HEIGHT + GAP);
  await sharp({
    create: { width, height, channels: 3, background: BACKGROUND },
  })
    .composite(tiles)
    .toFile(outputPath);
}
