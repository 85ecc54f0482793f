import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BoardItem } from '../../domain/types';
import { useTheme } from '../../theme';
import { Picture } from '../Picture';

/** A step's picture, crossed out when the step is "Not today". */
export function StepPicture({
  step,
  size,
}: {
  step: BoardItem;
  size: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      <Picture
        imageId={step.imageId}
        size={size}
        style={step.isSkipped ? styles.faded : undefined}
      />
      {step.isSkipped && (
        <View aria-hidden style={styles.cross}>
          <X color={colors.crossOut} size={size * 1.4} strokeWidth={1.6} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.6 },
  cross: { inset: '-20%', position: 'absolute' },
});
