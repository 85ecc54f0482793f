import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, getCardStyle, spacing } from '../../theme';

/** A card of `ListRow`s with a divider between them. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: getCardStyle(colors),
  divider: {
    backgroundColor: colors.track,
    height: 1,
    marginHorizontal: spacing.md,
  },
}));
