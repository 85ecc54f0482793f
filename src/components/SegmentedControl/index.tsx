import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import {
  createThemedStyles,
  getRowShare,
  radii,
  spacing,
  touchTargets,
} from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

/** The average width of a `label` character at the default text size. */
const CHARACTER_WIDTH = 8.6;

/** Segments of equal width, which stack when the longest label would not fit. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { columnWidth, fontScale } = useLayout();
  const labelWidth = columnWidth / options.length - 2 * spacing.xs;
  const isRow = options.every(
    option => option.label.length * CHARACTER_WIDTH * fontScale <= labelWidth,
  );
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isRow && styles.row, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isRow && styles.rowTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'onContrast' : 'textSecondary'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  row: { flexDirection: 'row' },
  rowTarget: getRowShare(1),
  target: {
    borderRadius: radii.md,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  segment: {
    borderRadius: radii.sm,
    minHeight: touchTargets.adult - 2 * spacing.xs,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  selected: { backgroundColor: colors.contrast },
}));
