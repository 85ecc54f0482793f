import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  type ColorName,
  createThemedStyles,
  fontScales,
  MAX_FONT_SCALE,
  radii,
  spacing,
  touchTargets,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';
import { StaticIcon } from '../StaticIcon';
import { Touchable } from '../Touchable';

type ButtonVariant = 'accent' | 'contrast' | 'outlined' | 'danger' | 'plain';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** `child` is the 64 dp target for controls that a child uses. */
  size?: 'compact' | 'regular' | 'child';
  icon?: LucideIcon;
  isIconTrailing?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A compact button shares its row with a title or another button. */
export const MAX_COMPACT_FONT_SCALE = fontScales.lg;

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  accent: 'onAccent',
  contrast: 'onContrast',
  outlined: 'text',
  danger: 'onDanger',
  plain: 'text',
};

export function Button({
  label,
  onPress,
  variant = 'accent',
  size = 'regular',
  icon,
  isIconTrailing = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colorName = CONTENT_COLORS[variant];
  const color = useTheme().colors[colorName];
  const isChildSize = size === 'child';

  return (
    <Touchable
      role="button"
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        styles[variant],
        styles[size],
        isIconTrailing && styles.reversed,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && (
        <StaticIcon
          icon={icon}
          color={color}
          size={isChildSize ? 26 : 20}
          strokeWidth={2.4}
        />
      )}
      <AppText
        variant={isChildSize ? 'heading' : 'label'}
        color={colorName}
        align="center"
        maxFontSizeMultiplier={
          size === 'regular' ? MAX_FONT_SCALE : MAX_COMPACT_FONT_SCALE
        }
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    borderRadius: radii.md,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
  accent: { backgroundColor: colors.accent },
  contrast: { backgroundColor: colors.contrast },
  outlined: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
  },
  danger: { backgroundColor: colors.danger },
  plain: {},
  compact: { minHeight: touchTargets.adult },
  regular: { minHeight: touchTargets.button },
  child: { minHeight: touchTargets.child },
}));
