import type { MediaKind } from './types';

export const MEDIA_DIRECTORY_NAME = 'media';

/** The media types that both platforms can show or play, with their extensions. */
const EXTENSIONS: Record<MediaKind, ReadonlyMap<string, string>> = {
  image: new Map([
    ['image/jpeg', 'jpg'],
    ['image/jpg', 'jpg'],
    ['image/png', 'png'],
    ['image/webp', 'webp'],
    ['image/gif', 'gif'],
  ]),
  audio: new Map([
    ['audio/mp4', 'm4a'],
    ['audio/m4a', 'm4a'],
    ['audio/x-m4a', 'm4a'],
    ['audio/aac', 'aac'],
    ['audio/mpeg', 'mp3'],
    ['audio/wav', 'wav'],
    ['audio/x-wav', 'wav'],
  ]),
};

/** Null when `mime` is not a supported type of this `kind`. */
export function getMediaExtension(
  kind: MediaKind,
  mime: string,
): string | null {
  return EXTENSIONS[kind].get(mime.toLowerCase()) ?? null;
}
