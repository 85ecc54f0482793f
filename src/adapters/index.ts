import type { AppLifecycle } from './appLifecycle';
import type { AudioPlayer } from './audioPlayer';
import type { AudioRecorder } from './audioRecorder';
import type { Clock } from './clock';
import type { Device } from './device';
import type { FileExchange } from './fileExchange';
import type { FileStorage } from './fileStorage';
import type { ImagePicker } from './imagePicker';
import type { NotificationScheduler } from './notificationScheduler';
import type { PasscodeStorage } from './passcodeStorage';
import type { PdfRenderer } from './pdfRenderer';
import type { Permissions } from './permissions';
import type { SqlDriver } from './sqlDriver';
import type { ZipArchiver } from './zipArchiver';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Adapters {
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  clock: Clock;
  device: Device;
  fileExchange: FileExchange;
  fileStorage: FileStorage;
  imagePicker: ImagePicker;
  notificationScheduler: NotificationScheduler;
  passcodeStorage: PasscodeStorage;
  pdfRenderer: PdfRenderer;
  permissions: Permissions;
  zipArchiver: ZipArchiver;
  /** Opens the app's database file, creating it on the first launch. */
  openSqlDriver(): Promise<SqlDriver>;
}
