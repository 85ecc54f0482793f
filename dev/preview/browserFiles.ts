import type { NamedFile } from '../fakes/host';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export function createBlob(bytes: Uint8Array, type?: string): Blob {
  return new Blob([new Uint8Array(bytes)], { type });
}

/** Opens the browser's file chooser. Null when cancelled. */
export async function chooseFile(): Promise<NamedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
  });
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file === undefined
    ? null
    : { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export function downloadFile({ name, bytes }: NamedFile): void {
  const href = URL.createObjectURL(
    createBlob(bytes, 'application/octet-stream'),
  );
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
}

export function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
