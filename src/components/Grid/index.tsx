import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../theme';

interface GridProps {
  columnCount: number;
  gap?: number;
  /** A child with `flexGrow: 1` fills the height of its row. */
  children: ReactNode;
}

/** Equal columns for a short list. A long list needs a `FlatList`. */
export function Grid({
  columnCount,
  gap = CARD_GAP,
  children,
}: GridProps): ReactNode {
  // Rounded down, because a rounding error above 100% would wrap the last column.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  const cellStyle = { width: `${widthPercent}%`, padding: gap / 2 } as const;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(
        children,
        child => child && <View style={cellStyle}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
