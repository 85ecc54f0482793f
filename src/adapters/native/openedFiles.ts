import { Linking, Platform } from 'react-native';
import { runDetached } from '../../utils/logError';
import type { ExternalFile, FileExchange } from '../fileExchange';
import { createBufferedEmitter } from './bufferedEmitter';
import { fileStorage, getInboxDirectory } from './fileStorage';
import { getFileName, getFilePath, isFileUri } from './fileUri';

/** `MainActivity` appends this fragment, with the size that the provider reports. */
const SIZE_FRAGMENT = '#bytes=';

function isDocumentUri(uri: string): boolean {
  return isFileUri(uri) || uri.startsWith('content://');
}

/**
 * Finds the size without reading the file. blob-util cannot stat a content URI:
 * it guesses a path, and for some providers copies the file to get one.
 */
async function describeFile(openedUri: string): Promise<ExternalFile> {
  if (isFileUri(openedUri)) {
    const bytes = await fileStorage.getFileSize(getFilePath(openedUri));
    return { uri: openedUri, bytes: bytes ?? undefined };
  }
  const [uri = openedUri, bytes] = openedUri.split(SIZE_FRAGMENT);
  return { uri, bytes: bytes === undefined ? undefined : Number(bytes) };
}

/** iOS copies each opened file to the Inbox and never removes it. */
async function clearInbox(launchUri: string | null): Promise<void> {
  const inboxDirectory = getInboxDirectory();
  // The file system and the URI may differ in Unicode normalization.
  const launchName =
    launchUri && getFileName(getFilePath(launchUri)).normalize();
  for (const name of await fileStorage.listDirectory(inboxDirectory)) {
    if (name.normalize() !== launchName) {
      await fileStorage.removePath(`${inboxDirectory}/${name}`);
    }
  }
}

/**
 * The result reports the launch URI once. `MainActivity` drops a URI that
 * Android replays when it recreates the activity.
 */
export function createOpenedFileSubscriber(): FileExchange['subscribeToOpenedFiles'] {
  const launchFiles = createBufferedEmitter<ExternalFile>();
  let isLaunchHandled = false;

  async function handleLaunch(): Promise<void> {
    const launchUri = await Linking.getInitialURL();
    if (launchUri && isDocumentUri(launchUri)) {
      launchFiles.emit(await describeFile(launchUri));
    }
    if (Platform.OS === 'ios') {
      await clearInbox(launchUri);
    }
  }

  return listener => {
    const unsubscribe = launchFiles.subscribe(listener);
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (isDocumentUri(url)) {
        runDetached('Reading an opened file', describeFile(url).then(listener));
      }
    });
    if (!isLaunchHandled) {
      isLaunchHandled = true;
      runDetached('Reading the launch file', handleLaunch());
    }
    return () => {
      unsubscribe();
      subscription.remove();
    };
  };
}
