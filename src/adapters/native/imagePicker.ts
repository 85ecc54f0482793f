import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { MAX_IMAGE_PIXELS } from '../../domain/limits';
import type { TemporaryFile } from '../../domain/types';
import type { ImageOrigin, ImagePicker, ImagePickResult } from '../imagePicker';
import { classifyWriteError, fileStorage } from './fileStorage';
import { getFileName, getFilePath } from './fileUri';
import { permissions } from './permissions';
import { inspectPhoto } from './photoInspection';
import { runModalController } from './runModalController';
import { runWithResumeTimeout } from './runWithResumeTimeout';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_PIXELS,
  maxHeight: MAX_IMAGE_PIXELS,
  // Below 1, both platforms re-encode even a small photo, which keeps its
  // orientation and drops all other metadata.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
  // A swipe on an iOS sheet can make the library call back twice, which crashes.
  presentationStyle: 'fullScreen',
};

/** On Android the library never calls back after an OutOfMemoryError. */
const PICKER_RESULT_TIMEOUT_MS = 60_000;

const ANDROID_CACHE_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** Android leaves a full copy of each original, with its location, in the cache. */
async function removeOriginalCopies(pickedName?: string): Promise<void> {
  const { cacheDirectory } = fileStorage;
  for (const name of await fileStorage.listDirectory(cacheDirectory)) {
    if (name.startsWith(ANDROID_CACHE_FILE_PREFIX) && name !== pickedName) {
      await fileStorage.removePath(`${cacheDirectory}/${name}`);
    }
  }
}

/** An undecodable file is reported with a size of 0 or -1. */
function assertDimensions({ width = 0, height = 0 }: Asset): void {
  if (
    Math.min(width, height) < 1 ||
    Math.max(width, height) > MAX_IMAGE_PIXELS
  ) {
    throw new Error(
      `The picked image is ${width}x${height} px; each side must be 1 to ${MAX_IMAGE_PIXELS} px`,
    );
  }
}

async function acceptAsset(asset: Asset, path: string): Promise<TemporaryFile> {
  try {
    assertDimensions(asset);
    return { path, mime: await inspectPhoto(path) };
  } catch (error) {
    // A full disk shows only as a failed resize or as a missing file.
    const pickError = await classifyWriteError(error, path);
    await fileStorage.removePath(path);
    throw pickError;
  } finally {
    await removeOriginalCopies(getFileName(path));
  }
}

/** On Android the library crashes when it cannot create the camera's file. */
async function assertCacheWritable(): Promise<void> {
  const probePath = `${fileStorage.cacheDirectory}/write-probe`;
  await fileStorage.writeText(probePath, '');
  await fileStorage.removePath(probePath);
}

async function launchPicker(origin: ImageOrigin): Promise<ImagePickerResponse> {
  const launch = origin === 'camera' ? launchCamera : launchImageLibrary;
  const response = await runModalController(() =>
    runWithResumeTimeout(
      () => launch(PICKER_OPTIONS),
      PICKER_RESULT_TIMEOUT_MS,
    ),
  );
  return (
    response ?? { errorMessage: `no result in ${PICKER_RESULT_TIMEOUT_MS} ms` }
  );
}

export const imagePicker: ImagePicker = {
  async pickImage(origin): Promise<ImagePickResult> {
    // On iOS a denied camera opens as a black view and reports no error.
    if (
      origin === 'camera' &&
      !(await permissions.requestPermission('camera'))
    ) {
      return { status: 'denied' };
    }

    await assertCacheWritable();
    const { assets, didCancel, errorCode, errorMessage } =
      await launchPicker(origin);
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    if (errorCode === 'camera_unavailable') {
      return { status: 'unavailable' };
    }

    const asset = assets?.[0];
    if (!asset?.uri) {
      const pickError = await classifyWriteError(
        new Error(`The picker returned no image: ${errorMessage ?? errorCode}`),
        fileStorage.cacheDirectory,
      );
      await removeOriginalCopies();
      throw pickError;
    }
    const file = await acceptAsset(asset, getFilePath(asset.uri));
    return { status: 'picked', file };
  },
};
