import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, radii, touchTargets } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** One option of a filter or a set of presets. */
export function Chip({
  label,
  isSelected,
  onPress,
  style,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      <AppText
        variant="captionStrong"
        color={isSelected ? 'onContrast' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.7}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.round,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: touchTargets.adult,
    minWidth: touchTargets.button,
    paddingHorizontal: 12,
  },
  selected: { backgroundColor: colors.contrast, borderColor: colors.contrast },
}));
