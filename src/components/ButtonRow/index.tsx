import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_GAP } from '../../theme';
import { MAX_COMPACT_FONT_SCALE } from '../Button';

interface ButtonRowProps {
  /** Set it for buttons whose size is `compact`. */
  isCompact?: boolean;
  children: ReactNode;
}

const MIN_BUTTON_WIDTH = 120;

/** Buttons of equal width in a row, which wraps when the text is enlarged. */
export function ButtonRow({
  isCompact = false,
  children,
}: ButtonRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const labelScale = isCompact
    ? Math.min(fontScale, MAX_COMPACT_FONT_SCALE)
    : fontScale;
  const cellStyle = { flexBasis: MIN_BUTTON_WIDTH * labelScale };
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, cellStyle]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CARD_GAP,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
});
