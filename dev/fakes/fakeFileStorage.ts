import { strFromU8, strToU8 } from 'fflate';
import type { FileStorage } from '../../src/adapters/fileStorage';
import { StorageFullError } from '../../src/domain/errors';
import type { MediaSource } from '../../src/domain/types';
import { WriteFaults } from './faults';
import type { FakeHost, HostMedia } from './host';

export type FileEntry = Uint8Array | 'directory';

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Each created, copied or moved file counts as one write. */
export class FakeFileStorage extends WriteFaults implements FileStorage {
  readonly dataDirectory = '/data';
  readonly cacheDirectory = '/cache';
  /** Shrinks and grows as files are written and removed. */
  freeBytes = 8 * 1024 ** 3;
  /** Awaited by each change. `entry` is null for a removed path. */
  onChange?: (path: string, entry: FileEntry | null) => Promise<void>;
  private readonly entries = new Map<string, FileEntry>([
    [this.dataDirectory, 'directory'],
    [this.cacheDirectory, 'directory'],
  ]);

  constructor(private readonly host: FakeHost) {
    super();
  }

  async createDirectory(path: string): Promise<void> {
    if (this.entries.get(path) === 'directory') {
      return;
    }
    if (!path.startsWith('/') || this.entries.has(path)) {
      throw new Error(`EACCES: cannot create the directory "${path}"`);
    }
    await this.createDirectory(getParentPath(path));
    await this.setEntry(path, 'directory');
  }

  async listDirectory(path: string): Promise<string[]> {
    return this.listDescendants(path)
      .filter(entryPath => getParentPath(entryPath) === path)
      .map(getFileName);
  }

  async getFileSize(path: string): Promise<number | null> {
    return this.findBytes(path)?.length ?? null;
  }

  async getFreeBytes(): Promise<number> {
    return this.isFull ? 0 : this.freeBytes;
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.createFile(targetPath, this.readBytes(sourcePath));
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    const bytes = this.readBytes(sourcePath);
    this.assertMissing(targetPath);
    this.assertParentExists(targetPath);
    this.countWrite(`moving to ${targetPath}`);
    await Promise.all([
      this.setEntry(targetPath, bytes),
      this.setEntry(sourcePath, null),
    ]);
  }

  async removePath(path: string): Promise<void> {
    const paths = [path, ...this.listDescendants(path)];
    await Promise.all(paths.map(entryPath => this.setEntry(entryPath, null)));
  }

  async readText(path: string): Promise<string> {
    return strFromU8(this.readBytes(path));
  }

  async readPrefix(path: string, byteCount: number): Promise<string> {
    return String.fromCharCode(...this.readBytes(path).subarray(0, byteCount));
  }

  async writeText(path: string, text: string): Promise<void> {
    await this.writeBytes(path, strToU8(text));
  }

  getFileUri(path: string): string {
    return this.host.getFileUri(path, this.findBytes(path));
  }

  /** The sorted paths of all files below `directory`, at any depth. */
  listFiles(directory: string): string[] {
    return this.listDescendants(directory)
      .filter(path => this.findBytes(path) !== null)
      .sort();
  }

  findBytes(path: string): Uint8Array | null {
    const entry = this.entries.get(path);
    return entry === undefined || entry === 'directory' ? null : entry;
  }

  readBytes(path: string): Uint8Array {
    const bytes = this.findBytes(path);
    if (bytes === null) {
      throw new Error(`ENOENT: no file at "${path}"`);
    }
    return bytes;
  }

  readMedia(source: MediaSource): HostMedia {
    return source.kind === 'bundled'
      ? source
      : { kind: 'file', bytes: this.readBytes(source.path) };
  }

  /** Creates or replaces a file. */
  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.assertParentExists(path);
    this.countWrite(`writing ${path}`);
    if (bytes.length > this.freeBytes) {
      throw new StorageFullError(`writing ${path}`);
    }
    await this.setEntry(path, bytes);
  }

  /** Like `writeBytes`, but rejects when `path` exists. */
  async createFile(path: string, bytes: Uint8Array): Promise<void> {
    this.assertMissing(path);
    await this.writeBytes(path, bytes);
  }

  /** Writes a new cache file whose name ends in `name`, and returns its path. */
  async createCacheFile(name: string, bytes: Uint8Array): Promise<string> {
    const path = `${this.cacheDirectory}/${Date.now()}-${this.writeCount}-${name}`;
    await this.createFile(path, bytes);
    return path;
  }

  /** Bypasses the checks and faults of a write. Null removes `path`. */
  async setEntry(path: string, entry: FileEntry | null): Promise<void> {
    this.freeBytes += this.findBytes(path)?.length ?? 0;
    if (entry === null) {
      this.entries.delete(path);
    } else {
      this.entries.set(path, entry);
    }
    this.freeBytes -= this.findBytes(path)?.length ?? 0;
    await this.onChange?.(path, entry);
  }

  private listDescendants(directory: string): string[] {
    if (this.entries.get(directory) !== 'directory') {
      return [];
    }
    return [...this.entries.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  private assertMissing(path: string): void {
    if (this.entries.has(path)) {
      throw new Error(`EEXIST: "${path}" already exists`);
    }
  }

  private assertParentExists(path: string): void {
    if (this.entries.get(getParentPath(path)) !== 'directory') {
      throw new Error(`ENOENT: the parent directory of "${path}" is missing`);
    }
  }
}
