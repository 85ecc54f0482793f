const IMAGE_PREFIX = 'stock:image:';
const AUDIO_PREFIX = 'stock:audio:';

export function getStockImageId(key: string): string {
  return IMAGE_PREFIX + key;
}

export function getStockAudioId(key: string): string {
  return AUDIO_PREFIX + key;
}

/** The catalog key of a stock id, or null for the id of a photo or recording. */
export function getStockKey(mediaId: string): string | null {
  const prefix = [IMAGE_PREFIX, AUDIO_PREFIX].find(candidate =>
    mediaId.startsWith(candidate),
  );
  return prefix === undefined ? null : mediaId.slice(prefix.length);
}
