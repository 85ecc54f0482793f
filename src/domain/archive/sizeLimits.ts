import { ArchiveError } from './archiveError';

export interface ArchiveSize {
  entryCount: number;
  unpackedBytes: number;
  manifestBytes: number;
}

const MAX_ARCHIVE_SIZE: ArchiveSize = {
  entryCount: 20_000,
  unpackedBytes: 2 * 1024 ** 3,
  manifestBytes: 100 * 1024 ** 2,
};

/** Export and import share this check, so every exported archive is importable. */
export function assertWithinSizeLimits(size: ArchiveSize): void {
  for (const key of Object.keys(size) as (keyof ArchiveSize)[]) {
    if (size[key] > MAX_ARCHIVE_SIZE[key]) {
      throw new ArchiveError(
        'tooLarge',
        `${key} is ${size[key]}, above ${MAX_ARCHIVE_SIZE[key]}`,
      );
    }
  }
}

/** Zip headers make a file of incompressible media larger than its content. */
const MAX_ZIP_OVERHEAD_BYTES = 64 * 1024 ** 2;

/** Refuses, without reading it, a file that no archive within the limits can be. */
export function assertFileWithinSizeLimit(fileBytes: number): void {
  const maxBytes = MAX_ARCHIVE_SIZE.unpackedBytes + MAX_ZIP_OVERHEAD_BYTES;
  if (fileBytes > maxBytes) {
    throw new ArchiveError(
      'tooLarge',
      `fileBytes is ${fileBytes}, above ${maxBytes}`,
    );
  }
}
