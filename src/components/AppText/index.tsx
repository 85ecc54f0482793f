import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  type ColorName,
  fontScales,
  MAX_FONT_SCALE,
  typography,
  useTheme,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Large text grows less than small text, as it does in the system's own screens. */
const MAX_HEADING_SCALES: Partial<Record<keyof typeof typography, number>> = {
  hero: 1.25,
  display: 1.4,
  title: fontScales.lg,
  heading: 1.7,
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = MAX_HEADING_SCALES[variant] ?? MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a long unbroken word wrap instead of widening its parent.
  text: { maxWidth: '100%', minWidth: 0 },
});
