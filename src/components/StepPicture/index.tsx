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
      <Picture imageId={step.imageId} size={size} />
      {step.isSkipped && (
        <View aria-hidden style={styles.cross}>
          <X color={colors.crossOut} size={size} strokeWidth={1.2} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cross: {
    alignItems: 'center',
    inset: 0,
    justifyContent: 'center',
    position: 'absolute',
  },
});
