import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';

interface CountBarProps {
  label: string;
  /** Shown opposite the label. */
  detail?: string;
  leading?: ReactNode;
  count: number;
  /** The count that fills the bar. */
  maxCount: number;
}

/** One row of a horizontal bar chart. Its parent provides the text alternative. */
export function CountBar({
  label,
  detail,
  leading,
  count,
  maxCount,
}: CountBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.fill}>
        <View style={styles.texts}>
          <AppText variant="captionStrong" style={styles.label}>
            {label}
          </AppText>
          {detail ? (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ) : null}
        </View>
        <View style={styles.track}>
          <View
            style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]}
          />
        </View>
      </View>
      <AppText variant="label" align="right" style={styles.count}>
        {count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
  },
  fill: { flex: 1, gap: spacing.xs },
  texts: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  label: { flexShrink: 1, maxWidth: '100%' },
  track: { backgroundColor: colors.track, borderRadius: radii.round },
  bar: { backgroundColor: colors.chart, borderRadius: radii.round, height: 10 },
  count: { minWidth: 22 },
}));
