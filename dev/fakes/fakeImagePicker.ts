import type {
  ImageOrigin,
  ImagePicker,
  ImagePickResult,
} from '../../src/adapters/imagePicker';
import type { FakeAppLifecycle } from './fakeAppLifecycle';
import type { FakeFileStorage } from './fakeFileStorage';
import type { FakePermissions } from './fakePermissions';
import { MethodFaults } from './faults';
import { type FakeHost, SAMPLE_PHOTO_NAMES } from './host';

/** Returns the sample photos in turn. */
export class FakeImagePicker
  extends MethodFaults<'pickImage'>
  implements ImagePicker
{
  readonly requestedOrigins: ImageOrigin[] = [];
  /** The content of each picked photo. */
  readonly pickedPhotos: Uint8Array[] = [];
  isCameraAvailable = true;
  private shouldCancel = false;

  constructor(
    private readonly host: FakeHost,
    private readonly appLifecycle: FakeAppLifecycle,
    private readonly fileStorage: FakeFileStorage,
    private readonly permissions: FakePermissions,
  ) {
    super();
  }

  cancelNext(): void {
    this.shouldCancel = true;
  }

  async pickImage(origin: ImageOrigin): Promise<ImagePickResult> {
    this.requestedOrigins.push(origin);
    if (origin === 'camera' && !this.isCameraAvailable) {
      return { status: 'unavailable' };
    }
    if (
      this.permissions.deniedNames.has(
        origin === 'camera' ? 'camera' : 'photoLibrary',
      )
    ) {
      return { status: 'denied' };
    }
    return this.appLifecycle.showSystemScreen(() => this.pickSamplePhoto());
  }

  private async pickSamplePhoto(): Promise<ImagePickResult> {
    this.throwIfFailing('pickImage');
    if (this.shouldCancel) {
      this.shouldCancel = false;
      return { status: 'cancelled' };
    }
    const photoIndex = this.pickedPhotos.length % SAMPLE_PHOTO_NAMES.length;
    const name = SAMPLE_PHOTO_NAMES[photoIndex] ?? SAMPLE_PHOTO_NAMES[0];
    const bytes = await this.host.readSample(name);
    const path = await this.fileStorage.createCacheFile(name, bytes);
    this.pickedPhotos.push(bytes);
    return { status: 'picked', file: { path, mime: 'image/jpeg' } };
  }
}
