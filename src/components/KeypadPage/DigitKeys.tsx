import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Digit } from '../../domain/lockPolicy';
import {
  createThemedStyles,
  fontScales,
  getCardStyle,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface DigitKeysProps {
  keySize: number;
  rowGap: number;
  isDisabled: boolean;
  onDigit(digit: Digit): void;
  onDelete(): void;
}

const ROWS: Digit[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

const LARGE_DIGIT_KEY_SIZE = 88;

export function DigitKeys({
  keySize,
  rowGap,
  isDisabled,
  onDigit,
  onDelete,
}: DigitKeysProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const cell = [styles.cell, { width: keySize, height: keySize }];

  function renderKey(digit: Digit): ReactNode {
    return (
      <Touchable
        key={digit}
        role="button"
        label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[styles.key, cell]}
      >
        <AppText
          variant={keySize >= LARGE_DIGIT_KEY_SIZE ? 'hero' : 'display'}
          maxFontSizeMultiplier={fontScales.lg}
        >
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={{ gap: rowGap }}>
      {ROWS.map(digits => (
        <View key={digits.join()} style={styles.row}>
          {digits.map(renderKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={cell} />
        {renderKey('0')}
        <Touchable
          role="button"
          label={t('passcode.deleteDigit')}
          disabled={isDisabled}
          onPress={onDelete}
          style={cell}
        >
          <Delete color={colors.text} size={keySize * 0.38} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.lg, justifyContent: 'center' },
  key: getCardStyle(colors),
  cell: {
    alignItems: 'center',
    borderRadius: radii.round,
    justifyContent: 'center',
  },
}));
