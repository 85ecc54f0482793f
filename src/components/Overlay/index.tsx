import { type ReactNode, useId, useLayoutEffect } from 'react';
import { putOverlay, removeOverlay } from '../../store/overlayStore';

interface OverlayProps {
  /** Called for Android's Back and the Escape key. */
  onClose(): void;
  /** Stays above other overlays, even those that open later. */
  isUrgent?: boolean;
  /**
   * Rendered by `OverlayHost`, outside the navigator. Keep the state of a text
   * field inside `children`, so that it does not lag a render behind.
   */
  children: ReactNode;
}

/** Covers the whole window for as long as it is mounted. */
export function Overlay({
  onClose,
  isUrgent = false,
  children,
}: OverlayProps): ReactNode {
  const id = useId();
  useLayoutEffect(
    () => putOverlay({ id, content: children, isUrgent, onClose }),
    [id, children, isUrgent, onClose],
  );
  useLayoutEffect(() => () => removeOverlay(id), [id]);
  return null;
}
