import { Mutex } from 'async-mutex';
import type { FileStorage } from '../adapters/fileStorage';
import { getStockAudioAsset, getStockImageAsset } from '../assets/stock';
import type { Database } from '../database/database';
import type { Repositories } from '../database/repositories';
import { getMediaExtension, MEDIA_DIRECTORY_NAME } from '../domain/media';
import { getStockKey } from '../domain/stockIds';
import type {
  MediaAsset,
  MediaKind,
  MediaSource,
  TemporaryFile,
} from '../domain/types';
import { createId } from '../utils/createId';
import { logError } from '../utils/logError';

export interface IncomingMedia extends TemporaryFile {
  kind: MediaKind;
  durationMs: number | null;
}

export interface MediaService {
  /** Null for a stock id that this version lacks. */
  getSource(kind: MediaKind, mediaId: string): MediaSource | null;
  /**
   * Moves `files` into the media directory. One transaction then inserts their
   * rows and runs `addReferences`, which gets the new ids in the same order.
   * On failure no row and no file stays in the app's data.
   */
  storeFiles<Result>(
    files: readonly IncomingMedia[],
    addReferences: (
      repositories: Repositories,
      mediaIds: string[],
    ) => Promise<Result>,
  ): Promise<Result>;
  /**
   * Deletes media that nothing refers to. Call it after a commit that removed
   * references. It never rejects: the next sweep retries.
   */
  sweepUnreferenced(): Promise<void>;
}

export function createMediaService(
  database: Database,
  fileStorage: FileStorage,
): MediaService {
  const mediaDirectory = `${fileStorage.dataDirectory}/${MEDIA_DIRECTORY_NAME}`;
  // Keeps the sweep away from a file whose row is not committed yet.
  const mutex = new Mutex();

  async function moveIntoMediaDirectory(
    file: IncomingMedia,
  ): Promise<MediaAsset> {
    const extension = getMediaExtension(file.kind, file.mime);
    const bytes = await fileStorage.getFileSize(file.path);
    if (extension === null || bytes === null) {
      throw new Error(
        `Cannot store ${file.path}: mime is ${file.mime}, bytes is ${bytes}`,
      );
    }
    const id = `${createId()}.${extension}`;
    await fileStorage.moveFile(file.path, `${mediaDirectory}/${id}`);
    return {
      id,
      kind: file.kind,
      source: file.kind === 'image' ? 'photo' : 'recording',
      localPath: `${MEDIA_DIRECTORY_NAME}/${id}`,
      mime: file.mime,
      durationMs: file.durationMs,
      bytes,
    };
  }

  async function removeFilesWithoutRow(): Promise<void> {
    const ids = new Set(
      await database.read(({ mediaAssets }) => mediaAssets.listIds()),
    );
    for (const fileName of await fileStorage.listDirectory(mediaDirectory)) {
      if (!ids.has(fileName)) {
        await fileStorage.removePath(`${mediaDirectory}/${fileName}`);
      }
    }
  }

  return {
    getSource(kind, mediaId) {
      const stockKey = getStockKey(mediaId);
      if (stockKey === null) {
        return { kind: 'file', path: `${mediaDirectory}/${mediaId}` };
      }
      const asset =
        kind === 'image'
          ? getStockImageAsset(stockKey)
          : getStockAudioAsset(stockKey);
      return asset === null ? null : { kind: 'bundled', asset };
    },

    storeFiles: (files, addReferences) =>
      mutex.runExclusive(async () => {
        try {
          await fileStorage.createDirectory(mediaDirectory);
          const assets: MediaAsset[] = [];
          for (const file of files) {
            assets.push(await moveIntoMediaDirectory(file));
          }
          return await database.write(async repositories => {
            await repositories.mediaAssets.insert(assets);
            return addReferences(
              repositories,
              assets.map(asset => asset.id),
            );
          });
        } catch (error) {
          await removeFilesWithoutRow().catch((cleanupError: unknown) =>
            logError('removeFilesWithoutRow', cleanupError),
          );
          throw error;
        }
      }),

    sweepUnreferenced: () =>
      mutex
        .runExclusive(async () => {
          await database.write(({ mediaAssets }) =>
            mediaAssets.deleteUnreferenced(),
          );
          await removeFilesWithoutRow();
        })
        .catch((error: unknown) => logError('sweepUnreferenced', error)),
  };
}
