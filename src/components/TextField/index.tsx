import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, type Ref, useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';
import { countCharacters } from '../../domain/text';
import { useLayout } from '../../hooks/useLayout';
import { recordActivity } from '../../store/activityStore';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  radii,
  spacing,
  touchTargets,
  typography,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  /** Shows a counter near the limit. Typed text is never cut off. */
  characterLimit: number;
  error?: string | null;
  ref?: Ref<TextInput>;
}

const COUNTER_THRESHOLD = 0.75;
const MIN_MULTILINE_HEIGHT = 96;

export function TextField({
  label,
  value,
  characterLimit,
  error,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { isShort } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCharacters(value.trim());

  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText
          variant="captionStrong"
          color="textSecondary"
          style={styles.fill}
        >
          {label}
        </AppText>
        {length >= characterLimit * COUNTER_THRESHOLD && (
          <AppText
            variant="caption"
            color={length > characterLimit ? 'danger' : 'textSecondary'}
          >
            {length}/{characterLimit}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        disableFullscreenUI
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        onChange={recordActivity}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputProps.multiline && isShort && styles.shortMultiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
        {...inputProps}
      />
      {error ? (
        <View role="alert" style={styles.row}>
          <CircleAlert color={colors.danger} size={16} />
          <AppText variant="captionStrong" color="danger" style={styles.fill}>
            {error}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.sm },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  fill: { flex: 1 },
  input: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.md,
    borderWidth: 1,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: touchTargets.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  multiline: {
    lineHeight: typography.body.lineHeight,
    maxHeight: 160,
    minHeight: MIN_MULTILINE_HEIGHT,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  shortMultiline: {
    maxHeight: MIN_MULTILINE_HEIGHT,
    paddingVertical: spacing.xs,
  },
  focused: {
    borderColor: colors.text,
    outlineColor: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
