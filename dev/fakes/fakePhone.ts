import type { Adapters } from '../../src/adapters';
import { AppProcess } from './appProcess';
import { FakeAppLifecycle } from './fakeAppLifecycle';
import { FakeAudioPlayer } from './fakeAudioPlayer';
import { FakeAudioRecorder } from './fakeAudioRecorder';
import { FakeClock } from './fakeClock';
import { FakeDatabase } from './fakeDatabase';
import { FakeDevice } from './fakeDevice';
import { FakeFileExchange } from './fakeFileExchange';
import { FakeFileStorage } from './fakeFileStorage';
import { FakeImagePicker } from './fakeImagePicker';
import { FakeNotificationScheduler } from './fakeNotificationScheduler';
import { FakePasscodeStorage } from './fakePasscodeStorage';
import { FakePdfRenderer } from './fakePdfRenderer';
import { FakePermissions } from './fakePermissions';
import { FakeZipArchiver } from './fakeZipArchiver';
import type { FakeHost } from './host';

/** All the fakes, as one phone whose state outlives the app's process. */
export class FakePhone {
  readonly appLifecycle = new FakeAppLifecycle();
  readonly clock = new FakeClock();
  readonly device = new FakeDevice();
  readonly passcodeStorage = new FakePasscodeStorage();
  readonly permissions = new FakePermissions(this.appLifecycle);
  readonly notificationScheduler = new FakeNotificationScheduler(
    this.clock,
    this.appLifecycle,
  );
  readonly audioPlayer: FakeAudioPlayer;
  readonly audioRecorder: FakeAudioRecorder;
  readonly database: FakeDatabase;
  readonly fileExchange: FakeFileExchange;
  readonly fileStorage: FakeFileStorage;
  readonly imagePicker: FakeImagePicker;
  readonly pdfRenderer: FakePdfRenderer;
  readonly zipArchiver: FakeZipArchiver;
  private process = new AppProcess();

  constructor(host: FakeHost) {
    const { appLifecycle, clock, permissions } = this;
    const fileStorage = new FakeFileStorage(host);
    this.audioPlayer = new FakeAudioPlayer(host, fileStorage);
    this.audioRecorder = new FakeAudioRecorder(
      host,
      clock,
      fileStorage,
      permissions,
    );
    this.database = new FakeDatabase(host.sqlJs);
    this.fileExchange = new FakeFileExchange(host, appLifecycle, fileStorage);
    this.fileStorage = fileStorage;
    this.imagePicker = new FakeImagePicker(
      host,
      appLifecycle,
      fileStorage,
      permissions,
    );
    this.pdfRenderer = new FakePdfRenderer(host, fileStorage);
    this.zipArchiver = new FakeZipArchiver(fileStorage);
  }

  /** See `AppProcess.activityCount`. */
  get activityCount(): number {
    return this.process.activityCount;
  }

  /** Adapters that work until the next `killProcess`. */
  createAdapters(): Adapters {
    const { process } = this;
    const database = process.bindAdapter(this.database);
    return {
      appLifecycle: process.bindAdapter(this.appLifecycle),
      audioPlayer: process.bindAdapter(this.audioPlayer),
      audioRecorder: process.bindAdapter(this.audioRecorder),
      clock: this.clock,
      device: process.bindAdapter(this.device),
      fileExchange: process.bindAdapter(this.fileExchange),
      fileStorage: process.bindAdapter(this.fileStorage),
      imagePicker: process.bindAdapter(this.imagePicker),
      notificationScheduler: process.bindAdapter(this.notificationScheduler),
      passcodeStorage: process.bindAdapter(this.passcodeStorage),
      pdfRenderer: process.bindAdapter(this.pdfRenderer),
      permissions: process.bindAdapter(this.permissions),
      zipArchiver: process.bindAdapter(this.zipArchiver),
      openSqlDriver: async () => {
        const driver = await database.openDriver();
        process.addCleanup(driver.close);
        return process.bindAdapter(driver);
      },
    };
  }

  /** Like swiping the app away: an open transaction rolls back, and notifications stay. */
  killProcess(): void {
    this.process.kill();
    this.process = new AppProcess();
    this.audioPlayer.stop();
    this.audioRecorder.releaseMicrophone();
    this.device.setKeepAwake(false);
  }

  setStorageFull(isFull: boolean): void {
    this.database.isFull = isFull;
    this.fileStorage.isFull = isFull;
  }
}
