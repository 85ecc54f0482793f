import type { Adapters } from '../../adapters';
import type { FileStorage } from '../../adapters/fileStorage';
import type { ProgressListener, ZipEntry } from '../../adapters/zipArchiver';
import { ArchiveError } from '../../domain/archive/archiveError';
import {
  type ArchiveLayout,
  getMediaPath,
  inspectListing,
  normalizePath,
} from '../../domain/archive/listing';
import { parseManifest } from '../../domain/archive/parseManifest';
import type { Manifest } from '../../domain/archive/types';
import { StorageFullError } from '../../domain/errors';
import { assertFreeSpace } from './assertFreeSpace';

const ZIP_SIGNATURE = 'PK';

/** A valid archive whose files are in a temporary directory. */
export interface ExtractedArchive extends Manifest {
  /** The absolute path of each media record's file, by media id. */
  mediaPaths: ReadonlyMap<string, string>;
}

interface ExtractedZip extends ArchiveLayout {
  mainFilePath: string;
  /** Absolute paths by normalized entry path. */
  filePaths: ReadonlyMap<string, string>;
}

function throwAsDamaged(cause: unknown): never {
  throw cause instanceof StorageFullError
    ? cause
    : new ArchiveError('damaged', String(cause), { cause });
}

/** Platforms differ in how they name extracted files, so the disk is asked. */
async function listFilesRecursively(
  fileStorage: FileStorage,
  directory: string,
): Promise<string[]> {
  const names = await fileStorage.listDirectory(directory);
  const pathLists = await Promise.all(
    names.map(async name => {
      const path = `${directory}/${name}`;
      return (await fileStorage.getFileSize(path)) === null
        ? listFilesRecursively(fileStorage, path)
        : [path];
    }),
  );
  return pathLists.flat();
}

async function listZipEntries(
  { fileStorage, zipArchiver }: Adapters,
  zipPath: string,
): Promise<ZipEntry[]> {
  try {
    return await zipArchiver.listEntries(zipPath);
  } catch (cause) {
    // A zip that was cut short has lost its listing, but not its signature.
    const prefix = await fileStorage.readPrefix(zipPath, ZIP_SIGNATURE.length);
    const problem = prefix === ZIP_SIGNATURE ? 'damaged' : 'notBoardFile';
    throw new ArchiveError(problem, String(cause), { cause });
  }
}

/** Replaces the file at `zipPath` by the directory `<zipPath>.content`. */
async function extractCheckedZip(
  adapters: Adapters,
  zipPath: string,
  onProgress: ProgressListener,
): Promise<ExtractedZip> {
  const { fileStorage, zipArchiver } = adapters;
  const layout = inspectListing(await listZipEntries(adapters, zipPath));
  // The manifest's records take about as much space again in the database.
  const { unpackedBytes, manifestBytes } = layout.size;
  await assertFreeSpace(fileStorage, unpackedBytes + manifestBytes);

  const directory = `${zipPath}.content`;
  await fileStorage.createDirectory(directory);
  await zipArchiver
    .extractZip(zipPath, directory, onProgress)
    .catch(throwAsDamaged);
  await fileStorage.removePath(zipPath);

  const paths = await listFilesRecursively(fileStorage, directory);
  const filePaths = new Map(
    paths.map(path => [normalizePath(path.slice(directory.length)), path]),
  );
  const mainFilePath = filePaths.get(layout.mainPath);
  if (mainFilePath === undefined) {
    throw new ArchiveError('damaged', `"${layout.mainPath}" was not extracted`);
  }
  return { ...layout, mainFilePath, filePaths };
}

/**
 * Extracts and validates the archive at `zipPath`, writing only beside it.
 * Rejects with `ArchiveError` or `StorageFullError`.
 */
export async function readArchive(
  adapters: Adapters,
  zipPath: string,
  onProgress: ProgressListener,
): Promise<ExtractedArchive> {
  const outerZip = await extractCheckedZip(adapters, zipPath, onProgress);
  const { kind, mainPath, mainFilePath, filePaths } =
    outerZip.kind === 'wrapper'
      ? await extractCheckedZip(adapters, outerZip.mainFilePath, onProgress)
      : outerZip;
  if (kind === 'wrapper') {
    throw new ArchiveError('notBoardFile', 'a wrapper holds another wrapper');
  }

  const manifest = parseManifest(
    await adapters.fileStorage.readText(mainFilePath).catch(throwAsDamaged),
  );
  const mediaPaths = new Map<string, string>();
  for (const { id, fileName } of manifest.media) {
    const path = filePaths.get(getMediaPath(mainPath, fileName));
    if (path === undefined) {
      throw new ArchiveError('missingMedia', `no entry is named "${fileName}"`);
    }
    mediaPaths.set(id, path);
  }
  return { ...manifest, mediaPaths };
}
