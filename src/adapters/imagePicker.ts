import type { TemporaryFile } from '../domain/types';

export type ImageOrigin = 'camera' | 'gallery';

export type ImagePickResult =
  | { status: 'picked'; file: TemporaryFile }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface ImagePicker {
  /**
   * A picked file is upright, at most `MAX_IMAGE_PIXELS` on each side and free
   * of location metadata; the call rejects when it cannot produce one. The
   * caller moves or removes the file.
   */
  pickImage(origin: ImageOrigin): Promise<ImagePickResult>;
}
