import type { ExternalFile } from '../adapters/fileExchange';
import type { ProgressListener } from '../adapters/zipArchiver';
import {
  type ArchiveSummary,
  summarizeArchive,
} from '../domain/archive/summary';
import { logError } from '../utils/logError';
import { openArchive, type OpenedArchive } from './archive/openArchive';
import {
  type ExportScope,
  type MissingMedia,
  planExport,
} from './archive/planExport';
import { writeArchive } from './archive/writeArchive';
import type { CoreServices } from './coreServices';
import { sendNewFile, type SendRequest } from './sendNewFile';

export interface ExportPreview {
  summary: ArchiveSummary;
  missingMedia: MissingMedia[];
}

/** Shares, backs up and imports `.cwboard` files; see docs/file-format.md. */
export interface ArchiveService {
  /** What `exportArchive` would write now. */
  previewExport(scope: ExportScope): Promise<ExportPreview>;
  /** False when the file was not sent. Rejects with `ArchiveError` past a size limit. */
  exportArchive(
    scope: ExportScope,
    request: SendRequest,
    onProgress?: ProgressListener,
  ): Promise<boolean>;
  /** Null when the user cancelled the picker. */
  pickFile(): Promise<ExternalFile | null>;
  /** Changes none of the app's data. Rejects with `ArchiveError` for a bad file. */
  openArchive(
    file: ExternalFile,
    onProgress?: ProgressListener,
  ): Promise<OpenedArchive>;
}

function ignoreProgress(): void {}

/** Metro's inline requires load `./archive` and zod on first use, not at launch. */
export function createArchiveService(core: CoreServices): ArchiveService {
  const { adapters, database, systemUi } = core;

  /** `lastBackupAt` speaks for the whole device, so the backup must hold every child. */
  function recordBackup(profileId: string | null): Promise<void> {
    return database.write(async ({ profiles, settings }) => {
      const isComplete =
        profileId === null ||
        (await profiles.listAll()).every(({ id }) => id === profileId);
      if (isComplete) {
        await settings.update({ lastBackupAt: adapters.clock.getTime() });
      }
    });
  }

  return {
    async previewExport(scope) {
      const plan = await planExport(core, scope);
      return {
        summary: summarizeArchive(plan),
        missingMedia: plan.missingMedia,
      };
    },

    async exportArchive(scope, request, onProgress = ignoreProgress) {
      const isSent = await sendNewFile(core, request, directory =>
        writeArchive(core, scope, directory, onProgress),
      );
      if (isSent && scope.kind === 'backup') {
        // The file has been sent, so a failure here is not a failed backup.
        await recordBackup(scope.profileId).catch((error: unknown) =>
          logError('Saving lastBackupAt', error),
        );
      }
      return isSent;
    },

    pickFile: () =>
      systemUi.runWithSystemUi(() => adapters.fileExchange.pickFile()),

    openArchive: (file, onProgress = ignoreProgress) =>
      openArchive(core, file, onProgress),
  };
}
