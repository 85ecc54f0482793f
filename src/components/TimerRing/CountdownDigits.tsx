import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCountdown } from '../../utils/formatDuration';
import { AppText } from '../AppText';

interface CountdownDigitsProps {
  seconds: number;
  maxFontSize: number;
  maxWidth: number;
}

/** Fits 0, the widest digit of Metropolis Bold. */
const DIGIT_WIDTH_EM = 0.72;
const COLON_WIDTH_EM = 0.3;
const LINE_HEIGHT_EM = 1.15;

function getWidthEm(character: string): number {
  return character === ':' ? COLON_WIDTH_EM : DIGIT_WIDTH_EM;
}

/** Metropolis has no tabular figures, so each digit has a cell of fixed width. */
export function CountdownDigits({
  seconds,
  maxFontSize,
  maxWidth,
}: CountdownDigitsProps): ReactNode {
  const characters = Array.from(formatCountdown(seconds));
  const widthEm = characters.reduce((sum, next) => sum + getWidthEm(next), 0);
  const fontSize = Math.min(maxFontSize, maxWidth / widthEm);
  const lineHeight = maxFontSize * LINE_HEIGHT_EM;
  return (
    <View aria-hidden testID="countdown-digits" style={styles.row}>
      {characters.map((character, index) => (
        <AppText
          key={index}
          variant="hero"
          align="center"
          allowFontScaling={false}
          style={{
            fontSize,
            lineHeight,
            width: fontSize * getWidthEm(character),
          }}
        >
          {character}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
