import { readBinaryString } from './fileStorage';

const MIME_SIGNATURES = [
  { mime: 'image/jpeg', signature: '\xff\xd8\xff' },
  { mime: 'image/png', signature: '\x89PNG' },
];

const LOCATION_SIGNATURES = [
  // The Exif GPSInfo entry (tag 0x8825, type LONG, count 1), in each byte order.
  '\x88\x25\x00\x04\x00\x00\x00\x01',
  '\x25\x88\x04\x00\x01\x00\x00\x00',
  // The XMP property.
  'GPSLatitude',
];

/**
 * Returns the MIME type of the picked file at `path`, and rejects unless it is
 * a JPEG or PNG without a location.
 *
 * The picker's own result cannot be trusted for either. It returns the original
 * file when re-encoding fails on Android and for a GIF on iOS, and Android
 * labels a re-encoded JPEG with the original's type, such as `image/heic`.
 */
export async function inspectPhoto(path: string): Promise<string> {
  const bytes = await readBinaryString(path);
  const format = MIME_SIGNATURES.find(({ signature }) =>
    bytes.startsWith(signature),
  );
  if (!format) {
    throw new Error(`The picked file is neither JPEG nor PNG: ${path}`);
  }
  if (LOCATION_SIGNATURES.some(signature => bytes.includes(signature))) {
    throw new Error(`The picked file still has location metadata: ${path}`);
  }
  return format.mime;
}
