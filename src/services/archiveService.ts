import type { ExternalFile, SendResult } from '../adapters/fileExchange';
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

interface ExportRequest extends SendRequest {
  /** Called when only the adult knows whether a complete backup was sent. */
  onUnconfirmedBackup?(): void;
}

/** Shares, backs up and imports `.cwboard` files; see docs/file-format.md. */
export interface ArchiveService {
  /** What `exportArchive` would write now. */
  previewExport(scope: ExportScope): Promise<ExportPreview>;
  /** Rejects with `ArchiveError` past a size limit. */
  exportArchive(
    scope: ExportScope,
    request: ExportRequest,
    onProgress?: ProgressListener,
  ): Promise<SendResult>;
  /** Sets `lastBackupAt` to now. */
  recordBackup(): Promise<void>;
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
  const { adapters, database, settings, systemUi } = core;

  /** `lastBackupAt` speaks for the whole device, so the backup must hold every child. */
  async function isCompleteBackup(scope: ExportScope): Promise<boolean> {
    if (scope.kind !== 'backup') {
      return false;
    }
    if (scope.profileId === null) {
      return true;
    }
    const allProfiles = await database.read(({ profiles }) =>
      profiles.listAll(),
    );
    return allProfiles.every(({ id }) => id === scope.profileId);
  }

  async function recordBackup(): Promise<void> {
    await settings.updateSettings({ lastBackupAt: adapters.clock.getTime() });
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
      const isComplete = await isCompleteBackup(scope);
      const result = await sendNewFile(core, request, directory =>
        writeArchive(core, scope, directory, onProgress),
      );
      if (isComplete && result === 'sent') {
        // The file has been sent, so a failure here is not a failed backup.
        await recordBackup().catch((error: unknown) =>
          logError('Saving lastBackupAt', error),
        );
      } else if (
        isComplete &&
        result === 'unknown' &&
        !request.signal?.aborted
      ) {
        request.onUnconfirmedBackup?.();
      }
      return result;
    },

    recordBackup,

    pickFile: () =>
      systemUi.runWithSystemUi(() => adapters.fileExchange.pickFile()),

    openArchive: (file, onProgress = ignoreProgress) =>
      openArchive(core, file, onProgress),
  };
}
