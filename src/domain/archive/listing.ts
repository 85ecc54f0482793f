import { ArchiveError } from './archiveError';
import { type ArchiveSize, assertWithinSizeLimits } from './sizeLimits';
import { MANIFEST_FILE_NAME } from './types';

interface ListedEntry {
  path: string;
  size: number;
  isDirectory: boolean;
  isEncrypted?: boolean;
}

export interface ArchiveLayout {
  /** `wrapper` is a zip that holds the archive as a file. */
  kind: 'archive' | 'wrapper';
  /** The normalized path of the manifest, or of the wrapped archive. */
  mainPath: string;
  size: ArchiveSize;
}

const ESCAPING_PATH_PATTERN = /^[/\\]|^[a-z]:[/\\]|(^|[/\\])\.\.([/\\]|$)/i;
/** The resource forks that macOS adds to a zip. */
const RESOURCE_FORK_PATTERN = /(^|\/)(__MACOSX\/|\._)/;
const WRAPPED_ARCHIVE_PATTERN = /\.(cwboard|zip)$/i;

/** Gives one spelling to the paths that Windows, macOS and `zip` store differently. */
export function normalizePath(path: string): string {
  return path
    .normalize('NFC')
    .split(/[/\\]/)
    .filter(segment => segment !== '' && segment !== '.')
    .join('/');
}

/** The normalized path of `fileName` in the directory of `manifestPath`. */
export function getMediaPath(manifestPath: string, fileName: string): string {
  return normalizePath(
    manifestPath.slice(0, -MANIFEST_FILE_NAME.length) + fileName,
  );
}

function getFileSizesByPath(
  entries: readonly ListedEntry[],
): Map<string, number> {
  const sizesByPath = new Map<string, number>();
  for (const { path, size, isDirectory } of entries) {
    if (ESCAPING_PATH_PATTERN.test(path)) {
      throw new ArchiveError('damaged', `entry "${path}" leaves the archive`);
    }
    const normalizedPath = normalizePath(path);
    if (sizesByPath.has(normalizedPath)) {
      throw new ArchiveError('damaged', `entry "${path}" is listed twice`);
    }
    if (!isDirectory && !RESOURCE_FORK_PATTERN.test(normalizedPath)) {
      sizesByPath.set(normalizedPath, size);
    }
  }
  return sizesByPath;
}

/** Checks a zip's listing before extraction, and finds the file to read first. */
export function inspectListing(entries: readonly ListedEntry[]): ArchiveLayout {
  const sizesByPath = getFileSizesByPath(entries);
  const paths = [...sizesByPath.keys()];
  const manifestPaths = paths.filter(path =>
    `/${path}`.endsWith(`/${MANIFEST_FILE_NAME}`),
  );
  const hasManifest = manifestPaths.length > 0;
  const [mainPath, otherPath] = hasManifest
    ? manifestPaths
    : paths.filter(path => WRAPPED_ARCHIVE_PATTERN.test(path));
  if (mainPath === undefined) {
    throw new ArchiveError('notBoardFile', `no ${MANIFEST_FILE_NAME} entry`);
  }
  if (otherPath !== undefined) {
    throw new ArchiveError(
      'multipleArchives',
      `found both "${mainPath}" and "${otherPath}"`,
    );
  }
  if (entries.some(({ isEncrypted }) => isEncrypted)) {
    throw new ArchiveError('encrypted', 'an entry needs a password');
  }

  const size = {
    entryCount: entries.length,
    unpackedBytes: entries.reduce((total, entry) => total + entry.size, 0),
    manifestBytes: hasManifest ? (sizesByPath.get(mainPath) ?? 0) : 0,
  };
  assertWithinSizeLimits(size);
  return { kind: hasManifest ? 'archive' : 'wrapper', mainPath, size };
}
