import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import sharp from 'sharp';
import { imagePicker } from '../../../src/adapters/native/imagePicker';
import { StorageFullError } from '../../../src/domain/errors';
import { emitAppStatuses } from './support/appState';
import {
  blobUtil,
  CACHE_DIRECTORY,
  disk,
  resetDisk,
} from './support/blobUtilMock';
import { setPlatform } from './support/platform';

jest.mock(
  'react-native-blob-util',
  () => require('./support/blobUtilMock').blobUtil,
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const PICKED_PATH = `${CACHE_DIRECTORY}/rn_image_picker_lib_temp_picked.heic`;

function createImage() {
  return sharp({
    create: { width: 8, height: 8, channels: 3, background: 'red' },
  });
}

async function setPickedImage(image = createImage().jpeg(), assetFields = {}) {
  disk.files.set(PICKED_PATH, (await image.toBuffer()).toString('latin1'));
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [
      {
        uri: `file://${PICKED_PATH}`,
        type: 'image/heic',
        width: 8,
        height: 8,
        ...assetFields,
      },
    ],
  });
}

beforeEach(() => {
  resetDisk();
  setPlatform('android');
});

afterEach(() => jest.useRealTimers());

test('asks for a re-encoded photo of at most 1024 px', async () => {
  await setPickedImage();
  await imagePicker.pickImage('gallery');
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 1024, maxHeight: 1024, quality: 0.8 }),
  );
});

test.each(['jpeg', 'png'] as const)(
  'takes the type of a %s from its bytes, not from the picker',
  async format => {
    await setPickedImage(createImage().toFormat(format));
    expect(await imagePicker.pickImage('gallery')).toEqual({
      status: 'picked',
      file: { path: PICKED_PATH, mime: `image/${format}` },
    });
  },
);

test('accepts a photo whose metadata holds its orientation', async () => {
  await setPickedImage(createImage().withMetadata({ orientation: 6 }).jpeg());
  expect((await imagePicker.pickImage('gallery')).status).toBe('picked');
});

test.each(['jpeg', 'png'] as const)(
  'refuses a small %s that still has a location',
  async format => {
    await setPickedImage(
      createImage()
        .withExif({
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
        })
        .toFormat(format),
    );
    await expect(imagePicker.pickImage('gallery')).rejects.toThrow('location');
  },
);

test('refuses a GIF, which iOS does not re-encode', async () => {
  await setPickedImage(createImage().gif());
  await expect(imagePicker.pickImage('gallery')).rejects.toThrow('neither');
});

test.each([1025, 0, -1])('refuses an image whose width is %i', async width => {
  await setPickedImage(undefined, { width });
  await expect(imagePicker.pickImage('gallery')).rejects.toThrow('each side');
});

test('removes a refused image', async () => {
  await setPickedImage(undefined, { width: 4000 });
  await expect(imagePicker.pickImage('gallery')).rejects.toThrow();
  expect(disk.files.size).toBe(0);
});

test('reports a failed resize on a full disk as full storage', async () => {
  await setPickedImage(undefined, { width: 4000 });
  disk.freeBytes = 0;
  await expect(imagePicker.pickImage('gallery')).rejects.toThrow(
    StorageFullError,
  );
});

test("removes Android's copy of the original and no other cache file", async () => {
  disk.files.set(
    `${CACHE_DIRECTORY}/rn_image_picker_lib_temp_original.jpg`,
    'original',
  );
  disk.files.set(`${CACHE_DIRECTORY}/recording.m4a`, 'audio');
  await setPickedImage();
  await imagePicker.pickImage('gallery');
  expect([...disk.files.keys()]).toEqual([
    `${CACHE_DIRECTORY}/recording.m4a`,
    PICKED_PATH,
  ]);
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
] as const)('reports the response %j as %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);
  expect(await imagePicker.pickImage('camera')).toEqual({ status });
});

test('rejects on any other picker error', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });
  await expect(imagePicker.pickImage('camera')).rejects.toThrow(
    'Activity error',
  );
});

test('does not open a denied camera on iOS', async () => {
  setPlatform('ios');
  jest.mocked(request).mockResolvedValueOnce('blocked');
  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test("removes Android's copy of the original when the picker fails", async () => {
  disk.files.set(PICKED_PATH, 'original');
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });
  await expect(imagePicker.pickImage('gallery')).rejects.toThrow('no image');
  expect(disk.files.size).toBe(0);
});

test('opens the iOS picker full screen, where it cannot be swiped away', async () => {
  await setPickedImage();
  await imagePicker.pickImage('gallery');
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ presentationStyle: 'fullScreen' }),
  );
});

test('does not open the camera when no file can be created', async () => {
  jest
    .spyOn(blobUtil.fs, 'writeFile')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(imagePicker.pickImage('camera')).rejects.toThrow(
    StorageFullError,
  );
  expect(launchCamera).not.toHaveBeenCalled();
});

test('rejects when the Android picker never calls back', async () => {
  jest.useFakeTimers();
  jest.mocked(launchImageLibrary).mockImplementation(() => {
    emitAppStatuses('background', 'active');
    return new Promise(jest.fn());
  });
  const result = imagePicker.pickImage('gallery').catch(String);
  await jest.runAllTimersAsync();
  expect(await result).toContain('no result in 60000 ms');
});

test("reports a failure as full storage when only Android's reserve is free", async () => {
  await setPickedImage(undefined, { width: 4000 });
  disk.freeBytes = 128 * 1024 * 1024;
  await expect(imagePicker.pickImage('gallery')).rejects.toThrow(
    StorageFullError,
  );
});
