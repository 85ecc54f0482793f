import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { createThemedStyles, getCardStyle, radii } from '../../theme';
import { Illustration } from '../Illustration';

interface CardFanProps {
  /** Stock picture keys, from left to right. */
  imageKeys: readonly [string, string, string];
}

const PICTURE_SIZES = { regular: 68, large: 96 };

/** Three overlapping picture cards: the artwork of an empty state. */
export function CardFan({ imageKeys }: CardFanProps): ReactNode {
  const styles = useStyles();
  const { isLarge } = useLayout();
  const size = PICTURE_SIZES[isLarge ? 'large' : 'regular'];
  const padding = {
    paddingHorizontal: size * 0.24,
    paddingVertical: size * 0.3,
  };
  const cardStyles = [styles.leftCard, styles.middleCard, styles.rightCard];
  return (
    <View style={styles.cards}>
      {imageKeys.map((imageKey, index) => (
        <View key={imageKey} style={[styles.card, padding, cardStyles[index]]}>
          <Illustration imageKey={imageKey} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cards: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    paddingVertical: 12,
  },
  card: {
    ...getCardStyle(colors),
    backgroundColor: colors.tileBadge,
    borderRadius: radii.xl,
  },
  leftCard: { marginTop: 14, transform: [{ rotate: '-10deg' }] },
  middleCard: { marginHorizontal: -8, zIndex: 1 },
  rightCard: { marginTop: 14, transform: [{ rotate: '10deg' }] },
}));
