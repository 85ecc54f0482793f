import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { StorageFullError } from '../../domain/errors';
import { createId } from '../../utils/createId';
import type { FileStorage } from '../fileStorage';
import { hasErrorCode } from './errorCode';
import { getFileUri } from './fileUri';

const { fs } = BlobUtil;

/** How Android and Foundation word a full disk; neither passes on a code. */
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|enough space|out of space/i;
/** A write that fails with less free space than this failed for lack of it. */
const MIN_FREE_BYTES = 16 * 1024 * 1024;
/** Android's free space includes blocks that only the system may use, commonly this many. */
const ANDROID_RESERVED_BYTES = 128 * 1024 * 1024;

/** On iOS, "Application Support" has a space, which breaks backup exclusion. */
function getDataDirectory(): string {
  const { DocumentDir, LibraryDir } = fs.dirs;
  return `${Platform.OS === 'ios' ? LibraryDir : DocumentDir}/daybird`;
}

/** Where iOS puts its copy of a file that the user opens with the app. */
export function getInboxDirectory(): string {
  return `${fs.dirs.DocumentDir}/Inbox`;
}

async function getFreeBytes(): Promise<number> {
  const { free, internal_free } = await fs.df();
  return Number(Platform.OS === 'ios' ? free : internal_free);
}

async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Returns a `StorageFullError` when lack of space caused `error`. */
export async function classifyWriteError(
  error: unknown,
  path: string,
): Promise<unknown> {
  const reservedBytes = Platform.OS === 'android' ? ANDROID_RESERVED_BYTES : 0;
  const isStorageFull =
    STORAGE_FULL_PATTERN.test(String(error)) ||
    (await getFreeBytes()) - reservedBytes < MIN_FREE_BYTES;
  return isStorageFull
    ? new StorageFullError(`writing ${path}`, { cause: error })
    : error;
}

/**
 * Runs `write`, which creates `targetPath`, and removes what a failed `write`
 * left there. An existing `targetPath` is refused, since Android would
 * overwrite it, or append to it if it is a zip.
 */
export async function writeNewFile(
  targetPath: string,
  write: () => Promise<unknown>,
): Promise<void> {
  if (await fs.exists(targetPath)) {
    throw new Error(`targetPath already exists: ${targetPath}`);
  }
  try {
    await write();
  } catch (error) {
    // Free space must be measured before the partial file is removed.
    const writeError = await classifyWriteError(error, targetPath);
    await removePath(targetPath);
    throw writeError;
  }
}

export function readBase64(path: string): Promise<string> {
  return fs.readFile(path, 'base64');
}

/** Returns one character per byte. */
export async function readBinaryString(path: string): Promise<string> {
  return BlobUtil.base64.decode(await readBase64(path));
}

export const fileStorage: FileStorage = {
  get dataDirectory() {
    return getDataDirectory();
  },
  get cacheDirectory() {
    return fs.dirs.CacheDir;
  },
  async createDirectory(path) {
    try {
      await fs.mkdir(path);
    } catch (error) {
      if (!hasErrorCode(error, 'EEXIST')) {
        throw await classifyWriteError(error, path);
      }
    }
  },
  async listDirectory(path) {
    return (await fs.exists(path)) ? fs.ls(path) : [];
  },
  async getFileSize(path) {
    if (!(await fs.exists(path))) {
      return null;
    }
    const { type, size } = await fs.stat(path);
    return type === 'file' ? size : null;
  },
  getFreeBytes,
  copyFile(sourcePath, targetPath) {
    return writeNewFile(targetPath, () => fs.cp(sourcePath, targetPath));
  },
  moveFile(sourcePath, targetPath) {
    return writeNewFile(targetPath, () => fs.mv(sourcePath, targetPath));
  },
  removePath,
  readText(path) {
    return fs.readFile(path, 'utf8');
  },
  async readPrefix(path, byteCount) {
    // readFile has no range, and the file can be gigabytes long.
    const slicePath = `${fs.dirs.CacheDir}/prefix-${createId()}`;
    await writeNewFile(slicePath, () =>
      fs.slice(path, slicePath, 0, byteCount),
    );
    try {
      return await readBinaryString(slicePath);
    } finally {
      await removePath(slicePath);
    }
  },
  async writeText(path, text) {
    // Android writes in place, so a failure would destroy the previous text.
    const stagingPath = `${path}.tmp`;
    await removePath(stagingPath);
    await writeNewFile(stagingPath, () =>
      fs.writeFile(stagingPath, text, 'utf8'),
    );
    await removePath(path);
    await fs.mv(stagingPath, path);
  },
  getFileUri,
};

/** Android needs no exclusion here: its manifest turns all backup off. */
export async function prepareDataDirectory(): Promise<void> {
  await fileStorage.createDirectory(getDataDirectory());
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(getDataDirectory());
    // Documents holds the Inbox.
    await BlobUtil.ios.excludeFromBackupKey(fs.dirs.DocumentDir);
  }
}
