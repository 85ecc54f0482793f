import { spacing } from '../theme';
import { useLayout } from './useLayout';

/** The width of one of a wide window's two columns, or of the only column. */
export function useColumnWidth(): number {
  const { contentWidth, isWide } = useLayout();
  return isWide ? (contentWidth - spacing.lg) / 2 : contentWidth;
}
