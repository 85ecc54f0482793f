import type {
  ExternalFile,
  FileExchange,
  SendResult,
} from '../../src/adapters/fileExchange';
import type { TemporaryFile, Unsubscribe } from '../../src/domain/types';
import { LaunchEmitter } from './emitter';
import type { FakeAppLifecycle } from './fakeAppLifecycle';
import { type FakeFileStorage, getFileName } from './fakeFileStorage';
import { MethodFaults } from './faults';
import type { FakeHost, NamedFile } from './host';

interface SentFile extends NamedFile {
  mime: string;
}

export class FakeFileExchange
  extends MethodFaults<
    'pickFile' | 'copyExternalFile' | 'shareFile' | 'saveFile'
  >
  implements FileExchange
{
  readonly sharedFiles: SentFile[] = [];
  readonly savedFiles: SentFile[] = [];
  /** Off, a share ends as on Android, where a cancelled and a finished one look alike. */
  isShareResultKnown = true;
  private nextPickedFile: NamedFile | null = null;
  private shouldCancel = false;
  private readonly externalBytesByUri = new Map<string, Uint8Array>();
  private readonly openedFiles = new LaunchEmitter<ExternalFile>();

  constructor(
    private readonly host: FakeHost,
    private readonly appLifecycle: FakeAppLifecycle,
    private readonly fileStorage: FakeFileStorage,
  ) {
    super();
  }

  /** The next `pickFile` returns `file` without asking the host. */
  setNextPickedFile(file: NamedFile): void {
    this.nextPickedFile = file;
  }

  /** The user dismisses the next share sheet or "Save to Files" dialog. */
  cancelNext(): void {
    this.shouldCancel = true;
  }

  /** "Open with". While the app is closed, its next launch receives `file`. */
  openFile(file: NamedFile): void {
    this.appLifecycle.setState('foreground');
    this.openedFiles.emit(this.createExternalFile(file));
  }

  pickFile(): Promise<ExternalFile | null> {
    return this.appLifecycle.showSystemScreen(async () => {
      this.throwIfFailing('pickFile');
      const file = this.nextPickedFile ?? (await this.host.chooseFile());
      this.nextPickedFile = null;
      return file && this.createExternalFile(file);
    });
  }

  subscribeToOpenedFiles(listener: (file: ExternalFile) => void): Unsubscribe {
    return this.openedFiles.subscribe(listener);
  }

  async copyExternalFile(
    file: ExternalFile,
    targetPath: string,
  ): Promise<void> {
    this.throwIfFailing('copyExternalFile');
    const bytes = this.externalBytesByUri.get(file.uri);
    if (bytes === undefined) {
      throw new Error(`No external file has the URI "${file.uri}"`);
    }
    await this.fileStorage.createFile(targetPath, bytes);
  }

  async shareFile(file: TemporaryFile): Promise<SendResult> {
    this.throwIfFailing('shareFile');
    if (!file.path.startsWith(`${this.fileStorage.cacheDirectory}/`)) {
      throw new Error(
        `file.path "${file.path}" is outside the cache directory`,
      );
    }
    const isSent = await this.sendFile(file, this.sharedFiles);
    if (!this.isShareResultKnown) {
      return 'unknown';
    }
    return isSent ? 'sent' : 'cancelled';
  }

  async saveFile(file: TemporaryFile): Promise<boolean> {
    this.throwIfFailing('saveFile');
    return this.sendFile(file, this.savedFiles);
  }

  private sendFile(
    { path, mime }: TemporaryFile,
    sentFiles: SentFile[],
  ): Promise<boolean> {
    const file = {
      name: getFileName(path),
      mime,
      bytes: this.fileStorage.readBytes(path),
    };
    return this.appLifecycle.showSystemScreen(() => {
      if (this.shouldCancel) {
        this.shouldCancel = false;
        return false;
      }
      sentFiles.push(file);
      this.host.deliverFile(file);
      return true;
    });
  }

  private createExternalFile({ name, bytes }: NamedFile): ExternalFile {
    const uri = `content://documents/${this.externalBytesByUri.size}/${encodeURIComponent(name)}`;
    this.externalBytesByUri.set(uri, bytes);
    return { uri, bytes: bytes.length };
  }
}
