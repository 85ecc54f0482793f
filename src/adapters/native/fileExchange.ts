import {
  errorCodes,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { TemporaryFile } from '../../domain/types';
import type { ExternalFile, FileExchange, SendResult } from '../fileExchange';
import { hasErrorCode } from './errorCode';
import { fileStorage } from './fileStorage';
import { getFileName, getFilePath, getFileUri, isFileUri } from './fileUri';
import { createOpenedFileSubscriber } from './openedFiles';
import { runModalController } from './runModalController';
import { runWithResumeTimeout } from './runWithResumeTimeout';

/** react-native-share ignores every activity result but OK and CANCELED. */
const SHARE_RESULT_TIMEOUT_MS = 1000;

/** The picker rejects on cancel; this returns null instead. */
async function runPicker<Result>(
  openPicker: () => Promise<Result>,
): Promise<Result | null> {
  try {
    return await runModalController(openPicker);
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return null;
    }
    throw error;
  }
}

async function pickFile(): Promise<ExternalFile | null> {
  const documents = await runPicker(() => pick({ type: types.allFiles }));
  return (
    documents && {
      uri: documents[0].uri,
      bytes: documents[0].size ?? undefined,
    }
  );
}

/** blob-util streams a content URI, but does not decode a file URI. */
function copyExternalFile(
  { uri }: ExternalFile,
  targetPath: string,
): Promise<void> {
  const source = isFileUri(uri) ? getFilePath(uri) : uri;
  return fileStorage.copyFile(source, targetPath);
}

async function shareFile({ path, mime }: TemporaryFile): Promise<SendResult> {
  const options = { url: getFileUri(path), type: mime, failOnCancel: false };
  const result = await runModalController(() =>
    runWithResumeTimeout(() => Share.open(options), SHARE_RESULT_TIMEOUT_MS),
  );
  if (result?.success) {
    return 'sent';
  }
  // On Android `success` is the chosen app's activity result. The library's
  // TargetChosenReceiver is not in its manifest, so the choice is never reported.
  return Platform.OS === 'android' ? 'unknown' : 'cancelled';
}

async function saveFile({ path, mime }: TemporaryFile): Promise<boolean> {
  const documents = await runPicker(() =>
    saveDocuments({
      sourceUris: [getFileUri(path)],
      fileName: getFileName(path),
      // For application/zip, Android would save "name.cwboard.zip".
      mimeType: mime === 'application/zip' ? 'application/octet-stream' : mime,
      copy: true,
    }),
  );
  if (documents?.[0].error) {
    throw new Error(`Saving ${path} failed: ${documents[0].error}`);
  }
  return documents !== null;
}

export function createFileExchange(): FileExchange {
  return {
    pickFile,
    subscribeToOpenedFiles: createOpenedFileSubscriber(),
    copyExternalFile,
    shareFile,
    saveFile,
  };
}
