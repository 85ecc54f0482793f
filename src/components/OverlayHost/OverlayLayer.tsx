import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface OverlayLayerProps {
  /** False while another overlay covers this one. */
  isTop: boolean;
  onClose(): void;
  children: ReactNode;
}

/**
 * React Native has no prop that blocks the keyboard focus for a subtree, so the
 * host does it by these ids: OverlayFocusListener.kt, or the preview's stylesheet.
 */
const TOP_LAYER_PROPS = { nativeID: 'top-overlay' };
const COVERED_LAYER_PROPS = {
  nativeID: 'covered-overlay',
  'aria-hidden': true,
};

/** A covered layer stays visible, but takes no touch, key or screen reader focus. */
export function OverlayLayer({
  isTop,
  onClose,
  children,
}: OverlayLayerProps): ReactNode {
  return (
    <View
      {...(isTop ? TOP_LAYER_PROPS : COVERED_LAYER_PROPS)}
      collapsable={false}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      style={[styles.layer, isTop ? styles.top : styles.covered]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { inset: 0, outlineWidth: 0, position: 'absolute' },
  top: { zIndex: 1 },
  covered: { pointerEvents: 'none' },
});
