import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Illustration } from '../Illustration';

interface SizeSwatchProps {
  /** From 0 to 4, also on a board with 3 size levels. */
  levelIndex: number;
  /** The side of the square, in dp. */
  size: number;
}

const SMALLEST_FACE_RATIO = 0.35;
const FACE_RATIO_STEP = 0.125;
const CORNER_RATIO = 0.22;

/** A size level's colour, with a face that grows with the level. */
export function SizeSwatch({ levelIndex, size }: SizeSwatchProps): ReactNode {
  const { colors } = useTheme();
  const frame = {
    backgroundColor: colors.sizeLevels[levelIndex],
    borderRadius: size * CORNER_RATIO,
    height: size,
    width: size,
  };
  return (
    <View style={[styles.swatch, frame]}>
      <Illustration
        imageKey="happy"
        size={size * (SMALLEST_FACE_RATIO + levelIndex * FACE_RATIO_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', justifyContent: 'center' },
});
