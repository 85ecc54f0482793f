import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BoardItem } from '../../domain/types';
import { useTheme } from '../../theme';
import { Picture } from '../Picture';

/** The icon's strokes fill only half of its box. */
const CROSS_RATIO = 1.4;

/** A step's picture, crossed out when the step is "Not today". */
export function StepPicture({
  step,
  size,
}: {
  step: BoardItem;
  size: number;
}): ReactNode {
  const { colors } = useTheme();
  const crossSize = size * CROSS_RATIO;
  return (
    <View>
      <Picture imageId={step.imageId} size={size} />
      {step.isSkipped && (
        <View aria-hidden style={styles.cross}>
          {/* The light outline keeps the cross visible on a red picture. */}
          <X
            color={colors.tileBadge}
            size={crossSize}
            strokeWidth={2.4}
            style={styles.layer}
          />
          <X
            color={colors.crossOut}
            size={crossSize}
            strokeWidth={1.2}
            style={styles.layer}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  cross: {
    alignItems: 'center',
    inset: 0,
    justifyContent: 'center',
    position: 'absolute',
  },
});
