import { Linking, Platform } from 'react-native';
import { runDetached } from '../../utils/logError';
import type { ExternalFile, FileExchange } from '../fileExchange';
import { createBufferedEmitter } from './bufferedEmitter';
import { fileStorage, getInboxDirectory } from './fileStorage';
import { getFileName, getFilePath, isFileUri } from './fileUri';

function isDocumentUri(uri: string): boolean {
  return isFileUri(uri) || uri.startsWith('content://');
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
      launchFiles.emit({ uri: launchUri });
    }
    if (Platform.OS === 'ios') {
      await clearInbox(launchUri);
    }
  }

  return listener => {
    const unsubscribe = launchFiles.subscribe(listener);
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (isDocumentUri(url)) {
        listener({ uri: url });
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
