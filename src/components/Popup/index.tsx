import type { ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  getCardStyle,
  maxWidths,
  spacing,
} from '../../theme';
import { Overlay } from '../Overlay';

interface PopupProps {
  placement: 'center' | 'bottom';
  onClose(): void;
  children: ReactNode;
}

/** A card above a scrim, clear of the keyboard. The base of `Dialog` and `Sheet`. */
export function Popup({ placement, onClose, children }: PopupProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const maxWidth = Math.min(
    maxWidths.dialog * Math.max(fontScale, 1),
    maxWidths.column,
  );
  const safeArea = { marginTop: insets.top, marginBottom: insets.bottom };
  return (
    <Overlay onClose={onClose}>
      <View
        aria-hidden
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, styles.frame, styles[placement], safeArea]}>
          <View style={[styles.card, { maxWidth }]}>{children}</View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim, inset: 0, position: 'absolute' },
  fill: { flex: 1, pointerEvents: 'box-none' },
  frame: { alignItems: 'center', padding: spacing.md },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  card: {
    ...getCardStyle(colors),
    boxShadow: colors.floatingShadow,
    flexShrink: 1,
    width: '100%',
  },
}));
