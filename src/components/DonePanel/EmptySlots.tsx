import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, useTheme } from '../../theme';
import { StaticIcon } from '../StaticIcon';
import { LARGE_CARD, SMALL_CARD } from './DoneCard';

interface EmptySlotsProps {
  slotCount: number;
  isLarge: boolean;
}

/** Outlines of the cards still to come. A check mark shows where the next one goes. */
export function EmptySlots({ slotCount, isLarge }: EmptySlotsProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return Array.from({ length: slotCount }, (_slot, index) => (
    <View
      key={index}
      testID="empty-slot"
      style={[
        styles.slot,
        isLarge ? LARGE_CARD : SMALL_CARD,
        index > 0 && styles.later,
      ]}
    >
      {index === 0 && (
        <StaticIcon icon={Check} color={colors.success} size={32} />
      )}
    </View>
  ));
}

const useStyles = createThemedStyles(colors => ({
  slot: {
    alignItems: 'center',
    borderColor: colors.success,
    borderRadius: radii.md,
    borderStyle: 'dashed',
    borderWidth: 2,
    justifyContent: 'center',
    opacity: 0.5,
  },
  later: { opacity: 0.22 },
}));
