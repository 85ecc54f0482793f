import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

const BAR_HEIGHT = 8;

export function TaskProgress({
  label,
  progress,
}: TaskProgressProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="captionStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="captionStrong" color="textSecondary">
          {`${percent}%`}
        </AppText>
      </View>
      <Bar
        animated={false}
        progress={progress}
        width={null}
        height={BAR_HEIGHT}
        borderRadius={BAR_HEIGHT / 2}
        borderWidth={0}
        color={colors.contrast}
        unfilledColor={colors.track}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
