import { lightFormat } from 'date-fns/lightFormat';
import type { ProgressListener } from '../../adapters/zipArchiver';
import { serializeManifest } from '../../domain/archive/serializeManifest';
import { assertWithinSizeLimits } from '../../domain/archive/sizeLimits';
import {
  type ArchiveContent,
  MANIFEST_FILE_NAME,
} from '../../domain/archive/types';
import { getSafeFileStem } from '../../domain/fileName';
import type { TemporaryFile } from '../../domain/types';
import { i18n } from '../../i18n';
import type { CoreServices } from '../coreServices';
import { assertFreeSpace } from './assertFreeSpace';
import { type ExportScope, planExport } from './planExport';

/** Mail and chat apps rename or unpack a file that is sent as application/zip. */
const ARCHIVE_MIME = 'application/octet-stream';
/** The part of the progress that copying takes; zipping takes the rest. */
const COPY_FRACTION = 0.4;

function getArchiveFileName(
  scope: ExportScope,
  { boards, profiles }: ArchiveContent,
  now: number,
): string {
  const title =
    scope.kind === 'board'
      ? boards[0]?.name
      : i18n.t('backup.fileName', {
          name: scope.profileId === null ? '' : profiles[0]?.name,
          date: lightFormat(now, 'yyyy-MM-dd'),
        });
  return `${getSafeFileStem(title ?? '', i18n.t('share.defaultFileName'))}.cwboard`;
}

/** Writes the archive of `scope` into the empty `outputDirectory`. */
export async function writeArchive(
  core: CoreServices,
  scope: ExportScope,
  outputDirectory: string,
  onProgress: ProgressListener,
): Promise<TemporaryFile> {
  const { clock, fileStorage, zipArchiver } = core.adapters;
  const { content, media, files, mediaBytes } = await planExport(core, scope);
  const exportedAt = clock.getTime();

  const stagingDirectory = `${outputDirectory}/content`;
  const manifestPath = `${stagingDirectory}/${MANIFEST_FILE_NAME}`;
  await fileStorage.createDirectory(stagingDirectory);
  await fileStorage.writeText(
    manifestPath,
    serializeManifest({ exportedAt, content, media }),
  );
  const manifestBytes = (await fileStorage.getFileSize(manifestPath)) ?? 0;
  const unpackedBytes = manifestBytes + mediaBytes;
  assertWithinSizeLimits({
    entryCount: files.length + 1,
    unpackedBytes,
    manifestBytes,
  });
  // The staged copies and the zip exist at the same time.
  await assertFreeSpace(fileStorage, mediaBytes + unpackedBytes);

  for (const [index, { sourcePath, fileName }] of files.entries()) {
    await fileStorage.copyFile(sourcePath, `${stagingDirectory}/${fileName}`);
    onProgress((COPY_FRACTION * (index + 1)) / files.length);
  }
  const path = `${outputDirectory}/${getArchiveFileName(scope, content, exportedAt)}`;
  await zipArchiver.createZip(stagingDirectory, path, fraction =>
    onProgress(COPY_FRACTION + (1 - COPY_FRACTION) * fraction),
  );
  await fileStorage.removePath(stagingDirectory);
  return { path, mime: ARCHIVE_MIME };
}
