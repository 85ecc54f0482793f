import path from 'node:path';
import sharp from 'sharp';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Returns the non-transparent pixels of an mdpi resource, in which a pixel is 1 dp. */
async function readVisiblePixels(resourcePath: string) {
  const { data, info } = await sharp(
    path.join(ROOT_DIRECTORY, 'android/app/src/main/res', resourcePath),
  )
    .raw()
    .toBuffer({ resolveWithObject: true });
  const centre = (info.width - 1) / 2;
  return Array.from({ length: info.width * info.height }, (_, index) => ({
    rgb: [...data.subarray(index * 4, index * 4 + 3)],
    alpha: data[index * 4 + 3],
    radius: Math.hypot(
      (index % info.width) - centre,
      Math.floor(index / info.width) - centre,
    ),
  })).filter(({ alpha }) => alpha > 0);
}

test.each([
  ['mipmap-mdpi/ic_launcher_foreground.png', 66],
  ['mipmap-mdpi/ic_launcher_monochrome.png', 66],
  ['drawable-mdpi/launch_bird.png', 192],
])('%s stays inside its safe zone of %d dp', async (resourcePath, diameter) => {
  const pixels = await readVisiblePixels(resourcePath);

  expect(Math.max(...pixels.map(({ radius }) => radius))).toBeLessThan(
    diameter / 2,
  );
});

test('the notification icon is white', async () => {
  const pixels = await readVisiblePixels('drawable-mdpi/ic_notification.png');

  expect(new Set(pixels.flatMap(({ rgb }) => rgb))).toEqual(new Set([255]));
});

test('the iOS app icon is 1024 px square with no alpha channel', async () => {
  const iconPath = path.join(
    ROOT_DIRECTORY,
    'ios/Daybird/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );

  expect(await sharp(iconPath).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
