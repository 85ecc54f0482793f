import type { ExternalFile } from '../../adapters/fileExchange';
import type { ProgressListener } from '../../adapters/zipArchiver';
import { assignNewIds } from '../../domain/archive/assignNewIds';
import {
  listFileReferences,
  replaceFileIds,
} from '../../domain/archive/mediaReferences';
import { assertFileWithinSizeLimit } from '../../domain/archive/sizeLimits';
import {
  type ArchiveSummary,
  summarizeArchive,
} from '../../domain/archive/summary';
import { hasAnyTimer } from '../../domain/waitTimer';
import { createId } from '../../utils/createId';
import type { CoreServices } from '../coreServices';
import type { IncomingMedia } from '../mediaService';
import { removeTemporaryPath } from '../sendNewFile';
import { assertFreeSpace } from './assertFreeSpace';
import { insertContent } from './insertContent';
import { type ExtractedArchive, readArchive } from './readArchive';

/** A validated archive that waits in the cache for the adult's decision. */
export interface OpenedArchive {
  exportedAt: number;
  summary: ArchiveSummary;
  hasAnyTimer: boolean;
  /** The absolute path of each photo and recording, by its id in the archive. */
  mediaPaths: ReadonlyMap<string, string>;
  /**
   * Imports everything or nothing. Later calls return the first call's result,
   * so after a failure the file must be opened again.
   */
  importContent(): Promise<void>;
  /** Removes the temporary files, unless a running import still needs them. */
  close(): Promise<void>;
}

interface IncomingFile extends IncomingMedia {
  /** The ids of the media records that name this file. */
  archivedIds: string[];
}

/** Lists each file once, and only if a record uses it. */
function listIncomingFiles({
  content,
  media,
  mediaPaths,
}: ExtractedArchive): IncomingFile[] {
  const referencedIds = new Set(
    listFileReferences(content).map(({ mediaId }) => mediaId),
  );
  const filesByPath = new Map<string, IncomingFile>();
  for (const { id, kind, mime, durationMs } of media) {
    const path = mediaPaths.get(id);
    if (path !== undefined && referencedIds.has(id)) {
      const archivedIds = filesByPath.get(path)?.archivedIds ?? [];
      archivedIds.push(id);
      filesByPath.set(path, { path, kind, mime, durationMs, archivedIds });
    }
  }
  return [...filesByPath.values()];
}

function importArchive(
  { media }: CoreServices,
  archive: ExtractedArchive,
): Promise<void> {
  const files = listIncomingFiles(archive);
  const content = assignNewIds(archive.content, createId);
  return media.storeFiles(files, (repositories, mediaIds) => {
    const newIds = new Map<string, string>();
    for (const [index, mediaId] of mediaIds.entries()) {
      files[index]?.archivedIds.forEach(id => newIds.set(id, mediaId));
    }
    return insertContent(repositories, replaceFileIds(content, newIds));
  });
}

export async function openArchive(
  core: CoreServices,
  file: ExternalFile,
  onProgress: ProgressListener,
): Promise<OpenedArchive> {
  if (file.bytes !== undefined) {
    assertFileWithinSizeLimit(file.bytes);
    await assertFreeSpace(core.adapters.fileStorage, file.bytes);
  }
  const directory = await core.transfers.createTemporaryDirectory();
  const removeFiles = (): Promise<void> => removeTemporaryPath(core, directory);

  let archive: ExtractedArchive;
  try {
    const zipPath = `${directory}/archive.zip`;
    await core.adapters.fileExchange.copyExternalFile(file, zipPath);
    archive = await readArchive(core.adapters, zipPath, onProgress);
  } catch (error) {
    await removeFiles();
    throw error;
  }

  let importResult: Promise<void> | null = null;
  return {
    exportedAt: archive.exportedAt,
    summary: summarizeArchive(archive),
    hasAnyTimer: hasAnyTimer(archive.content.boards, archive.content.items),
    mediaPaths: archive.mediaPaths,
    importContent() {
      importResult ??= importArchive(core, archive).finally(removeFiles);
      return importResult;
    },
    async close() {
      if (importResult === null) {
        await removeFiles();
      }
    },
  };
}
