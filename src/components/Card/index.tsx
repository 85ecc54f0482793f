import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, getCardStyle, spacing } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: { ...getCardStyle(colors), padding: spacing.md },
}));
