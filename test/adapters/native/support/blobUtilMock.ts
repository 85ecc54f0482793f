import { Platform } from 'react-native';
import { createNativeError } from './platform';

export const CACHE_DIRECTORY = '/app/cache';

/** The mock's disk. File contents have one character per byte. */
export const disk = {
  files: new Map<string, string>(),
  directories: new Set<string>(),
  freeBytes: 0,
};

function listChildren(path: string) {
  return [...disk.files.keys()].filter(file => file.startsWith(`${path}/`));
}

function readFile(path: string) {
  const content = disk.files.get(path);
  if (content === undefined) {
    throw createNativeError(`No such file '${path}'`, 'ENOENT');
  }
  return content;
}

function exists(path: string) {
  return (
    disk.files.has(path) ||
    disk.directories.has(path) ||
    listChildren(path).length > 0
  );
}

/** Rejects wherever either platform's implementation does. */
const fs = {
  dirs: {
    CacheDir: CACHE_DIRECTORY,
    DocumentDir: '/app/documents',
    LibraryDir: '/app/library',
  },
  exists: async (path: string) => exists(path),
  df: async () =>
    Platform.OS === 'ios'
      ? { free: disk.freeBytes }
      : { internal_free: String(disk.freeBytes) },
  async mkdir(path: string) {
    if (exists(path)) {
      throw createNativeError(`Folder '${path}' already exists`, 'EEXIST');
    }
    disk.directories.add(path);
  },
  async ls(path: string) {
    if (!exists(path)) {
      throw createNativeError(`No such file '${path}'`, 'ENOENT');
    }
    return listChildren(path).map(file => file.slice(path.length + 1));
  },
  stat: async (path: string) =>
    disk.directories.has(path)
      ? { type: 'directory', size: 4096 }
      : { type: 'file', size: readFile(path).length },
  async unlink(path: string) {
    if (!disk.files.delete(path)) {
      throw createNativeError(`Failed to delete '${path}'`, 'EUNSPECIFIED');
    }
  },
  async cp(source: string, target: string) {
    disk.files.set(target, readFile(source));
  },
  async slice(source: string, target: string, start: number, end: number) {
    disk.files.set(target, readFile(source).slice(start, end));
  },
  async mv(source: string, target: string) {
    if (exists(target)) {
      throw createNativeError(`'${target}' already exists`, 'EUNSPECIFIED');
    }
    disk.files.set(target, readFile(source));
    disk.files.delete(source);
  },
  readFile: async (path: string, encoding: string) =>
    encoding === 'base64' ? btoa(readFile(path)) : readFile(path),
  async writeFile(path: string, text: string) {
    disk.files.set(path, text);
  },
};

export const blobUtil = {
  fs,
  base64: { decode: (text: string) => atob(text) },
  ios: { excludeFromBackupKey: jest.fn() },
};

/** Also clears every mock, so that each test starts from the same state. */
export function resetDisk() {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  disk.files.clear();
  disk.directories.clear();
  disk.freeBytes = 1e9;
}
