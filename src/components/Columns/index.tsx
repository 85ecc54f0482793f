import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { getRowShare, spacing } from '../../theme';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Stacks its parts, or puts them side by side in a wide window, keeping their state. */
export function Columns({ first, second }: ColumnsProps): ReactNode {
  const { isWide } = useLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.lg },
  column: getRowShare(1),
});
