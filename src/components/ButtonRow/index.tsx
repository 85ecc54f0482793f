import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_GAP } from '../../theme';

const MIN_BUTTON_WIDTH = 120;

/** Buttons of equal width in a row, which wraps when the text is enlarged. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexBasis: MIN_BUTTON_WIDTH * fontScale };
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
