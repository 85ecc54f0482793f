const FILE_SCHEME = 'file://';

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_SCHEME);
}

/** Encodes each segment, because `encodeURI` leaves `#` and `?` as they are. */
export function getFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function getFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
