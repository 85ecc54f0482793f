import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { recordActivity } from '../../store/activityStore';
import {
  createThemedStyles,
  getCardStyle,
  MAX_FONT_SCALE,
  radii,
  spacing,
  touchTargets,
  typography,
  useTheme,
} from '../../theme';
import { IconButton } from '../IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(value: string): void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Search color={colors.textSecondary} size={20} />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        onChange={recordActivity}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          label={t('library.clearSearch')}
          icon={X}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    ...getCardStyle(colors),
    alignItems: 'center',
    borderRadius: radii.md,
    flexDirection: 'row',
    paddingLeft: spacing.md,
  },
  focused: {
    outlineColor: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 2,
  },
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: touchTargets.adult,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: spacing.sm,
  },
}));
