import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  createThemedStyles,
  fontScales,
  getCardStyle,
  radii,
  spacing,
  touchTargets,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface SelectButtonProps {
  /** Says what is chosen and its current value. */
  label: string;
  value: string;
  leading?: ReactNode;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Shows the current value of a choice that opens in a sheet. */
export function SelectButton({
  label,
  value,
  leading,
  onPress,
  style,
}: SelectButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="button"
      label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {leading}
      <AppText
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={fontScales.md}
        style={styles.value}
      >
        {value}
      </AppText>
      <ChevronDown color={colors.text} size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    ...getCardStyle(colors),
    alignItems: 'center',
    borderRadius: radii.md,
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xs + 2,
    minHeight: touchTargets.adult,
    paddingHorizontal: 10,
  },
  // In Yoga, a growing child would stretch the button across its row.
  value: { flexShrink: 1, marginRight: 'auto' },
}));
