import { unzipSync, ZipPassThrough, zipSync } from 'fflate';
import type {
  ProgressListener,
  ZipArchiver,
  ZipEntry,
} from '../../src/adapters/zipArchiver';
import { type FakeFileStorage, getParentPath } from './fakeFileStorage';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const CENTRAL_HEADER_BYTES = 46;

/** A zip64 end record replaces the values of the plain one. */
function locateCentralDirectory(view: DataView): {
  entryCount: number;
  startOffset: number;
} {
  let endOffset = view.byteLength - END_RECORD_BYTES;
  while (view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) {
    endOffset -= 1;
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTES;
  if (
    locatorOffset >= 0 &&
    view.getUint32(locatorOffset, true) === ZIP64_LOCATOR_SIGNATURE
  ) {
    const recordOffset = view.getUint32(locatorOffset + 8, true);
    return {
      entryCount: view.getUint32(recordOffset + 32, true),
      startOffset: view.getUint32(recordOffset + 48, true),
    };
  }
  return {
    entryCount: view.getUint16(endOffset + 10, true),
    startOffset: view.getUint32(endOffset + 16, true),
  };
}

/** Reads the CRC-32 of each entry from the central directory; fflate checks none. */
function readStoredChecksums(zip: Uint8Array): Set<number> {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const { entryCount, startOffset } = locateCentralDirectory(view);
  let offset = startOffset;
  const checksums = new Set<number>();
  for (let index = 0; index < entryCount; index += 1) {
    checksums.add(view.getInt32(offset + 16, true));
    const nameBytes = view.getUint16(offset + 28, true);
    const extraBytes = view.getUint16(offset + 30, true);
    const commentBytes = view.getUint16(offset + 32, true);
    offset += CENTRAL_HEADER_BYTES + nameBytes + extraBytes + commentBytes;
  }
  return checksums;
}

/** The CRC-32 of `bytes` as a signed integer. */
export function computeChecksum(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc;
}

/** Reads and writes real zip files. */
export class FakeZipArchiver implements ZipArchiver {
  extractionCount = 0;

  constructor(private readonly fileStorage: FakeFileStorage) {}

  async createZip(
    sourceDirectory: string,
    zipPath: string,
    onProgress: ProgressListener,
  ): Promise<void> {
    onProgress(0);
    const files = this.fileStorage
      .listFiles(sourceDirectory)
      .map(path => [
        path.slice(sourceDirectory.length + 1),
        this.fileStorage.readBytes(path),
      ]);
    await this.fileStorage.createFile(
      zipPath,
      zipSync(Object.fromEntries(files), { level: 1 }),
    );
    onProgress(1);
  }

  async listEntries(zipPath: string): Promise<ZipEntry[]> {
    const entries: ZipEntry[] = [];
    unzipSync(this.fileStorage.readBytes(zipPath), {
      filter: ({ name, originalSize }) => {
        entries.push({
          path: name,
          size: originalSize,
          isDirectory: name.endsWith('/'),
        });
        return false;
      },
    });
    return entries;
  }

  async extractZip(
    zipPath: string,
    targetDirectory: string,
    onProgress: ProgressListener,
  ): Promise<void> {
    this.extractionCount += 1;
    const zip = this.fileStorage.readBytes(zipPath);
    const entries = Object.entries(unzipSync(zip));
    const checksums = readStoredChecksums(zip);
    for (const [index, [name, bytes]] of entries.entries()) {
      if (name.split('/').includes('..')) {
        throw new Error(`Zip entry "${name}" leaves the target directory`);
      }
      if (!checksums.has(computeChecksum(bytes))) {
        throw new Error(`Zip entry "${name}" fails its CRC-32 check`);
      }
      const path = `${targetDirectory}/${name}`;
      await this.fileStorage.createDirectory(getParentPath(path));
      if (!name.endsWith('/')) {
        await this.fileStorage.writeBytes(path, bytes);
      }
      onProgress((index + 1) / entries.length);
    }
  }
}
