/** Reserved on some file system or in a URI, invisible, or changing the text direction. */
const UNSAFE_CHARACTER_PATTERN =
  // eslint-disable-next-line no-control-regex
  /[\\/:*?"<>|#%\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;

/**
 * Turns a user's `text` into a file name without an extension that any device
 * can store. Returns `fallback` when no character of `text` is usable.
 */
export function getSafeFileStem(text: string, fallback: string): string {
  const stem = text
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return stem === '' ? fallback : stem;
}
