import type { Adapters } from '..';
import { appLifecycle } from './appLifecycle';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { device } from './device';
import { createFileExchange } from './fileExchange';
import { fileStorage } from './fileStorage';
import { imagePicker } from './imagePicker';
import { notificationScheduler } from './notificationScheduler';
import { passcodeStorage } from './passcodeStorage';
import { pdfRenderer } from './pdfRenderer';
import { permissions } from './permissions';
import { openSqlDriver } from './sqlDriver';
import { zipArchiver } from './zipArchiver';

export { registerNotificationHandlers } from './notificationEvents';

export function createNativeAdapters(): Adapters {
  return {
    appLifecycle,
    audioPlayer: createAudioPlayer(),
    audioRecorder: createAudioRecorder(),
    clock: { getTime: () => Date.now() },
    device,
    fileExchange: createFileExchange(),
    fileStorage,
    imagePicker,
    notificationScheduler,
    passcodeStorage,
    pdfRenderer,
    permissions,
    zipArchiver,
    openSqlDriver,
  };
}
