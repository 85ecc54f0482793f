import type { Layout } from '../../hooks/useLayout';
import { fontScales } from '../../theme';

export interface KeypadMetrics {
  keySize: number;
  rowGap: number;
  /** Null when the page has no height for the padlock. */
  padlockSize: number | null;
}

const LARGE_MIN_HEIGHT = 1000;
const REGULAR_MIN_HEIGHT = 720;

/** The largest sizes with which every key shows without scrolling. */
export function getKeypadMetrics({
  height,
  fontScale,
  isShort,
}: Layout): KeypadMetrics {
  if (height >= LARGE_MIN_HEIGHT) {
    return { keySize: 92, rowGap: 20, padlockSize: 104 };
  }
  if (isShort || fontScale > fontScales.sm) {
    return { keySize: 64, rowGap: 8, padlockSize: null };
  }
  return height >= REGULAR_MIN_HEIGHT
    ? { keySize: 72, rowGap: 12, padlockSize: 64 }
    : { keySize: 64, rowGap: 8, padlockSize: 64 };
}
